/** Books one holding's rows at average cost and by lots. */
import { divide, type Paise } from '@shared/decimal';
import { type Balance, EMPTY_BALANCE } from './balance';
import { asUnits, costOfLots, type Lot, takeOldest } from './lots';
import type { UnitStep } from './units';

/** A row once it is booked. */
export interface Entry extends UnitStep {
  /** The cost that the row added or removed; for a change of face value, the cost that stayed with the units. */
  cost: Paise;
  /** The lots that left, for a sale or a transfer out. */
  lots: readonly Lot[];
  balance: Readonly<Balance>;
}

export interface Book {
  entries: Entry[];
  lots: Lot[];
}

type Moved = Pick<Entry, 'cost' | 'lots'>;
const NO_LOTS: readonly Lot[] = [];

function buy(book: Book, balance: Balance, { row }: UnitStep, source: Moved | undefined): Moved {
  const cost = source?.cost ?? row.amount;
  if (source && source.lots.length > 0) {
    book.lots = [...book.lots, ...asUnits(source.lots, row.units)].sort((a, b) => a.day - b.day);
    balance.fifoCost += costOfLots(source.lots);
  } else {
    book.lots.push({ day: row.day, units: row.units, cost });
    balance.fifoCost += cost;
  }
  balance.units += row.units;
  balance.cost += cost;
  if (row.origin === 'reinvest') balance.reinvested += cost;
  else if (row.origin === 'switch' || row.origin === 'transfer') balance.movedIn += cost;
  else balance.bought += cost;
  return { cost, lots: NO_LOTS };
}

function sell(book: Book, balance: Balance, { row }: UnitStep): Moved {
  const units = row.units < balance.units ? row.units : balance.units;
  const cost = units === balance.units ? balance.cost : divide(balance.cost * units, balance.units);
  const lots = takeOldest(book.lots, units);
  balance.units -= units;
  balance.cost -= cost;
  balance.fifoCost -= costOfLots(lots);
  if (row.origin === 'transfer') balance.transferredOut += cost;
  else {
    balance.realized += row.amount - cost;
    if (row.origin === 'switch') balance.switchedOut += row.amount;
    else balance.redeemed += row.amount;
  }
  return { cost, lots };
}

function restate(book: Book, balance: Balance, { row, units }: UnitStep): Moved {
  if (row.kind === 'buy') {
    book.lots = book.lots.length > 0 ? asUnits(book.lots, units) : [{ day: row.day, units, cost: 0n }];
    balance.units = units;
  }
  return { cost: balance.cost, lots: NO_LOTS };
}

function payDividend(balance: Balance, { row }: UnitStep): Moved {
  balance.dividends += row.amount;
  return { cost: 0n, lots: NO_LOTS };
}

/** `source` is the transfer out whose cost and lots a transfer in takes over. */
export function post(book: Book, step: UnitStep, source?: Moved): Entry {
  const balance = { ...(book.entries.at(-1)?.balance ?? EMPTY_BALANCE) };
  const { row, change } = step;
  let moved: Moved;
  if (change) moved = restate(book, balance, step);
  else if (row.kind === 'buy') moved = buy(book, balance, step, source);
  else if (row.kind === 'sell') moved = sell(book, balance, step);
  else moved = payDividend(balance, step);

  const entry = {
    row,
    units: change ? step.units : balance.units,
    change,
    cost: moved.cost,
    lots: moved.lots,
    balance,
  };
  book.entries.push(entry);
  return entry;
}
