import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { users } from '../users/tables';
import { navVerdicts } from './tables';

export const listFundOwners = (db: Db, ofHoldings: SQL): Promise<{ clientId: string; clientName: string }[]> =>
  db
    .selectDistinct({ clientId: users.id, clientName: users.name })
    .from(holdings)
    .innerJoin(users, eq(users.id, holdings.clientId))
    .where(and(ofHoldings, eq(holdings.type, 'mutual_fund')))
    .orderBy(users.name, users.id);

export async function storeVerdict(db: Db, verdict: typeof navVerdicts.$inferInsert): Promise<void> {
  const owner = verdict.schemeCode ? navVerdicts.schemeCode : navVerdicts.holdingId;
  await db
    .insert(navVerdicts)
    .values(verdict)
    .onConflictDoUpdate({ target: [owner, navVerdicts.date], set: verdict });
}

export async function deleteVerdict(db: Db, id: string): Promise<void> {
  await db.delete(navVerdicts).where(eq(navVerdicts.id, id));
}
