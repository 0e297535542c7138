/** A fund's rows as they were valued. */
import type { ValuedTransaction } from '@shared/contracts/portfolio';
import { toDayNumber } from '@shared/dates';
import { fromPaise, fromPrice, fromUnits } from '@shared/decimal';
import type { FundHistory } from './replay';
import type { BookedRow } from './booking';
import type { Moment } from './period';
import { balanceOn } from './position';
import { isCounted, type LedgerRow } from './rows';

type ListedRow = Pick<BookedRow, 'row' | 'units'> & Partial<BookedRow>;

/** A residual payment is proceeds, with no units and no cost. */
export const isSale = ({ kind, origin, cause }: LedgerRow): boolean =>
  (kind === 'sell' && origin !== 'transfer') || cause === 'residual';

/** Newest first, with the cancelled rows among them. */
export function listRows(fundHistory: FundHistory, { today, asOf }: Moment): ListedRow[] {
  const end = toDayNumber(asOf ?? today);
  const cancelled = fundHistory.fund.rows
    .filter((row) => !isCounted(row))
    .map((row) => ({ row, units: balanceOn(fundHistory, row.day).units }));
  return [...fundHistory.bookedRows, ...cancelled]
    .filter(({ row }) => row.day <= end)
    .sort((a, b) => a.row.day - b.row.day)
    .reverse();
}

export function describeTransactions(
  listed: readonly ListedRow[],
  fundHistory: FundHistory,
  fundHistories: readonly FundHistory[],
): ValuedTransaction[] {
  const otherFunds = new Map<string | null, ValuedTransaction['counterpart']>();
  for (const { fund } of fundHistories) {
    if (fund === fundHistory.fund) continue;
    for (const { linkId } of fund.rows) if (linkId) otherFunds.set(linkId, { id: fund.id, name: fund.name });
  }
  return listed.map(({ row, units, cost, change }) => ({
    id: row.id,
    implied: change?.legs.length === 0,
    date: row.date,
    kind: row.kind,
    origin: row.origin,
    cause: row.cause,
    units: fromUnits(row.units),
    nav: fromPrice(row.nav),
    amountInr: fromPaise(row.amount),
    linkId: row.linkId,
    counterpart: otherFunds.get(row.linkId) ?? null,
    reversedOn: row.reversedOn,
    runningUnits: fromUnits(units),
    realizedGainInr: cost !== undefined && isSale(row) ? fromPaise(row.amount - cost) : null,
    carriedCostInr: cost !== undefined && row.origin === 'transfer' ? fromPaise(cost) : null,
  }));
}
