/** A fund's booked rows as doubles, for the loops that run over all of them on every read. */
import { netInvestedOf } from './balance';
import type { BookedRow } from './booking';
import type { LedgerRow } from './rows';

/** Each array has a place for every booked row. */
interface Columns {
  /** After the row. */
  units: Float64Array;
  netInvested: Float64Array;
  /** Paise paid out, or below zero put in. It is 0 for a transfer, whose value depends on NAVs. */
  cash: Float64Array;
  /** The first sale of more than was held. */
  firstOversell?: LedgerRow;
}

const converted = new WeakMap<readonly BookedRow[], Columns>();

export function columnsOf(bookedRows: readonly BookedRow[]): Columns {
  const known = converted.get(bookedRows);
  if (known) return known;
  const column = (): Float64Array => new Float64Array(bookedRows.length);
  const columns: Columns = { units: column(), netInvested: column(), cash: column() };
  bookedRows.forEach(({ row, balance }, at) => {
    columns.units[at] = Number(balance.units);
    columns.netInvested[at] = Number(netInvestedOf(balance));
    if (row.kind === 'sell' && row.units > (bookedRows[at - 1]?.balance.units ?? 0n)) columns.firstOversell ??= row;
    if (row.origin !== 'transfer' || row.kind === 'dividend')
      columns.cash[at] = row.kind === 'buy' ? -Number(row.amount) : Number(row.amount);
  });
  converted.set(bookedRows, columns);
  return columns;
}
