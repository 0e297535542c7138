import type { IsoDate } from '@shared/dates';
import { quote, readDate, SHIFTED_ROW, UnreadableCell } from '../../../platform/tabular';
import { clipAndHidePan, type FundLabel, readFundLabel } from './fund-label';
import type { StatementRow } from './layout';
import { type Movement, readMovement } from './movement';
import { type Meaning, meaningOf } from './wording';

/** One row of the file, and what became of it. */
export type Reading = { line: number; date: IsoDate | null; wording: string } & (
  { movement: Movement } | { skipped: string } | { problem: string }
);

function dateIn(cell: string | undefined): IsoDate | null {
  try {
    return readDate(cell);
  } catch (error) {
    if (error instanceof UnreadableCell) return null;
    throw error;
  }
}

/** A total, a footnote or a second line of titles. A row with a date is never one. */
function isAside({ cells, loneText }: StatementRow): boolean {
  const isUnlabelled = !(cells.date || cells.type || cells.description);
  const isTotal = isUnlabelled || Object.values(cells).some((cell) => /^(grand |sub ?-?)?totals?:?$/i.test(cell));
  const hasFigures = /\d/.test(`${cells.date}${cells.units}${cells.amount}`);
  return (isTotal || loneText !== null || !hasFigures) && dateIn(cells.date) === null;
}

/** A file repeats a few funds and wordings thousands of times, so each is worked out once. */
function oncePer<Result>(
  keyOf: (cells: StatementRow['cells']) => unknown[],
  read: (row: StatementRow) => Result,
): (row: StatementRow) => Result {
  const results = new Map<string, Result>();
  return (row) => {
    const key = keyOf(row.cells).join('\n');
    if (!results.has(key)) results.set(key, read(row));
    return results.get(key) as Result;
  };
}

interface Readers {
  labelOf: (row: StatementRow) => FundLabel | null;
  meaningIn: (row: StatementRow) => Meaning;
}

function readRow(row: StatementRow, { labelOf, meaningIn }: Readers): { label: FundLabel | null; reading: Reading } {
  const { line, cells, loneText } = row;
  const shown = { line, date: null, wording: clipAndHidePan(loneText ?? (cells.description || cells.type || '')) };
  let label: FundLabel | null = null;
  try {
    if (row.isShifted) throw new UnreadableCell(SHIFTED_ROW);
    if (loneText && /(\d\.\d+\D.*){2}|(\d[,;|].*){4}/.test(loneText.slice(0, 300))) {
      throw new UnreadableCell('This row is all in one cell. Put each value in its own column.');
    }
    if (isAside(row)) return { label, reading: { ...shown, skipped: 'It is not a transaction.' } };

    label = labelOf(row);
    const result = readMovement(row, meaningIn(row));
    if ('skipped' in result) return { label, reading: { ...shown, date: dateIn(cells.date), ...result } };
    if (!label) throw new UnreadableCell(`${quote(shown.wording)} has no scheme name, code or ISIN.`);
    return { label, reading: { ...shown, date: result.date, movement: result } };
  } catch (error) {
    if (!(error instanceof UnreadableCell)) throw error;
    return { label, reading: { ...shown, problem: error.message } };
  }
}

/** Gives a reader for the rows of one file. */
export function createRowReader(): (row: StatementRow) => ReturnType<typeof readRow> {
  const readers: Readers = {
    labelOf: oncePer(
      ({ code, isin, name, productCode, folio }) => [code, isin, name, productCode, folio],
      readFundLabel,
    ),
    meaningIn: oncePer(
      ({ type, description }) => [type, description],
      ({ cells }) => meaningOf(cells.type ?? '', cells.description),
    ),
  };
  return (row) => readRow(row, readers);
}
