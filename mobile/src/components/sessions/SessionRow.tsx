import type { Session } from '@shared/contracts/sessions';
import { inIndia } from '@shared/dates';
import { formatDateTime } from '@shared/format';
import { isUpcoming, SESSION_MODE_LABELS, SESSION_STATUS_LABELS, type SessionStatus } from '@shared/sessions';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import { DateTile, ListRow, type ListSection, Pill } from '../ui';

const TONES: Record<SessionStatus, Tone> = {
  requested: 'accent',
  scheduled: 'info',
  completed: 'gain',
  cancelled: 'neutral',
};

export function SessionPill({ status }: { status: SessionStatus }): ReactElement {
  return <Pill tone={TONES[status]} label={SESSION_STATUS_LABELS[status]} />;
}

/** Splits sessions that come latest first. */
export function sessionSections(sessions: readonly Session[], now: number): ListSection<Session>[] {
  const over = sessions.filter((session) => !isUpcoming(session, now));
  return [
    { title: 'Upcoming', items: sessions.filter((session) => isUpcoming(session, now)).reverse() },
    { title: over.some(({ status }) => status === 'cancelled') ? 'Past and cancelled' : 'Past', items: over },
  ];
}

interface SessionRowProps {
  session: Session;
  /** For a queue, where every row has one status and the client is what differs. */
  inQueue?: boolean;
  onPress: () => void;
}

export function SessionRow({ session, inQueue, onPress }: SessionRowProps): ReactElement {
  const { number, startsAt, mode, status, clientName, advisorName, clash } = session;
  const what = `Session ${number} · ${SESSION_MODE_LABELS[mode]}`;
  return (
    <ListRow
      leading={<DateTile date={inIndia(startsAt).date} />}
      title={inQueue ? clientName : what}
      subtitle={inQueue ? `${what}\n${formatDateTime(startsAt)}\nWith ${advisorName}` : formatDateTime(startsAt)}
      value={inQueue ? clash && <Pill tone="loss" label="Clash" /> : <SessionPill status={status} />}
      chevron={Boolean(inQueue)}
      onPress={onPress}
    />
  );
}
