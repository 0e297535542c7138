/** A working copy of a client's funds. Every write changes one, and the difference is stored. */
import { randomUUID } from 'node:crypto';
import { toDayNumber } from '@shared/dates';
import type { TransactionKind } from '@shared/ledger';
import type { Fund, LedgerRow } from '../../../valuation';
import {
  combineSources,
  findBestSource,
  isFromFile,
  isTyped,
  pickTradeFigures,
  type Source,
  type TradeFigures,
  type TradeSource,
} from './sources';

/** What is stored of a row beyond what values it. */
export interface Provenance {
  /** Empty for a row that was only typed. Replace the list to change it. */
  sources: readonly Source[];
  /** It was typed as a switch or a transfer that names no other fund. */
  standsAlone: boolean;
}

export interface DraftRow extends LedgerRow, Provenance {
  /** Null for a new row. */
  stored: (LedgerRow & Provenance) | null;
}

export interface DraftHolding extends Fund {
  rows: DraftRow[];
  /** Null for a new holding. */
  stored: Fund | null;
  /** Its rows' sources were read, so they may be changed. Any other holding's rows may only be linked. */
  isOpen: boolean;
}

/** A row as staff type it. */
export type TypedRow = TradeFigures &
  Pick<LedgerRow, 'kind'> &
  Partial<Pick<LedgerRow, 'reversedOn' | 'boughtOn' | 'withheld'>>;

// New rows follow every stored row of their day.
const FIRST_NEW_SEQ = 2 ** 50;

export const isOnFile = ({ sources }: DraftRow): boolean => sources.some(isFromFile);
export const wasTyped = ({ sources }: DraftRow): boolean => sources.length === 0 || sources.some(isTyped);

/** Units that come from outside the client's funds, whose amount is therefore their cost. */
export const isFromOutside = ({ kind, origin, cause, linkId }: DraftRow): boolean =>
  kind === 'buy' && origin === 'transfer' && cause !== 'face_value' && linkId === null;

/** Spelt out, since rows that are spread or assigned together take several times the memory and are slow to read. */
const draftRow = (row: LedgerRow, { sources, standsAlone }: Provenance, stored: DraftRow['stored']): DraftRow => ({
  id: row.id,
  seq: row.seq,
  date: row.date,
  day: row.day,
  kind: row.kind,
  origin: row.origin,
  cause: row.cause,
  units: row.units,
  nav: row.nav,
  amount: row.amount,
  linkId: row.linkId,
  reversedOn: row.reversedOn,
  boughtOn: row.boughtOn,
  withheld: row.withheld,
  sources,
  standsAlone,
  stored,
});

export const ONLY_TYPED: Provenance = { sources: [], standsAlone: false };

export const draftStoredRow = (row: LedgerRow, provenance: Provenance): DraftRow =>
  draftRow(row, provenance, draftRow(row, provenance, null));

function addNewRow(holding: DraftHolding, kind: TransactionKind, figures: Omit<TypedRow, 'kind'>): DraftRow {
  const { date, origin, cause, units, nav, amount, reversedOn = null, boughtOn = null, withheld = 0n } = figures;
  const [id, seq, day] = [randomUUID(), FIRST_NEW_SEQ + holding.rows.length, toDayNumber(date)];
  const row = draftRow(
    { id, seq, date, day, kind, origin, cause, units, nav, amount, linkId: null, reversedOn, boughtOn, withheld },
    ONLY_TYPED,
    null,
  );
  holding.rows.push(row);
  return row;
}

export const addTypedRow = (holding: DraftHolding, typed: TypedRow): DraftRow => addNewRow(holding, typed.kind, typed);

export function addRow(holding: DraftHolding, kind: TransactionKind, source: TradeSource): DraftRow {
  const row = addNewRow(holding, kind, source.trade);
  row.sources = [source];
  return row;
}

/** Gives a row the figures of its sources. */
export function applySources(row: DraftRow): void {
  if (row.sources.length === 0) return;
  const figures = combineSources(row.sources);
  if (figures.date !== row.date) row.day = toDayNumber(figures.date);
  Object.assign(row, figures);
}

export const toTypedSource = (typed: TypedRow): TradeSource => ({
  importId: null,
  quality: 'typed',
  trade: pickTradeFigures(typed),
  reversedOn: typed.reversedOn ?? undefined,
  boughtOn: typed.boughtOn ?? undefined,
  withheld: typed.withheld || undefined,
});

/** Notes a typed row's figures as its source, before something else changes them. */
export function keepTypedFigures(row: DraftRow): void {
  if (row.sources.length > 0) return;
  row.sources = [{ ...toTypedSource(row), cost: isFromOutside(row) && row.standsAlone ? row.amount : undefined }];
}

export function addSource(row: DraftRow, source: Source): void {
  keepTypedFigures(row);
  row.sources = [...row.sources, source];
}

/** Corrects a row. What its files said is kept, so that importing them again still finds it. */
export function editRow(row: DraftRow, typed: TypedRow): void {
  const [trade, reversedOn, boughtOn] = [pickTradeFigures(typed), typed.reversedOn ?? null, typed.boughtOn ?? null];
  const { withheld = row.withheld } = typed;
  row.kind = typed.kind;
  if (row.sources.length === 0) {
    Object.assign(row, trade, { day: toDayNumber(trade.date), reversedOn, boughtOn, withheld });
    return;
  }

  const others = row.sources.filter(({ isEdit }) => !isEdit);
  const earlier = row.sources.find(({ isEdit }) => isEdit);
  const edit: Source = { quality: 'typed', ...earlier, importId: null, isEdit: true };
  const fields = Object.keys(trade) as (keyof TradeFigures)[];
  const needsCost = isFromOutside({ ...row, ...trade });
  if (
    (needsCost && row.stored?.linkId) ||
    boughtOn !== row.boughtOn ||
    fields.some((field) => trade[field] !== row[field])
  ) {
    // Staff see an opening balance without the part that history has explained.
    const stated = row.cause === 'opening' ? combineSources(row.sources) : row;
    edit.trade = { ...trade, units: trade.units + stated.units - row.units };
    edit.trade.amount += stated.amount - row.amount;
    edit.quality = findBestSource(others)!.quality;
    edit.boughtOn = boughtOn ?? undefined;
    edit.cost = needsCost ? edit.trade.amount : undefined;
  }
  if (withheld !== row.withheld) edit.withheld = withheld;
  if (reversedOn !== row.reversedOn) {
    edit.reversedOn = reversedOn ?? undefined;
    edit.reinstatedOn = reversedOn ? undefined : row.reversedOn!;
    if (row.cause === 'opening') edit.isSeparate = !reversedOn;
  }
  row.sources = [...others, edit];
  applySources(row);
}

export function removeRows(holding: DraftHolding, isRemoved: (row: DraftRow) => boolean): void {
  holding.rows = holding.rows.filter((row) => !isRemoved(row));
}
