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
import { AMOUNT_PLACES, amountOf, PRICE_PLACES, UNIT_PLACES, type Units } from '@shared/decimal';
import type { FundHistory } from './replay';
import type { BookedRow } from './booking';
import { columnsOf } from './columns';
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

/** On most days a fund has no row, and the same units open and close the day. Those days share one column. */
interface Totals extends Pick<DailyValues, 'value'> {
  /** The change from the day before. */
  investedChange: Float64Array;
  /** Unrounded values of the funds that have no row on the day. */
  quiet: Float64Array;
  /** Of the others: the units of the previous close at the day's NAVs, with the day's income. */
  grown: Float64Array;
  /** Of the others too: the units of the day's close. */
  traded: Float64Array;
  largest: number;
}

const exactWorthOf = (units: Units, price: number): number => Number(amountOf(units, BigInt(price)));

/** Only next to half a paisa can a double round the wrong way, and there the product is worked out exactly. */
function roundToPaise(worth: number, units: Units, price: number): number {
  const rounded = Math.floor(worth + 0.5);
  return 0.5 - Math.abs(worth - rounded) > worth * DOUBLE_ERROR ? rounded : exactWorthOf(units, price);
}

/** What the units held before a day's rows are worth at its price, with the day's income. */
function valueCarriedOver(
  bookedRows: readonly BookedRow[],
  from: number,
  to: number,
  units: number,
  price: number,
): number {
  let carried = units;
  let income = 0;
  for (let at = from; at < to; at++) {
    const { row, change } = bookedRows[at]!;
    if (change) carried /= change === bookedRows[at - 1]?.change ? 1 : factorOf(change);
    else if (row.kind === 'dividend') income += Number(row.amount);
    // Bonus and segregated units make up for the fall in the NAV that they come with.
    else if (row.kind === 'buy' && row.origin !== 'transfer' && row.amount === 0n)
      income += Number(row.units) * price * TO_PAISE;
  }
  return carried * price * TO_PAISE + income;
}

/** Adds a fund to the totals, and returns its own growth. */
function addFundToTotals(totals: Totals, fundHistory: FundHistory, { start, end }: Period): number {
  const { bookedRows, days: bookedDays } = fundHistory;
  const { days, prices } = fundHistory.quotes;
  const { value, quiet } = totals;
  const columns = columnsOf(bookedRows);
  let day = Math.max(start, bookedDays[0] ?? end + 1);
  let nextBooked = indexOn(bookedDays, day - 1) + 1;
  let nextQuote = indexOn(days, day - 1) + 1;
  let price = nextQuote > 0 ? prices[nextQuote - 1]! : 0;
  let units = 0;
  let invested = 0;
  let openingWorth = 0;
  let growth = 1;
  let largest = 0;

  // Each turn takes a day on which the units change or are first priced, and then the quiet days after it.
  while (day <= end) {
    if (nextQuote < days.length && days[nextQuote] === day) price = prices[nextQuote++]!;
    const firstBooked = nextBooked;
    while (nextBooked < bookedDays.length && bookedDays[nextBooked] === day) nextBooked++;
    const grown = valueCarriedOver(bookedRows, firstBooked, nextBooked, openingWorth > 0 ? units : 0, price);
    if (openingWorth > 0) growth *= grown / openingWorth;

    const last = nextBooked - 1;
    const { balance } = bookedRows[last]!;
    totals.investedChange[day - start]! += columns.netInvested[last]! - invested;
    invested = columns.netInvested[last]!;
    units = columns.units[last]!;
    largest = Math.max(largest, Math.abs(invested));
    openingWorth = units * price * TO_PAISE;
    totals.grown[day - start]! += grown;
    totals.traded[day - start]! += openingWorth;

    let worth = openingWorth;
    let rounded = price === 0 ? Number(balance.cost) : roundToPaise(worth, balance.units, price);
    value[day - start]! += rounded;
    let until = Math.min(nextBooked < bookedDays.length ? bookedDays[nextBooked]! : end + 1, end + 1);
    if (price === 0 && nextQuote < days.length) until = Math.min(until, days[nextQuote]!);
    for (day++; day < until; day++) {
      if (nextQuote < days.length && days[nextQuote] === day) {
        price = prices[nextQuote++]!;
        worth = units * price * TO_PAISE;
        rounded = roundToPaise(worth, balance.units, price);
      }
      value[day - start]! += rounded;
      quiet[day - start]! += worth;
    }
    if (day > end && openingWorth > 0) growth *= worth / openingWorth;
  }
  totals.largest += 2 * largest;
  return growth;
}

export function valueEachDay(fundHistories: readonly FundHistory[], period: Period): DailyValues {
  const length = period.end - period.start + 1;
  const column = (): Float64Array => new Float64Array(length);
  const totals = {
    value: column(),
    investedChange: column(),
    quiet: column(),
    grown: column(),
    traded: column(),
    largest: 0,
  };
  const growthOf = new Map(
    fundHistories.map((fundHistory) => [fundHistory, addFundToTotals(totals, fundHistory, period)]),
  );

  const { value, investedChange, quiet, grown, traded } = totals;
  const netInvested = column();
  let growth = 1;
  let invested = 0;
  let opening = 0;
  let { largest } = totals;
  for (let at = 0; at < length; at++) {
    if (opening > 0) growth *= (quiet[at]! + grown[at]!) / opening;
    opening = quiet[at]! + traded[at]!;
    netInvested[at] = invested += investedChange[at]!;
    largest = Math.max(largest, value[at]!);
  }
  return { period, value, netInvested, exact: largest <= Number.MAX_SAFE_INTEGER, growth, growthOf };
}
