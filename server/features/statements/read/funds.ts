/** Gathers a statement's rows by fund. */
import type { DateOrder } from '@shared/contracts/statement-reading';
import type { IsoDate } from '@shared/dates';
import type { Units } from '@shared/decimal';
import { readBothOrders } from '../../../platform/tabular';
import { attachTaxes, markReinstatements } from './follow-ups';
import { type FundLabel, shortDigest } from './fund-label';
import type { InvestorReader } from './investors';
import type { StatementRow } from './layout';
import { MAX_FUNDS, refuseExcess, tooMany } from './limits';
import type { Movement } from './movement';
import type { Reading, RowReader } from './reading';

const MAX_DATE_SAMPLES = 12;

export interface StatementFund extends FundLabel {
  investorKey: string | null;
  readings: Reading[];
  movements: Movement[];
  /** The registrar's balance at the statement's end, where the file gives one that its rows add up to. */
  closing?: { line: number; date: IsoDate; units: Units };
  /** Some prices whose day depends on the order of the file's dates. */
  dateSamples: (Record<DateOrder, IsoDate> & { price: number })[];
}

export interface ReadRows {
  funds: StatementFund[];
  /** Rows that name no fund. */
  otherReadings: Reading[];
  /** Rows of one day then run backwards too. */
  isNewestFirst: boolean;
  /** The decimals to which the file gives units, from 2 to 4. */
  unitPlaces: number;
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

function sampleDate({ dateSamples }: StatementFund, { cells }: StatementRow): void {
  const { day, month } = (dateSamples.length < MAX_DATE_SAMPLES && readBothOrders(cells.date)) || {};
  if (!day || !month || day === month) return;
  const price = Number(cells.nav?.replace(/^\D+|,/g, ''));
  if (price > 0) dateSamples.push({ day, month, price });
}

export function readRows(rows: readonly StatementRow[], reader: RowReader, investors: InvestorReader): ReadRows {
  const byKey = new Map<string, StatementFund>();
  const otherReadings: Reading[] = [];
  for (const row of rows) {
    const { label, reading } = reader.read(row);
    if (!label) {
      otherReadings.push(reading);
      continue;
    }
    const investorKey = investors.read(row)?.key ?? null;
    // Two investors' rows stay apart, even where the file gives no folio.
    const isTaken = (byKey.get(label.key)?.investorKey ?? investorKey) !== investorKey;
    const key = isTaken ? shortDigest(`${label.key}|${investorKey}`) : label.key;
    const fund = byKey.get(key) ?? { ...label, key, investorKey, readings: [], movements: [], dateSamples: [] };
    if (byKey.set(key, fund).size > MAX_FUNDS) throw tooMany(MAX_FUNDS, 'funds');
    fund.investorKey ??= investorKey;
    fund.readings.push(reading);
    if ('movement' in reading) fund.movements.push(reading.movement);
    sampleDate(fund, row);
  }

  const funds = [...byKey.values()];
  const movements = funds.flatMap((fund) => fund.movements);
  refuseExcess(movements);
  const isNewestFirst = runsBackwards(funds);
  for (const { readings } of funds) {
    attachTaxes(readings);
    const inOrder = isNewestFirst ? readings.toReversed() : [...readings];
    markReinstatements(inOrder.sort((a, b) => (a.date ?? '').localeCompare(b.date ?? '')));
  }
  return { funds, otherReadings, isNewestFirst, unitPlaces: unitPlacesOf(movements) };
}

/** The same fund, with every row skipped. */
export const leaveOut = (fund: StatementFund, reason: string): StatementFund => ({
  ...fund,
  movements: [],
  closing: undefined,
  readings: fund.readings.map(({ line, date, wording }) => ({ line, date, wording, skipped: reason })),
});
