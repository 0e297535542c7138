import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { List } from '@shared/contracts/responses';
import { date } from '@shared/contracts/fields';
import type { NavPoint } from '@shared/contracts/nav-points';
import type { IsoDate } from '@shared/dates';
import { tidyPrice } from '@shared/decimal';
import { found } from '../../http/errors';
import { type PageRequest, paging } from '../../http/paging';
import type { Db } from '../../platform/db';
import { holdingNavs } from '../holdings/tables';

const onDay = (holdingId: string, day: IsoDate): SQL | undefined =>
  and(eq(holdingNavs.holdingId, holdingId), eq(holdingNavs.date, day));

export async function listNavPoints(db: Db, holdingId: string, request: PageRequest): Promise<List<NavPoint>> {
  const page = paging<NavPoint>(request, 'desc', [[holdingNavs.date, date, (point) => point.date]]);
  const points = await db
    .select()
    .from(holdingNavs)
    .where(and(eq(holdingNavs.holdingId, holdingId), page.after))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toList(points.map((point) => ({ ...point, nav: tidyPrice(point.nav) })));
}

export async function findNavPoint(db: Db, holdingId: string, day: IsoDate): Promise<NavPoint> {
  const point = found(await db.select().from(holdingNavs).where(onDay(holdingId, day)));
  return { date: point.date, nav: tidyPrice(point.nav) };
}

/** The last point for a day stands. Gives how many do. */
export async function storeNavPoints(db: Db, holdingId: string, points: readonly NavPoint[]): Promise<number> {
  const byDay = new Map(points.map((point) => [point.date, { holdingId, date: point.date, nav: point.nav }]));
  await db
    .insert(holdingNavs)
    .values([...byDay.values()])
    .onConflictDoUpdate({ target: [holdingNavs.holdingId, holdingNavs.date], set: { nav: sql`excluded.nav` } });
  return byDay.size;
}

export async function deleteNavPoint(db: Db, holdingId: string, day: IsoDate): Promise<void> {
  found(await db.delete(holdingNavs).where(onDay(holdingId, day)).returning());
}

export const hasNavPoint = async (db: Db, holdingId: string, day: IsoDate): Promise<boolean> =>
  (await db.$count(holdingNavs, onDay(holdingId, day))) > 0;
