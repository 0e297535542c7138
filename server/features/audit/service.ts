import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { auditLog } from './tables';

/** A download changes no row, so no trigger sees it. */
export async function recordBackupDownload(db: Db, caller: Caller, name: string): Promise<void> {
  await db.insert(auditLog).values({ actorId: caller.id, record: 'backups', operation: 'download', after: { name } });
}
