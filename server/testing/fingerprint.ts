import { sql } from 'drizzle-orm';
import { listTables } from '../features/backups/catalog';
import { LEFT_OUT } from '../features/backups/write';
import type { Db } from '../platform/db';

/** A hash of every table of records, which is the same on both kinds of database. */
export function fingerprint(db: Db, except: string[] = []): Promise<Record<string, string>> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`set local time zone 'UTC'`);
    const hashes: Record<string, string> = {};
    for (const { name } of await listTables(tx)) {
      if (LEFT_OUT.includes(name) || except.includes(name)) continue;
      const { rows } = await tx.execute<{ hash: string }>(sql`
        select count(*) || ' rows, ' || md5(coalesce(string_agg(hash, '' order by hash collate "C"), '')) as hash
        from (select md5(t::text) as hash from ${sql.identifier(name)} t) hashes`);
      hashes[name] = rows[0]?.hash ?? '';
    }
    return hashes;
  });
}
