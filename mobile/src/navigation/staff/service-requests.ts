import Inbox from 'lucide-react-native/icons/inbox';
import { useOpenServiceRequestCount } from '../../api/service-requests';
import { ServiceRequestScreen } from '../../screens/common/service-requests/ServiceRequestScreen';
import { ServiceRequestQueueScreen } from '../../screens/staff/service-requests/ServiceRequestQueueScreen';
import { screen, tab } from '../../routing/define';

export const serviceRequestsTab = tab({
  label: 'Requests',
  icon: Inbox,
  screens: {
    ServiceRequestQueue: screen('requests', ServiceRequestQueueScreen),
    ServiceRequest: screen('requests/:id', ServiceRequestScreen),
  },
  useBadge: useOpenServiceRequestCount,
});
