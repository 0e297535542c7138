/** A plan as staff see it: each fund's rows and what becomes of them. */
import { setImmediate } from 'node:timers/promises';
import type { Scheme } from '@shared/contracts/navs';
import type { PreviewFund, PreviewRow, RowCounts, Settlements, StatementPreview } from '@shared/contracts/statements';
import { fromPaise, fromUnits } from '@shared/decimal';
import { findUnheldBalance, listClosingBalances } from './closing';
import { schemeProblem } from './identify';
import type { Plan } from './plan';
import type { Findings } from './plan/findings';
import type { IdentifiedFund } from './plan/placement';
import { priceMismatch } from './prices';
import type { Reading } from './read/reading';
import type { SettledStatement } from './settle';
import { describeTwin, holderProblem } from './split';

const MAX_ROW_WARNINGS = 3;
/** Nobody reads more, and writing them all out would hold up other requests. */
const MAX_PLAIN_ROWS = 5000;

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

function fundOf(
  fund: IdentifiedFund,
  { holderOf, reading }: SettledStatement,
  { byFund, findings }: Plan,
  suggestions: Scheme[] = [],
): PreviewFund {
  const planned = byFund.get(fund);
  const rows = fund.readings.map((it) => rowOf(it, findings));
  const doubtful = rows.filter(({ status, note, canSeparate }) => status === 'new' && note && !canSeparate);
  const rowWarnings = doubtful.slice(0, MAX_ROW_WARNINGS).map(({ row, note }) => `Row ${row}: ${note}`);
  if (doubtful.length > MAX_ROW_WARNINGS) rowWarnings.push('More rows have notes like these.');
  const { key, name, folio, scheme, matchedBy } = fund;
  // Where staff chose the scheme, other prices are a problem.
  const otherPrices = matchedBy === 'code' || matchedBy === 'isin' ? priceMismatch(fund) : null;
  const twin = planned?.twin && describeTwin(planned.twin, reading.holders);
  return {
    ...{ key, name, folio, scheme, matchedBy, suggestions, rows, ...countsOf(rows) },
    holderId: holderOf(fund).holderId,
    holdingId: planned?.holding.stored ? planned.holding.id : null,
    closingUnits: fromUnits(planned?.closingUnits ?? 0n),
    missing: planned?.missing ? { ...planned.missing, units: fromUnits(planned.missing.units) } : null,
    warnings: [...[otherPrices, twin].flatMap((it) => it ?? []), ...(planned?.warnings ?? []), ...rowWarnings],
  };
}

/** Every row with a note, and the fund's share of the others. Its counts stay whole. */
function withFewerRows(fund: PreviewFund, share: number): PreviewFund {
  let plain = 0;
  return { ...fund, rows: fund.rows.filter(({ note }) => note !== null || plain++ < fund.rows.length * share) };
}

export async function buildPreview(
  statement: SettledStatement,
  settlements: Settlements,
  identified: readonly IdentifiedFund[],
  plan: Plan,
  suggestions: ReadonlyMap<string, Scheme[]> = new Map(),
): Promise<Omit<StatementPreview, 'reading' | 'clientFunds' | 'importId'>> {
  const { otherReadings, problems: ofFile, holderOf } = statement;
  const funds: PreviewFund[] = [];
  const fundKeys = new Map<number, string>();
  for (const fund of identified) {
    funds.push(fundOf(fund, statement, plan, suggestions.get(fund.key)));
    for (const { line } of fund.readings) fundKeys.set(line, fund.key);
    await setImmediate();
  }
  const otherRows = otherReadings.map((reading) => rowOf(reading, plan.findings));
  const allRows = otherRows.concat(...funds.map(({ rows }) => rows));

  const ofRows = [
    ...[...identified.map(({ readings }) => readings), otherReadings]
      .flatMap((readings) => readings.filter((it) => 'problem' in it))
      .map(({ line, problem, settleWith }) => ({ row: line, message: problem, settleWith })),
    ...plan.findings.problems,
  ].map((problem) => ({ ...problem, fundKey: fundKeys.get(problem.row) ?? null }));
  const ofFunds = identified.flatMap(
    (fund) =>
      schemeProblem(fund, settlements) ??
      findUnheldBalance(fund, plan) ??
      holderProblem(fund, plan.byFund.get(fund)?.holding, holderOf(fund), statement.reading.holders) ??
      [],
  );
  const problems = [...ofFile, ...ofFunds, ...ofRows];
  return {
    ...countsOf(allRows),
    balances: listClosingBalances(identified, plan).length,
    corrected: plan.findings.corrections.size,
    problems: problems.sort((a, b) => a.row - b.row),
    funds: funds.map((fund) => withFewerRows(fund, MAX_PLAIN_ROWS / allRows.length)),
    otherRows,
  };
}
