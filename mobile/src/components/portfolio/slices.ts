import type { AllocationSlice, PortfolioPerformance } from '@shared/contracts/portfolio';
import { percentOf, toPaise, totalOf } from '@shared/decimal';
import { type ColorName, SERIES } from '../../theme/tokens';
import { colorOfClass } from './colors';

export type Grouping = keyof PortfolioPerformance['allocation'];
export type ColoredSlice = AllocationSlice & { color: ColorName; isMerged?: boolean };

/** No two slices share a colour: where there are more than colours, the smallest are merged into one. */
export function colorSlices(slices: readonly AllocationSlice[], grouping: Grouping): ColoredSlice[] {
  if (grouping === 'assetClass') return slices.map((slice) => ({ ...slice, color: colorOfClass(slice.label) }));
  const rest = slices.length > SERIES.length ? slices.slice(SERIES.length - 1) : [];
  const sumOf = (some: readonly AllocationSlice[]): string => totalOf(some.map(({ valueInr }) => valueInr));
  const merged = {
    label: `${rest.length} other ${grouping === 'category' ? 'categories' : 'fund houses'}`,
    valueInr: sumOf(rest),
    sharePct: percentOf(toPaise(sumOf(rest)), toPaise(sumOf(slices)))!,
    fundIds: rest.flatMap(({ fundIds }) => fundIds),
    isMerged: true,
  };
  const shown = rest.length > 0 ? [...slices.slice(0, -rest.length), merged] : slices;
  return shown.map((slice, rank) => ({ ...slice, color: SERIES[rank]! }));
}
