/** Rows that are about another row of their fund. */
import { groupBy, leastBy } from '@shared/collections';
import type { Movement } from './movement';
import type { Reading } from './reading';

const movementsIn = (readings: readonly Reading[]): Movement[] =>
  readings.flatMap((reading) => ('movement' in reading ? reading.movement : []));

/** Puts each STT or TDS row on the nearest sale of its day that has none yet. TDS may also be a dividend's. */
export function attachTaxes(readings: readonly Reading[]): void {
  const isTaxed = ({ effect, kind, origin }: Movement): boolean =>
    effect === 'trade' && (kind !== 'buy' || origin === 'reinvest');
  const taxedOn = groupBy(movementsIn(readings).filter(isTaxed), ({ date }) => date);
  for (const reading of readings) {
    if (!('tax' in reading && reading.tax && reading.date)) continue;
    const { name, amount } = reading.tax;
    const trade = leastBy(
      (taxedOn.get(reading.date) ?? []).filter((it) => it[name] === 0n && (name === 'tds' || it.kind === 'sell')),
      ({ line }) => Number(line > reading.line),
      ({ line }) => Math.abs(line - reading.line),
    );
    if (trade) trade[name] = amount;
  }
}

/** A positive reversal takes back a negative one, where that is the last row of its size. `readings` are oldest first. */
export function markReinstatements(readings: readonly Reading[]): void {
  const lastOfSize = new Map<string, { movement: Movement; isNegative: boolean }>();
  for (const reading of readings) {
    if (!('movement' in reading) || reading.movement.effect === 'duty') continue;
    const { movement, isNegative } = reading;
    const size = movement.units > 0n ? `${movement.units} units` : `${movement.amount} paise`;
    const last = lastOfSize.get(size);
    if (movement.effect === 'reversal' && !isNegative && last?.isNegative && last.movement.effect === 'reversal') {
      const { kind, origin, cause } = last.movement;
      Object.assign(movement, { effect: 'reinstatement', kind, origin, cause });
    }
    lastOfSize.set(size, reading);
  }
}
