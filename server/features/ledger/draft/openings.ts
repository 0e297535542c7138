/**
 * An opening balance stands for history that is not on record. Files that bring that history later take its place.
 *
 *   units left = units stated − units that those files' rows add by the balance's day
 *   cost left  = cost stated − what those rows paid for as many units
 *
 * With 0.1% or less left, the balance is cancelled. Rows that were there before it was entered explain none of it.
 */
import { addDays, type IsoDate } from '@shared/dates';
import { divide, sum, type Units } from '@shared/decimal';
import { replayUnits } from '../../../valuation';
import { isCounted } from '../../../valuation/rows';
import { type DraftHolding, type DraftRow, isOnFile, keepTypedFigures } from './rows';

const isSeparate = ({ sources }: DraftRow): boolean => sources.some((source) => source.isSeparate);

/** A statement's opening balance is from before its first row, and a typed one from the close of its day. */
export function lastDayCovered({ sources, date }: DraftRow): IsoDate {
  const coversBefore = sources.find((source) => source.coversBefore)?.coversBefore;
  return coversBefore ? addDays(coversBefore, -1) : date;
}

export const unitsHeldOn = (holding: DraftHolding, rows: readonly DraftRow[], date: IsoDate): Units =>
  replayUnits({ ...holding, rows }).steps.findLast(({ row }) => row.date <= date)?.units ?? 0n;

export function listHistoryOf(opening: DraftRow, { rows }: DraftHolding): DraftRow[] {
  const until = lastDayCovered(opening);
  return rows.filter(
    (row) => row.seq > opening.seq && row.date <= until && isOnFile(row) && isCounted(row) && !isSeparate(row),
  );
}

function reduceOpening(opening: DraftRow, holding: DraftHolding): void {
  const history = new Set(listHistoryOf(opening, holding));
  if (history.size === 0) return;
  const others = holding.rows.filter((row) => row !== opening);
  const held = (rows: DraftRow[]): Units => unitsHeldOn(holding, rows, lastDayCovered(opening));
  const explained = held(others) - held(others.filter((row) => !history.has(row)));
  const purchases = [...history].filter(({ kind }) => kind === 'buy');
  if (explained <= 0n || purchases.length === 0) return;

  keepTypedFigures(opening);
  const left = opening.units - explained;
  if (left * 1000n <= opening.units) {
    opening.reversedOn = opening.date;
    return;
  }
  const paid = divide(sum(purchases.map(({ amount }) => amount)) * explained, sum(purchases.map(({ units }) => units)));
  opening.amount = paid < opening.amount ? opening.amount - paid : divide(opening.amount * left, opening.units);
  opening.units = left;
}

/** The rows have their sources' figures. The latest balance goes first, since it may be part of an earlier one's history. */
export function reduceOpenings(holding: DraftHolding): void {
  const openings = holding.rows.filter((row) => row.cause === 'opening' && isCounted(row) && !isSeparate(row));
  for (const opening of openings.sort((a, b) => b.seq - a.seq)) reduceOpening(opening, holding);
}
