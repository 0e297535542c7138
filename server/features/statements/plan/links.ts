/** Joins the two legs of each switch and transfer, either of which may have come in an earlier file. */
import { groupBy, leastBy } from '@shared/collections';
import { randomUUID } from 'node:crypto';
import type { Settlements } from '@shared/contracts/statements';
import { fromUnits, toPaise } from '@shared/decimal';
import { formatUnits } from '@shared/format';
import { isSameValue, legValueOf } from '../../../valuation/rows';
import type { DraftHolding, DraftRow, Findings } from './draft';

/** The other leg's distance in days, nearest first. */
const DAY_GAPS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7];

interface Leg {
  row: DraftRow;
  holding: DraftHolding;
  value: number;
}

function looseLegs(holdings: readonly DraftHolding[]): Leg[] {
  const isLoose = ({ origin, cause, linkId, reversedOn }: DraftRow): boolean =>
    linkId === null && reversedOn === null && (origin === 'switch' || cause === 'merger' || cause === 'gift');
  return holdings.flatMap((holding) =>
    holding.rows.filter(isLoose).map((row) => ({ row, holding, value: legValueOf(row) })),
  );
}

function fits(departure: Leg, arrival: Leg): boolean {
  if (departure.row.cause === 'gift') {
    return departure.holding.schemeCode === arrival.holding.schemeCode && departure.row.units === arrival.row.units;
  }
  return isSameValue(departure.value, arrival.value);
}

export function linkLegs(holdings: readonly DraftHolding[]): void {
  const legs = looseLegs(holdings);
  const byDay = groupBy(legs, ({ row }) => `${row.kind}|${row.cause}|${row.day}`);
  const othersNear = ({ row, holding }: Leg): Leg[] =>
    DAY_GAPS.flatMap((gap) => byDay.get(`${row.kind === 'buy' ? 'sell' : 'buy'}|${row.cause}|${row.day - gap}`) ?? [])
      .filter((other) => other.row.linkId === null && !(row.stored && other.row.stored))
      .filter((other) => other.holding !== holding || row.cause === 'merger');
  const link = (a: Leg, b: Leg): void => {
    a.row.linkId = b.row.linkId = randomUUID();
  };

  const arrivals = legs.filter(({ row }) => row.kind === 'buy');
  for (const arrival of arrivals) {
    const departure = leastBy(
      othersNear(arrival).filter((other) => fits(other, arrival)),
      ({ row }) => Math.abs(arrival.row.day - row.day),
      ({ value }) => Math.abs(arrival.value - value),
      ({ holding }) => Number(holding.folio !== arrival.holding.folio),
    );
    if (departure) link(departure, arrival);
  }
  // A merger's rows may carry no values. They pair where there is just one way out and one way in.
  for (const arrival of arrivals.filter(({ row }) => row.cause === 'merger' && row.linkId === null)) {
    const [departure, another] = othersNear(arrival);
    if (departure && !another && othersNear(departure).length === 1) link(departure, arrival);
  }
}

/** Units that arrive with no way out to take their cost from need it from staff. */
export function costArrivals(holdings: readonly DraftHolding[], { transfers }: Settlements, findings: Findings): void {
  for (const { row } of looseLegs(holdings)) {
    if (row.stored || !row.source || row.kind !== 'buy' || row.origin !== 'transfer') continue;
    const cost = transfers[row.source.line]?.costInr;
    if (cost !== undefined) row.amount = toPaise(cost);
    else {
      const arrival = `${formatUnits(fromUnits(row.units))} units arrive by ${row.cause} with no matching way out`;
      findings.addProblem(row.source.line, `${arrival}. Enter what they cost.`, 'cost');
    }
  }
}
