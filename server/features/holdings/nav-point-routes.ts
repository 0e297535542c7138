import { and, eq, type SQL } from 'drizzle-orm';
import { DONE } from '@shared/contracts/answers';
import { date } from '@shared/contracts/fields';
import { type NavPoint, navPointRoutes } from '@shared/contracts/nav-points';
import type { IsoDate } from '@shared/dates';
import { tidyPrice } from '@shared/decimal';
import type { Caller } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { found, invalid } from '../../http/errors';
import { paging } from '../../http/paging';
import type { Db } from '../../platform/db';
import { changeLedgers } from '../ledger/service';
import { findFund, storeNavPoints } from './queries';
import { lockHolding } from './service';
import { holdingNavs } from './tables';

const onDay = (holdingId: string, day: IsoDate): SQL | undefined =>
  and(eq(holdingNavs.holdingId, holdingId), eq(holdingNavs.date, day));

/** NAVs can show a change of face value, and so change the units: they are checked as the ledger is. */
async function changePoints<Result>(
  { db, caller, params }: { db: Db; caller: Caller; params: { id: string } },
  change: () => Promise<Result>,
  refuseJumps = false,
): Promise<Result> {
  const { clientId, type, schemeCode } = await lockHolding(db, caller, params.id);
  if (type !== 'mutual_fund') throw invalid({ navs: 'Only a mutual fund has NAVs.' });
  if (schemeCode) throw invalid({ navs: "This fund is valued at its scheme's NAVs. Upload those instead." });
  return changeLedgers(db, clientId, change, { refuseJumps, fieldOf: () => 'nav' });
}

export const navPointEndpoints = [
  endpoint(navPointRoutes.list, async ({ db, caller, params, query }) => {
    const fund = await findFund(db, caller, params.id);
    const page = paging<NavPoint>(query, 'desc', [[holdingNavs.date, date, (point) => point.date]]);
    const points = await db
      .select()
      .from(holdingNavs)
      .where(and(eq(holdingNavs.holdingId, fund.id), page.after))
      .orderBy(...page.orderBy)
      .limit(page.limit);
    return page.toList(points.map((point) => ({ ...point, nav: tidyPrice(point.nav) })));
  }),

  endpoint(navPointRoutes.add, async (call) => {
    const { navs, confirmJump } = call.body;
    const store = (): Promise<number> => storeNavPoints(call.db, call.params.id, navs);
    return { stored: await changePoints(call, store, navs.length === 1 && !confirmJump) };
  }),

  endpoint(navPointRoutes.update, async (call) => {
    const { db, params, body } = call;
    const replace = async (): Promise<void> => {
      found(await db.delete(holdingNavs).where(onDay(params.id, params.date)).returning());
      if ((await db.$count(holdingNavs, onDay(params.id, body.date))) > 0)
        throw invalid({ date: 'That day already has a NAV.' });
      await storeNavPoints(db, params.id, [body]);
    };
    await changePoints(call, replace, !body.confirmJump);
    return body;
  }),

  endpoint(navPointRoutes.remove, async (call) => {
    const { db, params } = call;
    await changePoints(call, async () =>
      found(await db.delete(holdingNavs).where(onDay(params.id, params.date)).returning()),
    );
    return DONE;
  }),
];
