/**
 * Money between the two legs of a switch is still the client's. It is booked as one more fund, with no units and no NAV,
 * which therefore stands at its amount: it takes the money on the day of one leg and gives it up on the day of the other.
 */
import { EMPTY_BALANCE } from './balance';
import type { BookedRow } from './booking';
import type { FundHistory } from './replay';
import { NO_NAVS } from './navs';
import { buildQuotes } from './quotes';
import type { Fund, LedgerRow } from './rows';

const IN_TRANSIT: Fund = {
  id: 'in-transit',
  holderId: '',
  name: 'Between funds',
  schemeCode: null,
  folio: null,
  fundHouse: null,
  assetClass: null,
  category: null,
  rows: [],
  navs: NO_NAVS,
};

function listTransitRows(fundHistories: readonly FundHistory[]): LedgerRow[] {
  const departures = new Map<string, LedgerRow>();
  const arrivals = new Map<string, LedgerRow>();
  for (const { bookedRows } of fundHistories) {
    for (const { row } of bookedRows)
      if (row.origin === 'switch' && row.linkId) (row.kind === 'sell' ? departures : arrivals).set(row.linkId, row);
  }
  return [...departures].flatMap(([linkId, departure]): LedgerRow[] => {
    const arrival = arrivals.get(linkId);
    if (!arrival || arrival.day === departure.day) return [];
    const { amount } = departure.day < arrival.day ? departure : arrival;
    return [
      { ...departure, kind: 'buy', amount },
      { ...arrival, kind: 'sell', amount },
    ];
  });
}

/** The funds as a portfolio counts them. */
export function withMoneyInTransit(fundHistories: readonly FundHistory[]): readonly FundHistory[] {
  const rows = listTransitRows(fundHistories).sort((a, b) => a.day - b.day);
  if (rows.length === 0) return fundHistories;
  let [movedIn, switchedOut] = [0n, 0n];
  const bookedRows = rows.map((row): BookedRow => {
    if (row.kind === 'buy') movedIn += row.amount;
    else switchedOut += row.amount;
    const cost = movedIn - switchedOut;
    const balance = { ...EMPTY_BALANCE, cost, fifoCost: cost, movedIn, switchedOut };
    return { row, units: 0n, change: null, cost: row.amount, lots: [], balance };
  });
  const inTransit: FundHistory = {
    fund: IN_TRANSIT,
    bookedRows,
    days: rows.map(({ day }) => day),
    quotes: buildQuotes(NO_NAVS, []),
    unexplained: [],
    transfers: new Map(),
  };
  return [...fundHistories, inTransit];
}
