/** Finds the two legs of a transfer that was entered as separate rows. */
import { byDayEntered, type Fund, isCounted, isSameValue, type LedgerRow, legValueOf } from './rows';

/** How many days after leaving units may arrive. */
const LEG_GAP_DAYS = 7;

const isLoose = (row: LedgerRow): boolean =>
  row.origin === 'transfer' && row.linkId === null && row.cause === null && isCounted(row);

/** Pairs one day's rows by equal amounts. If exactly one way out and one way in remain, they are a pair too. */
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

/** Pairs each way out that is left with the first arrival of its value, in another fund, in the days after it. */
function laterPairs(byDay: Map<number, LedgerRow[]>, paired: Set<LedgerRow>, funds: readonly Fund[]): LedgerRow[][] {
  const left = [...byDay.values()].flat().filter((row) => !paired.has(row));
  const fundOf = new Map(left.length < 2 ? [] : funds.flatMap((fund) => fund.rows.map((row) => [row, fund] as const)));
  return left.sort(byDayEntered).flatMap((leaving) => {
    if (leaving.kind !== 'sell') return [];
    const later = Array.from({ length: LEG_GAP_DAYS }, (_, gap) => byDay.get(leaving.day + gap + 1) ?? []).flat();
    const arrival = later.find(
      (row) =>
        row.kind === 'buy' &&
        !paired.has(row) &&
        fundOf.get(row) !== fundOf.get(leaving) &&
        isSameValue(legValueOf(leaving), legValueOf(row)),
    );
    if (!arrival) return [];
    paired.add(arrival);
    return [[leaving, arrival]];
  });
}

/** Links a transfer out of one fund to a transfer into another, where neither names a link or a cause. */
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
  const pairs = [...byDay.values()].flatMap(pairsAmong);
  for (const pair of [...pairs, ...laterPairs(byDay, new Set(pairs.flat()), funds)])
    for (const row of pair) links.set(row, pair[0]!.id);
  if (links.size === 0) return funds;
  const linked = (row: LedgerRow): LedgerRow => (links.has(row) ? { ...row, linkId: links.get(row)! } : row);
  return funds.map((fund) => ({ ...fund, rows: fund.rows.map(linked) }));
}
