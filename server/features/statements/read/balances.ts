/**
 * Checks a fund against its statement's own opening and closing balances, as a CAS gives them:
 * opening + the units of every row so far = each row's balance, and at the end = closing.
 */
import { fromUnits, type Units } from '@shared/decimal';
import { formatUnits } from '@shared/format';
import { UnreadableCell } from '../../../platform/tabular';
import { readUnits } from './figures';
import type { StatementFund } from './funds';
import type { StatementRow } from './layout';
import type { Reading } from './reading';

export const OPENING_BALANCE = 'Opening Unit Balance';
export const CLOSING_BALANCE = 'Closing Unit Balance';

const shown = (units: Units): string => formatUnits(fromUnits(units));
const isBalance = ({ wording }: Reading): boolean => wording === OPENING_BALANCE || wording === CLOSING_BALANCE;

function unitsIn(cell: string | undefined): Units | null {
  try {
    return readUnits(cell);
  } catch (error) {
    if (error instanceof UnreadableCell) return null;
    throw error;
  }
}

/** The units at the close, or the first row at which the balances fail. One scheme can be listed more than once. */
function addUp(readings: readonly Reading[], rows: ReadonlyMap<number, StatementRow>): Units | Reading {
  let [held, closing] = [0n, 0n];
  for (const reading of readings) {
    const { line, date, wording } = reading;
    const { cells } = rows.get(line)!;
    const balance = unitsIn(cells.balance);
    const fault = (cause: string): Reading => {
      const problem = `${cause} This fund cannot be stored from this file: leave it out, or ask for a new statement.`;
      return { line, date, wording, problem, settleWith: 'omission' };
    };
    if (isBalance(reading) && balance === null) return fault(`Its ${wording.toLowerCase()} is missing.`);
    if (wording === OPENING_BALANCE) held = balance ?? 0n;
    // A pledge shows units that stay where they are.
    else if (!('skipped' in reading && balance === held)) held += unitsIn(cells.units) ?? 0n;
    if (balance !== null && balance !== held) {
      const said = wording === CLOSING_BALANCE ? 'closes at' : `has, on ${cells.date},`;
      return fault(`The statement ${said} ${shown(balance)} units, but its own rows come to ${shown(held)}.`);
    }
    if (wording === CLOSING_BALANCE) closing += held;
  }
  return closing;
}

/** Takes the balances out of each fund's rows, and leaves its `closing` or a problem in their place. */
export function checkBalances(funds: readonly StatementFund[], rows: readonly StatementRow[]): void {
  const rowsByLine = new Map(rows.map((row) => [row.line, row]));
  for (const fund of funds) {
    const closings = fund.readings.filter(({ wording }) => wording === CLOSING_BALANCE);
    const last = closings.at(-1);
    if (!last || !fund.readings.some(({ wording }) => wording === OPENING_BALANCE)) continue;
    const result = addUp(fund.readings, rowsByLine);
    fund.readings = fund.readings.filter((reading) => !isBalance(reading));
    if (typeof result !== 'bigint') fund.readings.push(result);
    else if (last.date) fund.closing = { line: last.line, date: last.date, units: result };
    // Each listing's running balance is of its own rows alone.
    if (closings.length > 1) for (const movement of fund.movements) movement.balance = null;
  }
}
