import { type BaseQueryApi, type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { List } from '@shared/contracts/responses';
import type { Route } from '@shared/contracts/route';
import type { User } from '@shared/contracts/users';
import type { Role } from '@shared/roles';
import type { AxiosRequestConfig } from 'axios';
import { ApiError, type Failure, failureOf, isGoneOrForbidden, isTransient } from '../../lib/errors';
import { eraseReportFiles } from '../../lib/pdf/reportFiles';
import { recordIdsIn } from '../../lib/recordIds';
import { currentToast, toastError, type ToastMessage } from '../../lib/toast';
import type { RootState } from '../../store';
import { wokeUp } from '../../store/connection';
import { readRefused, responseArrived } from '../../store/saved';
import { type RequestParts, urlOf } from './http';
import { isSavedFor } from './savedRoutes';
import { sendSignedIn } from './signIn';

const TAGS = ['Portfolio', 'Records'] as const;
type Tag = (typeof TAGS)[number];

const tagOf = (url: string): Tag => (/^\/api\/(portfolio|funds)\//.test(url) ? 'Portfolio' : 'Records');

/**
 * What a write makes out of date: responses in use are reloaded and the rest dropped. A write by staff can change
 * anything. A client's write can't change their portfolio, which is most of the cache.
 */
export const tagsChangedBy = (role: Role | undefined, url: string): Tag[] =>
  role === 'client' ? ['Records', tagOf(url)] : [...TAGS];

/** A response's place in the cache. With the owner in it, one user's response can never be read as another's. */
export interface CacheKey {
  owner: string;
  url: string;
  isSaved: boolean;
}

export const cacheKeyOf = (user: User, route: Route, request?: RequestParts): CacheKey => ({
  owner: user.id,
  url: urlOf(route.path, request),
  isSaved: isSavedFor(user, route),
});

const read: BaseQueryFn<AxiosRequestConfig, unknown, Failure> = (request, store) =>
  sendSignedIn(store, request).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: failureOf(error) }),
  );

type Endpoint = 'one' | 'pages';
type Dispatch = BaseQueryApi['dispatch'];

/** A refusal may cover more than was asked for, as when a client is moved. So nothing unused is kept either. */
function eraseRefused(dispatch: Dispatch, endpoint: Endpoint, key: CacheKey): void {
  dispatch(cache.util.patchQueryData(endpoint as 'one', key, [{ op: 'replace', path: [], value: undefined }]));
  dispatch(readRefused(key.url));
  dispatch(cache.util.invalidateTags([...TAGS]));
  dispatch(wokeUp());
  void eraseReportFiles(recordIdsIn(key.url));
}

interface StartedRead {
  dispatch: Dispatch;
  getState: () => unknown;
  getCacheEntry: () => { error?: unknown };
  queryFulfilled: Promise<{ data: unknown }>;
}

let failureToast: ToastMessage | null = null;

/** Saves a response, or acts on a failure. A read that goes on failing in the same way is acted on once. */
async function followRead(endpoint: Endpoint, key: CacheKey, started: StartedRead): Promise<void> {
  const { dispatch, getState, getCacheEntry, queryFulfilled } = started;
  const lastFailure = getCacheEntry().error as Failure | undefined;
  const outcome = await queryFulfilled.catch(({ error }: { error: Failure }) => ({ failure: error }));
  const { auth, connection } = getState() as RootState;
  if (auth.signIn?.user.id !== key.owner) return;

  if ('data' in outcome) {
    const { owner, url, isSaved } = key;
    if (isSaved) dispatch(responseArrived({ owner, url, data: outcome.data, loadedAt: Date.now() }));
    if (lastFailure && currentToast.get() === failureToast) currentToast.set(null);
  } else if (isGoneOrForbidden(outcome.failure)) {
    if (!lastFailure || !isGoneOrForbidden(lastFailure)) eraseRefused(dispatch, endpoint, key);
  } else if (!lastFailure && connection.isOnline && isTransient(outcome.failure)) {
    toastError(new ApiError(outcome.failure), () => dispatch(wokeUp()));
    failureToast = currentToast.get();
  }
}

const providesTags = (_response: unknown, _error: unknown, { url }: CacheKey): Tag[] => [tagOf(url)];

/** The responses of this launch. `store/saved` has those that outlast it. */
export const cache = createApi({
  reducerPath: 'cache',
  baseQuery: read,
  tagTypes: TAGS,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  // Otherwise one read that hangs would hold back the reloads that follow a write or a refusal.
  invalidationBehavior: 'immediately',
  endpoints: (build) => ({
    one: build.query<unknown, CacheKey>({
      query: ({ url }) => ({ url }),
      providesTags,
      onQueryStarted: (key, started): Promise<void> => followRead('one', key, started),
    }),
    pages: build.infiniteQuery<List<unknown>, CacheKey, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { url }, pageParam: cursor }) => ({ url, params: { cursor } }),
      providesTags,
      onQueryStarted: (key, started): Promise<void> => followRead('pages', key, started),
    }),
  }),
});
