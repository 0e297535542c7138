import type { NavPoint } from '@shared/contracts/nav-points';
import { toPrice } from '@shared/decimal';
import type { Caller } from '../../http/caller';
import { invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { loadFund } from '../ledger/funds';
import type { StoredHolding } from '../ledger/holding-queries';
import { describeNavDoubt, refuseDoubts } from '../ledger/prices';
import { changeFundNavs } from '../ledger/service';
import { lockHolding } from '../holdings/service';

export async function changeNavPoints<Result>(
  db: Db,
  caller: Caller,
  holdingId: string,
  change: (fund: StoredHolding) => Promise<Result>,
): Promise<Result> {
  const fund = await lockHolding(db, caller, holdingId);
  if (fund.type !== 'mutual_fund') throw invalid({ navs: 'Only a mutual fund has NAVs.' });
  if (fund.schemeCode) throw invalid({ navs: "This fund is valued at its scheme's NAVs. Upload those instead." });
  return changeFundNavs(db, fund, 'nav', () => change(fund));
}

/** Answers 409 where a point is far from the fund's other NAVs. */
export async function checkTypedPoint(db: Db, { id, clientId }: StoredHolding, { date, nav }: NavPoint): Promise<void> {
  refuseDoubts([describeNavDoubt(await loadFund(db, clientId, id), date, toPrice(nav))]);
}
