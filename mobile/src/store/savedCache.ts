/** Which of the cache's answers are kept on the device. */
import { createTransform } from 'redux-persist';
import { type Failure, isOutOfReach } from '../lib/errors';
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
const ENTRY_OVERHEAD_BYTES = 400;

const storedForms = new WeakMap<object, { packed: unknown; bytes: number }>();

function storedForm(data: object): { packed: unknown; bytes: number } {
  if (!storedForms.has(data)) {
    const packed = pack(data);
    // redux-persist encodes each value twice, which escapes every quote.
    storedForms.set(data, { packed, bytes: new TextEncoder().encode(JSON.stringify(JSON.stringify(packed))).length });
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

export const boundedCache = createTransform<Entries, Entries>(entriesToSave, (saved) => unpack(saved) as Entries, {
  whitelist: ['queries'],
});
