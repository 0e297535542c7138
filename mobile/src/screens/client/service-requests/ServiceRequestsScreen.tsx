import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useServiceRequests } from '../../../api/service-requests';
import { ServiceRequestRow } from '../../../components/service-requests/ServiceRequestRow';
import { Button, ListScreen } from '../../../components/ui';
import { useNav } from '../../../routing';

export function ServiceRequestsScreen(): ReactElement {
  const nav = useNav();
  return (
    <ListScreen
      title="Service requests"
      query={useServiceRequests()}
      renderItem={(request) => (
        <ServiceRequestRow request={request} onPress={() => nav.go('ServiceRequest', { id: request.id })} />
      )}
      empty={{
        icon: MessageSquareText,
        title: 'No requests yet',
        message: 'Ask for a statement, a KYC update or help with a transaction, and follow it here.',
      }}
      footer={<Button needsNetwork icon={Plus} label="New request" onPress={() => nav.go('NewServiceRequest')} />}
    />
  );
}
