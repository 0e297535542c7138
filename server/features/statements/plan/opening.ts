/** Opening balances, which stand for the history before a statement until that history is imported. */
import { leastBy } from '@shared/collections';
import type { FundSettlement } from '@shared/contracts/statements';
import { addDays, type IsoDate } from '@shared/dates';
import { navOf, toPaise, toUnits, type Units } from '@shared/decimal';
import { EVENTS } from '@shared/ledger';
import { replayUnits } from '../../../valuation';
import { MAX_NAV } from '../read/figures';
import type { Movement } from '../read/movement';
import { addRow, type DraftHolding, type DraftRow } from './draft';

/** Added before the statement's rows, so that it comes first on its day. */
export function addOpening(
  holding: DraftHolding,
  opening: NonNullable<FundSettlement['opening']>,
  first: Movement,
): void {
  const [date, units, amount] = [opening.date ?? first.date, toUnits(opening.units), toPaise(opening.costInr)];
  const isStored = (row: DraftRow): boolean =>
    row.cause === 'opening' && row.date === date && row.units === units && row.reversedOn === null;
  if (holding.rows.some(isStored)) return;
  // The cost of a unit stands in for the NAV only where the statement has none for that day.
  const nav = date === first.date && first.nav > 0n ? 0n : navOf(amount, units);
  addRow(holding, { ...EVENTS.opening.row, date, units, nav: nav < MAX_NAV ? nav : 0n, amount }, null);
}

/** The day on which the history that an opening balance stands for ends. An imported one may be dated years before. */
function coveredUntil(opening: DraftRow, rows: readonly DraftRow[]): IsoDate {
  const following = rows.filter((row) => row.stored && row.isImported && row !== opening && row.date >= opening.date);
  return (opening.isImported && leastBy(following, ({ day }) => day)?.date) || opening.date;
}

/** The units that a cancelled opening balance gave the holding at the close of a day. */
export interface Superseded {
  date: IsoDate;
  units: Units;
}

/** Cancels the stored opening balances whose history has now arrived, so that it is not counted twice. */
export function supersedeOpenings(holding: DraftHolding): Superseded[] {
  const { rows } = holding;
  const added = rows.filter(({ stored, source, units }) => !stored && source && units > 0n);
  const openings = rows.filter(({ stored, cause, reversedOn }) => stored && cause === 'opening' && reversedOn === null);
  return openings.flatMap((opening) => {
    const until = coveredUntil(opening, rows);
    if (!added.some(({ date }) => date < until)) return [];
    const earlier = rows.flatMap((row) => (row.stored && (row === opening || row.date < until) ? row.stored : []));
    opening.reversedOn = opening.date;
    return { date: addDays(until, -1), units: replayUnits({ ...holding, rows: earlier }).closingUnits };
  });
}
