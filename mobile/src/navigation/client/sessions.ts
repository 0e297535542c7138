import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { SessionsScreen } from '../../screens/client/sessions/SessionsScreen';
import { screen, tab } from '../define';

export const sessionsTab = tab({
  label: 'Sessions',
  icon: CalendarDays,
  screens: {
    Sessions: screen('sessions', SessionsScreen),
  },
});
