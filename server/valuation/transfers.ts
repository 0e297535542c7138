/**
 * What transferred units were worth on their day. They are booked at cost, so they bring a gain along:
 *
 *   gain brought in = Σ over transfers in (market value − cost) − Σ over transfers out (market value − cost)
 *
 * Both legs of a transfer between two of the client's funds take one value, so that in the portfolio they cancel.
 */
import { abs, amountOf, type Paise } from '@shared/decimal';
import type { BookedRow } from './booking';
import { FRESH_NAV_DAYS, hasFreshNav } from './navs';
import { navDayOn, priceOn, type Quotes } from './quotes';
import type { Fund } from './rows';

export interface MarketValue {
  value: Paise;
  /** False where the day has no NAV, so that `value` rests on an old one or on the cost. */
  isKnown: boolean;
}

export type Transfers = ReadonlyMap<BookedRow, MarketValue>;

interface BookedFund {
  fund: Fund;
  bookedRows: readonly BookedRow[];
  quotes: Quotes;
}

const isTransfer = ({ row, change }: BookedRow): boolean =>
  row.origin === 'transfer' && row.kind !== 'dividend' && !change;

/** A statement's opening balance gives only a cost, which is stored as its NAV. */
const hasCostForNav = ({ row: { cause, units, nav, amount } }: BookedRow): boolean =>
  cause === 'opening' && abs(amountOf(units, nav) - amount) <= 1n + amount / 1_000_000n;

function marketValueOf(booked: BookedRow, { fund, quotes }: BookedFund): MarketValue {
  const { day, units } = booked.row;
  const price = priceOn(quotes, day);
  if (price === null) return { value: booked.cost, isKnown: false };
  // A fund with no scheme has only the NAVs that its advisor types, so an old one stands.
  const isRecent = fund.schemeCode === null || day - navDayOn(quotes, day)! <= FRESH_NAV_DAYS;
  return {
    value: amountOf(units, price),
    isKnown: hasFreshNav(quotes.published, day) || (isRecent && !hasCostForNav(booked)),
  };
}

/** Each fund's transfers. */
export function valueTransfers(funds: readonly BookedFund[]): Transfers[] {
  const legsByLink = new Map<string, { booked: BookedRow; market: MarketValue }[]>();
  const byFund = funds.map((fund) => {
    const transfers = new Map<BookedRow, MarketValue>();
    for (const booked of fund.bookedRows) {
      if (!isTransfer(booked)) continue;
      const market = marketValueOf(booked, fund);
      transfers.set(booked, market);
      const { linkId } = booked.row;
      if (linkId) legsByLink.set(linkId, [...(legsByLink.get(linkId) ?? []), { booked, market }]);
    }
    return transfers;
  });

  for (const legs of legsByLink.values()) {
    const [arrival, departure] = ['buy', 'sell'].map((kind) => legs.find(({ booked }) => booked.row.kind === kind));
    if (!arrival || !departure || legs.length > 2) continue;
    if (departure.market.isKnown && !arrival.market.isKnown) Object.assign(arrival.market, departure.market);
    else Object.assign(departure.market, arrival.market);
  }
  return byFund;
}

/** Market value less cost, of the transfers in and of those out, on the days after `opening` up to `end`. */
export function sumTransferredGains(
  fundHistories: readonly { transfers: Transfers }[],
  opening: number,
  end: number,
): { in: Paise; out: Paise } {
  const gains = { in: 0n, out: 0n };
  for (const { transfers } of fundHistories) {
    for (const [{ row, cost }, { value }] of transfers)
      if (row.day > opening && row.day <= end) gains[row.kind === 'buy' ? 'in' : 'out'] += value - cost;
  }
  return gains;
}
