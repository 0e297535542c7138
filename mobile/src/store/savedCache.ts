/** Which of the cache's answers are kept on the device. */
import { createTransform } from 'redux-persist';
import { type Failure, isOutOfReach } from '../lib/errors';

interface Entry {
  data?: object;
  error?: Failure;
  status: string;
  originalArgs?: { url: string };
  fulfilledTimeStamp?: number;
}
export type Entries = Record<string, Entry>;

// Android's AsyncStorage can't read back a value over 2 MB.
export const SAVED_CACHE_BYTES = 1_800_000;
const ENTRY_OVERHEAD_BYTES = 400;

const sizes = new WeakMap<object, number>();

function storedBytes(data: object): number {
  // redux-persist encodes each value twice, which escapes every quote.
  const size = sizes.get(data) ?? new TextEncoder().encode(JSON.stringify(JSON.stringify(data))).length;
  sizes.set(data, size);
  return size;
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
    const size = storedBytes(entry.data) + 2 * key.length + ENTRY_OVERHEAD_BYTES;
    if (size > room) continue;
    room -= size;
    saved[key] = { ...entry, status: 'fulfilled' };
  }
  return saved;
}

export const boundedCache = createTransform<Entries, Entries>(entriesToSave, null, { whitelist: ['queries'] });
