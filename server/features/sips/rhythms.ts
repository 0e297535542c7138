/**
 * Finds the regular instalments among a fund's purchases. A rhythm is a run of one amount, a month or a quarter apart
 * to within a few days, that is still going at the end of the records. A purchase is in one rhythm at most.
 */
import { groupBy, leastBy } from '@shared/collections';
import type { SipFrequency } from '@shared/contracts/sips';
import { addDays, addMonths, daysBetween, type IsoDate } from '@shared/dates';
import { divide, type Paise } from '@shared/decimal';
import { DAYS_LATE, type MatchableRow } from './matching';
import { MONTHS_APART } from './schedule';

const SLACK_DAYS = 6;
const LEAST_INSTALMENTS = 3;
/** Purchases that no file calls a SIP must show their rhythm for longer. */
const LEAST_PLAIN_PURCHASES = 4;
/** More of one amount in a month is a weekly or a daily SIP, which has no frequency here. */
const MOST_IN_A_MONTH = 3;

export type Purchase = MatchableRow & { date: IsoDate };

export interface Rhythm {
  amount: Paise;
  frequency: SipFrequency;
  lastPaidOn: IsoDate;
  nextDate: IsoDate;
}

/** What the bank was asked for: a file with no duty rows shows ₹5,000 as ₹4,999.75. */
function mandateOf({ amount }: Purchase): Paise {
  const withDuty = divide(amount * 100_005n, 100_000n);
  const rupees = divide(withDuty, 100n) * 100n;
  return amount % 1000n !== 0n && rupees % 1000n === 0n && [-1n, 0n, 1n].includes(rupees - withDuty) ? rupees : amount;
}

/** The purchases that lead up to `last`, each with its days after the day that `last` implies for it. */
function traceBack(last: Purchase, others: readonly Purchase[], months: number): Map<Purchase, number> {
  const run = new Map([[last, 0]]);
  for (;;) {
    const due = addMonths(last.date, -months * run.size);
    const gapOf = ({ date }: Purchase): number => Math.abs(daysBetween(due, date));
    const nearest = leastBy(others, gapOf);
    if (!nearest || gapOf(nearest) > SLACK_DAYS) return run;
    run.set(nearest, daysBetween(due, nearest.date));
  }
}

const isLongEnough = (run: Map<Purchase, number>): boolean =>
  run.size >= ([...run.keys()].some(({ origin }) => origin === 'sip') ? LEAST_INSTALMENTS : LEAST_PLAIN_PURCHASES);

/** `alike` are of one amount, newest first. */
function findRhythmsOf(amount: Paise, alike: readonly Purchase[]): Rhythm[] {
  const monthBefore = addDays(alike[0]!.date, -28);
  if (alike.filter(({ date }) => date > monthBefore).length > MOST_IN_A_MONTH) return [];
  const rhythms: Rhythm[] = [];
  let left = [...alike];
  for (let last = left.shift(); last; last = left.shift()) {
    const [monthly, quarterly] = [traceBack(last, left, 1), traceBack(last, left, 3)];
    // Every third of a monthly SIP's instalments would pass for a quarterly one.
    const isQuarterly = quarterly.size === alike.length && isLongEnough(quarterly);
    if (!isQuarterly && !isLongEnough(monthly)) continue;
    const [frequency, run] = isQuarterly ? (['quarterly', quarterly] as const) : (['monthly', monthly] as const);
    // Holidays only delay an instalment, so the earliest shows its day.
    const dueOn = addDays(last.date, Math.min(...run.values()));
    rhythms.push({ amount, frequency, lastPaidOn: last.date, nextDate: addMonths(dueOn, MONTHS_APART[frequency]) });
    left = left.filter((purchase) => !run.has(purchase));
  }
  return rhythms;
}

export function findRhythms(purchases: readonly Purchase[], recordsTo: IsoDate): Rhythm[] {
  const byAmount = groupBy(
    purchases.filter(({ amount }) => amount > 0n).sort((a, b) => b.day - a.day),
    mandateOf,
  );
  // A new amount on the day of the next instalment is that instalment, stepped up.
  const newcomers = [...byAmount.values()].map((alike) => alike.at(-1)!).filter(({ origin }) => origin === 'sip');
  const isGoing = ({ nextDate }: Rhythm): boolean =>
    daysBetween(nextDate, recordsTo) <= DAYS_LATE &&
    !newcomers.some(({ date }) => Math.abs(daysBetween(nextDate, date)) <= SLACK_DAYS);
  return [...byAmount].flatMap(([amount, alike]) => findRhythmsOf(amount, alike)).filter(isGoing);
}
