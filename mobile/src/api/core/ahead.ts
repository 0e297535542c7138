import type { ResponseOf, Route } from '@shared/contracts/route';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector, useUser } from '../../store/hooks';
import { cache, type CacheKey } from './cache';
import { type RequestParts, urlOf } from './http';
import { useFetchFile } from './transfers';
import type { RequestArguments } from './writes';

type Load = <R extends Route>(route: R, ...args: RequestArguments<R>) => Promise<ResponseOf<R>>;

/** Loads what a screen will ask for, so that it opens at once and offline. The request must equal the screen's. */
export type FetchAhead = (load: {
  /** For a route that screens read with `query`. */
  one: Load;
  /** For a route that screens read with `pagedQuery`; resolves to the first page. */
  pages: Load;
  file: (url: string) => Promise<ArrayBuffer>;
}) => Promise<unknown>;

/** Lets the first screen's own requests go first. */
const HEAD_START_MS = 300;

/** Runs each plan after sign-in, and again on returning to the network or the foreground. */
export function useFetchAhead(plans: readonly FetchAhead[]): void {
  const dispatch = useAppDispatch();
  const file = useFetchFile();
  const owner = useUser().id;
  const wakeUps = useAppSelector((state) => state.connection.wakeUps);

  useEffect(() => {
    // Staying subscribed makes a write reload these answers, where it would otherwise drop them.
    const subscriptions: { unsubscribe: () => void }[] = [];
    const hold = <T extends { unsubscribe: () => void }>(started: T): T => (subscriptions.push(started), started);
    const keyOf = (route: Route, request?: RequestParts): CacheKey => ({ owner, url: urlOf(route.path, request) });
    const { one, pages } = cache.endpoints;
    const load = {
      one: (route: Route, request?: RequestParts) => hold(dispatch(one.initiate(keyOf(route, request)))).unwrap(),
      pages: async (route: Route, request?: RequestParts) =>
        (await hold(dispatch(pages.initiate(keyOf(route, request)))).unwrap()).pages[0],
      file,
    } as Parameters<FetchAhead>[0];

    const timer = setTimeout(() => void Promise.allSettled(plans.map((plan) => plan(load))), HEAD_START_MS);
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [dispatch, file, owner, plans, wakeUps]);
}
