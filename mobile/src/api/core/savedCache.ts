/** Which of the cache's responses are kept on the device. */
import type { Storage } from 'redux-persist';
import { type Failure, isGoneOrForbidden } from '../../lib/errors';
import { pack, unpack } from './packing';

interface CacheItem {
  data?: unknown;
  error?: Failure;
  status: string;
  originalArgs?: { url: string };
  fulfilledTimeStamp?: number;
}
export type CacheItems = Record<string, CacheItem>;

// Android's AsyncStorage can't read back a value over 2 MB.
export const SAVED_CACHE_BYTES = 1_800_000;
const ITEM_OVERHEAD_BYTES = 300;
/** An unchanged response is saved again only once its saved timestamp is this far behind. */
const TIME_SLACK_MS = 60_000;

const storedForms = new WeakMap<object, { packed: unknown; bytes: number }>();

function storedForm(data: object): { packed: unknown; bytes: number } {
  if (!storedForms.has(data)) {
    const packed = pack(data);
    storedForms.set(data, { packed, bytes: new TextEncoder().encode(JSON.stringify(packed)).length });
  }
  return storedForms.get(data)!;
}

const RECORD_ID = /[\da-f]{8}-[\da-f]{4}-/;
const isForOneRecord = ({ originalArgs }: CacheItem): number => Number(RECORD_ID.test(originalArgs?.url ?? ''));

/** Main screens come before single records, and then newer before older. */
const comparePriority = (a: CacheItem, b: CacheItem): number =>
  isForOneRecord(a) - isForOneRecord(b) || (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0);

/** The items to save, by priority until the size limit. Each keeps its last good response if a reload failed. */
export function selectItemsToSave(items: CacheItems): CacheItems {
  const ranked = Object.entries(items).sort(([, a], [, b]) => comparePriority(a, b));
  const saved: CacheItems = {};
  let bytesLeft = SAVED_CACHE_BYTES;
  for (const [key, { error, ...item }] of ranked) {
    if (!item.data || (error && isGoneOrForbidden(error))) continue;
    const { packed, bytes } = storedForm(item.data);
    const size = bytes + 2 * key.length + ITEM_OVERHEAD_BYTES;
    if (size > bytesLeft) continue;
    bytesLeft -= size;
    saved[key] = { ...item, data: packed, status: 'fulfilled' };
  }
  return saved;
}

const isAsSaved = (item: CacheItem, saved: CacheItem | undefined): boolean =>
  item.data === saved?.data && (item.fulfilledTimeStamp ?? 0) - (saved?.fulfilledTimeStamp ?? 0) < TIME_SLACK_MS;

const areAsSaved = (items: CacheItems, saved: CacheItems): boolean =>
  Object.keys(items).length === Object.keys(saved).length &&
  Object.entries(items).every(([key, item]) => isAsSaved(item, saved[key]));

/**
 * Takes the cache's state from redux-persist unserialized. Most reloads change no response, and those are not written:
 * a large portfolio's would hold up several frames.
 */
export function cacheStorage(device: Storage): Storage {
  let written: CacheItems | undefined;
  return {
    getItem: async (key: string) => unpack(JSON.parse(await device.getItem(key))),
    removeItem: (key: string) => device.removeItem(key),
    async setItem(key: string, state: { queries?: CacheItems }) {
      const queries = selectItemsToSave(state.queries ?? {});
      if (written && areAsSaved(queries, written)) return;
      written = queries;
      // After a failed write the device holds something else, perhaps what a sign-out must erase.
      await device.setItem(key, JSON.stringify({ ...state, queries })).catch(() => (written = undefined));
    },
  };
}
