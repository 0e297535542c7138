import type { UnknownAction } from '@reduxjs/toolkit';
import { authRoutes, type SignedIn } from '@shared/contracts/auth';
import { type User, userRoutes } from '@shared/contracts/users';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { ApiError, failureOf } from '../../lib/errors';
import { type AuthState, type SignIn, signInRenewed, signedIn, signedOut } from '../../store/auth';
import { IS_SIGN_IN_SHARED, readSignIn, withSignInLock, writeSignIn } from '../../store/secureStore';
import { send, urlOf } from './http';

interface AuthStore {
  getState: () => unknown;
  dispatch: (action: UnknownAction) => unknown;
}

/** The share of an access token's life after which it is renewed. */
const RENEW_AFTER = 0.8;

const getSignIn = (store: AuthStore): SignIn | null => (store.getState() as { auth: AuthState }).auth.signIn;

export function createSignIn({ expiresIn, ...response }: SignedIn, id: string = randomUUID()): SignIn {
  return { id, ...response, renewAt: Date.now() + expiresIn * 1000 * RENEW_AFTER };
}

/** The current sign-in. Throws a 401 if there is none, or if it is no longer the one with this `id`. */
function requireSignIn(store: AuthStore, id?: string): SignIn {
  const signIn = getSignIn(store);
  if (!signIn || (id && signIn.id !== id)) throw new ApiError({ status: 401, message: 'Sign in again.' });
  return signIn;
}

export async function endSignIn(store: AuthStore, { hasExpired }: { hasExpired: boolean }): Promise<void> {
  store.dispatch(signedOut({ hasExpired }));
  await writeSignIn(null);
}

/** Follows what another browser tab did to the stored sign-in. */
export function adoptSignIn(store: AuthStore, stored: SignIn | null): void {
  if (!stored) store.dispatch(signedOut({ hasExpired: false }));
  else if (stored.id === getSignIn(store)?.id) store.dispatch(signInRenewed(stored));
  else store.dispatch(signedIn({ signIn: stored }));
}

export async function updateSignIn(store: AuthStore, id: string, change: Partial<SignIn>): Promise<void> {
  const signIn = { ...requireSignIn(store, id), ...change };
  store.dispatch(signInRenewed(signIn));
  await writeSignIn(signIn);
}

async function renewTokens(store: AuthStore, { id, refreshToken }: SignIn): Promise<void> {
  const wasRenewedElsewhere = async (): Promise<boolean> => {
    if (!IS_SIGN_IN_SHARED) return false;
    const stored = await readSignIn();
    requireSignIn(store, id);
    if (stored?.refreshToken === refreshToken) return false;
    adoptSignIn(store, stored);
    return true;
  };
  if (await wasRenewedElsewhere()) return;
  try {
    const response = await send<SignedIn>({
      method: 'POST',
      url: urlOf(authRoutes.refresh.path),
      data: { refreshToken },
    });
    await updateSignIn(store, id, createSignIn(response, id));
  } catch (error) {
    if (failureOf(error).status !== 401 || !(await wasRenewedElsewhere())) throw error;
  }
}

const renewals = new Map<string, Promise<void>>();

function renewTokensOnce(store: AuthStore, signIn: SignIn): Promise<void> {
  const renewal =
    renewals.get(signIn.id) ??
    withSignInLock(() => renewTokens(store, signIn)).finally(() => renewals.delete(signIn.id));
  renewals.set(signIn.id, renewal);
  return renewal;
}

/** Sends a request as the signed-in user. A response after sign-out is dropped, and a 401 ends the sign-in. */
export async function sendSignedIn<T>(store: AuthStore, request: AxiosRequestConfig): Promise<T> {
  const signIn = requireSignIn(store);
  try {
    if (Date.now() >= signIn.renewAt) await renewTokensOnce(store, signIn);
    const Authorization = `Bearer ${requireSignIn(store, signIn.id).accessToken}`;
    const response = await send<T>({ ...request, headers: { ...request.headers, Authorization } });
    requireSignIn(store, signIn.id);
    return response;
  } catch (error) {
    const isRefused = failureOf(error).status === 401 && getSignIn(store)?.id === signIn.id;
    if (isRefused) await endSignIn(store, { hasExpired: true });
    throw error;
  }
}

/** Takes up a name or role that an admin has changed. */
export async function refreshUser(store: AuthStore): Promise<void> {
  const { id } = requireSignIn(store);
  const user = await sendSignedIn<User>(store, { url: urlOf(userRoutes.me.path) });
  if (JSON.stringify(user) !== JSON.stringify(requireSignIn(store, id).user)) await updateSignIn(store, id, { user });
}
