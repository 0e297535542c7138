import { sql } from 'drizzle-orm';
import { giveWay } from '../../give-way';
import type { Db } from '../types';

/** A vacuum reads the pages changed since the last one and cannot be interrupted, so none is left to grow long. */
const MOST_CHANGED_ROWS = 2000;
/** A table's large values are listed as a table of their own. In less memory, a vacuum waits for the disk every 2 MB. */
const VACUUM_OPTIONS = `process_toast false, buffer_usage_limit '16MB'`;

/** Does what a PostgreSQL server's background processes would, one table at a time. */
export async function vacuumAndCheckpoint(db: Db): Promise<void> {
  await db.execute(sql`select pg_stat_force_next_flush()`);
  const { rows } = await db.execute<{ name: string; vacuum: boolean; analyze: boolean }>(sql`
    select relid::regclass::text as name,
      n_dead_tup + n_ins_since_vacuum > least(50 + n_live_tup * 0.2, ${MOST_CHANGED_ROWS}) as "vacuum",
      schemaname <> 'pg_toast' and n_mod_since_analyze > 50 + n_live_tup * 0.1 as "analyze"
    from pg_stat_all_tables`);
  const statements = rows.flatMap(({ name, vacuum, analyze }) => [
    ...(vacuum ? [`vacuum (${VACUUM_OPTIONS}) ${name}`] : []),
    ...(analyze ? [`analyze ${name}`] : []),
  ]);
  // A checkpoint keeps recovery from a crash short.
  for (const statement of [...statements, 'checkpoint']) {
    await giveWay();
    await db.execute(sql.raw(statement));
  }
}

/** For after a restore or migration, while nobody is waiting. */
export async function vacuumEverything(db: Db): Promise<void> {
  await db.execute(sql`vacuum analyze`);
}
