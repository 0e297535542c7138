/** The NAVs that value one holding: the published ones less the wrong ones, and its rows' own where those are missing. */
import { findSpikes, type JudgedLedger, type NavLeap } from './leaps';
import { hasFreshNav, hasPrice, type NavHistory, type NavStep, withoutPrices, withPrices } from './navs';
import type { LedgerRow } from './rows';

export interface UsableNavs {
  published: NavHistory;
  /** With the NAVs of trades. A transfer's may be only its cost per unit, which says nothing about face value. */
  traded: NavHistory;
  /** With the NAVs of transfers too. */
  priced: NavHistory;
  unused: NavLeap[];
}

/** True where no row can need its own NAV. `rows` are in date order. */
const coversRows = (navs: NavHistory, rows: readonly { day: number }[]): boolean =>
  rows.length === 0 ||
  (navs.gaps.length === 0 && hasFreshNav(navs, rows[0]!.day) && hasFreshNav(navs, rows.at(-1)!.day));

/** Adds the NAV of each row that has no published one on its day or in the week before. */
function withRowNavs(published: NavHistory, rows: readonly LedgerRow[], unused: readonly NavStep[]): NavHistory {
  if (coversRows(published, rows)) return published;
  const standIns = new Map<number, number>();
  for (const { day, nav } of rows) if (!hasFreshNav(published, day) && nav > 0n) standIns.set(day, Number(nav));
  for (const { day, price } of unused) if (standIns.get(day) === price) standIns.delete(day);
  return withPrices(published, standIns);
}

/** `rows` are in date order. */
export function selectUsableNavs({ navs, verdicts = [] }: JudgedLedger, rows: readonly LedgerRow[]): UsableNavs {
  function leaveOut(unused: NavLeap[]): UsableNavs {
    const published = withoutPrices(navs, unused);
    const priced = withRowNavs(published, rows, unused);
    const traded = priced === published ? published : withRowNavs(published, tradesAmong(rows), unused);
    return { published, traded, priced, unused };
  }
  const isOnRecord = ({ day, price }: NavStep): boolean =>
    hasPrice(navs, day, price) || rows.some((row) => row.day === day && Number(row.nav) === price);

  const judged = leaveOut(
    verdicts
      .filter((verdict) => verdict.verdict === 'wrong_nav' && isOnRecord(verdict))
      .map((verdict) => ({ ...verdict, reading: 'unused', verdict })),
  );
  const spikes = judged.traded.leaps.length === 0 ? [] : findSpikes(judged.traded, tradesAmong(rows), verdicts);
  if (spikes.length === 0) return judged;
  return leaveOut([
    ...judged.unused,
    ...spikes.map((spike): NavLeap => ({ ...spike, reading: 'unused', verdict: undefined })),
  ]);
}

const tradesAmong = (rows: readonly LedgerRow[]): LedgerRow[] => rows.filter(({ origin }) => origin !== 'transfer');
