/**
 * Books one holding's rows at moving average cost, and as FIFO lots beside it.
 *
 *   purchase:  cost += amount
 *   sale:      cost removed = cost × units sold ÷ units held, rounded to the paisa
 *              realized gain += amount − cost removed
 *   residual:  realized gain += amount, since the sale took all the cost
 *   transfer:  as a sale or a purchase, but at the cost removed, so that no gain is realized
 *
 * After every row the lots add up to `units` and `fifoCost`, and a holding with no units has no cost.
 */
import { toDayNumber } from '@shared/dates';
import { divide, type Paise } from '@shared/decimal';
import { type Balance, EMPTY_BALANCE } from './balance';
import { rescaleLots, costOfLots, type Lot, noteUnitsIn2018, takeOldestLots } from './lots';
import type { Fund } from './rows';
import type { UnitStep } from './units';

/** A row once it is booked. */
export interface BookedRow extends UnitStep {
  /** The cost that the row added or removed; for a change of face value, the cost that stayed with the units. */
  cost: Paise;
  /** The lots that left, for a sale or a transfer out. */
  lots: readonly Lot[];
  /** The transfer out whose cost and lots a transfer in took over. */
  source?: MovedCost | undefined;
  balance: Readonly<Balance>;
}

export interface RunningLedger {
  fundId: string;
  bookedRows: BookedRow[];
  lots: Lot[];
}

interface MovedCost {
  cost: Paise;
  lots: readonly Lot[];
}
const NO_LOTS: readonly Lot[] = [];

function bookPurchase(
  ledger: RunningLedger,
  balance: Balance,
  { row }: UnitStep,
  source: MovedCost | undefined,
): MovedCost {
  const cost = source?.cost ?? row.amount;
  if (source && source.lots.length > 0) {
    ledger.lots = [...ledger.lots, ...rescaleLots(source.lots, row.units)].sort((a, b) => a.day - b.day);
    balance.fifoCost += costOfLots(source.lots);
  } else {
    ledger.lots.push({ day: row.boughtOn ? toDayNumber(row.boughtOn) : row.day, units: row.units, cost, row });
    if (row.boughtOn) ledger.lots.sort((a, b) => a.day - b.day);
    balance.fifoCost += cost;
  }
  balance.units += row.units;
  balance.cost += cost;
  if (row.origin === 'reinvest') balance.reinvested += cost;
  else if (row.origin === 'switch' || row.origin === 'transfer') balance.movedIn += cost;
  else balance.bought += cost;
  return { cost, lots: NO_LOTS };
}

function bookSale(ledger: RunningLedger, balance: Balance, { row }: UnitStep): MovedCost {
  const units = row.units < balance.units ? row.units : balance.units;
  const cost = units === balance.units ? balance.cost : divide(balance.cost * units, balance.units);
  const lots = takeOldestLots(ledger.lots, units);
  balance.units -= units;
  balance.cost -= cost;
  balance.fifoCost -= costOfLots(lots);
  if (row.origin === 'transfer') balance.transferredOut += cost;
  else {
    balance.realized += row.amount - cost;
    if (row.origin === 'switch') balance.switchedOut += row.amount;
    else balance.redeemed += row.amount;
  }
  return { cost, lots: row.origin === 'transfer' ? noteUnitsIn2018(lots, ledger.fundId, row.day) : lots };
}

function bookFaceValueChange(ledger: RunningLedger, balance: Balance, { row, units }: UnitStep): MovedCost {
  if (row.kind === 'buy') {
    const lots = noteUnitsIn2018(ledger.lots, ledger.fundId, row.day);
    ledger.lots = lots.length > 0 ? rescaleLots(lots, units) : [{ day: row.day, units, cost: 0n, row }];
    balance.units = units;
  }
  return { cost: balance.cost, lots: NO_LOTS };
}

function bookPayout(balance: Balance, { row }: UnitStep): MovedCost {
  if (row.cause === 'residual') {
    balance.realized += row.amount;
    balance.redeemed += row.amount;
  } else balance.dividends += row.amount;
  return { cost: 0n, lots: NO_LOTS };
}

export function bookRow(ledger: RunningLedger, step: UnitStep, source?: MovedCost): BookedRow {
  const balance = { ...(ledger.bookedRows.at(-1)?.balance ?? EMPTY_BALANCE) };
  const { row, change } = step;
  let moved: MovedCost;
  if (change) moved = bookFaceValueChange(ledger, balance, step);
  else if (row.kind === 'buy') moved = bookPurchase(ledger, balance, step, source);
  else if (row.kind === 'sell') moved = bookSale(ledger, balance, step);
  else moved = bookPayout(balance, step);

  const booked = {
    row,
    units: change ? step.units : balance.units,
    change,
    cost: moved.cost,
    lots: moved.lots,
    source,
    balance,
  };
  ledger.bookedRows.push(booked);
  return booked;
}

/** The lots that are held at the close of a day, oldest first. */
export function lotsHeldOn({ fund, bookedRows }: { fund: Fund; bookedRows: readonly BookedRow[] }, day: number): Lot[] {
  const ledger: RunningLedger = { fundId: fund.id, bookedRows: [], lots: [] };
  for (const booked of bookedRows) if (booked.row.day <= day) bookRow(ledger, booked, booked.source);
  return ledger.lots;
}
