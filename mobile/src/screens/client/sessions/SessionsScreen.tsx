import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useSessions } from '../../../api/sessions';
import { SessionRow, sessionSections } from '../../../components/sessions/SessionRow';
import { Button, ListScreen } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useNav } from '../../../routing';

export function SessionsScreen(): ReactElement {
  const nav = useNav();
  const now = useNow();
  return (
    <ListScreen
      title="Sessions"
      query={useSessions()}
      sections={(sessions) => sessionSections(sessions, now)}
      renderItem={(session) => <SessionRow session={session} onPress={() => nav.go('Session', { id: session.id })} />}
      empty={{
        icon: CalendarDays,
        title: 'No sessions yet',
        message: 'Request a meeting to review your plan with your advisor.',
      }}
      footer={<Button needsNetwork icon={Plus} label="Request meeting" onPress={() => nav.go('RequestSession')} />}
    />
  );
}
