/** Reads a statement in any of its layouts into each fund's movements, with no look at what is stored. */
import { setImmediate } from 'node:timers/promises';
import type { IsoDate } from '@shared/dates';
import { quote, readDate, readTable, SHIFTED_ROW, UnreadableCell, UnreadableFile } from '../../../platform/tabular';
import { clip, type FundLabel, readFundLabel } from './fund-label';
import { investorsOf, severalInvestors } from './investors';
import { STATEMENT_LAYOUT, type StatementRow } from './layout';
import { type Movement, readMovement } from './movement';

const MAX_FUNDS = 500;
const ROWS_PER_SLICE = 1000;

/** One row of the file, and what became of it. */
export type Reading = { line: number; date: IsoDate | null; wording: string } & (
  { movement: Movement } | { skipped: string } | { problem: string }
);

export interface StatementFund extends FundLabel {
  readings: Reading[];
  movements: Movement[];
}

export interface Statement {
  funds: StatementFund[];
  /** Rows that name no fund. */
  otherReadings: Reading[];
  /** Rows of one day then run backwards too. */
  isNewestFirst: boolean;
  investor: string | null;
  investorProblem: { row: number; message: string } | null;
}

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

function readRow(row: StatementRow): { label: FundLabel | null; reading: Reading } {
  const { line, cells, loneText } = row;
  const shown = { line, date: null, wording: clip(loneText ?? (cells.description || cells.type || '')) };
  let label: FundLabel | null = null;
  try {
    if (row.isShifted) throw new UnreadableCell(SHIFTED_ROW);
    if (loneText && /(\d\.\d+\D.*){2}|(\d[,;|].*){4}/.test(loneText.slice(0, 300))) {
      throw new UnreadableCell('This row is all in one cell. Put each value in its own column.');
    }
    if (isAside(row)) return { label, reading: { ...shown, skipped: 'It is not a transaction.' } };

    label = readFundLabel(row);
    const result = readMovement(row);
    if ('skipped' in result) return { label, reading: { ...shown, date: dateIn(cells.date), ...result } };
    if (!label) throw new UnreadableCell(`${quote(shown.wording)} has no scheme name, code or ISIN.`);
    return { label, reading: { ...shown, date: result.date, movement: result } };
  } catch (error) {
    if (!(error instanceof UnreadableCell)) throw error;
    return { label, reading: { ...shown, problem: error.message } };
  }
}

function runsBackwards(funds: readonly StatementFund[]): boolean {
  const steps = funds.flatMap(({ movements }) =>
    movements.slice(1).map(({ date }, at) => date.localeCompare(movements[at]?.date ?? date)),
  );
  return steps.includes(-1) && !steps.includes(1);
}

export async function readStatement(file: Buffer): Promise<Statement> {
  const rows: StatementRow[] = [];
  await readTable(file, STATEMENT_LAYOUT, (row) => rows.push(row));
  if (rows.length === 0) throw new UnreadableFile('This file has a header and no transactions.');

  const funds = new Map<string, StatementFund>();
  const otherReadings: Reading[] = [];
  const fundRows: StatementRow[] = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_SLICE === 0) await setImmediate();
    const { label, reading } = readRow(row);
    if (!label) {
      otherReadings.push(reading);
      continue;
    }
    const fund = funds.get(label.key) ?? { ...label, readings: [], movements: [] };
    if (funds.set(label.key, fund).size > MAX_FUNDS) {
      throw new UnreadableFile(`This file has more than ${MAX_FUNDS} funds. Upload one client's statement at a time.`);
    }
    fund.readings.push(reading);
    if ('movement' in reading) fund.movements.push(reading.movement);
    fundRows.push(row);
  }

  const investors = investorsOf(fundRows);
  const [first, second] = investors;
  return {
    funds: [...funds.values()],
    otherReadings,
    isNewestFirst: runsBackwards([...funds.values()]),
    investor: clip(first?.name ?? '') || null,
    investorProblem: second ? { row: second.line, message: severalInvestors(investors) } : null,
  };
}
