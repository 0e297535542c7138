import { eq } from 'drizzle-orm';
import type { TargetShares } from '@shared/allocation';
import type { Target } from '@shared/contracts/targets';
import type { IsoDate } from '@shared/dates';
import type { Db } from '../../platform/db';
import { targetAllocations } from './tables';

export async function getTarget(db: Db, clientId: string): Promise<Target> {
  const [target] = await db
    .select({ shares: targetAllocations.shares, agreedOn: targetAllocations.agreedOn })
    .from(targetAllocations)
    .where(eq(targetAllocations.clientId, clientId));
  return target ?? { shares: {}, agreedOn: null };
}

export async function storeTarget(db: Db, clientId: string, given: TargetShares, agreedOn: IsoDate): Promise<Target> {
  const shares = Object.fromEntries(Object.entries(given).filter(([, share]) => Number(share) > 0));
  await db
    .insert(targetAllocations)
    .values({ clientId, shares, agreedOn })
    .onConflictDoUpdate({ target: targetAllocations.clientId, set: { shares, agreedOn } });
  return { shares, agreedOn };
}

export async function deleteTarget(db: Db, clientId: string): Promise<void> {
  await db.delete(targetAllocations).where(eq(targetAllocations.clientId, clientId));
}
