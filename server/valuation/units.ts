/**
 * Puts one holding's rows in the order in which they apply, and counts its units.
 *
 * Rows apply by date, then in the order entered. Where that would sell more than is held, the day's purchases go first.
 * A change of face value divides the rows into those in old units and those in new ones, and restates what is held
 * between them. Units never go below 0: a sale of too many leaves 0 and is listed in `oversells`.
 */
import { fromDayNumber, type IsoDate } from '@shared/dates';
import { divide, type Units } from '@shared/decimal';
import {
  type FaceValueChange,
  findFaceValueChanges,
  followsChange,
  findRecordedChanges,
  unitsOfKind,
} from './face-value';
import type { JudgedLedger, NavLeap } from './leaps';
import { priceOn, type Quotes, buildQuotes } from './quotes';
import { byDayEntered, isCounted, type LedgerRow, unitsAdded } from './rows';
import { selectUsableNavs } from './usable-navs';

export interface UnitStep {
  row: LedgerRow;
  /** Held after the row. */
  units: Units;
  /** The change of face value that the row is a leg of. One without legs of its own has implied rows. */
  change: FaceValueChange | null;
}

export interface Oversell {
  rowId: string;
  date: IsoDate;
  held: Units;
  shortBy: Units;
}

export interface UnitReplay {
  /** The counted rows. A sale of more than is held leaves 0. */
  steps: UnitStep[];
  closingUnits: Units;
  /** In date order. A ledger may be stored only if there are none. */
  oversells: Oversell[];
  quotes: Quotes;
  /** In date order. */
  leaps: NavLeap[];
  /** Units held through one of these may not be the units that later NAVs are for. */
  unexplained: NavLeap[];
}

function applyRow(replay: UnitReplay, row: LedgerRow, change: FaceValueChange | null): void {
  const held = replay.closingUnits;
  const units = held + unitsAdded(row);
  if (units < 0n) replay.oversells.push({ rowId: row.id, date: row.date, held, shortBy: -units });
  replay.closingUnits = units < 0n ? 0n : units;
  replay.steps.push({ row, units: replay.closingUnits, change });
}

function inWorkingOrder(dayRows: LedgerRow[], opening: Units): LedgerRow[] {
  let units = opening;
  if (dayRows.length === 1 || dayRows.every((row) => (units += unitsAdded(row)) >= 0n)) return dayRows;
  return [...dayRows.filter((row) => row.kind === 'buy'), ...dayRows.filter((row) => row.kind !== 'buy')];
}

function applyRows(replay: UnitReplay, rows: readonly LedgerRow[]): void {
  for (let from = 0, to = 1; from < rows.length; from = to++) {
    while (rows[to]?.day === rows[from]!.day) to++;
    for (const row of inWorkingOrder(rows.slice(from, to), replay.closingUnits)) applyRow(replay, row, null);
  }
}

/** NAVs published for some days with a misplaced point leap and leap back, which must leave the units exactly as they were. */
function restatedUnits({ steps, closingUnits }: UnitReplay, { times, over }: FaceValueChange): Units {
  const previous = steps.at(-1)?.change;
  const undoesPrevious = previous?.legs.length === 0 && previous.times === over && previous.over === times;
  return undoesPrevious ? steps.at(-2)!.row.units : divide(closingUnits * over, times);
}

function impliedLegs(replay: UnitReplay, change: FaceValueChange): LedgerRow[] {
  if (replay.closingUnits === 0n) return [];
  const { day } = change;
  const date = fromDayNumber(day);
  const linkId = `face-value-${date}`;
  const leg = (kind: 'buy' | 'sell', units: Units, pricedOn: number): LedgerRow => ({
    id: `${linkId}-${kind}`,
    seq: 0,
    date,
    day,
    kind,
    origin: 'transfer',
    cause: 'face_value',
    units,
    nav: priceOn(replay.quotes, pricedOn) ?? 0n,
    amount: 0n,
    linkId,
    reversedOn: null,
  });
  return [leg('sell', replay.closingUnits, day - 1), leg('buy', restatedUnits(replay, change), day)];
}

function applyChange(replay: UnitReplay, change: FaceValueChange): void {
  const legs = change.legs.length > 0 ? change.legs : impliedLegs(replay, change);
  const leftOver = replay.closingUnits - unitsOfKind(legs, 'sell');
  const applyLegs = (kind: 'buy' | 'sell'): void => {
    for (const leg of legs)
      if (leg.kind === kind) applyRow(replay, { ...leg, day: change.day, cause: 'face_value' }, change);
  };
  applyLegs('sell');
  // Units that the rows leave out, such as a purchase entered later, change all the same.
  if (leftOver > 0n) replay.closingUnits = divide(leftOver * change.over, change.times);
  applyLegs('buy');
}

export function replayUnits(ledger: JudgedLedger): UnitReplay {
  const counted = ledger.rows.filter(isCounted).sort(byDayEntered);
  const recorded = findRecordedChanges(counted);
  const legs = new Set(recorded.flat());
  let rows = legs.size === 0 ? counted : counted.filter((row) => !legs.has(row));

  const navs = selectUsableNavs(
    ledger,
    legs.size === 0 ? counted : counted.filter((row) => row.kind === 'buy' || !legs.has(row)),
  );
  const { changes, leaps } = findFaceValueChanges(recorded, { ...ledger, rows }, navs);

  const replay: UnitReplay = {
    steps: [],
    closingUnits: 0n,
    oversells: [],
    quotes: buildQuotes(navs.priced, changes, navs.published),
    leaps: [...navs.unused, ...leaps].sort((a, b) => a.day - b.day),
    unexplained: leaps.filter(({ reading }) => reading === 'unexplained'),
  };
  for (const change of changes) {
    applyRows(
      replay,
      rows.filter((row) => !followsChange(row, change)),
    );
    applyChange(replay, change);
    rows = rows.filter((row) => followsChange(row, change));
  }
  applyRows(replay, rows);
  return replay;
}
