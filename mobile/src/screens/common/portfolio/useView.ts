import { type PortfolioPerformance, type Range, RANGES } from '@shared/contracts/portfolio';
import type { ReadOptions } from '../../../api/core';
import { type HolderChoice, useHolderChoice } from '../../../api/holders';
import { DEFAULT_RANGE, usePerformance } from '../../../api/portfolio';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { Query } from '../../../lib/query';
import { useNav } from '../../../routing';

/** The params of every portfolio screen. An advisor names the client; `asOf` values it on a past date. */
export interface ViewParams {
  clientId?: string;
  asOf?: string;
  range?: string;
}

export interface PortfolioView {
  /** What the screens pass to each other, and ask a fund's routes with. */
  scope: Omit<ViewParams, 'range'>;
  holder: HolderChoice;
  /** The scope and the chosen holder, for the portfolio's routes. */
  query: PortfolioView['scope'] & { holderId?: string };
  range: Range;
  setRange: (range: Range) => void;
  openFund: (id: string) => void;
}

export function useView({ clientId, asOf, range: named }: ViewParams): PortfolioView {
  const nav = useNav();
  const holder = useHolderChoice(clientId);
  const range = RANGES.find((known) => known === named);
  return {
    scope: { clientId, asOf },
    holder,
    query: { clientId, asOf, holderId: holder.holderId },
    range: range ?? DEFAULT_RANGE,
    setRange: (next) => nav.setParams({ range: next }),
    openFund: useStableCallback((id: string) => nav.go('Fund', { id, clientId, asOf, range })),
  };
}

/** Loads all four ranges, so that switching never waits. One that is missing is never stood in for by another. */
export function useEveryRange<T>(
  view: PortfolioView,
  useRange: (range: Range, options: ReadOptions) => Query<T>,
): Query<T> {
  const useOne = (range: Range): Query<T> => useRange(range, { isShown: range === view.range });
  const queries = { '1M': useOne('1M'), '6M': useOne('6M'), '1Y': useOne('1Y'), All: useOne('All') };
  const loaded = [DEFAULT_RANGE, ...RANGES].find((range) => queries[range].data !== undefined);
  return {
    ...queries[view.range],
    alternative: loaded && { label: `Show ${loaded} instead`, onPress: () => view.setRange(loaded) },
  };
}

export function usePortfolio(view: PortfolioView): Query<PortfolioPerformance> {
  return useEveryRange(view, function useRange(range, options) {
    return usePerformance({ query: { ...view.query, range } }, options);
  });
}
