import { skipToken } from '@reduxjs/toolkit/query';
import type { RequestOf, ResponseOf, Route } from '@shared/contracts/route';
import { useLayoutEffect, useMemo } from 'react';
import { type Failure, isGoneOrForbidden, isTransient } from '../../lib/errors';
import { holdMovedControls } from '../../lib/movedControls';
import type { ListQuery, Query } from '../../lib/query';
import { useReportStale } from '../../lib/staleReads';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import type { SavedResponse } from '../../store/saved';
import { cache, type CacheKey, cacheKeyOf } from './cache';
import { REFRESH_MS, RETRY_MS, useIsHanging, useRefresh } from './freshness';
import type { RequestParts } from './http';

/** In place of a request, to load nothing yet. */
export const skip: typeof skipToken = skipToken;

export interface ReadOptions {
  /** Shows the previous request's response until this one's arrives, as a search does. */
  keepPrevious?: boolean;
  /** Reloads this often while the screen is in view, in place of the usual pace. */
  pollMs?: number;
  /** False for a response that is only held ready. It is neither kept fresh nor dated on the screen. */
  isShown?: boolean;
}

type ReadArguments<R extends Route> =
  object extends RequestOf<R>
    ? [request?: RequestOf<R> | typeof skip, options?: ReadOptions]
    : [request: RequestOf<R> | typeof skip, options?: ReadOptions];

interface CacheResult<T> {
  data?: T;
  currentData?: T;
  error?: unknown;
  requestId?: string;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => Promise<unknown>;
}

function useCacheKey(route: Route, request: RequestParts | typeof skip | undefined): CacheKey | typeof skip {
  const user = useAppSelector((state) => state.auth.signIn?.user);
  return user && request !== skip ? cacheKeyOf(user, route, request) : skip;
}

function useSavedResponse(key: CacheKey | typeof skip): SavedResponse | undefined {
  return useAppSelector(({ saved }) => {
    if (key === skip || !key.isSaved) return undefined;
    const response = saved.responses[key.url];
    return response?.owner === key.owner ? response : undefined;
  });
}

function useQueryOf<T>(key: CacheKey | typeof skip, result: CacheResult<T>, options: ReadOptions): Query<T> {
  const { keepPrevious, pollMs = REFRESH_MS, isShown = true } = options;
  const { currentData, isFetching } = result;
  const error = result.error as Failure | undefined;
  const saved = useSavedResponse(key);
  const previous = keepPrevious && isFetching && !error ? result.data : undefined;
  const loadedAt = currentData === undefined ? saved?.loadedAt : result.fulfilledTimeStamp;

  const refetch = async (): Promise<unknown> => (result.isUninitialized ? undefined : result.refetch());
  useRefresh(refetch, error && isTransient(error) ? RETRY_MS : pollMs, isShown);
  useLayoutEffect(holdMovedControls, [currentData]);

  const isOnline = useIsOnline();
  const isHanging = useIsHanging(isFetching ? result.requestId : undefined);
  const isStale = !isOnline || isHanging || (error !== undefined && !isGoneOrForbidden(error));
  useReportStale(isShown && isStale ? loadedAt : undefined);

  return { data: currentData ?? (saved?.data as T | undefined) ?? previous, error, isFetching, loadedAt, refetch };
}

/** The hook that reads a route. */
export function query<R extends Route>(route: R): (...args: ReadArguments<R>) => Query<ResponseOf<R>> {
  return function useRoute(...[request, options = {}]) {
    const key = useCacheKey(route, request as RequestParts);
    return useQueryOf(key, cache.endpoints.one.useQuery(key), options) as Query<ResponseOf<R>>;
  };
}

/** The hook that reads a list page by page, following `nextCursor`. */
export function pagedQuery<R extends Route>(route: R): (...args: ReadArguments<R>) => ListQuery<ResponseOf<R>> {
  return function usePagedRoute(...[request, options = {}]) {
    const key = useCacheKey(route, request as RequestParts);
    const result = cache.endpoints.pages.useInfiniteQuery(key);
    const { data: loaded, ...state } = useQueryOf(key, result, options);
    const data = useMemo(
      () => loaded && { ...loaded.pages[0], items: loaded.pages.flatMap((page) => page.items) },
      [loaded],
    );
    return {
      ...state,
      data: data as ResponseOf<R> | undefined,
      hasMore: result.hasNextPage,
      isLoadingMore: result.isFetchingNextPage,
      loadMore: () => void (result.hasNextPage && result.fetchNextPage()),
    };
  };
}
