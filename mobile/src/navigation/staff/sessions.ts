import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useRequestedSessionCount } from '../../api/sessions';
import { SessionQueueScreen } from '../../screens/staff/sessions/SessionQueueScreen';
import { StaffSessionScreen } from '../../screens/staff/sessions/StaffSessionScreen';
import { screen, tab } from '../../routing/define';

export const sessionsTab = tab({
  label: 'Sessions',
  icon: CalendarDays,
  screens: {
    SessionQueue: screen('sessions', SessionQueueScreen),
    QueuedSession: screen('sessions/:id', StaffSessionScreen),
  },
  useBadge: useRequestedSessionCount,
});
