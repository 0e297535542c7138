/** Whether a holding's units add up once the statement is applied, and how many are missing if not. */
import { groupBy } from '@shared/collections';
import { type IsoDate, toDayNumber } from '@shared/dates';
import { abs, divide, fromUnits, sum, type Units } from '@shared/decimal';
import { formatDate, formatUnits } from '@shared/format';
import { type UnitReplay, unitsAdded } from '../../../valuation';
import { indexOn } from '../../../valuation/navs';
import type { DraftHolding } from '../../ledger/draft/rows';
import { UNIT_SLACK } from '../../ledger/draft/settle';
import type { Movement } from '../read/movement';
import { lineOf } from './file-source';
import type { Findings } from './findings';

/** A day at whose close the units are known from outside the ledger. */
interface Checkpoint {
  line: number;
  date: IsoDate;
  /** Any one of these will do. */
  units: Units[];
}

const shown = (units: Units): string => formatUnits(fromUnits(units));

/** Each day's last running balance, for movements in the order in which they apply. */
export function balancesOf({ rows }: DraftHolding, movements: readonly Movement[]): Checkpoint[] {
  const closing = new Map(movements.filter(({ units }) => units > 0n).map((movement) => [movement.date, movement]));
  const cancelled = rows.filter(({ reversedOn }) => reversedOn !== null);
  const reinstated = rows.filter((row) => row.reversedOn === null && row.sources.some((it) => it.reinstatedOn));
  const notInFile = groupBy(
    rows.filter((row) => row.stored && lineOf(row) === undefined && row.reversedOn === null),
    ({ date }) => date,
  );
  return [...closing.values()].flatMap(({ line, date, balance }) => {
    if (balance === null) return [];
    // The statement counts a bounced instalment until its reversal, and may end partway through a day.
    const pending = cancelled.filter((row) => row.date <= date && date < (row.reversedOn ?? date));
    const suspended = reinstated.filter(({ sources }) =>
      sources.some(({ reversedOn = date, reinstatedOn = date }) => reversedOn <= date && date < reinstatedOn),
    );
    const units = balance - sum(pending.map(unitsAdded)) + sum(suspended.map(unitsAdded));
    const later = sum((notInFile.get(date) ?? []).map(unitsAdded));
    return { line, date, units: [units, units + later] };
  });
}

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
  const mismatch = checkpoints.find(({ date, units }) => units.every((it) => abs(it - heldOn(date)) > UNIT_SLACK));
  const gap = mismatch && asAtStart((mismatch.units[0] ?? 0n) - heldOn(mismatch.date), mismatch.date);
  const missing = mismatch ? (gap ?? 0n) + oversoldBy(mismatch.date) : oversoldBy(oversells.at(-1)?.date ?? '');
  const remedy = `History is missing: import the earlier statement${missing > 0n ? ', or enter the opening units and cost' : ''}.`;
  const settleWith = missing > 0n ? 'opening' : null;

  if (mismatch && (!oversell || mismatch.date < oversell.date)) {
    const disagreement = `The statement's balance on ${formatDate(mismatch.date)} is ${shown(mismatch.units[0] ?? 0n)} units, but the rows come to ${shown(heldOn(mismatch.date))}.`;
    findings.addProblem(mismatch.line, `${disagreement} ${remedy}`, settleWith);
  } else if (oversell) {
    const [line = first.line] = rows.filter(({ id }) => id === oversell.rowId).map(lineOf);
    const sale = `${shown(oversell.held + oversell.shortBy)} units go out on ${formatDate(oversell.date)}`;
    findings.addProblem(line, `${sale}, when ${shown(oversell.held)} are held. ${remedy}`, settleWith);
  }
  return missing;
}
