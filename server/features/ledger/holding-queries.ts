import { and, eq } from 'drizzle-orm';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';

export type StoredHolding = typeof holdings.$inferSelect;

export async function findHolding(db: Db, caller: Caller, id: string): Promise<StoredHolding> {
  return found(
    await db
      .select()
      .from(holdings)
      .where(and(eq(holdings.id, id), inScope(caller, holdings.clientId))),
  );
}

export async function findFund(db: Db, caller: Caller, id: string): Promise<StoredHolding> {
  const holding = await findHolding(db, caller, id);
  if (holding.type !== 'mutual_fund') throw invalid({ holdingId: 'This holding is not a mutual fund.' });
  return holding;
}
