import Inbox from 'lucide-react-native/icons/inbox';
import { RequestQueueScreen } from '../../screens/staff/requests/RequestQueueScreen';
import { screen, tab } from '../define';

export const requestsTab = tab({
  label: 'Requests',
  icon: Inbox,
  screens: {
    RequestQueue: screen('requests', RequestQueueScreen),
  },
});
