/**
 * A client's funds, booked and with the market value of each transfer.
 *
 * A write changes one or two funds, and a day's NAVs change no row, so most funds need not be booked again. One can keep
 * its booking where that rests on its own rows alone: no transfer ties it to another fund, and no NAV restates its units.
 */
import { LRUCache } from 'lru-cache';
import { findFaceValueChanges } from './face-value';
import { type BookedFund, bookFunds } from './booked-funds';
import { buildQuotes } from './quotes';
import { byDayEntered, type Fund, isCounted } from './rows';
import { type Transfers, valueTransfers } from './transfers';
import { selectUsableNavs } from './usable-navs';

const MOST_KEPT_ROWS = 40_000;

export interface FundHistory extends BookedFund {
  transfers: Transfers;
}

/** By the rows themselves, which are never changed in place. */
const bookings = new LRUCache<Fund['rows'], Pick<BookedFund, 'bookedRows' | 'days'> & { counted: Fund['rows'] }>({
  maxSize: MOST_KEPT_ROWS,
  sizeCalculation: ({ days }) => days.length + 10,
});

function keepBooking({ fund, bookedRows, days, quotes }: BookedFund): void {
  const isTied = fund.rows.some(({ origin, cause }) => origin === 'transfer' && cause !== 'opening');
  if (!isTied && quotes.changes.length === 0)
    bookings.set(fund.rows, { bookedRows, days, counted: fund.rows.filter(isCounted).sort(byDayEntered) });
}

function reuseBooking(fund: Fund): BookedFund | undefined {
  const kept = bookings.get(fund.rows);
  if (!kept) return undefined;
  const { bookedRows, days, counted } = kept;
  const navs = selectUsableNavs(fund, counted);
  const { changes, leaps } = findFaceValueChanges([], { ...fund, rows: counted }, navs);
  if (changes.length > 0) return undefined;
  const unexplained = leaps.filter(({ reading }) => reading === 'unexplained');
  return { fund, bookedRows, days, quotes: buildQuotes(navs.priced, [], navs.published), unexplained };
}

export function replayFunds(funds: readonly Fund[]): FundHistory[] {
  const reused = funds.map(reuseBooking);
  const fresh = bookFunds(funds.filter((_, index) => !reused[index]));
  fresh.forEach(keepBooking);
  const booked = reused.map((it) => it ?? fresh.shift()!);
  return valueTransfers(booked).map((transfers, index) => ({ ...booked[index]!, transfers }));
}

/** One holder's funds, or everyone's. They are picked after the replay, since a gift's cost comes from the giver's fund. */
export const selectHolder = (fundHistories: readonly FundHistory[], holderId: string | undefined): FundHistory[] =>
  fundHistories.filter(({ fund }) => holderId === undefined || fund.holderId === holderId);
