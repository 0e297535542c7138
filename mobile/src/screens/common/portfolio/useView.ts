import { type PortfolioPerformance, type Range, RANGES } from '@shared/contracts/portfolio';
import { DEFAULT_RANGE, useEveryRange, usePerformance } from '../../../api/portfolio';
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
  scope: Omit<ViewParams, 'range'>;
  range: Range;
  setRange: (range: Range) => void;
  openFund: (id: string) => void;
}

export function useView({ clientId, asOf, range: named }: ViewParams): PortfolioView {
  const nav = useNav();
  const range = RANGES.find((known) => known === named);
  return {
    scope: { clientId, asOf },
    range: range ?? DEFAULT_RANGE,
    setRange: (next) => nav.setParams({ range: next }),
    openFund: useStableCallback((id: string) => nav.go('Fund', { id, clientId, asOf, range })),
  };
}

export function usePortfolio({ scope, range: chosen }: PortfolioView): Query<PortfolioPerformance> {
  return useEveryRange(chosen, function useRange(range) {
    return usePerformance({ query: { ...scope, range } });
  });
}
