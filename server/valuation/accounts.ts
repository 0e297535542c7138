/** Replays a client's funds together, since a transfer carries cost from one into another. */
import { type Book, type Entry, post } from './book';
import type { NavGap } from './gaps';
import { withMatchedTransfers } from './matching';
import type { Quotes } from './quotes';
import { type FundLedger, isCounted, type LedgerRow } from './rows';
import { replayUnits, type UnitStep } from './units';

export interface Fund extends FundLedger {
  id: string;
  name: string;
  schemeCode: string | null;
  folio: string | null;
  fundHouse: string | null;
}

/** A fund with its whole history booked. No figure in it depends on the valuation date. */
export interface Account {
  fund: Fund;
  entries: readonly Entry[];
  /** Each entry's day. */
  days: readonly number[];
  quotes: Quotes;
  unexplained: readonly NavGap[];
}

interface Run extends Book {
  /** The steps still to book, the next one last. */
  waiting: UnitStep[];
  /** The step being booked, while it waits for another fund. */
  current?: UnitStep;
}

/** The way out of a transfer between two funds. */
interface Departure {
  fundIndex: number;
  row: LedgerRow;
  entry?: Entry;
}

const transferLink = (row: LedgerRow): string | null =>
  row.origin === 'transfer' && isCounted(row) ? row.linkId : null;

function departuresByLink(funds: readonly Fund[]): Map<string | null, Departure> {
  const departures = new Map<string | null, Departure>();
  funds.forEach(({ rows }, fundIndex) => {
    for (const row of rows)
      if (row.kind === 'sell' && transferLink(row)) departures.set(row.linkId, { fundIndex, row });
  });
  return departures;
}

const hasLinks = ({ rows }: Fund): boolean => rows.some((row) => row.linkId !== null || row.origin === 'transfer');

/** One fund, with any others that its figures or the other legs of its rows could be in. */
export function fundsAround(funds: readonly Fund[], id: string): Fund[] {
  const isLinked = funds.some((fund) => fund.id === id && hasLinks(fund));
  return funds.filter((fund) => fund.id === id || (isLinked && hasLinks(fund)));
}

export function replayFunds(stored: readonly Fund[]): Account[] {
  const funds = withMatchedTransfers(stored);
  const departures = departuresByLink(funds);
  const departureFor = (row: LedgerRow, fundIndex: number): Departure | undefined => {
    const departure = row.kind === 'buy' ? departures.get(transferLink(row)) : undefined;
    return departure?.fundIndex === fundIndex ? undefined : departure;
  };

  const replays = funds.map((fund, fundIndex) => {
    // Units that are allotted days after they left were the client's all along, so the value must not dip.
    const withoutDelay = (row: LedgerRow): LedgerRow => {
      const leftOn = departureFor(row, fundIndex)?.row.day ?? row.day;
      return leftOn < row.day ? { ...row, day: leftOn } : row;
    };
    return replayUnits(departures.size === 0 ? fund : { ...fund, rows: fund.rows.map(withoutDelay) });
  });
  const runs = replays.map(({ steps }): Run => ({ entries: [], lots: [], waiting: steps.reverse() }));

  function book(fundIndex: number, step: UnitStep): void {
    const arriving = step.change ? undefined : departureFor(step.row, fundIndex);
    if (arriving && !arriving.entry) reach(arriving);
    const entry = post(runs[fundIndex]!, step, arriving?.entry);
    const leaving = departures.get(transferLink(step.row));
    if (leaving?.row.id === step.row.id && !step.change) leaving.entry = entry;
  }

  function advance(fundIndex: number, until?: Departure): void {
    const run = runs[fundIndex]!;
    while (!until?.entry && (run.current = run.waiting.pop())) book(fundIndex, run.current);
    run.current = undefined;
  }

  function reach(departure: Departure): void {
    const { current, waiting } = runs[departure.fundIndex]!;
    if (!current) return advance(departure.fundIndex, departure);
    // Two funds wait for each other, as in a swap on one day: this one's units leave first.
    const index = waiting.findIndex(({ row, change }) => row.id === departure.row.id && !change);
    for (const step of index < 0 ? [] : waiting.splice(index, 1)) {
      book(departure.fundIndex, { ...step, row: { ...step.row, day: current.row.day } });
    }
  }

  funds.forEach((_, fundIndex) => advance(fundIndex));
  return funds.map((fund, index) => {
    const { entries } = runs[index]!;
    const { quotes, unexplained } = replays[index]!;
    return { fund, entries, days: entries.map(({ row }) => row.day), quotes, unexplained };
  });
}
