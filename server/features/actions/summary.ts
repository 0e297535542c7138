import { and, eq, inArray } from 'drizzle-orm';
import { ACTION_STATUSES, type ActionStatus, isOpen, OVERDUE_AFTER_DAYS, overdueBefore } from '@shared/actions';
import type { BoardSummary, Total } from '@shared/contracts/actions';
import { addDays, today } from '@shared/dates';
import { fromPaise, toPaise, totalOf } from '@shared/decimal';
import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { actionTallies } from './tables';

function scopeOf({ role, id, teamEmail }: Caller): string {
  if (role === 'admin') return 'firm';
  return role === 'execution' ? (teamEmail ?? '') : id;
}

const add = (totals: Total[]): Total => ({
  count: totals.reduce((count, total) => count + total.count, 0),
  amountInr: totalOf(totals.map((total) => total.amountInr)),
});

const negate = ({ count, amountInr }: Total): Total => ({ count: -count, amountInr: fromPaise(-toPaise(amountInr)) });

const byLane = (totalsIn: (lane: ActionStatus) => Total[]): Record<ActionStatus, Total> =>
  Object.fromEntries(ACTION_STATUSES.map((lane) => [lane, add(totalsIn(lane))])) as Record<ActionStatus, Total>;

/** Reads a few dozen tallies, however many actions there are. */
export async function summarizeBoard(db: Db, caller: Caller): Promise<BoardSummary> {
  const firstRecentDay = overdueBefore(today());
  // Through tomorrow, in case another server's clock has passed midnight.
  const recentDays = Array.from({ length: OVERDUE_AFTER_DAYS + 2 }, (_, day) => addDays(firstRecentDay, day));
  const facets = ['all', 'email_failed', 'clients', caller.id, ...recentDays];
  const tallies = await db
    .select()
    .from(actionTallies)
    .where(and(eq(actionTallies.scope, scopeOf(caller)), inArray(actionTallies.facet, facets)));
  const pick = (lane: string, ...wanted: string[]): Total[] =>
    tallies.filter((tally) => tally.lane === lane && wanted.includes(tally.facet));

  const all = byLane((lane) => pick(lane, 'all'));
  return {
    open: { ...add([all.not_started, all.in_progress]), clients: add(pick('open', 'clients')).count },
    lanes: {
      all,
      mine: byLane((lane) => pick(lane, caller.id)),
      email_failed: byLane((lane) => pick(lane, 'email_failed')),
      overdue: byLane((lane) => (isOpen(lane) ? [all[lane], ...pick(lane, ...recentDays).map(negate)] : [])),
    },
  };
}
