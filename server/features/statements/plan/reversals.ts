/** Cancels the row that each reversal names, whether it is in the same file or was stored earlier. */
import { groupBy, leastBy } from '@shared/collections';
import { fromPaise, fromUnits } from '@shared/decimal';
import { formatRupees, formatUnits } from '@shared/format';
import { applySources, type DraftRow } from '../../ledger/draft/rows';
import { sizeOf } from '../../ledger/draft/same-trade';
import { hasTrade } from '../../ledger/draft/sources';
import type { Movement } from '../read/movement';
import { dateOnFile, type FileSource, linesBefore, sourceIn } from './file-source';
import type { Findings } from './findings';

function nothingToCancel({ kind, units, amount }: Movement): string {
  const original =
    kind === 'dividend'
      ? `dividend of ${formatRupees(fromPaise(amount))}`
      : `${kind === 'buy' ? 'purchase' : 'sale'} of ${formatUnits(fromUnits(units))} units`;
  return `This reverses a ${original}, and there is none before it. History is missing: import the earlier statement first.`;
}

/** A row is known by any size that one of its sources gave it. */
function groupBySize(rows: readonly DraftRow[]): (reversal: Movement) => DraftRow[] {
  const keyed = rows.flatMap((row) => {
    const sizes = [row, ...row.sources.filter(hasTrade).map(({ trade }) => trade)].map((it) => sizeOf(row.kind, it));
    return [...new Set(sizes)].map((size) => ({ row, key: `${row.kind}|${size}` }));
  });
  const groups = groupBy(keyed, ({ key }) => key);
  return (reversal) => (groups.get(`${reversal.kind}|${sizeOf(reversal.kind, reversal)}`) ?? []).map(({ row }) => row);
}

/** Of twin instalments, the file's must be the one that an earlier file reversed, if that file is ever undone. */
function moveToReversedTwin(original: DraftRow, twins: readonly DraftRow[], { importId }: FileSource): void {
  const isOurs = (source: DraftRow['sources'][number]): boolean => source.importId === importId;
  const twin = twins.find(
    (row) => row.stored && !row.reversedOn && row.date === original.date && row.sources.some(isOurs),
  );
  if (!twin || !original.reversedOn || original.sources.some(isOurs)) return;
  original.sources = [...original.sources, ...twin.sources.filter(isOurs)];
  twin.sources = twin.sources.filter((source) => !isOurs(source));
}

export function applyReversals(
  rows: readonly DraftRow[],
  reversals: readonly Movement[],
  file: FileSource,
  findings: Findings,
): void {
  if (reversals.length === 0) return;
  const alikeTo = groupBySize(rows.filter(({ cause }) => cause !== 'opening'));
  const reinvested = groupBy(
    rows.filter(({ origin, linkId }) => origin === 'reinvest' && linkId),
    ({ linkId }) => linkId,
  );
  const cancelled = new Set<DraftRow>();

  for (const reversal of reversals) {
    const { line, date, effect } = reversal;
    const reinstates = effect === 'reinstatement';
    const field = reinstates ? 'reinstatedOn' : 'reversedOn';
    const isKnown = ({ stored }: DraftRow): boolean =>
      (!reinstates && stored?.reversedOn === date) || Boolean(stored?.sources.some((source) => source[field] === date));
    const candidates = alikeTo(reversal).filter(
      (row) =>
        dateOnFile(row) <= date &&
        (reinstates ? cancelled.has(row) || row.reversedOn || isKnown(row) : !cancelled.has(row)),
    );
    const original = leastBy(
      candidates,
      // Twin instalments may be rejected in two files, and only the registrar's number tells which is meant.
      ({ sources }) =>
        Number(!sources.some(({ transactionNumber }) => transactionNumber === reversal.transactionNumber)),
      (row) => Number(!isKnown(row)),
      (row) => -row.day,
      (row) => Number(row.reversedOn !== null),
      (row) => linesBefore(line, row),
    );
    if (!original) {
      findings.addProblem(line, nothingToCancel(reversal));
      continue;
    }
    if (isKnown(original) || (!reinstates && original.stored?.reversedOn)) findings.duplicates.add(line);
    if (reinstates) cancelled.delete(original);
    else {
      cancelled.add(original);
      moveToReversedTwin(original, candidates, file);
    }
    for (const leg of reinvested.get(original.linkId) ?? [original]) {
      Object.assign(sourceIn(leg, file), { reinstatedOn: undefined, [field]: date });
      applySources(leg);
    }
  }
}
