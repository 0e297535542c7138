/** What the answers for a fund and for a portfolio have in common. */
import type { FundSummary, Performance, Range } from '@shared/contracts/portfolio';
import { fromDayNumber } from '@shared/dates';
import { fromPaise, fromPrice, fromUnits, type Price } from '@shared/decimal';
import type { Account } from './accounts';
import { bridgeOf, dayChangeOf } from './changes';
import { costPerUnit, figuresOf, quoted, rangeGainOf } from './figures';
import { dateOrNull, firstDay, type Moment, periodOf, valuationDate, type ValuationDate } from './period';
import { balanceOn, type View } from './position';
import { priceOn } from './quotes';
import { sweep, type Sweep } from './sweep';

export interface RangeQuery extends Moment {
  range: Range;
}

interface Measured {
  date: ValuationDate;
  /** Null where nothing has happened by the valuation date. */
  swept: Sweep | null;
  performance: Performance;
}

export type FundPosition = Omit<FundSummary, keyof Performance | 'sharePct' | 'navTrend'>;

export const priceOrNull = (price: Price | null): string | null => (price === null ? null : fromPrice(price));

export function fundPositionOf(account: Account, day: number): FundPosition {
  const { id, name, schemeCode, folio, assetClass, category, fundHouse } = account.fund;
  const balance = balanceOn(account, day);
  const averageCost = costPerUnit(balance);
  return {
    id,
    name,
    schemeCode,
    folio,
    assetClass,
    category,
    fundHouse,
    units: fromUnits(balance.units),
    nav: priceOrNull(priceOn(account.quotes, day)),
    averageCost: priceOrNull(averageCost && quoted(averageCost)),
    closed: balance.units === 0n && firstDay([account], day) !== null,
  };
}

export function measure(accounts: readonly Account[], view: View, query: RangeQuery): Measured {
  const date = valuationDate(accounts, query);
  const { day } = date;
  const period = periodOf(accounts, query.range, day);
  const swept = period && sweep(accounts, period);
  const summary = (range: Range): Performance['ranges'][Range] => ({
    start: dateOrNull(periodOf(accounts, range, day)?.start),
    gainInr: fromPaise(rangeGainOf(accounts, range, day)),
  });
  const performance = {
    asOf: fromDayNumber(day),
    range: query.range,
    start: dateOrNull(period?.start),
    ...figuresOf(accounts, view, date, query.range, swept?.growth),
    ranges: { '1M': summary('1M'), '6M': summary('6M'), '1Y': summary('1Y'), All: summary('All') },
    dayChange: dayChangeOf(accounts, day),
    bridge: bridgeOf(accounts, view, period?.opening ?? day, day),
  };
  return { date, swept, performance };
}
