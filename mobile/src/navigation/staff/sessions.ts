import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { SessionQueueScreen } from '../../screens/staff/sessions/SessionQueueScreen';
import { screen, tab } from '../define';

export const sessionsTab = tab({
  label: 'Sessions',
  icon: CalendarDays,
  screens: {
    SessionQueue: screen('sessions', SessionQueueScreen),
  },
});
