/** "If I redeem": a holding, a sale of it that is only thought of, and what waiting would change. */
import type { Redemption, TurningLongTerm } from '@shared/contracts/capital-gains';
import { fromDayNumber } from '@shared/dates';
import { amountOf, fromPaise, fromPrice, fromUnits, type Units } from '@shared/decimal';
import { describeTerms } from './capital-gains';
import { isValueInDoubt } from './doubts';
import { countFreeUnits } from './lock-in';
import { dateOrNull } from './period';
import { navDayOn, priceOn } from './quotes';
import { estimateSale, type SaleEstimate, type SaleRefusal, type SaleSize } from './redemption';
import type { FundHistory } from './replay';
import { findLongTerm } from './tax-law';
import type { TaxLot } from './tax-lots';

const NO_SALE: Pick<SaleEstimate, 'units' | 'amount' | 'lots'> = { units: 0n, amount: 0n, lots: [] };

/** `lots` are oldest first, and so turn long term in that order. */
function listTurningLongTerm(lots: readonly TaxLot[], day: number): TurningLongTerm[] {
  const byDay = new Map<number, TurningLongTerm>();
  let gainSoFar = 0n;
  for (const { term, taxClass, boughtDay, gain } of lots) {
    const longTerm = term === 'short' && findLongTerm(taxClass!, boughtDay!, day);
    if (!longTerm) continue;
    gainSoFar += gain;
    byDay.set(longTerm.from, {
      date: fromDayNumber(longTerm.from),
      boughtOn: fromDayNumber(boughtDay!),
      months: longTerm.months,
      gainInr: fromPaise(gainSoFar),
    });
  }
  return [...byDay.values()];
}

/** With no size it sells all free units, which may be none, and is never refused. */
export function describeRedemption(
  fundHistory: FundHistory,
  all: readonly FundHistory[],
  { day, size }: { day: number; size: SaleSize | undefined },
): Redemption | SaleRefusal {
  const { fund, quotes } = fundHistory;
  const { held, free, locked, releases } = countFreeUnits(fundHistory, day);
  const estimate = estimateSale(fundHistory, all, { day, size: size ?? { units: free } });
  if (estimate.refusal && size) return estimate;
  const { units, amount, lots } = estimate.refusal ? NO_SALE : estimate;
  const nav = priceOn(quotes, day);
  const valueOf = (count: Units): string | null => (nav === null ? null : fromPaise(amountOf(count, nav)));
  return {
    asOf: fromDayNumber(day),
    name: fund.name,
    folio: fund.folio,
    holderId: fund.holderId,
    nav: nav === null ? null : fromPrice(nav),
    navDate: dateOrNull(navDayOn(quotes, day)),
    valueInDoubt: isValueInDoubt(fundHistory, day),
    heldUnits: fromUnits(held),
    heldInr: valueOf(held),
    freeUnits: fromUnits(free),
    freeInr: valueOf(free),
    lockedUnits: fromUnits(locked),
    releases: releases.map((release) => ({
      date: fromDayNumber(release.day),
      units: fromUnits(release.units),
      isExact: release.isExact,
    })),
    units: fromUnits(units),
    amountInr: fromPaise(amount),
    unitsLeft: fromUnits(held - units),
    ...describeTerms(lots),
    reasons: [...new Set(lots.flatMap(({ unclassified }) => unclassified?.reason ?? []))],
    turningLongTerm: listTurningLongTerm(lots, day),
  };
}
