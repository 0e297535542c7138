import type { Session } from '@shared/contracts/sessions';
import { openMoves } from '@shared/moves';
import { SESSION_MOVES, type SessionStatus } from '@shared/sessions';
import type { ReactElement, ReactNode } from 'react';
import { useSession, useUpdateSession } from '../../../api/sessions';
import { MoveButtons } from '../../../components/status/MoveButtons';
import { SessionDetails } from '../../../components/sessions/SessionDetails';
import { confirm, Screen } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../store/hooks';

const CANCELLING = {
  title: 'Cancel this session?',
  message: 'This can’t be undone. A new one can be arranged at any time.',
  action: 'Cancel session',
  cancel: 'Keep it',
  destructive: true,
};

/** A session with the moves that the signed-in role has, and any further controls below it. */
export function SessionPage({ id, extras }: { id: string; extras?: (session: Session) => ReactNode }): ReactElement {
  const { role } = useUser();
  const now = useNow();
  const update = useUpdateSession();

  async function move(status: SessionStatus): Promise<void> {
    if (status !== 'cancelled' || (await confirm(CANCELLING))) await update({ params: { id }, body: { status } });
  }

  return (
    <Screen
      title="Session"
      query={useSession(id)}
      footer={(session) => {
        const moves = openMoves(SESSION_MOVES, session, role, now);
        return moves.length > 0 && <MoveButtons moves={moves} forward={['scheduled', 'completed']} onMove={move} />;
      }}
    >
      {(session) => (
        <>
          <SessionDetails session={session} forStaff={role !== 'client'} now={now} />
          {extras?.(session)}
        </>
      )}
    </Screen>
  );
}
