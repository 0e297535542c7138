/** An approved recommendation becomes an action. These are its states and the moves between them. */
import { addDays, daysBetween, inIndia, type Instant, type IsoDate } from './dates';

export const ACTION_STATUSES = ['not_started', 'in_progress', 'done', 'failed'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

export const ACTION_LABELS: Record<ActionStatus, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  done: 'Done',
  failed: 'Failed',
};

export interface Move {
  to: ActionStatus;
  label: string;
  needsNote: boolean;
}

const FINISH: Move = { to: 'done', label: 'Mark done', needsNote: false };
const FAIL: Move = { to: 'failed', label: 'Mark failed', needsNote: true };

/** The usual next move comes first. */
export const MOVES: Record<ActionStatus, readonly [Move, ...Move[]]> = {
  not_started: [{ to: 'in_progress', label: 'Start', needsNote: false }, FINISH, FAIL],
  in_progress: [FINISH, FAIL],
  done: [{ to: 'in_progress', label: 'Reopen', needsNote: true }],
  failed: [{ to: 'in_progress', label: 'Try again', needsNote: false }],
};

export const findMove = (from: ActionStatus, to: ActionStatus): Move | undefined =>
  MOVES[from].find((move) => move.to === to);

export const OPEN_STATUSES: readonly ActionStatus[] = ['not_started', 'in_progress'];
export const isOpen = (status: ActionStatus): boolean => OPEN_STATUSES.includes(status);

export const OVERDUE_AFTER_DAYS = 7;

/** An open action that was approved before this day is overdue. */
export const overdueBefore = (today: IsoDate): IsoDate => addDays(today, -OVERDUE_AFTER_DAYS);

/** Calendar days in India from a moment to a day. */
export const daysSince = (moment: Instant, day: IsoDate): number => daysBetween(inIndia(moment).date, day);

export const isOverdue = (action: { actionStatus: ActionStatus; decidedAt: Instant }, today: IsoDate): boolean =>
  isOpen(action.actionStatus) && inIndia(action.decidedAt).date < overdueBefore(today);
