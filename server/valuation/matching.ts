/** Finds the two legs of a transfer that was entered as separate rows. */
import type { Fund } from './accounts';
import { isCounted, type LedgerRow } from './rows';

const isLoose = (row: LedgerRow): boolean =>
  row.origin === 'transfer' && row.linkId === null && row.cause === null && isCounted(row);

/** Pairs rows of one day that have the same amount, and then the two that are left, if no more are. */
function pairsAmong(rows: readonly LedgerRow[]): LedgerRow[][] {
  const arriving = new Set(rows.filter(({ kind }) => kind === 'buy'));
  const unpaired: LedgerRow[] = [];
  const pairs: LedgerRow[][] = [];
  for (const leaving of rows.filter(({ kind }) => kind === 'sell')) {
    const match = [...arriving].find(({ amount }) => amount === leaving.amount);
    if (match && arriving.delete(match)) pairs.push([leaving, match]);
    else unpaired.push(leaving);
  }
  return unpaired.length === 1 && arriving.size === 1 ? [...pairs, [...unpaired, ...arriving]] : pairs;
}

/** Links a transfer out of one fund to a transfer into another on the same day, where neither names a link or a cause. */
export function withMatchedTransfers(funds: readonly Fund[]): readonly Fund[] {
  const byDay = new Map<number, LedgerRow[]>();
  for (const { rows } of funds) {
    const loose = rows.filter(isLoose);
    const daysOf = (kind: string): Set<number> => new Set(loose.flatMap((row) => (row.kind === kind ? row.day : [])));
    const [leavingDays, arrivingDays] = [daysOf('sell'), daysOf('buy')];
    for (const row of loose) {
      // Out of and into the one fund is a change of face value.
      if (leavingDays.has(row.day) && arrivingDays.has(row.day)) continue;
      byDay.set(row.day, [...(byDay.get(row.day) ?? []), row]);
    }
  }

  const links = new Map<LedgerRow, string>();
  for (const pair of [...byDay.values()].flatMap(pairsAmong)) for (const row of pair) links.set(row, pair[0]!.id);
  if (links.size === 0) return funds;
  const linked = (row: LedgerRow): LedgerRow => (links.has(row) ? { ...row, linkId: links.get(row)! } : row);
  return funds.map((fund) => ({ ...fund, rows: fund.rows.map(linked) }));
}
