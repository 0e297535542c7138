/** Opening balances, which stand for the history before a statement until that history is imported. */
import type { FundSettlement } from '@shared/contracts/statements';
import { navOf, toPaise, toUnits } from '@shared/decimal';
import { EVENTS } from '@shared/ledger';
import { MAX_NAV, type Movement } from '../read/movement';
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

/** Cancels the stored opening balances whose history has now arrived, so that it is not counted twice. */
export function supersedeOpenings({ rows }: DraftHolding): DraftRow[] {
  const added = rows.filter(({ stored, source, units }) => !stored && source && units > 0n);
  const superseded = rows.filter(
    ({ stored, cause, reversedOn, date }) =>
      stored && cause === 'opening' && reversedOn === null && added.some((row) => row.date < date),
  );
  for (const opening of superseded) opening.reversedOn = opening.date;
  return superseded;
}
