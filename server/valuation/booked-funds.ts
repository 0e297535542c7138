/**
 * Books a client's funds together, since a transfer carries its cost and lots from one fund into another.
 *
 * Each fund is booked in its own order. When one meets a transfer in, it waits while the other fund is booked as far as
 * the linked transfer out. Every row is booked once, and a transfer in always after its transfer out.
 */
import { type RunningLedger, type BookedRow, bookRow } from './booking';
import type { NavGap } from './gaps';
import type { Quotes } from './quotes';
import { type Fund, isCounted, type LedgerRow } from './rows';
import { replayUnits, type UnitStep } from './units';

/** A fund with its whole history booked. No figure in it depends on the valuation date. */
export interface BookedFund {
  fund: Fund;
  bookedRows: readonly BookedRow[];
  /** The day of each booked row. */
  days: readonly number[];
  quotes: Quotes;
  unexplained: readonly NavGap[];
}

interface FundReplay extends RunningLedger {
  /** The steps still to book, the next one last. */
  waiting: UnitStep[];
  /** The step being booked, while it waits for another fund. */
  current?: UnitStep;
}

/** The way out of a transfer between two funds. */
interface Departure {
  fundIndex: number;
  row: LedgerRow;
  booked?: BookedRow;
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

const hasLinks = ({ rows }: Fund): boolean => rows.some((row) => row.linkId !== null);

/** One fund, with any others that its figures or the other legs of its rows could be in. */
export function selectLinkedFunds(funds: readonly Fund[], id: string): Fund[] {
  const isLinked = funds.some((fund) => fund.id === id && hasLinks(fund));
  return funds.filter((fund) => fund.id === id || (isLinked && hasLinks(fund)));
}

export function bookFunds(funds: readonly Fund[]): BookedFund[] {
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
  const fundReplays = replays.map(({ steps }, index): FundReplay => ({
    fundId: funds[index]!.id,
    bookedRows: [],
    lots: [],
    waiting: steps.reverse(),
  }));

  function bookStep(fundIndex: number, step: UnitStep): void {
    const arriving = step.change ? undefined : departureFor(step.row, fundIndex);
    if (arriving && !arriving.booked) bookDeparture(arriving);
    const booked = bookRow(fundReplays[fundIndex]!, step, arriving?.booked);
    const leaving = departures.get(transferLink(step.row));
    if (leaving?.row.id === step.row.id && !step.change) leaving.booked = booked;
  }

  function bookUntil(fundIndex: number, until?: Departure): void {
    const replay = fundReplays[fundIndex]!;
    while (!until?.booked && (replay.current = replay.waiting.pop())) bookStep(fundIndex, replay.current);
    replay.current = undefined;
  }

  function bookDeparture(departure: Departure): void {
    const { current, waiting } = fundReplays[departure.fundIndex]!;
    if (!current) return bookUntil(departure.fundIndex, departure);
    // Two funds wait for each other, as in a swap on one day: this one's units leave first.
    const index = waiting.findIndex(({ row, change }) => row.id === departure.row.id && !change);
    for (const step of index < 0 ? [] : waiting.splice(index, 1)) {
      bookStep(departure.fundIndex, { ...step, row: { ...step.row, day: current.row.day } });
    }
  }

  funds.forEach((_, fundIndex) => bookUntil(fundIndex));
  return funds.map((fund, index) => {
    const { bookedRows } = fundReplays[index]!;
    const { quotes, unexplained } = replays[index]!;
    return { fund, bookedRows, days: bookedRows.map(({ row }) => row.day), quotes, unexplained };
  });
}
