import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { RequestSessionScreen } from '../../screens/client/sessions/RequestSessionScreen';
import { SessionScreen } from '../../screens/client/sessions/SessionScreen';
import { SessionsScreen } from '../../screens/client/sessions/SessionsScreen';
import { screen, tab } from '../../routing/define';

export const sessionsTab = tab({
  label: 'Sessions',
  icon: CalendarDays,
  screens: {
    Sessions: screen('sessions', SessionsScreen),
    RequestSession: screen('sessions/request', RequestSessionScreen),
    Session: screen('sessions/:id', SessionScreen),
  },
});
