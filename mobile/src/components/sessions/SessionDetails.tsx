import type { Session } from '@shared/contracts/sessions';
import { inIndia } from '@shared/dates';
import { formatDate, formatTime, formatWeekday } from '@shared/format';
import { hasStarted, SESSION_MODE_LABELS } from '@shared/sessions';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { Card, Headline, Notice, Row, Section, Text, ValueRow } from '../ui';
import { SessionPill } from './SessionRow';

interface SessionDetailsProps {
  session: Session;
  forStaff: boolean;
  now: number;
}

export function describeClash({ clash, advisorName }: Session): string | undefined {
  return clash
    ? `${advisorName} has another session at ${formatTime(clash.startsAt)}, for ${clash.durationMin} min.`
    : undefined;
}

function Note({ title, text }: { title: string; text: string | null }): ReactElement | null {
  return text ? (
    <Section title={title}>
      <Text variant="prose" selectable>
        {text}
      </Text>
    </Section>
  ) : null;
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
      {session.clash && <Notice icon={CalendarX}>{describeClash(session)}</Notice>}
      <Card layout="rows">
        {forStaff && <ValueRow label="Client" value={session.clientName} />}
        <ValueRow label="Advisor" value={session.advisorName} />
        <ValueRow label="Session number" value={session.number} />
        <ValueRow label="Time" value={formatTime(session.startsAt)} />
        <ValueRow label="Length" value={`${session.durationMin} min`} />
        <ValueRow label="Mode" value={SESSION_MODE_LABELS[session.mode]} />
      </Card>
      <Note title={forStaff ? 'Client’s note' : 'Your note'} text={session.clientNote} />
      <Note title="Advisor’s notes" text={session.advisorNote} />
    </>
  );
}
