import { sql } from 'drizzle-orm';
import type { Db } from '../types';

/** Does what a PostgreSQL server's background processes would, one table at a time and by autovacuum's thresholds. */
export async function vacuumAndCheckpoint(db: Db): Promise<void> {
  await db.execute(sql`select pg_stat_force_next_flush()`);
  const { rows } = await db.execute<{ name: string }>(sql`
    select relid::regclass::text as name from pg_stat_user_tables
    where n_dead_tup > 50 + n_live_tup * 0.2 or n_mod_since_analyze > 50 + n_live_tup * 0.1`);
  for (const { name } of rows) await db.execute(sql`vacuum (analyze) ${sql.raw(name)}`);
  // Keeps recovery from a crash short.
  await db.execute(sql`checkpoint`);
}
