/** What a change may not do to a client's ledgers. Each check compares a fund after it with the fund before. */
import { fromUnits } from '@shared/decimal';
import { formatDate, formatUnits } from '@shared/format';
import { type HttpError, invalid } from '../../http/errors';
import { type Fund, type FundLedger, type LedgerRow, type Oversell, replayUnits } from '../../valuation';
import { isCounted } from '../../valuation/rows';
import { listTies } from './draft/holders';

/** The field to blame, given the row at fault and its own field. */
export type FieldOf = (rowId: string, field: 'units' | 'date') => string;

function oversold(fund: Fund, { rowId, date, held, shortBy }: Oversell, fieldOf: FieldOf): HttpError {
  const [wanted, available] = [held + shortBy, held].map((units) => formatUnits(fromUnits(units)));
  const message = `On ${formatDate(date)}, ${wanted} units would leave ${fund.name}, which would hold only ${available}.`;
  // The field's text is for people; a program finds the day in the message.
  return invalid({ [fieldOf(rowId, 'units')]: message }, `Units would be negative on ${date}. ${message}`);
}

/** The dividends of a fund that has never held units. */
export function listUnearnedDividends<Row extends LedgerRow>(rows: readonly Row[]): Row[] {
  if (rows.some((row) => row.kind === 'buy' && isCounted(row))) return [];
  return rows.filter((row) => row.kind === 'dividend' && isCounted(row));
}

/** A fault that was there before may stay, so that staff can mend several one by one. */
export function checkLedger(fund: Fund, before: FundLedger | null | undefined, fieldOf: FieldOf): void {
  const { oversells } = replayUnits(fund);
  const earlier = before && oversells.length > 0 ? replayUnits(before).oversells : [];
  const oversell = oversells.find(
    ({ rowId, shortBy }) => !earlier.some((known) => known.rowId === rowId && known.shortBy >= shortBy),
  );
  if (oversell) throw oversold(fund, oversell, fieldOf);

  const known = new Set(listUnearnedDividends(before?.rows ?? []).map(({ id }) => id));
  const dividend = listUnearnedDividends(fund.rows).find(({ id }) => !known.has(id));
  if (!dividend) return;
  throw invalid({
    [fieldOf(dividend.id, 'date')]:
      `${fund.name} would have a dividend on ${formatDate(dividend.date)} without ever holding units. ` +
      'It needs a purchase or an opening balance.',
  });
}

export function checkHolders(funds: readonly Fund[]): void {
  if (new Set(funds.map(({ holderId }) => holderId)).size < 2) return;
  const [a, b] = listTies(funds).find(([one, other]) => one.holding.holderId !== other.holding.holderId) ?? [];
  if (!a || !b) return;
  throw invalid({
    otherHoldingId:
      `${a.holding.name} and ${b.holding.name} have different holders, and a ${a.row.origin === 'switch' ? 'switch' : 'merger'} ` +
      'stays with one. Units that change hands are a gift.',
  });
}
