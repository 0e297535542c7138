import { and, eq, sql } from 'drizzle-orm';
import type { HoldingType } from '@shared/contracts/holding-details';
import type { NavPoint } from '@shared/contracts/nav-points';
import { type Caller, inScope } from '../../access/scope';
import { found, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { holdingNavs, holdings } from './tables';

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

export function holdingsOf(db: Db, clientId: string, type?: HoldingType | null): Promise<StoredHolding[]> {
  return db
    .select()
    .from(holdings)
    .where(and(eq(holdings.clientId, clientId), type ? eq(holdings.type, type) : undefined))
    .orderBy(holdings.name, holdings.id);
}

/** The last point for a day stands. Gives how many do. */
export async function storeNavPoints(db: Db, holdingId: string, points: readonly NavPoint[]): Promise<number> {
  const byDay = new Map(points.map((point) => [point.date, { holdingId, date: point.date, nav: point.nav }]));
  await db
    .insert(holdingNavs)
    .values([...byDay.values()])
    .onConflictDoUpdate({ target: [holdingNavs.holdingId, holdingNavs.date], set: { nav: sql`excluded.nav` } });
  return byDay.size;
}
