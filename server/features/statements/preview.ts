/** A plan as staff see it: each fund's rows and what becomes of them. */
import type { Scheme } from '@shared/contracts/navs';
import type { PreviewFund, PreviewRow, RowCounts, Settlements, StatementPreview } from '@shared/contracts/statements';
import { fromPaise, fromUnits } from '@shared/decimal';
import { schemeProblem } from './identify';
import type { Plan } from './plan';
import type { Findings } from './plan/findings';
import type { IdentifiedFund } from './plan/placement';
import { priceMismatch } from './prices';
import type { Reading } from './read/reading';
import type { Statement } from './read/statement';

const MAX_ROW_WARNINGS = 3;

function rowOf(reading: Reading, { duplicates, matches }: Findings): PreviewRow {
  const { line: row, date, wording } = reading;
  if (!('movement' in reading)) {
    const [status, note] =
      'skipped' in reading ? (['skipped', reading.skipped] as const) : (['problem', reading.problem] as const);
    return { row, status, date, wording, units: null, amountInr: null, note, canSeparate: false };
  }
  const { effect, kind, units, amount, warning } = reading.movement;
  const sign = (kind === 'sell') === (effect === 'reversal') ? 1n : -1n;
  return {
    row,
    status: duplicates.has(row) ? 'duplicate' : 'new',
    date,
    wording,
    units: units > 0n ? fromUnits(sign * units) : null,
    amountInr: fromPaise(sign * amount),
    note: matches.get(row) ?? warning,
    canSeparate: matches.has(row),
  };
}

function countsOf(rows: readonly PreviewRow[]): RowCounts {
  const count = (status: PreviewRow['status']): number => rows.filter((row) => row.status === status).length;
  return { added: count('new'), duplicates: count('duplicate'), skipped: count('skipped') };
}

function fundOf(fund: IdentifiedFund, { byFund, findings }: Plan, suggestions: Scheme[] = []): PreviewFund {
  const planned = byFund.get(fund);
  const rows = fund.readings.map((reading) => rowOf(reading, findings));
  const doubtful = rows.filter(({ status, note, canSeparate }) => status === 'new' && note && !canSeparate);
  const rowWarnings = doubtful.slice(0, MAX_ROW_WARNINGS).map(({ row, note }) => `Row ${row}: ${note}`);
  if (doubtful.length > MAX_ROW_WARNINGS) rowWarnings.push('More rows have notes like these.');
  const { key, name, folio, scheme, matchedBy } = fund;
  // Where staff chose the scheme, other prices are a problem.
  const otherPrices = matchedBy === 'code' || matchedBy === 'isin' ? priceMismatch(fund) : null;
  return {
    ...{ key, name, folio, scheme, matchedBy, suggestions, rows, ...countsOf(rows) },
    holdingId: planned?.holding.stored ? planned.holding.id : null,
    closingUnits: fromUnits(planned?.closingUnits ?? 0n),
    missing: planned?.missing ? { ...planned.missing, units: fromUnits(planned.missing.units) } : null,
    warnings: [...(otherPrices ? [otherPrices] : []), ...(planned?.warnings ?? []), ...rowWarnings],
  };
}

export function buildPreview(
  { otherReadings, problems: ofFile }: Statement,
  settlements: Settlements,
  identified: readonly IdentifiedFund[],
  plan: Plan,
  suggestions: ReadonlyMap<string, Scheme[]> = new Map(),
): Omit<StatementPreview, 'reading' | 'clientFunds' | 'importId'> {
  const funds = identified.map((fund) => fundOf(fund, plan, suggestions.get(fund.key)));
  const otherRows = otherReadings.map((reading) => rowOf(reading, plan.findings));
  const allRows = [...funds.flatMap(({ rows }) => rows), ...otherRows];
  const fundKeys = new Map(funds.flatMap(({ key, rows }) => rows.map(({ row }) => [row, key])));

  const ofRows = [
    ...[...identified.flatMap(({ readings }) => readings), ...otherReadings].flatMap((it) =>
      'problem' in it ? { row: it.line, message: it.problem, settleWith: it.settleWith } : [],
    ),
    ...plan.findings.problems,
  ].map((problem) => ({ ...problem, fundKey: fundKeys.get(problem.row) ?? null }));
  const problems = [...ofFile, ...identified.flatMap((fund) => schemeProblem(fund, settlements) ?? []), ...ofRows];
  return {
    ...countsOf(allRows),
    corrected: plan.findings.corrections.size,
    problems: problems.sort((a, b) => a.row - b.row),
    funds,
    otherRows,
  };
}
