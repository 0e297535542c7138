/** One pass over a period's days, for the daily value and the time-weighted return. */
import { AMOUNT_PLACES, amountOf, PRICE_PLACES, UNIT_PLACES } from '@shared/decimal';
import type { Account } from './accounts';
import { EMPTY_BALANCE, netInvestedOf } from './balance';
import { factorOf } from './face-value';
import { indexOn } from './navs';
import type { Period } from './period';

const TO_PAISE = 10 ** (AMOUNT_PLACES - UNIT_PLACES - PRICE_PLACES);
/** Several times the relative error that the few roundings in a product of doubles can add up to. */
const DOUBLE_ERROR = 1e-15;

/** Each array has a place for every day of the period, and holds paise. */
export interface Sweep {
  period: Period;
  value: Float64Array;
  netInvested: Float64Array;
  /** False where sums grew too large for doubles to hold to the paisa. */
  exact: boolean;
  /** What 1 grew to, with deposits and withdrawals left out. */
  growth: number;
  growthOf: Map<Account, number>;
}

interface Totals extends Pick<Sweep, 'value' | 'netInvested'> {
  /** The units of the previous close, at the previous NAVs. */
  opening: Float64Array;
  /** The same units at the day's NAVs, and the day's income. */
  closing: Float64Array;
  largest: number;
}

/** Adds a fund to the totals, and returns its own growth. */
function addAccount(totals: Totals, { entries, days: entryDays, quotes }: Account, { start, end }: Period): number {
  const { value, netInvested, opening, closing } = totals;
  const { days, prices } = quotes;
  const from = Math.max(start, entryDays[0] ?? end + 1);
  let nextEntry = indexOn(entryDays, from - 1) + 1;
  let nextQuote = indexOn(days, from - 1) + 1;
  let balance = entries[nextEntry - 1]?.balance ?? EMPTY_BALANCE;
  let entryDay = entryDays[nextEntry] ?? end + 1;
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
    if (day === entryDay) {
      for (; nextEntry < entries.length && entryDays[nextEntry] === day; nextEntry++) {
        const { row, change } = entries[nextEntry]!;
        if (change) carried /= change === entries[nextEntry - 1]?.change ? 1 : factorOf(change);
        else if (row.kind === 'dividend') income += Number(row.amount);
        // Bonus and segregated units make up for the fall in the NAV that they come with.
        else if (row.kind === 'buy' && row.amount === 0n && row.origin !== 'transfer') {
          income += Number(row.units) * price * TO_PAISE;
        }
      }
      balance = entries[nextEntry - 1]!.balance;
      entryDay = entryDays[nextEntry] ?? end + 1;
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

export function sweep(accounts: readonly Account[], period: Period): Sweep {
  const length = period.end - period.start + 1;
  const column = (): Float64Array => new Float64Array(length);
  const totals = { value: column(), netInvested: column(), opening: column(), closing: column(), largest: 0 };
  const growthOf = new Map(accounts.map((account) => [account, addAccount(totals, account, period)]));

  const { value, netInvested, opening, closing } = totals;
  let growth = 1;
  let { largest } = totals;
  for (let at = 0; at < length; at++) {
    if (opening[at]! > 0) growth *= closing[at]! / opening[at]!;
    largest = Math.max(largest, value[at]!);
  }
  return { period, value, netInvested, exact: largest <= Number.MAX_SAFE_INTEGER, growth, growthOf };
}
