/** Keeps each saved response as JSON under a key of its own, so that a reload rewrites only that one. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';
import { recordIdsIn } from '../lib/recordIds';
import type { SavedResponse, SavedState } from './saved';

const KEY_PREFIX = 'saved:';
/** Where 0.1.0 kept every response, staff's included. */
const FORMER_KEY = 'persist:cache';

/** A browser gives a site 5 MB, and Android gives an app 6. */
export const MAX_SAVED_BYTES = 4_000_000;
/** Android can't read back a value over 2 MB. */
export const MAX_RESPONSE_BYTES = 1_800_000;

type Entry = [url: string, response: SavedResponse];

const sizes = new WeakMap<SavedResponse, number>();

function bytesOf([url, response]: Entry): number {
  if (!sizes.has(response)) sizes.set(response, new TextEncoder().encode(url + JSON.stringify(response)).length);
  return sizes.get(response)!;
}

const isForOneRecord = ([url]: Entry): number => Number(recordIdsIn(url).length > 0);

/** What fits: main screens before single records, and then the most recently seen. */
function selectWhatFits({ responses }: SavedState): Entry[] {
  let bytesLeft = MAX_SAVED_BYTES;
  return Object.entries(responses)
    .sort((a, b) => isForOneRecord(a) - isForOneRecord(b) || b[1].loadedAt - a[1].loadedAt)
    .filter((entry) => {
      const fits = bytesOf(entry) <= Math.min(bytesLeft, MAX_RESPONSE_BYTES);
      if (fits) bytesLeft -= bytesOf(entry);
      return fits;
    });
}

const listKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

const written = new WeakSet<SavedResponse>();

async function readResponses(): Promise<SavedState> {
  await AsyncStorage.removeItem(FORMER_KEY);
  const rows = await AsyncStorage.multiGet(await listKeys());
  const entries = rows.map(([key, text]): Entry => [key.slice(KEY_PREFIX.length), JSON.parse(text ?? '')]);
  entries.forEach(([, response]) => written.add(response));
  return { responses: Object.fromEntries(entries) };
}

async function writeResponses(state: SavedState): Promise<void> {
  const wanted = new Map(selectWhatFits(state).map(([url, response]) => [KEY_PREFIX + url, response]));
  const stored = await listKeys();
  // Erasing comes first, so that a full disk can't stop it.
  const unwanted = stored.filter((key) => !wanted.has(key));
  if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
  for (const [key, response] of wanted) {
    if (written.has(response) && stored.includes(key)) continue;
    await AsyncStorage.setItem(key, JSON.stringify(response));
    written.add(response);
  }
}

let lastWrite = Promise.resolve();

/** Writes are queued, so that none lands after a sign-out's. One that fails is made up for by the next. */
const queueWrite = (state: SavedState): Promise<void> =>
  (lastWrite = lastWrite.then(() => writeResponses(state)).catch(() => undefined));

/** For redux-persist with its own serializing turned off. */
export const savedStorage: Storage = {
  getItem: readResponses,
  setItem: (_key: string, state: SavedState) => queueWrite(state),
  removeItem: () => queueWrite({ responses: {} }),
};
