/** Gives each of a statement's trades to the stored row that it is, or to a new one. */
import { fromPaise, fromUnits } from '@shared/decimal';
import { formatDate, formatRupees, formatUnits } from '@shared/format';
import { link } from '../../ledger/draft/links';
import { addRow, addSource, applySources, type DraftHolding, type DraftRow } from '../../ledger/draft/rows';
import { type IncomingTrade, matchTrades } from '../../ledger/draft/same-trade';
import { findBestSource, isFromFile } from '../../ledger/draft/sources';
import type { Movement } from '../read/movement';
import { type FileSource, toTradeSource } from './file-source';
import type { Findings } from './findings';

const dividendOf = ({ source }: IncomingTrade): IncomingTrade => ({
  kind: 'dividend',
  source: { ...source, trade: { ...source.trade, units: 0n, nav: 0n } },
});

/** `pool` is the stored rows that the trades may already be among, and `separate` the lines that staff say are not. */
export function applyTrades(
  holding: DraftHolding,
  pool: readonly DraftRow[],
  movements: readonly Movement[],
  { file, separate, findings }: { file: FileSource; separate: ReadonlySet<number>; findings: Findings },
): void {
  const stored = pool.filter((row) => row.stored && row.cause !== 'opening');
  const trades = movements.map((movement): IncomingTrade => {
    const source = toTradeSource(file, movement);
    return { kind: movement.kind, source: separate.has(movement.line) ? { ...source, isSeparate: true } : source };
  });
  // What staff set apart is still the row that the same answer added last time.
  const mayMatch = ({ source }: IncomingTrade, { sources }: DraftRow): boolean =>
    !source.isSeparate || sources.some(({ isSeparate }) => isSeparate);
  const matches = matchTrades(trades, stored, mayMatch);

  // A reinvestment's dividend is its purchase's other leg, or a payout where a platform listed the two apart.
  const taken = new Set(matches.values());
  const payouts = stored.filter((row) => row.kind === 'dividend' && !taken.has(row));
  const linkedDividends = new Map(payouts.flatMap((row) => (row.linkId ? [[row.linkId, row]] : [])));
  const ownDividend = (trade: IncomingTrade): DraftRow | undefined =>
    linkedDividends.get(matches.get(trade)?.linkId ?? '');
  const reinvested = trades.filter(({ source }) => source.trade.origin === 'reinvest');
  const dividends = new Map(reinvested.map((trade) => [trade, dividendOf(trade)]));
  const looseMatches = matchTrades(
    reinvested.filter((trade) => !ownDividend(trade)).map((trade) => dividends.get(trade)!),
    payouts.filter(({ linkId }) => linkId === null),
    mayMatch,
  );

  function place({ kind, source }: IncomingTrade, match: DraftRow | undefined): DraftRow {
    if (!match) return addRow(holding, kind, source);
    addSource(match, source);
    applySources(match);
    return match;
  }
  for (const trade of trades) {
    const dividend = dividends.get(trade);
    const paid = dividend && place(dividend, ownDividend(trade) ?? looseMatches.get(dividend));
    const row = place(trade, matches.get(trade));
    if (paid) link(paid, row);
    if (row.stored && (paid ?? row).stored) findings.duplicates.add(trade.source.line!);
  }
}

function describeFigures({ date, units, amount }: DraftRow | NonNullable<DraftRow['stored']>): string {
  const bought = units > 0n ? `${formatUnits(fromUnits(units))} units for ` : '';
  return `${bought}${formatRupees(fromPaise(amount))} on ${formatDate(date)}`;
}

/** Tells staff of each match that rests on more than identical figures. The rows have been settled. */
export function noteMatches(rows: readonly DraftRow[], findings: Findings): void {
  for (const row of rows) {
    const { stored, sources } = row;
    const source = sources.find(({ line }) => line);
    if (!stored || !source?.line || (row.kind === 'dividend' && row.origin === 'reinvest')) continue;
    const isSameAmount = [stored.amount, stored.amount + (source.stampDuty ?? 0n)].includes(row.amount);
    const isChanged = row.date !== stored.date || row.units !== stored.units || !isSameAmount;
    const wasOnFile = stored.sources.some(isFromFile);
    if (isChanged && findBestSource(sources) === source) {
      findings.corrections.add(source.line);
      findings.matches.set(
        source.line,
        `Corrects what was ${wasOnFile ? 'imported' : 'typed'}: ${describeFigures(stored)}.`,
      );
    } else if (!wasOnFile) findings.matches.set(source.line, 'This was typed already.');
    else if (source.trade?.units !== row.units) {
      findings.matches.set(source.line, `What is on record stands: ${describeFigures(row)}.`);
    }
  }
}
