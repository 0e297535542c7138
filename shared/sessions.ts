import { addMonths, type Instant, type IsoDate, today } from './dates';
import type { Move } from './moves';

export const SESSION_MODES = ['in_person', 'video', 'phone'] as const;
export type SessionMode = (typeof SESSION_MODES)[number];
export const SESSION_MODE_LABELS: Record<SessionMode, string> = {
  in_person: 'In person',
  video: 'Video',
  phone: 'Phone',
};

export const SESSION_STATUSES = ['requested', 'scheduled', 'completed', 'cancelled'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];
export const SESSION_STATUS_LABELS: Record<SessionStatus, string> = {
  requested: 'Requested',
  scheduled: 'Scheduled',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const SESSION_STAFF = ['advisor', 'scheduling', 'admin'] as const;

export const LONGEST_SESSION_MIN = 480;

/** Anything later is a mistyped year. */
export const lastBookableDay = (): IsoDate => addMonths(today(), 24);

interface TimedSession {
  status: SessionStatus;
  startsAt: Instant;
}

export const isOpenSession = (status: SessionStatus): boolean => status === 'requested' || status === 'scheduled';

export const isUpcoming = (session: TimedSession & { durationMin: number }, now: number): boolean =>
  isOpenSession(session.status) && Date.parse(session.startsAt) + session.durationMin * 60_000 > now;

export const hasStarted = (session: TimedSession, now: number): boolean => Date.parse(session.startsAt) <= now;

export const SESSION_MOVES: readonly Move<TimedSession>[] = [
  {
    from: ['requested'],
    to: 'scheduled',
    by: ['scheduling'],
    label: 'Confirm session',
    obstacle: (session, now) => (hasStarted(session, now) ? 'That time has passed. Reschedule it first.' : undefined),
  },
  {
    from: ['scheduled'],
    to: 'completed',
    by: SESSION_STAFF,
    label: 'Mark completed',
    obstacle: (session, now) => (hasStarted(session, now) ? undefined : 'This session has not started yet.'),
  },
  { from: ['requested', 'scheduled'], to: 'cancelled', by: SESSION_STAFF, label: 'Cancel session' },
  {
    from: ['requested', 'scheduled'],
    to: 'cancelled',
    by: ['client'],
    label: 'Cancel session',
    obstacle: (session, now) =>
      session.status === 'scheduled' && hasStarted(session, now) ? 'This session has already started.' : undefined,
  },
];
