import type { ServiceRequest } from '@shared/contracts/service-requests';
import { formatDayOf } from '@shared/format';
import {
  REQUEST_CATEGORY_LABELS,
  REQUEST_STATUS_LABELS,
  type RequestCategory,
  type RequestStatus,
} from '@shared/service-requests';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { type Tone, useIsSmallPhone } from '../../theme';
import { type IconType, ListRow, Pill } from '../ui';

const TONES: Record<RequestStatus, Tone> = { open: 'accent', in_progress: 'info', resolved: 'gain', closed: 'neutral' };
const ICONS: Record<RequestCategory, IconType> = {
  transaction: ArrowLeftRight,
  document: FileText,
  kyc: IdCard,
  other: MessageSquareText,
};

export function ServiceRequestPill({ status }: { status: RequestStatus }): ReactElement {
  return <Pill tone={TONES[status]} label={REQUEST_STATUS_LABELS[status]} />;
}

export function ServiceRequestRow(props: {
  request: ServiceRequest;
  inQueue?: boolean;
  onPress: () => void;
}): ReactElement {
  const { request, inQueue, onPress } = props;
  const isSmallPhone = useIsSmallPhone();
  const about = `${REQUEST_CATEGORY_LABELS[request.category]} · ${formatDayOf(request.createdAt)}`;
  return (
    <ListRow
      icon={ICONS[request.category]}
      tone={TONES[request.status]}
      title={request.subject}
      subtitle={inQueue ? `${request.clientName} · ${about}` : about}
      value={inQueue ? undefined : <ServiceRequestPill status={request.status} />}
      chevron={Boolean(inQueue)}
      longTitle={isSmallPhone}
      onPress={onPress}
    />
  );
}
