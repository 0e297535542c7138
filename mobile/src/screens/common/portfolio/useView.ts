import { NAMED_RANGES, type NamedRange, type PortfolioPerformance } from '@shared/contracts/portfolio';
import { addDays, today } from '@shared/dates';
import { useState } from 'react';
import { type ReadOptions, skip } from '../../../api/core';
import { type HolderChoice, useHolderChoice } from '../../../api/holders';
import { DEFAULT_RANGE, usePerformance } from '../../../api/portfolio';
import type { RangeChooser } from '../../../components/portfolio/RangeControl';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { Query } from '../../../lib/query';
import { useNav } from '../../../routing';
import { useIsOnline } from '../../../store/hooks';

/**
 * The params of every portfolio screen. An advisor names the client, and `asOf` values it on a past date. `from` takes
 * the range's place, and opens it at that day's close.
 */
export interface ViewParams {
  clientId?: string;
  asOf?: string;
  range?: string;
  from?: string;
}

/** The part of a request that says when its range starts. */
type Start = { range: NamedRange } | { from: string };

export interface PortfolioView extends Omit<RangeChooser, 'isSwitching'> {
  /** What the screens pass to each other, and ask a fund's routes with. */
  scope: Pick<ViewParams, 'clientId' | 'asOf'>;
  holder: HolderChoice;
  /** The scope and the chosen holder, for the portfolio's routes. */
  query: PortfolioView['scope'] & { holderId?: string };
  start: Start;
  openFund: (id: string) => void;
  /** On all the years in which it was held. */
  openClosedFund: (id: string) => void;
}

export function useView(params: ViewParams, defaultRange = DEFAULT_RANGE): PortfolioView {
  const { clientId, asOf, from } = params;
  const nav = useNav();
  const holder = useHolderChoice(clientId);
  const range = NAMED_RANGES.find((known) => known === params.range);
  return {
    scope: { clientId, asOf },
    holder,
    query: { clientId, asOf, holderId: holder.holderId },
    start: from ? { from } : { range: range ?? defaultRange },
    // The last of two chosen dates goes with the first.
    setRange: (next) => nav.setParams({ range: next, from: undefined, asOf: from ? undefined : asOf }),
    setDates: ({ first, last }) =>
      nav.setParams({ range: undefined, from: addDays(first, -1), asOf: last < today() ? last : undefined }),
    openFund: useStableCallback((id: string) => nav.go('Fund', { id, clientId, asOf, range, from })),
    openClosedFund: useStableCallback((id: string) => nav.go('Fund', { id, clientId, asOf, range: 'All' })),
  };
}

export interface RangeQuery<T> extends Query<T> {
  chooser: RangeChooser;
}

/**
 * Holds the four usual ranges ready, so that switching never waits, and loads any other when it is chosen. Meanwhile
 * the last one stays, under its own name. One that fails is never stood in for.
 */
export function useRanges<T>(
  view: PortfolioView,
  useRange: (start: Start | typeof skip, options: ReadOptions) => Query<T>,
): RangeQuery<T> {
  const chosen = 'range' in view.start ? view.start.range : undefined;
  const useReady = (range: NamedRange): Query<T> => useRange({ range }, { isShown: range === chosen });
  const ready: Partial<Record<NamedRange, Query<T>>> = {
    '1Y': useReady('1Y'),
    '1M': useReady('1M'),
    '6M': useReady('6M'),
    All: useReady('All'),
  };
  const held = chosen && ready[chosen];
  const other = useRange(held ? skip : view.start, { isShown: !held });
  const query = held ?? other;

  // `loadedAt` stands for the data, which a combined query builds anew on each render.
  const whose = JSON.stringify([view.query.clientId, view.query.holderId, view.query.asOf]);
  const [last, setLast] = useState({ whose, loadedAt: query.loadedAt, data: query.data });
  if (query.data !== undefined && (last.loadedAt !== query.loadedAt || last.whose !== whose)) {
    setLast({ whose, loadedAt: query.loadedAt, data: query.data });
  }
  const isSwitching = useIsOnline() && query.data === undefined && !query.error && last.whose === whose;

  const loaded = (Object.keys(ready) as NamedRange[]).find((range) => ready[range]?.data !== undefined);
  return {
    ...query,
    data: isSwitching ? last.data : query.data,
    chooser: { isSwitching, setRange: view.setRange, setDates: view.setDates },
    alternative: loaded && { label: `Show ${loaded} instead`, onPress: () => view.setRange(loaded) },
  };
}

export function usePortfolio(view: PortfolioView): RangeQuery<PortfolioPerformance> {
  return useRanges(view, function useRange(start, options) {
    return usePerformance(start === skip ? skip : { query: { ...view.query, ...start } }, options);
  });
}
