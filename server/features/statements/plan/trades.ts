/** Matches a statement's trades with stored rows one for one, and adds the rest. */
import { groupBy } from '@shared/collections';
import { randomUUID } from 'node:crypto';
import type { Movement } from '../read/movement';
import { addRow, type DraftHolding, type DraftRow, type Findings, type NewRow, sizeOf } from './draft';
import { correctOrder, isOrder, orderFor } from './orders';

/** 0.001 units, the step to which registrars round. */
export const UNIT_SLACK = 10n;
const OFFSETS = Array.from({ length: Number(UNIT_SLACK) }, (_, at) => BigInt(at + 1));
// Units typed to four decimals are within half a step of the statement's. A sale may have been trimmed by a whole one.
const NEAR = OFFSETS.slice(0, OFFSETS.length / 2).flatMap((offset) => [offset, -offset]);
const NEAR_BY_KIND = { buy: NEAR, sell: [...NEAR, ...OFFSETS.map((offset) => -offset)], dividend: [] };

const keyOf = (row: NewRow, offset = 0n): string => `${row.date}|${row.kind}|${sizeOf(row) + offset}`;

const dividendOf = (reinvestment: Movement): NewRow => ({ ...reinvestment, kind: 'dividend', units: 0n, nav: 0n });

/** `pool` is the stored rows that the trades may already be among. */
export function applyTrades(
  holding: DraftHolding,
  pool: readonly DraftRow[],
  trades: readonly Movement[],
  findings: Findings,
): void {
  const free = pool.filter(({ stored, source, cause }) => stored && !source && cause !== 'opening');
  const unmatched = groupBy(free.reverse(), keyOf);
  function claim(row: NewRow, source: Movement, offsets: readonly bigint[]): DraftRow | undefined {
    for (const offset of unmatched.size > 0 ? offsets : []) {
      const match = unmatched.get(keyOf(row, offset))?.pop();
      if (match) return Object.assign(match, { source });
    }
    return undefined;
  }

  // Exact matches go first, so that a near one never takes another row's place.
  const exact = trades.map((trade) => claim(trade, trade, [0n]));
  const near = trades.map((trade, at) => exact[at] ?? claim(trade, trade, NEAR_BY_KIND[trade.kind]));
  const orders = free.filter((row) => !row.source && isOrder(row));

  for (const [at, trade] of trades.entries()) {
    const match = near[at] ?? orderFor(trade, orders);
    // A sale of the same units on the same day may still have brought another amount.
    const isInexact = !near[at] || (trade.kind === 'sell' && match?.amount !== trade.amount);
    if (match && isOrder(match) && isInexact) correctOrder(match, trade, findings);
    const lacksDividend =
      trade.origin === 'reinvest' && match?.origin !== 'reinvest' && !claim(dividendOf(trade), trade, [0n]);

    if (match && !lacksDividend) findings.duplicates.add(trade.line);
    // Some platforms list a reinvestment as a plain purchase. The dividend that paid for it is then a payout.
    else if (match) addRow(holding, { ...dividendOf(trade), origin: 'cash' }, trade);
    else if (lacksDividend) {
      const linkId = randomUUID();
      for (const leg of [dividendOf(trade), trade]) addRow(holding, leg, trade, linkId);
    } else addRow(holding, trade.origin === 'reinvest' ? { ...trade, origin: 'cash' } : trade, trade);
  }
}
