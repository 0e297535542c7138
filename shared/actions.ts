/** An approved recommendation becomes an action. These are its states and the moves between them. */
import { addDays, daysBetween, inIndia, type Instant, type IsoDate } from './dates';
import type { Move } from './moves';
import { isTradeOrder, type OrderKind } from './orders';

export const ACTION_STATUSES = ['not_started', 'in_progress', 'done', 'failed'] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

export const ACTION_LABELS: Record<ActionStatus, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  done: 'Done',
  failed: 'Failed',
};

export const ACTION_STAFF = ['advisor', 'execution', 'admin'] as const;

export type ActionMove = Move<{ status: ActionStatus; withdrawnAt?: Instant | null }>;

/** From each status, the usual next move comes first. */
export const ACTION_MOVES: readonly ActionMove[] = [
  { from: ['not_started'], to: 'in_progress', by: ACTION_STAFF, label: 'Start' },
  { from: ['done'], to: 'in_progress', by: ACTION_STAFF, label: 'Reopen', needsNote: true },
  {
    from: ['failed'],
    to: 'in_progress',
    by: ACTION_STAFF,
    label: 'Try again',
    obstacle: ({ withdrawnAt }) => (withdrawnAt ? 'It was withdrawn.' : undefined),
  },
  { from: ['not_started', 'in_progress'], to: 'done', by: ACTION_STAFF, label: 'Mark done' },
  { from: ['not_started', 'in_progress'], to: 'failed', by: ACTION_STAFF, label: 'Mark failed', needsNote: true },
];

export const OPEN_STATUSES: readonly ActionStatus[] = ['not_started', 'in_progress'];
export const isOpen = (status: ActionStatus): boolean => OPEN_STATUSES.includes(status);

export const OVERDUE_AFTER_DAYS = 7;

/** An open action that was approved before this day is overdue. */
export const overdueBefore = (today: IsoDate): IsoDate => addDays(today, -OVERDUE_AFTER_DAYS);

/** Calendar days in India from a moment to a day. */
export const daysSince = (moment: Instant, day: IsoDate): number => daysBetween(inIndia(moment).date, day);

export const isOverdue = (action: { actionStatus: ActionStatus; decidedAt: Instant }, today: IsoDate): boolean =>
  isOpen(action.actionStatus) && inIndia(action.decidedAt).date < overdueBefore(today);

export const TRADE_DUE_AFTER_DAYS = 7;

/** An order that was done before this day should have its trade on record. */
export const tradeDueBefore = (today: IsoDate): IsoDate => addDays(today, -TRADE_DUE_AFTER_DAYS);

interface DoneOrder {
  actionStatus: ActionStatus | null;
  closedAt: Instant | null;
  order: { kind: OrderKind } | null;
  executed: object | null;
}

export const isTradeMissing = ({ actionStatus, closedAt, order, executed }: DoneOrder, today: IsoDate): boolean =>
  actionStatus === 'done' &&
  order !== null &&
  isTradeOrder(order.kind) &&
  !executed &&
  inIndia(closedAt!).date < tradeDueBefore(today);
