/** Reads a statement in any of its layouts into each fund's movements, with no look at what is stored. */
import { setImmediate } from 'node:timers/promises';
import { readTable, UnreadableFile } from '../../../platform/tabular';
import { clipAndHidePan, type FundLabel } from './fund-label';
import { investorsOf, severalInvestors } from './investors';
import { STATEMENT_LAYOUT, type StatementRow } from './layout';
import { MAX_FUNDS, refuseExcess, tooMany } from './limits';
import type { Movement } from './movement';
import { type Reading, createRowReader } from './reading';

const ROWS_PER_SLICE = 1000;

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
  /** A registrar's figures stand over a platform's. */
  isRegistrars: boolean;
  /** The decimals to which the file gives units, from 2 to 4. */
  unitPlaces: number;
  investor: string | null;
  investorProblem: { row: number; message: string } | null;
}

function runsBackwards(funds: readonly StatementFund[]): boolean {
  const steps = funds.flatMap(({ movements }) =>
    movements.slice(1).map(({ date }, at) => date.localeCompare(movements[at]?.date ?? date)),
  );
  return steps.includes(-1) && !steps.includes(1);
}

/** Spreadsheets drop a figure's last zeros, so only the whole file shows its precision. */
const unitPlacesOf = (movements: readonly Movement[]): number =>
  [2, 3].find((places) => movements.every(({ units }) => units % 10n ** BigInt(4 - places) === 0n)) ?? 4;

export async function readStatement(file: Uint8Array): Promise<Statement> {
  const rows: StatementRow[] = [];
  await readTable(file, STATEMENT_LAYOUT, (row) => rows.push(row));
  if (rows.length === 0) throw new UnreadableFile('This file has a header and no transactions.');

  const readRow = createRowReader();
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
    if (funds.set(label.key, fund).size > MAX_FUNDS) throw tooMany(MAX_FUNDS, 'funds');
    fund.readings.push(reading);
    if ('movement' in reading) fund.movements.push(reading.movement);
    fundRows.push(row);
  }

  refuseExcess([...funds.values()].flatMap(({ movements }) => movements));
  const investors = investorsOf(fundRows);
  const [first, second] = investors;
  return {
    funds: [...funds.values()],
    otherReadings,
    isNewestFirst: runsBackwards([...funds.values()]),
    isRegistrars: rows.some(({ cells }) => cells.productCode !== undefined || cells.pan !== undefined),
    unitPlaces: unitPlacesOf([...funds.values()].flatMap(({ movements }) => movements)),
    investor: clipAndHidePan(first?.name ?? '') || null,
    investorProblem: second ? { row: second.line, message: severalInvestors(investors) } : null,
  };
}
