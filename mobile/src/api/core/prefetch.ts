import type { ResponseOf, Route } from '@shared/contracts/route';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector, useUser } from '../../store/hooks';
import { cache, type CacheKey, cacheKeyOf } from './cache';
import type { RequestParts } from './http';
import { useFetchFile } from './transfers';
import type { RequestArguments } from './writes';

type Load = <R extends Route>(route: R, ...args: RequestArguments<R>) => Promise<ResponseOf<R>>;

interface Loaders {
  /** For a route that screens read with `query`. */
  one: Load;
  /** For a route that screens read with `pagedQuery`; resolves to the first page. */
  pages: Load;
  file: (url: string) => Promise<ArrayBuffer>;
}

/** Loads what a screen will ask for, so that it opens at once and offline. The request must equal the screen's. */
export type Prefetch = (load: Loaders) => Promise<unknown>;

/** Lets the first screen's own requests go first. */
const HEAD_START_MS = 300;
/** A response newer than this many seconds is left alone; its screen reloads it on opening anyway. */
const RECENT_SECONDS = 30;

/** Runs each plan now, and again on returning to the network or the foreground. Keep `plans` memoized. */
export function usePrefetch(plans: readonly Prefetch[]): void {
  const dispatch = useAppDispatch();
  const file = useFetchFile();
  const user = useUser();
  const wakeUps = useAppSelector((state) => state.connection.wakeUps);

  useEffect(() => {
    // Staying subscribed makes a write reload these responses, where it would otherwise drop them.
    const subscriptions: { unsubscribe: () => void }[] = [];
    const hold = <T extends { unsubscribe: () => void }>(started: T): T => (subscriptions.push(started), started);
    let isCancelled = false;
    function keyOf(route: Route, request?: RequestParts): CacheKey {
      if (isCancelled) throw new Error('A newer run or a sign-out has ended this one.');
      return cacheKeyOf(user, route, request);
    }
    const { one, pages } = cache.endpoints;
    const options = { forceRefetch: RECENT_SECONDS };
    const load = {
      one: async (route: Route, request?: RequestParts) =>
        hold(dispatch(one.initiate(keyOf(route, request), options))).unwrap(),
      pages: async (route: Route, request?: RequestParts) =>
        (await hold(dispatch(pages.initiate(keyOf(route, request), options))).unwrap()).pages[0],
      file,
    } as Loaders;

    const timer = setTimeout(() => void Promise.allSettled(plans.map((plan) => plan(load))), HEAD_START_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [dispatch, file, user, plans, wakeUps]);
}
