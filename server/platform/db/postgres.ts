import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import type { Database } from './types';

/** How our connections show in `pg_stat_activity`. */
export const APPLICATION_NAME = 'pfd';

/** Drizzle never returns a connection that fails at `begin`, so an outage would empty the pool for good. */
function dropBrokenConnections(pool: pg.Pool): void {
  const inUse = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => inUse.add(client)).on('release', (_error, client) => inUse.delete(client));
  pool.on('connect', (client) =>
    client.on('error', (error) => {
      if (!inUse.has(client)) return;
      client.release(error);
      client.release = () => {};
    }),
  );
  // The pool replaces an idle connection that drops; unheard, the event would end the process.
  pool.on('error', () => {});
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    application_name: APPLICATION_NAME,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  dropBrokenConnections(pool);
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL: the database cannot be reached (${error.message || error.code}).`);
  });
  return { db: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() };
}
