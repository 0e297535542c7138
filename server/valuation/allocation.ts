import { groupBy } from '@shared/collections';
import type { AllocationSlice, FundSummary } from '@shared/contracts/portfolio';
import { fromPaise, type Paise, percentOf, sum, toPaise } from '@shared/decimal';

const UNCLASSIFIED = 'Unclassified';

export const largestFirst = (a: Paise, b: Paise): number => Number(b - a);

/** Parts above zero, largest first, each with its share of their total. */
export function withShares<Part extends { value: Paise }>(
  parts: readonly Part[],
): (Omit<Part, 'value'> & { valueInr: string; sharePct: string })[] {
  const worthSomething = parts.filter(({ value }) => value > 0n).sort((a, b) => largestFirst(a.value, b.value));
  const total = sum(worthSomething.map(({ value }) => value));
  return worthSomething.map(({ value, ...part }) => ({
    ...part,
    valueInr: fromPaise(value),
    sharePct: percentOf(value, total)!,
  }));
}

export function allocationBy(
  funds: readonly FundSummary[],
  grouping: 'assetClass' | 'category' | 'fundHouse',
): AllocationSlice[] {
  const valued = funds
    .map((fund) => ({ fund, value: toPaise(fund.currentValueInr) }))
    .filter(({ value }) => value !== 0n);
  const groups = groupBy(valued, ({ fund }) => fund[grouping] ?? UNCLASSIFIED);
  return withShares(
    [...groups].map(([label, its]) => ({
      label,
      value: sum(its.map(({ value }) => value)),
      fundIds: its.map(({ fund }) => fund.id),
    })),
  );
}
