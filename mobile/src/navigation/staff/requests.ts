import Inbox from 'lucide-react-native/icons/inbox';
import { useOpenRequestCount } from '../../api/requests';
import { RequestScreen } from '../../screens/client/requests/RequestScreen';
import { RequestQueueScreen } from '../../screens/staff/requests/RequestQueueScreen';
import { screen, tab } from '../../routing/define';

export const requestsTab = tab({
  label: 'Requests',
  icon: Inbox,
  screens: {
    RequestQueue: screen('requests', RequestQueueScreen),
    Request: screen('requests/:id', RequestScreen),
  },
  useBadge: useOpenRequestCount,
});
