/** Which of the cache's answers are kept on the device. */
import type { Storage } from 'redux-persist';
import { type Failure, isOutOfReach } from '../../lib/errors';
import { pack, unpack } from './packing';

interface Entry {
  data?: unknown;
  error?: Failure;
  status: string;
  originalArgs?: { url: string };
  fulfilledTimeStamp?: number;
}
export type Entries = Record<string, Entry>;

// Android's AsyncStorage can't read back a value over 2 MB.
export const SAVED_CACHE_BYTES = 1_800_000;
const ENTRY_OVERHEAD_BYTES = 300;
/** How far a saved answer's time may lag, where a reload brought the same answer. */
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
const isForOneRecord = ({ originalArgs }: Entry): number => Number(RECORD_ID.test(originalArgs?.url ?? ''));

/** Main screens come before single records, and then newer before older. */
const byWorth = (a: Entry, b: Entry): number =>
  isForOneRecord(a) - isForOneRecord(b) || (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0);

/** The answers most worth keeping that fit, each as it last arrived, whatever has failed since. */
export function entriesToSave(entries: Entries): Entries {
  const ranked = Object.entries(entries).sort(([, a], [, b]) => byWorth(a, b));
  const saved: Entries = {};
  let room = SAVED_CACHE_BYTES;
  for (const [key, { error, ...entry }] of ranked) {
    if (!entry.data || (error && isOutOfReach(error))) continue;
    const { packed, bytes } = storedForm(entry.data);
    const size = bytes + 2 * key.length + ENTRY_OVERHEAD_BYTES;
    if (size > room) continue;
    room -= size;
    saved[key] = { ...entry, data: packed, status: 'fulfilled' };
  }
  return saved;
}

const isAsSaved = (entry: Entry, saved: Entry | undefined): boolean =>
  entry.data === saved?.data && (entry.fulfilledTimeStamp ?? 0) - (saved?.fulfilledTimeStamp ?? 0) < TIME_SLACK_MS;

const areAsSaved = (entries: Entries, saved: Entries): boolean =>
  Object.keys(entries).length === Object.keys(saved).length &&
  Object.entries(entries).every(([key, entry]) => isAsSaved(entry, saved[key]));

/**
 * Takes the cache's state from redux-persist unserialized. Most reloads change no answer, and those are not written:
 * a large portfolio's would hold up several frames.
 */
export function cacheStorage(device: Storage): Storage {
  let written: Entries | undefined;
  return {
    getItem: async (key: string) => unpack(JSON.parse(await device.getItem(key))),
    removeItem: (key: string) => device.removeItem(key),
    async setItem(key: string, state: { queries?: Entries }) {
      const queries = entriesToSave(state.queries ?? {});
      if (written && areAsSaved(queries, written)) return;
      written = queries;
      // After a failed write the device holds something else, perhaps what a sign-out must erase.
      await device.setItem(key, JSON.stringify({ ...state, queries })).catch(() => (written = undefined));
    },
  };
}
