/** One client's line in the book: from a replay of their funds, or from the kept line and new NAVs. No I/O. */
import { groupBy } from '@shared/collections';
import { MISSED_SIP_DAYS } from '@shared/contracts/book';
import { addDays, type IsoDate, toDayNumber } from '@shared/dates';
import { amountOf, fromPaise, fromUnits, toPaise, toUnits } from '@shared/decimal';
import { type Fund, type FundHistory, isValueInDoubt, replayFunds } from '../../valuation';
import { rateAsPercent, summarizeValue } from '../../valuation/figures';
import { calculateXirr } from '../../valuation/flows';
import { dateOrNull, valuationDate } from '../../valuation/period';
import { balanceOn, latestOf, valueOn } from '../../valuation/position';
import { findEarliestNavDay } from '../../valuation/repricing';
import { isCounted } from '../../valuation/rows';
import { withMoneyInTransit } from '../../valuation/transit';
import { findHolesWhileHeld } from '../navs/history-gaps';
import { sortInstalments } from '../sips/instalments';
import type { StoredSip } from '../sips/queries';
import { calculateMonthlyTotal } from '../sips/schedule';
import { priceScheme, type SchemePrice } from './prices';
import type { BookRow, KeptFund } from './tables';

/** An allotment can follow a weekend and a holiday, and reach the registrar's file a day later. */
const DAYS_TO_RECORD = 5;

export type BookFigures = Omit<BookRow, 'clientId' | 'revision' | 'market' | 'readAt'>;

/** Instalments that bounced, were marked as never paid, or should have been on record by now. */
function countMissedSips({ rows }: Fund, sips: StoredSip[], today: IsoDate): number {
  const [from, lateBefore] = [addDays(today, -MISSED_SIP_DAYS), addDays(today, -DAYS_TO_RECORD)];
  const dates =
    sips.length === 0
      ? rows.filter((row) => row.origin === 'sip' && !isCounted(row)).map(({ date }) => date)
      : sortInstalments(rows, 'sip', sips, today).flatMap(({ due, missedOn }) => [
          ...missedOn,
          ...due.map(({ date }) => date).filter((date) => date < lateBefore),
        ]);
  return dates.filter((date) => date >= from).length;
}

function lacksNavHistory(fundHistory: FundHistory, day: number): boolean {
  const { fund, days } = fundHistory;
  if (fund.schemeCode === null || days.length === 0) return false;
  const isHeld = balanceOn(fundHistory, day).units > 0n;
  return findHolesWhileHeld(fund.navs, { from: days[0]!, to: isHeld ? Infinity : days.at(-1)! }).length > 0;
}

function keepFund(fundHistory: FundHistory, today: number): KeptFund[] {
  const { fund } = fundHistory;
  if (fund.schemeCode === null) return [];
  const { stamp, steadyStamp, latest } = priceScheme(fund, today);
  const earliestNavDay = findEarliestNavDay(fundHistory);
  const canReprice = latest !== null && latest.day >= earliestNavDay;
  const [units, value] = [fromUnits(balanceOn(fundHistory, today).units), fromPaise(valueOn(fundHistory, today))];
  return [[fund.schemeCode, units, value, stamp, canReprice ? steadyStamp : null, earliestNavDay]];
}

export function replayFigures(funds: readonly Fund[], sips: readonly StoredSip[], today: IsoDate): BookFigures {
  const fundHistories = replayFunds(funds);
  const counted = withMoneyInTransit(fundHistories);
  const date = valuationDate(counted, { today });
  const { currentValueInr, navDate } = summarizeValue(counted, 'portfolio', date);
  const sipsByFund = groupBy(
    sips.filter(({ kind }) => kind === 'sip'),
    ({ holdingId }) => holdingId,
  );
  return {
    replayedOn: today,
    valueInr: currentValueInr,
    navDate,
    xirrPct: rateAsPercent(calculateXirr(counted, date.day)),
    xirrPending: false,
    monthlySipsInr: fromPaise(calculateMonthlyTotal(sips)),
    lastTradeOn: dateOrNull(latestOf(fundHistories.map(({ days }) => days.at(-1)))),
    missedSips: funds.reduce((count, fund) => count + countMissedSips(fund, sipsByFund.get(fund.id) ?? [], today), 0),
    doubtedFunds: fundHistories.filter((it) => isValueInDoubt(it, date.day) || lacksNavHistory(it, date.day)).length,
    funds: fundHistories.flatMap((fundHistory) => keepFund(fundHistory, toDayNumber(today))),
  };
}

/** The figures at these prices, or null where only a replay can tell. */
export function repriceFigures(kept: BookFigures, prices: ReadonlyMap<string, SchemePrice>): BookFigures | null {
  let [value, xirrPending] = [toPaise(kept.valueInr), kept.xirrPending];
  const funds: KeptFund[] = [];
  const navDays: number[] = [];
  for (const fund of kept.funds) {
    const [schemeCode, units, valueInr, stamp, steadyStamp, earliestNavDay] = fund;
    const scheme = prices.get(schemeCode);
    if (!scheme) return null;
    const { latest } = scheme;
    if (latest && toUnits(units) > 0n) navDays.push(latest.day);
    if (scheme.stamp === stamp) {
      funds.push(fund);
      continue;
    }
    if (!steadyStamp || scheme.steadyStamp !== steadyStamp || !latest || latest.day < earliestNavDay) return null;
    const fundValue = amountOf(toUnits(units), latest.price);
    value += fundValue - toPaise(valueInr);
    xirrPending = true;
    funds.push([schemeCode, units, fromPaise(fundValue), scheme.stamp, steadyStamp, earliestNavDay]);
  }
  const navDate = xirrPending ? (dateOrNull(latestOf(navDays)) ?? kept.navDate) : kept.navDate;
  return { ...kept, valueInr: fromPaise(value), navDate, xirrPending, funds };
}
