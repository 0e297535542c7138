/** Where the session is kept between launches: on a phone, the keychain or keystore. */
import * as SecureStore from 'expo-secure-store';
import type { Session } from './auth';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readSession(): Promise<Session | null> {
  // A keystore that was reset can't decrypt what it wrote, and signing in again is the only way on.
  const stored = await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);
  return stored ? (JSON.parse(stored) as Session) : null;
}

export const writeSession = (session: Session | null): Promise<void> =>
  session ? SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS);

/** A phone runs one copy of the app, so nothing else changes the session or competes for it. */
export const watchSession =
  (_onChange: (session: Session | null) => void): (() => void) =>
  () =>
    undefined;

export const withSessionLock = <T>(work: () => Promise<T>): Promise<T> => work();
