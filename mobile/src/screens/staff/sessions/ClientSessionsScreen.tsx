import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useSessions } from '../../../api/sessions';
import { SessionRow, sessionSections } from '../../../components/sessions/SessionRow';
import { Button, ListScreen } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useNav } from '../../../routing';
import { ForClient } from '../clients/ForClient';

export function ClientSessionsScreen({ clientId }: { clientId: string }): ReactElement {
  const nav = useNav();
  const now = useNow();
  return (
    <ListScreen
      title="Sessions"
      header={<ForClient clientId={clientId} />}
      query={useSessions({ query: { clientId } })}
      sections={(sessions) => sessionSections(sessions, now)}
      renderItem={(session) => (
        <SessionRow session={session} onPress={() => nav.go('ClientSession', { clientId, id: session.id })} />
      )}
      empty={{ icon: CalendarDays, title: 'No sessions yet', message: 'Schedule the first review.' }}
      footer={
        <Button needsNetwork icon={Plus} label="New session" onPress={() => nav.go('NewSession', { clientId })} />
      }
    />
  );
}
