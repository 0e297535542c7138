import type { Holder } from '@shared/contracts/holders';
import type { HeldFund } from '@shared/contracts/orders';
import { toDayNumber, today } from '@shared/dates';
import { amountOf, fromPaise, fromUnits } from '@shared/decimal';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { countFreeUnits, type FundHistory } from '../../valuation';
import { valueOn } from '../../valuation/position';
import { priceOn } from '../../valuation/quotes';
import { listHolders } from '../holders/queries';
import { loadFundHistories } from '../ledger/funds';

export const nameOfHolder = (holders: readonly Holder[], holderId: string): string =>
  found(holders.filter(({ id }) => id === holderId)).name;

/** A fund as an advisor sees it when choosing what an order names. */
export function describeHeldFund(history: FundHistory, holderName: string): HeldFund {
  const { id, name, schemeCode, fundHouse, folio, holderId } = history.fund;
  const day = toDayNumber(today());
  const { held, free } = countFreeUnits(history, day);
  const value = valueOn(history, day);
  return {
    ...{ holdingId: id, name, schemeCode, fundHouse, folio, holderId, holderName },
    units: fromUnits(held),
    currentValueInr: fromPaise(value),
    freeUnits: fromUnits(free),
    freeValueInr: fromPaise(free === held ? value : amountOf(free, priceOn(history.quotes, day) ?? 0n)),
  };
}

export async function listHeldFunds(db: Db, clientId: string, schemeCode?: string): Promise<HeldFund[]> {
  const holders = await listHolders(db, clientId);
  return (await loadFundHistories(db, clientId))
    .filter(({ fund }) => !schemeCode || fund.schemeCode === schemeCode)
    .map((history) => describeHeldFund(history, nameOfHolder(holders, history.fund.holderId)));
}
