/** Where the sign-in is kept between launches: on a phone, the keychain or keystore. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { SignIn } from './auth';

// Devices already hold a sign-in under this key, so changing it would sign everyone out.
const KEY = 'session';
const PENDING_SIGN_OUTS = 'pendingSignOuts';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
/** The iOS keychain survives an uninstall but the lock setting doesn't, so a sign-in counts only with this flag. */
const SAME_INSTALLATION = 'hasSignedIn';

export async function readSignIn(): Promise<SignIn | null> {
  try {
    if (await AsyncStorage.getItem(SAME_INSTALLATION)) {
      return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null');
    }
    await writeSignIn(null);
    return null;
  } catch {
    // A keystore that was reset can't decrypt what it wrote, and signing in again is the only way on.
    return null;
  }
}

async function storeSignIn(signIn: SignIn | null): Promise<void> {
  if (!signIn) return SecureStore.deleteItemAsync(KEY, OPTIONS);
  await SecureStore.setItemAsync(KEY, JSON.stringify(signIn), OPTIONS);
  await AsyncStorage.setItem(SAME_INSTALLATION, 'true');
}

let lastWrite = Promise.resolve();

/** Writes are queued, so that a slow renewal can't land after the sign-out that followed it. */
export function writeSignIn(signIn: SignIn | null): Promise<void> {
  lastWrite = lastWrite.catch(() => undefined).then(() => storeSignIn(signIn));
  return lastWrite;
}

/** The refresh tokens of sign-ins that ended here, and that the server has yet to hear of. */
export const readPendingSignOuts = async (): Promise<string[]> =>
  JSON.parse((await SecureStore.getItemAsync(PENDING_SIGN_OUTS, OPTIONS).catch(() => null)) ?? '[]');

export const writePendingSignOuts = (tokens: string[]): Promise<void> =>
  tokens.length > 0
    ? SecureStore.setItemAsync(PENDING_SIGN_OUTS, JSON.stringify(tokens), OPTIONS)
    : SecureStore.deleteItemAsync(PENDING_SIGN_OUTS, OPTIONS);

/** A phone runs one copy of the app, so nothing else changes the sign-in or competes for it. */
export const IS_SIGN_IN_SHARED: boolean = false;

export const watchSignIn =
  (_onChange: (signIn: SignIn | null) => void): (() => void) =>
  () =>
    undefined;

export const withSignInLock = <T>(work: () => Promise<T>): Promise<T> => work();
