/**
 * Finds the row that a trade already is. Both are of one holding and go the same way: in, out or a dividend.
 *
 *   both from files     the same day, and units that agree at the coarser file's precision (a dividend: its amount),
 *                       unless the registrar's transaction numbers differ
 *   one or both typed   at most 5 days apart, with units or amounts within 0.1%; on different days, of one sort too
 *
 * Rows match one for one: files' rows first, then by the days between them, then by how near their figures are.
 */
import { groupBy } from '@shared/collections';
import { toDayNumber } from '@shared/dates';
import { abs, UNIT_PLACES, type Units } from '@shared/decimal';
import type { TransactionKind } from '@shared/ledger';
import type { LedgerRow } from '../../../valuation';
import type { DraftRow } from './rows';
import { findBestSource, isFromFile, type TradeFigures, type TradeSource } from './sources';

/** A weekend and holidays delay a trade by up to this, and a weekly SIP's next instalment is further off. */
const MAX_DAYS_APART = 5;

export interface IncomingTrade {
  kind: TransactionKind;
  source: TradeSource;
}

type Trade = Pick<LedgerRow, 'day' | 'kind' | 'origin' | 'cause' | 'units' | 'amount'>;

/** Within 0.1%. */
export const isNear = (a: bigint, b: bigint): boolean => a > 0n && abs(a - b) * 1000n <= (a > b ? a : b);

/** A SIP's instalment is a purchase, and a switch is not. */
const sortOf = ({ origin }: Trade): string => (origin === 'sip' ? 'cash' : origin);

/** For two trades of which at least one was typed. */
export function isSameTrade(a: Trade, b: Trade): boolean {
  if (a.kind !== b.kind || Math.abs(a.day - b.day) > MAX_DAYS_APART) return false;
  return (a.day === b.day || sortOf(a) === sortOf(b)) && (isNear(a.units, b.units) || isNear(a.amount, b.amount));
}

export const unitStepOf = ({ unitPlaces = UNIT_PLACES }: TradeSource): Units => 10n ** BigInt(UNIT_PLACES - unitPlaces);

/** What two files' rows must share to be one. */
export const sizeOf = (kind: TransactionKind, { units, amount }: Pick<TradeFigures, 'units' | 'amount'>): bigint =>
  kind === 'dividend' ? amount : units;

/** The coarser file may have rounded its units, or cut them short. */
function haveSameUnits(a: TradeSource, b: TradeSource): boolean {
  const [coarse, fine] = unitStepOf(a) > unitStepOf(b) ? [a, b] : [b, a];
  const excess = fine.trade.units - coarse.trade.units;
  return excess < unitStepOf(coarse) && -2n * excess <= unitStepOf(coarse);
}

function isSameOnFile({ kind, source }: IncomingTrade, row: DraftRow, filed: TradeSource): boolean {
  const number = source.transactionNumber;
  if (number && row.sources.some(({ transactionNumber }) => (transactionNumber ?? number) !== number)) return false;
  return kind === 'dividend'
    ? [filed.trade.amount, row.amount].includes(source.trade.amount)
    : haveSameUnits(source, filed);
}

/** Gives each trade's row. `mayMatch` rules out pairs that the caller knows to differ. */
export function matchTrades<Incoming extends IncomingTrade>(
  trades: readonly Incoming[],
  rows: readonly DraftRow[],
  mayMatch: (trade: Incoming, row: DraftRow) => boolean = () => true,
): Map<Incoming, DraftRow> {
  const matches = new Map<Incoming, DraftRow>();
  const taken = new Set<DraftRow>();
  const unmatched = (): Incoming[] => trades.filter((trade) => !matches.has(trade));
  function take(trade: Incoming, row: DraftRow | undefined): void {
    if (!row || matches.has(trade) || taken.has(row)) return;
    matches.set(trade, row);
    taken.add(row);
  }
  function takeNearest(open: Incoming[], candidatesOf: (trade: Incoming) => DraftRow[]): void {
    const pairs = open.flatMap((trade) =>
      candidatesOf(trade)
        .filter((row) => !taken.has(row) && mayMatch(trade, row))
        .map((row) => ({
          trade,
          row,
          isOtherOrigin: Number(row.origin !== trade.source.trade.origin),
          distance: Number(abs(sizeOf(row.kind, row) - sizeOf(row.kind, trade.source.trade))),
        })),
    );
    pairs.sort((a, b) => a.isOtherOrigin - b.isOtherOrigin || a.distance - b.distance);
    for (const { trade, row } of pairs) take(trade, row);
  }

  const filed = new Map<DraftRow, TradeSource>();
  for (const row of rows) {
    const source = findBestSource(row.sources.filter(isFromFile));
    if (source) filed.set(row, source);
  }
  const fromFiles = (): Incoming[] => unmatched().filter(({ source }) => isFromFile(source));

  // Most of an overlapping file is identical to what is stored, and needs no comparing.
  const keyOf = (kind: TransactionKind, { trade, transactionNumber }: TradeSource): string =>
    `${kind}|${trade.date}|${trade.origin}|${sizeOf(kind, trade)}|${transactionNumber}`;
  const identical = groupBy([...filed.keys()].reverse(), (row) => keyOf(row.kind, filed.get(row)!));
  for (const trade of filed.size > 0 ? fromFiles() : []) {
    const alike = identical.get(keyOf(trade.kind, trade.source)) ?? [];
    if (alike.length > 0 && mayMatch(trade, alike.at(-1)!)) take(trade, alike.pop());
  }
  const filedOn = groupBy(filed.keys(), (row) => `${row.kind}|${filed.get(row)!.trade.date}`);
  takeNearest(filed.size > 0 ? fromFiles() : [], (trade) =>
    (filedOn.get(`${trade.kind}|${trade.source.trade.date}`) ?? []).filter(
      (row) => !taken.has(row) && isSameOnFile(trade, row, filed.get(row)!),
    ),
  );

  const isAnyTyped = trades.some(({ source }) => !isFromFile(source));
  const rowsOn = groupBy(isAnyTyped ? rows : rows.filter((row) => !filed.has(row)), ({ day }) => day);
  for (let gap = 0; gap <= MAX_DAYS_APART && rowsOn.size > 0; gap++) {
    takeNearest(unmatched(), ({ kind, source }) => {
      const trade = { ...source.trade, kind, day: toDayNumber(source.trade.date) };
      return [...new Set([trade.day - gap, trade.day + gap])]
        .flatMap((day) => rowsOn.get(day) ?? [])
        .filter((row) => !(isFromFile(source) && filed.has(row)) && isSameTrade(trade, row))
        .filter((row) => gap === 0 || row.reversedOn === null); // Days after a bounce, it is the second attempt.
    });
  }
  return matches;
}
