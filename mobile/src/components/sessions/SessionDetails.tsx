import type { Session } from '@shared/contracts/sessions';
import { inIndia } from '@shared/dates';
import { formatDate, formatTime, formatWeekday } from '@shared/format';
import { hasStarted, SESSION_MODE_LABELS } from '@shared/sessions';
import type { ReactElement } from 'react';
import { Card, Headline, Row, Section, Text, ValueRow } from '../ui';
import { SessionPill } from './SessionRow';

interface SessionDetailsProps {
  session: Session;
  forStaff: boolean;
  now: number;
}

export function SessionDetails({ session, forStaff, now }: SessionDetailsProps): ReactElement {
  const { date } = inIndia(session.startsAt);
  return (
    <>
      <Row>
        <SessionPill status={session.status} />
      </Row>
      <Headline>{`${formatWeekday(date)}, ${formatDate(date)}`}</Headline>
      {session.status === 'requested' && (
        <Text color="muted">
          {hasStarted(session, now)
            ? 'This time passed before it was confirmed, so it needs a new one.'
            : 'Waiting for the scheduling team to confirm.'}
        </Text>
      )}
      <Card layout="rows">
        {forStaff && <ValueRow label="Client" value={session.clientName} />}
        <ValueRow label="Session number" value={session.number} />
        <ValueRow label="Time" value={formatTime(session.startsAt)} />
        <ValueRow label="Length" value={`${session.durationMin} min`} />
        <ValueRow label="Mode" value={SESSION_MODE_LABELS[session.mode]} />
      </Card>
      {session.note !== null && (
        <Section title="Note">
          <Text variant="prose" selectable>
            {session.note}
          </Text>
        </Section>
      )}
    </>
  );
}
