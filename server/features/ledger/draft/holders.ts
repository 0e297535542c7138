/**
 * Only a gift may join two holders' funds. Money in a switch and units in a merger stay with one holder, or the holders'
 * values would not add up to everyone's while they are on their way, and a sale would be taxed in the wrong hands.
 */
import { groupBy } from '@shared/collections';
import type { Fund, LedgerRow } from '../../../valuation';

export interface Side {
  holding: Fund;
  row: LedgerRow;
}

/** A transfer that gives no cause is a gift where the very same units arrive. */
export function isGift(a: Side, b: Side): boolean {
  const { origin, cause, units } = a.row;
  if (origin !== 'transfer') return false;
  return cause === 'gift' || (cause === null && units === b.row.units && a.holding.schemeCode === b.holding.schemeCode);
}

/** The linked pairs of rows in two funds that must have one holder. */
export function listTies(funds: readonly Fund[]): [Side, Side][] {
  const sides = funds.flatMap((holding) => holding.rows.filter((row) => row.linkId).map((row) => ({ holding, row })));
  return [...groupBy(sides, ({ row }) => row.linkId).values()].flatMap(([a, b]): [Side, Side][] =>
    a && b && a.holding !== b.holding && !isGift(a, b) ? [[a, b]] : [],
  );
}

/** The other funds that ties lead to from this one, however many steps away. */
export function listTiedFunds(funds: readonly Fund[], id: string): Fund[] {
  const ties = listTies(funds);
  const reached = new Set([id]);
  for (const next of reached) {
    for (const [a, b] of ties) {
      if (a.holding.id === next || b.holding.id === next) reached.add(a.holding.id).add(b.holding.id);
    }
  }
  return funds.filter((fund) => fund.id !== id && reached.has(fund.id));
}
