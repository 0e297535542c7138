import type { Holding, HoldingList } from '@shared/contracts/holdings';
import { fromPaise, toPaise } from '@shared/decimal';
import { wholeList } from '../../http/paging';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { findBalances } from '../balances/queries';
import { loadFundValues } from '../portfolio/service';
import { valueAssets } from './assets';
import type { StoredHolding } from '../ledger/holding-queries';

/** Values holdings of one client. */
async function valueHoldings(db: Db, stored: readonly StoredHolding[]): Promise<Holding[]> {
  const someFund = stored.find(({ type }) => type === 'mutual_fund');
  const funds = someFund && (await loadFundValues(db, someFund.clientId));
  const ids = stored.map(({ id }) => id);
  const balances = someFund && (await findBalances(db, ids));
  return (await valueAssets(db, stored)).map((holding) => {
    const fund = funds?.get(holding.id);
    const registrar = balances?.get(holding.id) ?? null;
    return fund
      ? { ...holding, fund, registrar, currentValueInr: fund.currentValueInr, investedInr: fund.totalInvestedInr }
      : holding;
  });
}

export const valueHolding = async (db: Db, stored: StoredHolding): Promise<Holding> =>
  only(await valueHoldings(db, [stored]));

export async function valueHoldingList(db: Db, stored: readonly StoredHolding[]): Promise<HoldingList> {
  const paiseOf = ({ currentValueInr }: Holding): bigint => toPaise(currentValueInr ?? '0');
  const items = (await valueHoldings(db, stored)).sort((a, b) => Number(paiseOf(b) - paiseOf(a)));
  const totalsInr: HoldingList['totalsInr'] = {};
  for (const item of items) totalsInr[item.type] = fromPaise(toPaise(totalsInr[item.type] ?? '0') + paiseOf(item));
  return { ...wholeList(items), totalsInr };
}
