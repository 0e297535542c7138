/** What one folio's rows in one file do, or the question that they raise. */
import { groupBy } from '@shared/collections';
import type { FolioQuestion, WaitingReason } from '@shared/contracts/feeds';
import { type IsoDate, today } from '@shared/dates';
import { abs, type Paise, type Units } from '@shared/decimal';
import { isBlank, quote, readCell, readDate, UnreadableCell, UnreadableFile } from '../../../platform/tabular';
import { readAmount, readUnits } from '../../statements/read/figures';
import { type Conventions, type Movement, readMovement } from '../../statements/read/movement';
import type { feedParts } from '../tables';
import { meaningOfRow, type Wordings } from './meanings';
import { type FeedRow, unpackRows } from './rows';

export type Part = typeof feedParts.$inferSelect;
export type Wait = Partial<FolioQuestion> & { reason: WaitingReason; message: string; partId?: number };

export interface Balance {
  product: string;
  date: IsoDate;
  units: Units;
}

export interface PartReading {
  part: Part;
  /** By product code. */
  movements: Map<string, Movement[]>;
  balances: Balance[];
  /** How many of the file's rows each movement stands for, by its line. */
  rowsOfLine: Map<number, number>;
  /** Rows that the file has twice. */
  repeats: number;
  wait?: Wait;
}

/** The signs are read before, and taken off. */
const UNSIGNED: Conventions = { dateOrder: 'day', hasNegativeUnits: false, negativeSales: [] };
const PLAIN_ROW = { loneText: null, isShifted: false, isShort: false, isInOtherTable: false };

class UnknownWording extends Error {}

const readCharge = (name: string, cell: string): Paise => abs(readCell(name, cell, readAmount) ?? 0n);

function readTransaction(row: FeedRow, { registrar }: Part, wordings: Wordings): Movement | undefined {
  const meaning = meaningOfRow(registrar, row, wordings);
  const movesNothing = [row.units, row.amount].every((cell) => isBlank(cell) || /^-?[0.]+$/.test(cell));
  if (meaning === 'skip' || movesNothing) return undefined;
  if (!row.type) throw new UnreadableCell('It has units or money, and does not say what happened.');
  if (!meaning) throw new UnknownWording();

  const unsigned = (cell: string): string => (meaning.isUndirected ? cell : cell.replace(/^-|[()]/g, ''));
  const { date, type, nav, number } = row;
  const cells = {
    date,
    type,
    nav,
    units: unsigned(row.units),
    amount: unsigned(row.amount),
    transactionNumber: number,
  };
  const result = readMovement({ ...PLAIN_ROW, line: row.line, cells }, meaning, UNSIGNED);
  if ('skipped' in result) return undefined;
  const { movement } = result;
  const stampDuty = (movement.kind === 'buy' && readCharge('stamp duty', row.duty)) || undefined;
  return Object.assign(movement, { stampDuty, stt: readCharge('STT', row.stt), tds: readCharge('TDS', row.tds) });
}

function readBalance({ product, date: cell, units: figure }: FeedRow): Balance {
  const date = readCell('date', cell, (it) => readDate(it, 'day'));
  if (date > today()) throw new UnreadableCell(`The date ${quote(cell)} is after today.`);
  const units = readCell('balance', figure, readUnits);
  if (units === null || units < 0n) throw new UnreadableCell('The balance is missing, or below zero.');
  return { product, date, units };
}

/** KFintech gives a sale, and a consolidation, a row for each lot. */
function addUpLots(movements: readonly Movement[], { rowsOfLine }: PartReading): Movement[] {
  const keyOf = ({ kind, origin, effect, date, transactionNumber, line }: Movement): unknown =>
    transactionNumber && (kind === 'sell' || origin === 'transfer')
      ? [kind, origin, effect, date, transactionNumber].join()
      : line;
  return [...groupBy(movements, keyOf).values()].map(([first, ...lots]) => {
    for (const field of ['units', 'amount', 'stt', 'tds'] as const) for (const lot of lots) first![field] += lot[field];
    rowsOfLine.set(first!.line, 1 + lots.length);
    return first!;
  });
}

/** With its figures, CAMS's number is one trade's. Only a rejection between them makes two such rows two trades. */
function dropRepeats(movements: readonly Movement[], reading: PartReading): Movement[] {
  const lastEffects = new Map<string, Movement['effect']>();
  const kept = movements.filter(({ kind, date, units, amount, transactionNumber, effect }) => {
    const key = [kind, date, units, amount, transactionNumber].join();
    const isRepeat = transactionNumber !== null && lastEffects.get(key) === effect;
    lastEffects.set(key, effect);
    return !isRepeat;
  });
  reading.repeats += movements.length - kept.length;
  for (const { line } of kept) reading.rowsOfLine.set(line, 1);
  return kept;
}

function describeFault(error: unknown, { line, product, type }: FeedRow): Wait {
  const place = { row: line, productCode: product };
  if (error instanceof UnknownWording) {
    return {
      ...place,
      reason: 'wording',
      wording: type,
      message: `${quote(type)} is not a wording that is known. Say what it means.`,
    };
  }
  const { message } = error as Error;
  if (!(error instanceof UnreadableCell || error instanceof UnreadableFile)) throw error;
  return { ...place, reason: 'row', message: `Row ${line} cannot be read. ${message} Skip it, or undo the upload.` };
}

export function readPart(part: Part, wordings: Wordings): PartReading {
  const reading: PartReading = { part, movements: new Map(), balances: [], rowsOfLine: new Map(), repeats: 0 };
  const read: { product: string; movement: Movement }[] = [];
  for (const row of unpackRows(part.rows).filter(({ line }) => !part.answers.skippedLines?.includes(line))) {
    try {
      if (!row.date && !row.units && !row.amount) throw new UnreadableCell('Its cells are empty, or out of place.');
      const movement = part.isBalances ? undefined : readTransaction(row, part, wordings);
      if (movement) read.push({ product: row.product, movement });
      if (part.isBalances) reading.balances.push(readBalance(row));
    } catch (error) {
      return { ...reading, wait: describeFault(error, row) };
    }
  }
  for (const [product, its] of groupBy(read, (it) => it.product)) {
    const movements = its.map(({ movement }) => movement);
    reading.movements.set(product, (part.registrar === 'CAMS' ? dropRepeats : addUpLots)(movements, reading));
  }
  return reading;
}
