import { SESSION_STATUS_LABELS, SESSION_STATUSES, type SessionStatus } from '@shared/sessions';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useRequestedSessionCount, useSessions, useUnreachedSessions } from '../../../api/sessions';
import { SessionRow } from '../../../components/sessions/SessionRow';
import { StatusTabs } from '../../../components/status/StatusTabs';
import { ListScreen } from '../../../components/ui';
import { useTeamScope } from '../../../hooks/useTeamScope';
import { useNav } from '../../../routing';
import { UnreachedNotice } from './UnreachedNotice';

/** The soonest come first, and each that is resent makes room for the next. */
const MOST_UNREACHED = 3;

export function SessionQueueScreen(params: { status?: SessionStatus }): ReactElement {
  const nav = useNav();
  const status = SESSION_STATUSES.find((known) => known === params.status) ?? 'requested';
  const requested = useRequestedSessionCount();
  const unreached = useUnreachedSessions().data?.items.slice(0, MOST_UNREACHED);
  const whatComes = useTeamScope('A client’s meeting request will appear here.');
  return (
    <ListScreen
      title="Sessions"
      query={useSessions({ query: { status } })}
      header={
        <>
          {unreached?.map((session) => (
            <UnreachedNotice key={session.id} session={session} />
          ))}
          <StatusTabs labels={SESSION_STATUS_LABELS} counts={{ requested }} value={status} onChange={nav.setParams} />
        </>
      }
      renderItem={(session) => (
        <SessionRow inQueue session={session} onPress={() => nav.go('QueuedSession', { id: session.id })} />
      )}
      empty={{
        icon: CalendarDays,
        title: `No ${status} sessions`,
        message: status === 'requested' ? whatComes : undefined,
      }}
    />
  );
}
