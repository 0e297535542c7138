import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { sips } from './tables';

export type StoredSip = typeof sips.$inferSelect & { clientId: string };

export const selectSips = (db: Db, where: SQL | undefined): Promise<StoredSip[]> =>
  db
    .select({ ...getTableColumns(sips), clientId: holdings.clientId })
    .from(sips)
    .innerJoin(holdings, eq(holdings.id, sips.holdingId))
    .where(where)
    .orderBy(holdings.name, sips.id);

export async function insertSip(db: Db, fields: typeof sips.$inferInsert): Promise<string> {
  return only(await db.insert(sips).values(fields).returning()).id;
}

export async function saveSip(db: Db, id: string, changes: Partial<StoredSip>): Promise<void> {
  await db.update(sips).set(changes).where(eq(sips.id, id));
}

export async function deleteSip(db: Db, id: string): Promise<void> {
  await db.delete(sips).where(eq(sips.id, id));
}
