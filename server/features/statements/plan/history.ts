/** Whether a holding's units add up once the statement is applied, and how many are missing if not. */
import { groupBy } from '@shared/collections';
import { type IsoDate, toDayNumber } from '@shared/dates';
import { abs, divide, fromUnits, sum, type Units } from '@shared/decimal';
import { formatDate, formatUnits } from '@shared/format';
import { replayUnits, type UnitReplay, unitsAdded } from '../../../valuation';
import { indexOn } from '../../../valuation/navs';
import type { Movement } from '../read/movement';
import type { DraftHolding, Findings } from './draft';
import type { Superseded } from './opening';
import { UNIT_SLACK } from './trades';

/** A day at whose close the units are known from outside the ledger. */
interface Checkpoint {
  line: number;
  date: IsoDate;
  /** Any one of these will do. */
  units: Units[];
  isMinimum?: boolean;
  says: string;
}

const shown = (units: Units): string => formatUnits(fromUnits(units));

/** A sale of a rounding step more than is held closes the holding at exactly 0. */
export function replayTrimmed(holding: DraftHolding): UnitReplay {
  const replay = replayUnits(holding);
  const slight = new Map(
    replay.oversells.filter(({ held, shortBy }) => held > 0n && shortBy <= UNIT_SLACK).map((it) => [it.rowId, it.held]),
  );
  if (slight.size === 0) return replay;
  for (const row of holding.rows) if (!row.stored) row.units = slight.get(row.id) ?? row.units;
  return replayUnits(holding);
}

/** Each day's last running balance, for movements in the order in which they apply. */
export function balancesOf({ rows }: DraftHolding, movements: readonly Movement[]): Checkpoint[] {
  const closing = new Map(movements.filter(({ units }) => units > 0n).map((movement) => [movement.date, movement]));
  const cancelled = rows.filter(({ reversedOn }) => reversedOn !== null);
  const notInFile = groupBy(
    rows.filter(({ stored, source, reversedOn }) => stored && !source && reversedOn === null),
    ({ date }) => date,
  );
  return [...closing.values()].flatMap(({ line, date, balance }) => {
    if (balance === null) return [];
    // The statement counts a bounced instalment until its reversal, and may end partway through a day.
    const pending = cancelled.filter((row) => row.date <= date && date < (row.reversedOn ?? date));
    const units = balance - sum(pending.map(unitsAdded));
    const later = sum((notInFile.get(date) ?? []).map(unitsAdded));
    return { line, date, units: [units, units + later], says: `The statement's balance on ${formatDate(date)} is` };
  });
}

/** History that replaces an opening balance must give at least its units. More is allowed: the balance was a minimum. */
export const checkpointOf = ({ date, units }: Superseded, line: number): Checkpoint => ({
  line,
  date,
  units: [units],
  isMinimum: true,
  says: `This file replaces an opening balance. With it, the holding on ${formatDate(date)} is`,
});

/** Reports the first place where units do not add up. Gives the units, as of `first`, that would mend it. */
export function checkHistory(
  { rows }: DraftHolding,
  { steps, oversells, quotes }: UnitReplay,
  checkpoints: readonly Checkpoint[],
  first: Movement,
  findings: Findings,
): Units {
  const asAtStart = (units: Units, date: IsoDate): Units =>
    quotes.changes
      .filter(({ day }) => day > toDayNumber(first.date) && day <= toDayNumber(date))
      .reduce((result, { times, over }) => divide(result * times, over), units);
  const oversoldBy = (date: IsoDate): Units =>
    sum(oversells.filter((it) => it.date <= date).map((it) => asAtStart(it.shortBy, it.date)));
  const days = steps.map(({ row }) => row.day);
  const heldOn = (date: IsoDate): Units => steps[indexOn(days, toDayNumber(date))]?.units ?? 0n;

  const [oversell] = oversells;
  const mismatch = checkpoints.find(({ date, units, isMinimum }) =>
    units.map((it) => it - heldOn(date)).every((gap) => (isMinimum ? gap : abs(gap)) > UNIT_SLACK),
  );
  const gap = mismatch && asAtStart((mismatch.units[0] ?? 0n) - heldOn(mismatch.date), mismatch.date);
  const missing = mismatch ? (gap ?? 0n) + oversoldBy(mismatch.date) : oversoldBy(oversells.at(-1)?.date ?? '');
  const remedy = `History is missing: import the earlier statement${missing > 0n ? ', or enter the opening units and cost' : ''}.`;
  const settleWith = missing > 0n ? 'opening' : null;

  if (mismatch && (!oversell || mismatch.date < oversell.date)) {
    const disagreement = `${mismatch.says} ${shown(mismatch.units[0] ?? 0n)} units, but the rows come to ${shown(heldOn(mismatch.date))}.`;
    findings.addProblem(mismatch.line, `${disagreement} ${remedy}`, settleWith);
  } else if (oversell) {
    const line = rows.find(({ id }) => id === oversell.rowId)?.source?.line ?? first.line;
    const sale = `${shown(oversell.held + oversell.shortBy)} units go out on ${formatDate(oversell.date)}`;
    findings.addProblem(line, `${sale}, when ${shown(oversell.held)} are held. ${remedy}`, settleWith);
  }
  return missing;
}
