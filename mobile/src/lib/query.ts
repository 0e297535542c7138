import { type Failure, isGoneOrForbidden } from './errors';

/** Server data as screens see it. */
export interface Query<T> {
  data: T | undefined;
  error: Failure | undefined;
  isFetching: boolean;
  /** When `data` arrived, in milliseconds since 1970. */
  loadedAt: number | undefined;
  refetch: () => Promise<unknown>;
  /** Something else that can be shown, to offer while this has no data. */
  alternative?: { label: string; onPress: () => void };
}

/** A list that may come in pages: `data` is the first page's response with the items of every page so far. */
export interface ListQuery<T> extends Query<T> {
  loadMore?: () => void;
  hasMore?: boolean;
  isLoadingMore?: boolean;
}

/** Several queries as one, which has data once they all do. */
export function combineQueries<T extends object>(queries: { [K in keyof T]: Query<T[K]> }): Query<T> {
  const named = Object.entries<Query<unknown>>(queries);
  const parts = named.map(([, query]) => query);
  const errors = parts.flatMap(({ error }) => error ?? []);
  const isLoaded = parts.every(({ data }) => data !== undefined);
  return {
    data: isLoaded ? (Object.fromEntries(named.map(([name, { data }]) => [name, data])) as T) : undefined,
    error: errors.find(isGoneOrForbidden) ?? errors[0],
    isFetching: parts.some(({ isFetching }) => isFetching),
    loadedAt: isLoaded ? Math.min(...parts.map(({ loadedAt }) => loadedAt ?? Infinity)) : undefined,
    refetch: () => Promise.all(parts.map((query) => query.refetch())),
  };
}

/** A record's query that starts from the list's copy, so the record opens at once, and offline. */
export function withListFallback<T extends { id: string }>(
  own: Query<T>,
  list: Query<{ items: T[] }>,
  id: string,
): Query<T> {
  const listed = list.data?.items.find((item) => item.id === id);
  const isListNewer = !own.data || (list.loadedAt ?? 0) > (own.loadedAt ?? 0);
  return listed && isListNewer ? { ...own, data: listed, loadedAt: list.loadedAt } : own;
}
