import { NavigationContext } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { RequestOf, ResponseOf, Route } from '@shared/contracts/route';
import { useContext, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { Failure } from '../../lib/errors';
import type { ListQuery, Query } from '../../lib/query';
import { useAppSelector } from '../../store/hooks';
import { cache, type CacheKey } from './cache';
import { type RequestParts, urlOf } from './http';

/** In place of a request, to load nothing yet. */
export const skip: typeof skipToken = skipToken;

interface ReadOptions {
  /** Shows the previous request's response until this one's arrives, as a search does. */
  keepPrevious?: boolean;
  /** Reloads this often while the screen is in view. */
  pollMs?: number;
}

type ReadArguments<R extends Route> =
  object extends RequestOf<R>
    ? [request?: RequestOf<R> | typeof skip, options?: ReadOptions]
    : [request: RequestOf<R> | typeof skip, options?: ReadOptions];

interface CacheResult<T> {
  data?: T;
  currentData?: T;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => Promise<unknown>;
}

function useCacheKey(route: Route, request: RequestParts | typeof skip | undefined): CacheKey | typeof skip {
  const owner = useAppSelector((state) => state.auth.signIn?.user.id);
  return owner && request !== skip ? { owner, url: urlOf(route.path, request) } : skip;
}

/** Reloads behind what is shown: on coming back to the screen, the network or the foreground, and on a timer. */
function useFreshness(refetch: () => unknown, pollMs: number | undefined): void {
  const screen = useContext(NavigationContext);
  const { wakeUps, isOnline } = useAppSelector((state) => state.connection);
  const reloadIfInView = useEffectEvent(() => {
    if (isOnline && (screen?.isFocused() ?? true)) refetch();
  });

  const seenWakeUps = useRef(wakeUps);
  useEffect(() => {
    if (seenWakeUps.current !== wakeUps) reloadIfInView();
    seenWakeUps.current = wakeUps;
  }, [wakeUps]);

  useEffect(() => screen?.addListener('focus', () => reloadIfInView()), [screen]);

  useEffect(() => {
    if (!pollMs) return undefined;
    const timer = setInterval(() => reloadIfInView(), pollMs);
    return () => clearInterval(timer);
  }, [pollMs]);
}

function useQueryOf<T>(result: CacheResult<T>, { keepPrevious, pollMs }: ReadOptions): Query<T> {
  const refetch = async (): Promise<unknown> => (result.isUninitialized ? undefined : result.refetch());
  useFreshness(refetch, pollMs);
  return {
    data: keepPrevious && result.isFetching ? result.data : result.currentData,
    error: result.error as Failure | undefined,
    isFetching: result.isFetching,
    loadedAt: result.fulfilledTimeStamp,
    refetch,
  };
}

/** The hook that reads a route. */
export function query<R extends Route>(route: R): (...args: ReadArguments<R>) => Query<ResponseOf<R>> {
  return function useRoute(...[request, options = {}]) {
    const result = cache.endpoints.one.useQuery(useCacheKey(route, request as RequestParts));
    return useQueryOf(result, options) as Query<ResponseOf<R>>;
  };
}

/** The hook that reads a list page by page, following `nextCursor`. */
export function pagedQuery<R extends Route>(route: R): (...args: ReadArguments<R>) => ListQuery<ResponseOf<R>> {
  return function usePagedRoute(...[request, options = {}]) {
    const result = cache.endpoints.pages.useInfiniteQuery(useCacheKey(route, request as RequestParts));
    const { data: loaded, ...state } = useQueryOf(result, options);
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
