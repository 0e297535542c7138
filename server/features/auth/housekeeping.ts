import { lt } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { attemptCounts, familiarNetworks, signInCodes, signIns } from './tables';

export async function forgetExpiredSignIns(db: Db): Promise<void> {
  for (const table of [signIns, signInCodes, attemptCounts, familiarNetworks]) {
    await db.delete(table).where(lt(table.expiresAt, NOW));
  }
}
