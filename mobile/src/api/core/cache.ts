import type { UnknownAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { List } from '@shared/contracts/responses';
import type { Role } from '@shared/roles';
import type { AxiosRequestConfig } from 'axios';
import { REHYDRATE } from 'redux-persist';
import { ApiError, type Failure, failureOf, isTransient } from '../../lib/errors';
import { toastError } from '../../lib/toast';
import { wokeUp } from '../../store/connection';
import { sendSignedIn } from './signIn';

export const SAVED_CACHE_KEY = 'cache';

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
}

const read: BaseQueryFn<AxiosRequestConfig, unknown, Failure> = async (request, store) => {
  try {
    return { data: await sendSignedIn(store, request) };
  } catch (error) {
    const failure = failureOf(error);
    const { isOnline } = (store.getState() as { connection: { isOnline: boolean } }).connection;
    if (isOnline && isTransient(failure)) toastError(new ApiError(failure), () => store.dispatch(wokeUp()));
    return { error: failure };
  }
};

function readSavedResponses(action: UnknownAction): object | undefined {
  if (action.type !== REHYDRATE || action.key !== SAVED_CACHE_KEY) return undefined;
  const { queries = {} } = (action.payload ?? {}) as { queries?: Record<string, { originalArgs: CacheKey }> };
  const tagged = Object.entries(queries).map(([key, { originalArgs }]) => ({ key, type: tagOf(originalArgs.url) }));
  const keysWith = (tag: Tag): string[] => tagged.filter(({ type }) => type === tag).map(({ key }) => key);
  // RTK Query's own index of tags, which it expects to find beside the responses.
  const provided = {
    tags: Object.fromEntries(TAGS.map((tag) => [tag, { __internal_without_id: keysWith(tag) }])),
    keys: Object.fromEntries(tagged.map(({ key, type }) => [key, [{ type }]])),
  };
  return { queries, mutations: {}, provided };
}

const providesTags = (_response: unknown, _error: unknown, { url }: CacheKey): Tag[] => [tagOf(url)];

export const cache = createApi({
  reducerPath: 'cache',
  baseQuery: read,
  tagTypes: TAGS,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: (action) => readSavedResponses(action) as never,
  endpoints: (build) => ({
    one: build.query<unknown, CacheKey>({ query: ({ url }) => ({ url }), providesTags }),
    pages: build.infiniteQuery<List<unknown>, CacheKey, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { url }, pageParam: cursor }) => ({ url, params: { cursor } }),
      providesTags,
    }),
  }),
});
