/** Units by the day they were bought, oldest first. */
import { divide, type Paise, sum, type Units } from '@shared/decimal';
import type { LedgerRow } from './rows';
import { GRANDFATHERING } from './tax-law';

export interface Lot {
  day: number;
  units: Units;
  cost: Paise;
  /** The row that brought it into the client's ledger. */
  row: LedgerRow;
  /** What it was on 31 January 2018, where a transfer or a change of face value has altered that since. */
  in2018?: { fundId: string; units: Units };
}

/** Units that arrive by transfer from outside were bought on some earlier day, which staff may not have given. */
export const isDated = ({ row }: Lot): boolean => row.origin !== 'transfer' || Boolean(row.boughtOn);

export const costOfLots = (lots: readonly Lot[]): Paise => sum(lots.map((lot) => lot.cost));

function splitLot(lot: Lot, units: Units): [part: Lot, rest: Lot] {
  const shareOf = (whole: bigint): bigint => divide(whole * units, lot.units);
  const part = { ...lot, units, cost: shareOf(lot.cost) };
  const rest = { ...lot, units: lot.units - units, cost: lot.cost - part.cost };
  if (lot.in2018) {
    part.in2018 = { ...lot.in2018, units: shareOf(lot.in2018.units) };
    rest.in2018 = { ...lot.in2018, units: lot.in2018.units - part.in2018.units };
  }
  return [part, rest];
}

/** Removes the oldest units from `lots`, and returns them. */
export function takeOldestLots(lots: Lot[], units: Units): Lot[] {
  let wanted = units;
  let whole = 0;
  while (whole < lots.length && lots[whole]!.units <= wanted) wanted -= lots[whole++]!.units;
  const taken = lots.splice(0, whole);
  const [next] = lots;
  if (next && wanted > 0n) {
    const [part, rest] = splitLot(next, wanted);
    taken.push(part);
    lots[0] = rest;
  }
  return taken;
}

/** Shares out a total by the lots' units, so that the parts add up to it exactly. */
export function shareByUnits(total: bigint, lots: readonly Pick<Lot, 'units'>[]): bigint[] {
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

/** Notes what the lots were on 31 January 2018, before they leave a fund or are restated on `day`. */
export function noteUnitsIn2018(lots: readonly Lot[], fundId: string, day: number): Lot[] {
  const wasHeld = (lot: Lot): boolean => lot.day <= GRANDFATHERING.day && day > GRANDFATHERING.day;
  return lots.map((lot) => (wasHeld(lot) && !lot.in2018 ? { ...lot, in2018: { fundId, units: lot.units } } : lot));
}

/** The same lots, with their dates and costs, as another number of units. */
export function rescaleLots(lots: readonly Lot[], units: Units): Lot[] {
  const parts = shareByUnits(units, lots);
  return lots.map((lot, index) => ({ ...lot, units: parts[index]! }));
}
