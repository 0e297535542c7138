import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { fetchSessionsAhead } from '../../api/sessions';
import { RequestMeetingScreen } from '../../screens/client/sessions/RequestMeetingScreen';
import { SessionScreen } from '../../screens/client/sessions/SessionScreen';
import { SessionsScreen } from '../../screens/client/sessions/SessionsScreen';
import { screen, tab } from '../../routing/define';

export const sessionsTab = tab({
  label: 'Sessions',
  icon: CalendarDays,
  screens: {
    Sessions: screen('sessions', SessionsScreen),
    RequestMeeting: screen('sessions/request', RequestMeetingScreen),
    Session: screen('sessions/:id', SessionScreen),
  },
  fetchAhead: fetchSessionsAhead,
});
