import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRequests } from '../../../api/requests';
import { RequestRow } from '../../../components/requests/RequestRow';
import { Button, ListScreen } from '../../../components/ui';
import { useNav } from '../../../routing';

export function RequestsScreen(): ReactElement {
  const nav = useNav();
  return (
    <ListScreen
      title="Service requests"
      query={useRequests()}
      renderItem={(request) => <RequestRow request={request} onPress={() => nav.go('Request', { id: request.id })} />}
      empty={{
        icon: MessageSquareText,
        title: 'No requests yet',
        message: 'Ask for a statement, a KYC update or help with a transaction, and follow it here.',
      }}
      footer={<Button needsNetwork icon={Plus} label="New request" onPress={() => nav.go('NewRequest')} />}
    />
  );
}
