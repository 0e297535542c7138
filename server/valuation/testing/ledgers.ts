/** Short ways to write a ledger and value it. */
import type { NamedRange } from '@shared/contracts/portfolio';
import {
  type Fund,
  fundPerformance,
  portfolioPerformance,
  replayFunds,
  type StoredRow,
  toLedgerRow,
  toNavHistory,
} from '..';

export const TODAY = '2026-12-31';

export type Row = Omit<StoredRow, 'id' | 'seq'>;
type Navs = Record<string, number | string>;
type Figure = number | string;

const rowOf =
  (kind: Row['kind']) =>
  (date: string, units: Figure, nav: Figure, more: Partial<Row> = {}): Row => ({
    date,
    kind,
    origin: 'cash',
    cause: null,
    units: String(units),
    nav: String(nav),
    amountInr: (Number(units) * Number(nav)).toFixed(2),
    linkId: null,
    reversedOn: null,
    ...more,
  });

export const buy = rowOf('buy');
export const sell = rowOf('sell');
export const dividend = (date: string, amount: Figure, more: Partial<Row> = {}): Row =>
  rowOf('dividend')(date, 0, 0, { amountInr: String(amount), ...more });

export const merger = (linkId: string): Partial<Row> => ({ origin: 'transfer', cause: 'merger', linkId });

export const historyOf = (navs: Navs) =>
  toNavHistory(Object.entries(navs).map(([date, nav]) => ({ date, nav: String(nav) })));

export function fund(rows: Row[], navs: Navs = {}, more: Partial<Fund> = {}): Fund {
  const id = more.id ?? 'fund';
  return {
    id,
    holderId: 'client',
    name: id,
    schemeCode: null,
    folio: null,
    assetClass: null,
    category: null,
    fundHouse: null,
    rows: rows.map((row, seq) => toLedgerRow({ ...row, id: `${id}-${seq}`, seq })),
    navs: historyOf(navs),
    ...more,
  };
}

interface Asked {
  range?: NamedRange;
  from?: string;
  asOf?: string;
  today?: string;
}

export const asked = (query: Asked = {}) => ({ range: 'All' as NamedRange, today: TODAY, ...query });

export const valueFund = (one: Fund, query?: Asked) => fundPerformance(replayFunds([one])[0]!, asked(query));

export const valuePortfolio = (funds: Fund[], query?: Asked) => portfolioPerformance(replayFunds(funds), asked(query));
