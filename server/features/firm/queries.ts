import { type Firm, UNNAMED_FIRM } from '@shared/contracts/firm';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { firm } from './tables';

export async function getFirm(db: Db): Promise<Firm> {
  const [stored] = await db.select().from(firm);
  return stored ?? UNNAMED_FIRM;
}

export async function changeFirm(db: Db, changes: Partial<Firm>): Promise<Firm> {
  return only(await db.insert(firm).values(changes).onConflictDoUpdate({ target: firm.id, set: changes }).returning());
}
