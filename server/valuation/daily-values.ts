/**
 * One pass over a period's days, for each day's closing value and the time-weighted return.
 *
 *   value(d)  = Σ over funds of units(d) × NAV(d), each fund rounded to the paisa
 *   growth    = Π over days of (Σ units(d−1) × NAV(d) + income(d)) ÷ (Σ units(d−1) × NAV(d−1))
 *
 * Income is the day's dividends, and its bonus or segregated units at the day's NAV. A day that opens with nothing held
 * is skipped, so deposits and withdrawals never move the growth.
 *
 * The loop uses doubles for speed, and each `value` still equals what `positionOn` gives with exact integers:
 * - a product that lies too near half a paisa for a double to round is worked out again exactly;
 * - sums of whole paise are exact below 2^53, and `exact` is false when one may have passed that.
 */
import { AMOUNT_PLACES, amountOf, PRICE_PLACES, UNIT_PLACES } from '@shared/decimal';
import type { FundHistory } from './replay';
import { EMPTY_BALANCE, netInvestedOf } from './balance';
import { factorOf } from './face-value';
import { indexOn } from './navs';
import type { Period } from './period';

const TO_PAISE = 10 ** (AMOUNT_PLACES - UNIT_PLACES - PRICE_PLACES);
/** Several times the relative error that the few roundings in a product of doubles can add up to. */
const DOUBLE_ERROR = 1e-15;

/** Each array has a place for every day of the period, and holds paise. */
export interface DailyValues {
  period: Period;
  value: Float64Array;
  netInvested: Float64Array;
  /** False where sums grew too large for doubles to hold to the paisa. */
  exact: boolean;
  /** What 1 grew to, with deposits and withdrawals left out. */
  growth: number;
  growthOf: Map<FundHistory, number>;
}

interface Totals extends Pick<DailyValues, 'value' | 'netInvested'> {
  /** The units of the previous close, at the previous NAVs. */
  opening: Float64Array;
  /** The same units at the day's NAVs, and the day's income. */
  closing: Float64Array;
  largest: number;
}

/** Adds a fund to the totals, and returns its own growth. */
function addFundToTotals(
  totals: Totals,
  { bookedRows, days: bookedDays, quotes }: FundHistory,
  { start, end }: Period,
): number {
  const { value, netInvested, opening, closing } = totals;
  const { days, prices } = quotes;
  const from = Math.max(start, bookedDays[0] ?? end + 1);
  let nextBooked = indexOn(bookedDays, from - 1) + 1;
  let nextQuote = indexOn(days, from - 1) + 1;
  let balance = bookedRows[nextBooked - 1]?.balance ?? EMPTY_BALANCE;
  let bookedDay = bookedDays[nextBooked] ?? end + 1;
  let price = nextQuote > 0 ? prices[nextQuote - 1]! : 0;
  let units = Number(balance.units);
  let invested = Number(netInvestedOf(balance));
  let worth = 0;
  let growth = 1;
  let largest = Math.abs(invested);

  for (let day = from; day <= end; day++) {
    if (nextQuote < days.length && days[nextQuote] === day) price = prices[nextQuote++]!;
    let carried = units;
    let income = 0;
    if (day === bookedDay) {
      for (; nextBooked < bookedRows.length && bookedDays[nextBooked] === day; nextBooked++) {
        const { row, change } = bookedRows[nextBooked]!;
        if (change) carried /= change === bookedRows[nextBooked - 1]?.change ? 1 : factorOf(change);
        else if (row.kind === 'dividend') income += Number(row.amount);
        // Bonus and segregated units make up for the fall in the NAV that they come with.
        else if (row.kind === 'buy' && row.amount === 0n && row.origin !== 'transfer') {
          income += Number(row.units) * price * TO_PAISE;
        }
      }
      balance = bookedRows[nextBooked - 1]!.balance;
      bookedDay = bookedDays[nextBooked] ?? end + 1;
      units = Number(balance.units);
      invested = Number(netInvestedOf(balance));
      largest = Math.max(largest, Math.abs(invested));
    }

    const at = day - start;
    const grown = (worth > 0 ? carried * price * TO_PAISE : 0) + income;
    opening[at]! += worth;
    closing[at]! += grown;
    if (worth > 0) growth *= grown / worth;

    worth = units * price * TO_PAISE;
    let rounded = Math.floor(worth + 0.5);
    if (price === 0) rounded = Number(balance.cost);
    // Only next to half a paisa can a double round the wrong way.
    else if (0.5 - Math.abs(worth - rounded) <= worth * DOUBLE_ERROR) {
      rounded = Number(amountOf(balance.units, BigInt(price)));
    }
    value[at]! += rounded;
    netInvested[at]! += invested;
  }
  totals.largest += largest;
  return growth;
}

export function valueEachDay(fundHistories: readonly FundHistory[], period: Period): DailyValues {
  const length = period.end - period.start + 1;
  const column = (): Float64Array => new Float64Array(length);
  const totals = { value: column(), netInvested: column(), opening: column(), closing: column(), largest: 0 };
  const growthOf = new Map(
    fundHistories.map((fundHistory) => [fundHistory, addFundToTotals(totals, fundHistory, period)]),
  );

  const { value, netInvested, opening, closing } = totals;
  let growth = 1;
  let { largest } = totals;
  for (let at = 0; at < length; at++) {
    if (opening[at]! > 0) growth *= closing[at]! / opening[at]!;
    largest = Math.max(largest, value[at]!);
  }
  return { period, value, netInvested, exact: largest <= Number.MAX_SAFE_INTEGER, growth, growthOf };
}
