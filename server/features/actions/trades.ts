/** Ties an action to a trade that is already in the ledger, and unties it. The caller holds the ledger's lock. */
import { eq, or } from 'drizzle-orm';
import type { Action, TradeOutcome } from '@shared/contracts/actions';
import { today } from '@shared/dates';
import type { Caller } from '../../http/caller';
import { conflict, forbidden, HttpError, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { editRow } from '../ledger/draft/rows';
import { linkedTo } from '../ledger/order-trades';
import { openLedger, saveLedger } from '../ledger/service';
import { fundTransactions } from '../ledger/tables';
import { addHistoryEvent } from '../recommendations/history';
import { orderMatches, recommendations } from '../recommendations/tables';

export async function confirmMatchedTrade(
  db: Db,
  caller: Caller,
  { id, matchedTrade }: Action,
): Promise<ReturnType<typeof linkedTo> | undefined> {
  if (!matchedTrade) return undefined;
  const { transactionId } = only(await db.select().from(orderMatches).where(eq(orderMatches.recommendationId, id)));
  await addHistoryEvent(db, caller, id, { kind: 'recorded' });
  return linkedTo(transactionId);
}

/** Both legs of a switch. */
async function reverseTrade(db: Db, { id, clientId }: Action): Promise<void> {
  const trade = only(
    await db
      .select({ id: fundTransactions.id, linkId: fundTransactions.linkId })
      .from(recommendations)
      .innerJoin(fundTransactions, eq(fundTransactions.id, recommendations.transactionId))
      .where(eq(recommendations.id, id)),
  );
  const legs = await db
    .select({ id: fundTransactions.id, holdingId: fundTransactions.holdingId })
    .from(fundTransactions)
    .where(or(eq(fundTransactions.id, trade.id), trade.linkId ? eq(fundTransactions.linkId, trade.linkId) : undefined));
  const funds = await openLedger(
    db,
    clientId,
    legs.map(({ holdingId }) => holdingId),
  );
  for (const row of funds.flatMap(({ rows }) => rows)) {
    if (legs.some((leg) => leg.id === row.id)) editRow(row, { ...row, reversedOn: today() });
  }
  await saveLedger(db, funds).catch((error: unknown) => {
    if (!(error instanceof HttpError) || error.status !== 422) throw error;
    throw invalid({ trade: 'Later transactions depend on these units, so the advisor must correct the ledger first.' });
  });
}

/** A failed action has no trade, or it would tell the client both that nothing was done and that something was. */
export async function releaseTrade(
  db: Db,
  caller: Caller,
  action: Action,
  outcome: TradeOutcome | undefined,
): Promise<{ transactionId: null }> {
  if (action.executed) {
    if (!outcome) throw conflict('This action has a trade on record. To fail it, reverse that trade or unlink it.');
    if (outcome === 'reverse' && caller.role === 'admin') throw forbidden('An admin cannot reverse a trade.');
    if (outcome === 'reverse') await reverseTrade(db, action);
    await addHistoryEvent(db, caller, action.id, { kind: outcome === 'reverse' ? 'reversed' : 'unlinked' });
  }
  return { transactionId: null };
}
