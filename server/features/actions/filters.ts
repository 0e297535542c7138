/** Which cards a view of the board has. Its rows, its totals and its export all go by these. */
import { and, eq, inArray, isNotNull, isNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { ACTION_STAFF, OPEN_STATUSES, overdueBefore, tradeDueBefore } from '@shared/actions';
import type { BoardFilter, BoardScope, BoardView } from '@shared/contracts/actions';
import { fromIndianTime, today } from '@shared/dates';
import { isTradeOrder, ORDER_KINDS } from '@shared/orders';
import { inScope, ofClientOrScope, profileInScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { contains } from '../../platform/db/sql';
import { hasFailed } from '../../platform/mail/status';
import { isAction, type Order } from '../recommendations/queries';
import { orderMatches, recommendations } from '../recommendations/tables';
import { clientProfiles, users } from '../users/tables';

const { actionStatus, orderKind, ownerId } = recommendations;

export const isOpenAction = inArray(actionStatus, OPEN_STATUSES);

export const FILTERS: Record<BoardFilter, (caller: Caller) => SQL | undefined> = {
  all: () => sql`true::boolean`,
  mine: (caller) => eq(ownerId, caller.id),
  email_failed: () => hasFailed(recommendations.emailId),
  overdue: () => and(isOpenAction, lt(recommendations.decidedAt, fromIndianTime(overdueBefore(today()), '00:00'))),
  waiting: () => isNotNull(recommendations.waitingSince),
  matched: () => sql`${recommendations.id} in (select ${orderMatches.recommendationId} from ${orderMatches})`,
  no_trade: () =>
    and(
      eq(actionStatus, 'done'),
      isNull(recommendations.transactionId),
      inArray(orderKind, ORDER_KINDS.filter(isTradeOrder)),
      lt(recommendations.closedAt, fromIndianTime(tradeDueBefore(today()), '00:00')),
    ),
};

/**
 * Every word, in any order. The stored text has only plain apostrophes. One or two letters match only at the start of a
 * word, which is all that a trigram index can find of them.
 */
function matching(q: string): SQL | undefined {
  const words = q.replace(/[‘’]/g, "'").split(/\s+/);
  return and(...words.map((word) => contains(recommendations.searchText, word.length < 3 ? ` ${word}` : word)));
}

/** The condition on `users` for those who own a card on the caller's board. */
export const ownsActionIn = (caller: Caller): SQL | undefined =>
  and(
    inArray(users.role, ACTION_STAFF),
    sql`exists (select from ${recommendations} where ${ownerId} = ${users.id} and ${inScope(caller, recommendations.clientId)})`,
  );

/** Staff who have nothing to do with the caller's clients are not found. */
async function ownedBy(db: Db, caller: Caller, id: string): Promise<SQL> {
  if (id === 'none') return isNull(ownerId);
  const servesClient = sql`exists (select from ${clientProfiles} where ${profileInScope(caller)}
    and (${clientProfiles.advisorId} = ${users.id} or ${clientProfiles.executionTeamEmail} = ${users.teamEmail}))`;
  const isKnown = and(eq(users.id, id), or(eq(users.role, 'admin'), servesClient, ownsActionIn(caller)));
  if (id !== caller.id && (await db.$count(users, isKnown)) === 0) throw notFound();
  return eq(ownerId, id);
}

export async function inBoardScope(db: Db, caller: Caller, scope: BoardScope): Promise<SQL | undefined> {
  const { clientId, kind, q } = scope;
  return and(
    isAction,
    await ofClientOrScope(db, caller, recommendations.clientId, clientId),
    kind && (kind === 'none' ? isNull(orderKind) : eq(orderKind, kind)),
    scope.ownerId ? await ownedBy(db, caller, scope.ownerId) : undefined,
    q ? matching(q) : undefined,
  );
}

export async function inBoardView(db: Db, caller: Caller, view: BoardView): Promise<SQL | undefined> {
  const { actionStatus: status, filter = 'all' } = view;
  const ofStatus = status && (status === 'open' ? isOpenAction : eq(actionStatus, status));
  return and(await inBoardScope(db, caller, view), ofStatus, FILTERS[filter](caller));
}

export function orderOf({ actionStatus: status, sort }: BoardView): Order {
  // The closed lanes only ever grow, so their oldest cards are the least wanted.
  if (!sort && (status === 'done' || status === 'failed')) return ['closedAt', 'desc'];
  return ['decidedAt', sort === 'newest' ? 'desc' : 'asc'];
}
