/** Units by the day they were bought, oldest first. */
import { divide, type Paise, sum, type Units } from '@shared/decimal';

export interface Lot {
  day: number;
  units: Units;
  cost: Paise;
}

export const costOfLots = (lots: readonly Lot[]): Paise => sum(lots.map((lot) => lot.cost));

/** Removes the oldest units from `lots`, and returns them. */
export function takeOldestLots(lots: Lot[], units: Units): Lot[] {
  let wanted = units;
  let whole = 0;
  while (whole < lots.length && lots[whole]!.units <= wanted) wanted -= lots[whole++]!.units;
  const taken = lots.splice(0, whole);
  const [next] = lots;
  if (next && wanted > 0n) {
    const cost = divide(next.cost * wanted, next.units);
    taken.push({ day: next.day, units: wanted, cost });
    lots[0] = { day: next.day, units: next.units - wanted, cost: next.cost - cost };
  }
  return taken;
}

/** Shares out a total by the lots' units, so that the parts add up to it exactly. */
export function shareByUnits(total: bigint, lots: readonly Lot[]): bigint[] {
  const allUnits = sum(lots.map((lot) => lot.units));
  let units = 0n;
  let shared = 0n;
  return lots.map((lot) => {
    units += lot.units;
    const part = (allUnits === 0n ? total : divide(total * units, allUnits)) - shared;
    shared += part;
    return part;
  });
}

/** The same lots, with their dates and costs, as another number of units. */
export function rescaleLots(lots: readonly Lot[], units: Units): Lot[] {
  const parts = shareByUnits(units, lots);
  return lots.map((lot, index) => ({ ...lot, units: parts[index]! }));
}
