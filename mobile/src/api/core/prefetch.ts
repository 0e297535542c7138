import type { ResponseOf, Route } from '@shared/contracts/route';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector, useUser } from '../../store/hooks';
import { cache, type CacheKey } from './cache';
import { type RequestParts, urlOf } from './http';
import { useFetchFile } from './transfers';
import type { RequestArguments } from './writes';

type Load = <R extends Route>(route: R, ...args: RequestArguments<R>) => Promise<ResponseOf<R>>;

interface Loaders {
  /** For a route that screens read with `query`. */
  one: Load;
  /** For a route that screens read with `pagedQuery`; resolves to the first page. */
  pages: Load;
}

/** Loads what a screen will ask for, so that it opens at once and offline. The request must equal the screen's. */
export type Prefetch = (
  load: Loaders & {
    /** These return the cached response, however old, and fetch only if there is none. */
    ifMissing: Loaders;
    file: (url: string) => Promise<ArrayBuffer>;
  },
) => Promise<unknown>;

/** Lets the first screen's own requests go first. */
const HEAD_START_MS = 300;
/** A response newer than this many seconds is left alone; its screen reloads it on opening anyway. */
const RECENT_SECONDS = 30;

/** Runs each plan after sign-in, and again on returning to the network or the foreground. */
export function usePrefetch(plans: readonly Prefetch[]): void {
  const dispatch = useAppDispatch();
  const file = useFetchFile();
  const owner = useUser().id;
  const wakeUps = useAppSelector((state) => state.connection.wakeUps);

  useEffect(() => {
    // Staying subscribed makes a write reload these responses, where it would otherwise drop them.
    const subscriptions: { unsubscribe: () => void }[] = [];
    const hold = <T extends { unsubscribe: () => void }>(started: T): T => (subscriptions.push(started), started);
    let isCancelled = false;
    function keyOf(route: Route, request?: RequestParts): CacheKey {
      if (isCancelled) throw new Error('A newer run or a sign-out has ended this one.');
      return { owner, url: urlOf(route.path, request) };
    }
    const { one, pages } = cache.endpoints;
    const loaders = (forceRefetch: number | false): Loaders =>
      ({
        one: async (route: Route, request?: RequestParts) =>
          hold(dispatch(one.initiate(keyOf(route, request), { forceRefetch }))).unwrap(),
        pages: async (route: Route, request?: RequestParts) =>
          (await hold(dispatch(pages.initiate(keyOf(route, request), { forceRefetch }))).unwrap()).pages[0],
      }) as Loaders;
    const load = { ...loaders(RECENT_SECONDS), ifMissing: loaders(false), file };

    const timer = setTimeout(() => void Promise.allSettled(plans.map((plan) => plan(load))), HEAD_START_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [dispatch, file, owner, plans, wakeUps]);
}
