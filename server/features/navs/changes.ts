/** The token that caches of NAVs are checked against. One serves all schemes, so an upload is shown by a single row. */
import { type SQL, sql } from 'drizzle-orm';
import { type IsoDate, today } from '@shared/dates';
import type { Db } from '../../platform/db';
import { lock } from '../../platform/db/sql';
import { monthOf } from './months';
import { navChanges } from './tables';

export const NAV_REVISION: SQL = sql`(select revision from nav_changes order by seq desc limit 1)`;

/** Writers of NAVs take turns, each for one short transaction. Readers never wait for it. */
export const lockNavs = (tx: Db): Promise<void> => lock(tx, 'navs');

/** Outdates every cache of NAVs from this day's month on. With no day, only the token changes. */
export async function recordNavChange(tx: Db, from: IsoDate | null): Promise<void> {
  // Changes must commit in the order of their numbers.
  await lockNavs(tx);
  await tx.insert(navChanges).values({ firstMonth: monthOf(from ?? today()) });
}
