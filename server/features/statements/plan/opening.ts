/** What staff give for units that the statement does not explain: an opening balance, or a transfer's cost. */
import type { FundSettlement, Settlements } from '@shared/contracts/statements';
import { fromUnits, navOf, toPaise, toUnits } from '@shared/decimal';
import { formatDate, formatUnits } from '@shared/format';
import { EVENTS } from '@shared/ledger';
import { lacksCost } from '../../ledger/draft/links';
import { listHistoryOf } from '../../ledger/draft/openings';
import { addRow, addSource, applySources, type DraftHolding, type DraftRow } from '../../ledger/draft/rows';
import { MAX_NAV } from '../read/figures';
import type { Movement } from '../read/movement';
import { type FileSource, lineOf } from './file-source';
import type { Findings } from './findings';

/** Added before the statement's rows, so that it comes first on its day. */
export function addOpening(
  holding: DraftHolding,
  opening: NonNullable<FundSettlement['opening']>,
  first: Movement,
  { importId }: FileSource,
): void {
  const [date, units, amount] = [opening.date ?? first.date, toUnits(opening.units), toPaise(opening.costInr)];
  // The cost of a unit stands in for the NAV only where the statement has none for that day.
  const nav = date === first.date && first.nav > 0n ? 0n : navOf(amount, units);
  const { origin, cause } = EVENTS.opening.row;
  const trade = { date, origin, cause, units, nav: nav < MAX_NAV ? nav : 0n, amount };
  const boughtOn = opening.boughtOn && opening.boughtOn < date ? opening.boughtOn : undefined;
  const source = { importId, quality: 'typed', trade, cost: amount, boughtOn, coversBefore: first.date } as const;

  const known = holding.rows.find(
    (row) => row.cause === 'opening' && row.date === date && row.units === units && row.reversedOn === null,
  );
  if (known) addSource(known, source);
  else addRow(holding, 'buy', source);
}

/** The stored opening balances that the statement explains, in part or whole. */
export function noteExplainedOpenings(holding: DraftHolding, findings: Findings): string[] {
  const isExplained = ({ cause, stored, units, reversedOn }: DraftRow): boolean =>
    cause === 'opening' && stored !== null && (units !== stored.units || reversedOn !== stored.reversedOn);
  return holding.rows.filter(isExplained).map((opening) => {
    const name = `the opening balance of ${formatDate(opening.date)}`;
    for (const row of listHistoryOf(opening, holding)) {
      const line = lineOf(row);
      if (line && !row.stored && row.kind === 'buy' && row.date === opening.date) {
        findings.matches.set(line, `Taken as part of ${name}.`);
      }
    }
    const result = opening.reversedOn ? 'replaces' : `leaves ${formatUnits(fromUnits(opening.units))} units of`;
    return `This file ${result} ${name}, which stood for its history. Check the closing units.`;
  });
}

/** Units that arrive with no way out to take their cost from need it from staff. */
export function costArrivals(holdings: readonly DraftHolding[], { transfers }: Settlements, findings: Findings): void {
  for (const row of holdings.flatMap(({ rows }) => rows)) {
    const source = row.origin === 'transfer' ? row.sources.find(({ line }) => line) : undefined;
    if (!source?.line) continue;
    // Kept with this file too, in case the one that it was given with is undone.
    source.cost = row.sources.find(({ cost, importId }) => cost !== undefined && importId)?.cost;
    if (!lacksCost(row)) continue;
    const cost = transfers[source.line]?.costInr;
    if (cost === undefined) {
      const arrival = `${formatUnits(fromUnits(row.units))} units arrive by ${row.cause ?? 'transfer'} with no matching way out`;
      findings.addProblem(source.line, `${arrival}. Enter what they cost.`, 'cost');
    } else {
      source.cost = toPaise(cost);
      applySources(row);
    }
  }
}
