import type { UnknownAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { List } from '@shared/contracts/answers';
import type { AxiosRequestConfig } from 'axios';
import { REHYDRATE } from 'redux-persist';
import { ApiError, type Failure, failureOf, isTransient } from '../../lib/errors';
import { toastError } from '../../lib/toast';
import { wokeUp } from '../../store/connection';
import { sendSignedIn } from './session';

export const SAVED_CACHE_KEY = 'cache';

/** One tag on every answer: a write can change any figure, so it reloads all that is in use and drops the rest. */
export const EVERYTHING = ['Everything'] as const;

/** An answer's place in the cache. With the owner in it, one user's answer can never be read as another's. */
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

function savedAnswersIn(action: UnknownAction): object | undefined {
  if (action.type !== REHYDRATE || action.key !== SAVED_CACHE_KEY) return undefined;
  const { queries = {} } = (action.payload ?? {}) as { queries?: object };
  const keys = Object.keys(queries);
  const [type] = EVERYTHING;
  const provided = {
    tags: { [type]: { __internal_without_id: keys } },
    keys: Object.fromEntries(keys.map((key) => [key, [{ type }]])),
  };
  return { queries, mutations: {}, provided };
}

export const cache = createApi({
  reducerPath: 'cache',
  baseQuery: read,
  tagTypes: EVERYTHING,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: (action) => savedAnswersIn(action) as never,
  endpoints: (build) => ({
    one: build.query<unknown, CacheKey>({ query: ({ url }) => ({ url }), providesTags: EVERYTHING }),
    pages: build.infiniteQuery<List<unknown>, CacheKey, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { url }, pageParam: cursor }) => ({ url, params: { cursor } }),
      providesTags: EVERYTHING,
    }),
  }),
});
