/** Reads one row, with whatever staff have said about it or its wording. */
import type { DateOrder, ReadingSettlements, StaffMeaning, WordingQuestion } from '@shared/contracts/statement-reading';
import type { IsoDate } from '@shared/dates';
import { quote, readDate, SHIFTED_ROW, UnreadableCell } from '../../../platform/tabular';
import { signsOf } from './conventions';
import { clipAndHidePan, type FundLabel, readFundLabel, shortDigest } from './fund-label';
import type { StatementRow } from './layout';
import { type Conventions, readMovement, type RowResult, UnclearWording, wordingOf } from './movement';
import { isCompleted, meaningOf, meaningOfChoice, wordsOf } from './wording';

/** One row of the file, and what became of it. */
export type Reading = { line: number; date: IsoDate | null; wording: string } & (
  RowResult | { problem: string; settleWith: 'wording' | 'omission' | null }
);

const SKIPPED_BY_STAFF = { skipped: 'Staff chose to skip it.' };

function dateIn(cell: string | undefined, order: DateOrder): IsoDate | null {
  try {
    return readDate(cell, order);
  } catch (error) {
    if (error instanceof UnreadableCell) return null;
    throw error;
  }
}

/** A total, a footnote or a second line of titles. A row with a date is never one. */
function isAside({ cells, loneText }: StatementRow, order: DateOrder): boolean {
  const isUnlabelled = !(cells.date || cells.type || cells.description);
  const isTotal = isUnlabelled || Object.values(cells).some((cell) => /^(grand |sub ?-?)?totals?:?$/i.test(cell));
  const hasFigures = /\d|#[A-Z]{3}/.test(`${cells.date}${cells.units}${cells.amount}`);
  return (isTotal || loneText !== null || !hasFigures) && dateIn(cells.date, order) === null;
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

/** Reads the rows of one file, and gathers the wordings that only staff can explain. */
export class RowReader {
  readonly questions = new Map<string, WordingQuestion>();
  private readonly conventions: Conventions;
  private readonly labelOf = oncePer(
    ({ code, isin, name, productCode, folio }) => [code, isin, name, productCode, folio],
    readFundLabel,
  );
  private readonly meaningIn = oncePer(
    ({ type, description }) => [type, description],
    ({ cells }) => meaningOf(cells.type ?? '', cells.description),
  );

  constructor(
    rows: readonly StatementRow[],
    { dateOrder, isRegistrars }: { dateOrder: DateOrder; isRegistrars: boolean },
    private readonly answers: Pick<ReadingSettlements, 'wordings' | 'rows'>,
  ) {
    this.conventions = { dateOrder, ...signsOf(rows, this.meaningIn, isRegistrars) };
  }

  read(row: StatementRow): { label: FundLabel | null; reading: Reading } {
    const { line, cells, loneText } = row;
    const { dateOrder } = this.conventions;
    const shown = { line, date: null, wording: clipAndHidePan(loneText ?? wordingOf(cells)) };
    const chosen = this.answers.rows?.[line]?.meaning;
    let label: FundLabel | null = null;
    try {
      if (row.isInOtherTable) return { label, reading: { ...shown, skipped: 'It is in a table of another kind.' } };
      if (row.isShifted) throw new UnreadableCell(SHIFTED_ROW);
      if (loneText && /(\d\.\d+\D.*){2}|(\d[,;|].*){4}/.test(loneText.slice(0, 300))) {
        throw new UnreadableCell('This row is all in one cell.');
      }
      if (isAside(row, dateOrder)) return { label, reading: { ...shown, skipped: 'It is not a transaction.' } };

      label = this.labelOf(row);
      const result = chosen ? this.readAsChosen(row, chosen) : this.readAsWorded(row);
      if ('skipped' in result) return { label, reading: { ...shown, date: dateIn(cells.date, dateOrder), ...result } };
      if (!label) throw new UnreadableCell(`${quote(shown.wording)} has no scheme name, code or ISIN.`);
      return { label, reading: { ...shown, date: result.movement.date, ...result } };
    } catch (error) {
      if (!(error instanceof UnreadableCell)) throw error;
      if (chosen === 'skip') return { label, reading: { ...shown, ...SKIPPED_BY_STAFF } };
      const settleWith = error instanceof UnclearWording ? 'wording' : null;
      return { label, reading: { ...shown, problem: error.message, settleWith } };
    }
  }

  /** Staff have looked at this very row, so its signs are not asked. */
  private readAsChosen(row: StatementRow, chosen: StaffMeaning): RowResult {
    if (chosen === 'skip') return SKIPPED_BY_STAFF;
    if (chosen === 'completed') return this.readCompleted(row);
    const unsigned = (cell?: string): string | undefined => cell?.replace(/^-|-$|[()]/g, '');
    const { units, amount } = row.cells;
    const cells =
      chosen === 'face_value' ? row.cells : { ...row.cells, units: unsigned(units), amount: unsigned(amount) };
    const conventions = { ...this.conventions, hasNegativeUnits: false, negativeSales: [] };
    return readMovement({ ...row, cells }, meaningOfChoice(chosen), conventions);
  }

  private readAsWorded(row: StatementRow): RowResult {
    const { status = '' } = row.cells;
    const completed = isCompleted(status);
    const answer = completed === null ? this.ask(row, status, true) : undefined;
    if (answer === null) throw new UnclearWording(`The status ${quote(status)} is not one that is known.`);
    if (completed || answer === 'completed') return this.readCompleted(row);
    return { skipped: `The order's status is ${quote(clipAndHidePan(status))}.` };
  }

  private readCompleted(row: StatementRow): RowResult {
    try {
      return readMovement(row, this.meaningIn(row), this.conventions);
    } catch (error) {
      const answer = error instanceof UnclearWording ? this.ask(row, wordingOf(row.cells), false) : null;
      if (answer === null || answer === 'completed') throw error;
      return answer === 'skip' ? SKIPPED_BY_STAFF : readMovement(row, meaningOfChoice(answer), this.conventions);
    }
  }

  /** Wordings that differ only in their numbers, as instalments' do, are one question. */
  private ask({ line }: StatementRow, text: string, isStatus: boolean): StaffMeaning | null {
    const key = shortDigest(`${isStatus}|${wordsOf(text.replace(/\d+/g, ' ')) || text}`);
    const meaning = this.answers.wordings?.[key] ?? null;
    const asked = this.questions.get(key) ?? { key, text: clipAndHidePan(text), isStatus, row: line, rows: 0, meaning };
    this.questions.set(key, { ...asked, rows: asked.rows + 1 });
    return meaning;
  }
}
