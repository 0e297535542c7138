import type { Query } from './query';

/** A record's query that starts from the list's copy, so the record opens at once, and offline. */
export function orListed<T extends { id: string }>(own: Query<T>, list: Query<{ items: T[] }>, id: string): Query<T> {
  const listed = list.data?.items.find((item) => item.id === id);
  const isListNewer = !own.data || (list.loadedAt ?? 0) > (own.loadedAt ?? 0);
  return listed && isListNewer ? { ...own, data: listed, loadedAt: list.loadedAt } : own;
}
