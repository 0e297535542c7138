/** Where the session is kept between launches: on a phone, the keychain or keystore. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { Session } from './auth';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
/** The iOS keychain outlives the app, and the lock's setting doesn't. This mark goes when the app is deleted. */
const SAME_INSTALLATION = 'hasSignedIn';

export async function readSession(): Promise<Session | null> {
  try {
    if (await AsyncStorage.getItem(SAME_INSTALLATION)) {
      return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null');
    }
    await writeSession(null);
    return null;
  } catch {
    // A keystore that was reset can't decrypt what it wrote, and signing in again is the only way on.
    return null;
  }
}

async function keep(session: Session | null): Promise<void> {
  if (!session) return SecureStore.deleteItemAsync(KEY, OPTIONS);
  await SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS);
  await AsyncStorage.setItem(SAME_INSTALLATION, 'true');
}

let lastWrite = Promise.resolve();

/** Writes take turns, so that a slow renewal can't land after the sign-out that followed it. */
export function writeSession(session: Session | null): Promise<void> {
  lastWrite = lastWrite.catch(() => undefined).then(() => keep(session));
  return lastWrite;
}

/** A phone runs one copy of the app, so nothing else changes the session or competes for it. */
export const IS_SESSION_SHARED: boolean = false;

export const watchSession =
  (_onChange: (session: Session | null) => void): (() => void) =>
  () =>
    undefined;

export const withSessionLock = <T>(work: () => Promise<T>): Promise<T> => work();
