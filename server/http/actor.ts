import { sql } from 'drizzle-orm';
import type { Db } from '../platform/db';
import type { Caller } from './caller';

/** A transaction whose changes the audit log's triggers put down to the caller. */
export function transactionBy<Result>(
  db: Db,
  caller: Pick<Caller, 'id'> | undefined,
  write: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    if (caller) await tx.execute(sql`select set_config('pfd.actor', ${caller.id}, true)`);
    return write(tx);
  });
}
