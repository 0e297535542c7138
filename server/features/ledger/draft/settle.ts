/** Brings a draft's rows into line with their sources. Doing it twice changes nothing. */
import { setImmediate } from 'node:timers/promises';
import { replayUnits } from '../../../valuation';
import { linkLegs } from './links';
import { reduceOpenings } from './openings';
import { applySources, type DraftHolding, isOnFile } from './rows';
import { unitStepOf } from './same-trade';
import { findBestSource } from './sources';

/** 0.001 units, the step to which registrars round. */
export const UNIT_SLACK = 10n;

/** A file's sale of a rounding step more than is held closes the holding at exactly 0. */
function trimSales(holding: DraftHolding): void {
  const sales = new Map(holding.rows.filter((row) => row.kind === 'sell' && isOnFile(row)).map((row) => [row.id, row]));
  for (const { rowId, held, shortBy } of sales.size > 0 ? replayUnits(holding).oversells : []) {
    const sale = sales.get(rowId);
    if (!sale || held === 0n) continue;
    if (shortBy <= UNIT_SLACK || shortBy <= unitStepOf(findBestSource(sale.sources)!)) sale.units = held;
  }
}

export function settleHolding(holding: DraftHolding): void {
  for (const row of holding.rows) {
    applySources(row);
    // With no file left, the row is as if it had only been typed.
    const isOnlyTyped = row.sources.length > 0 && row.sources.every(({ importId }) => importId === null);
    if (isOnlyTyped && row.cause !== 'opening') row.sources = [];
  }
  reduceOpenings(holding);
  trimSales(holding);
}

export async function settleLedger(holdings: readonly DraftHolding[]): Promise<void> {
  for (const holding of holdings.filter(({ isOpen }) => isOpen)) {
    settleHolding(holding);
    await setImmediate();
  }
  linkLegs(holdings);
}
