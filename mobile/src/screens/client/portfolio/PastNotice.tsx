import { formatDate } from '@shared/format';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui';
import { useNav } from '../../../navigation';

/** Says that a screen is turned back to an earlier day, and offers the way to the present. */
export function PastNotice({ asOf }: { asOf: string }): ReactElement {
  const nav = useNav();
  return (
    <Notice
      tone="info"
      icon={History}
      action={{ label: 'Show latest', onPress: () => nav.setParams({ asOf: undefined }) }}
    >
      {`As of ${formatDate(asOf)}. Everything after that day is left out.`}
    </Notice>
  );
}
