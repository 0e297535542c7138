/** Cancels the row that each reversal names, whether it is in the same file or was stored earlier. */
import { groupBy, leastBy } from '@shared/collections';
import { fromPaise, fromUnits } from '@shared/decimal';
import { formatRupees, formatUnits } from '@shared/format';
import type { Movement } from '../read/movement';
import { type DraftRow, type Findings, linesBefore, type NewRow, sizeOf, withReinvestLeg } from './draft';

const keyOf = (row: NewRow): string => `${row.kind}|${sizeOf(row)}`;

function nothingToCancel({ kind, units, amount }: Movement): string {
  const original =
    kind === 'dividend'
      ? `dividend of ${formatRupees(fromPaise(amount))}`
      : `${kind === 'buy' ? 'purchase' : 'sale'} of ${formatUnits(fromUnits(units))} units`;
  return `This reverses a ${original}, and there is none before it. History is missing: import the earlier statement first.`;
}

export function applyReversals(rows: readonly DraftRow[], reversals: readonly Movement[], findings: Findings): void {
  const alike = groupBy(
    rows.filter(({ cause }) => cause !== 'opening'),
    keyOf,
  );
  const legsOf = withReinvestLeg(rows);
  const claimed = new Set<DraftRow>();

  for (const reversal of reversals) {
    const original = leastBy(
      (alike.get(keyOf(reversal)) ?? []).filter((row) => row.date <= reversal.date && !claimed.has(row)),
      (row) => Number(row.stored?.reversedOn !== reversal.date),
      (row) => -row.day,
      (row) => Number(row.reversedOn !== null),
      (row) => linesBefore(reversal.line, row),
    );
    if (!original) {
      findings.addProblem(reversal.line, nothingToCancel(reversal));
      continue;
    }
    claimed.add(original);
    if (original.stored?.reversedOn) findings.duplicates.add(reversal.line);
    else for (const leg of legsOf(original)) leg.reversedOn = reversal.date;
  }
}
