import type { Session } from '@shared/contracts/sessions';
import { openMoves } from '@shared/moves';
import { SESSION_MOVES, type SessionStatus } from '@shared/sessions';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useSession, useUpdateSession } from '../../../api/sessions';
import { MoveButtons } from '../../../components/status/MoveButtons';
import { describeClash, SessionDetails } from '../../../components/sessions/SessionDetails';
import { confirm, Screen } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../store/hooks';
import { CompleteSheet } from './CompleteSheet';
import { SessionAdvice } from './SessionAdvice';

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
  const [isCompleting, setIsCompleting] = useState(false);

  async function move(session: Session, status: SessionStatus): Promise<void> {
    if (status === 'completed') return setIsCompleting(true);
    const clash = describeClash(session);
    const question =
      status === 'cancelled'
        ? CANCELLING
        : clash && { title: 'Confirm despite the clash?', message: clash, action: 'Confirm anyway' };
    if (!question || (await confirm(question))) await update({ params: { id }, body: { status } });
  }

  return (
    <Screen
      title="Session"
      query={useSession(id)}
      footer={(session) => {
        const moves = openMoves(SESSION_MOVES, session, role, now);
        return (
          moves.length > 0 && (
            <MoveButtons
              moves={moves}
              forward={['scheduled', 'completed']}
              onMove={(status) => move(session, status)}
            />
          )
        );
      }}
    >
      {(session) => (
        <>
          <SessionDetails session={session} forStaff={role !== 'client'} now={now} />
          {session.status === 'completed' && (role === 'client' || role === 'advisor') && (
            <SessionAdvice session={session} forAdvisor={role === 'advisor'} />
          )}
          {extras?.(session)}
          {isCompleting && <CompleteSheet session={session} onClose={() => setIsCompleting(false)} />}
        </>
      )}
    </Screen>
  );
}
