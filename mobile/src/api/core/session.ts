import type { UnknownAction } from '@reduxjs/toolkit';
import { authRoutes, type SignedIn } from '@shared/contracts/auth';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { ApiError, failureOf } from '../../lib/errors';
import { type AuthState, type Session, sessionRenewed, signedIn, signedOut } from '../../store/auth';
import { IS_SESSION_SHARED, readSession, withSessionLock, writeSession } from '../../store/vault';
import { send, urlOf } from './http';

interface SessionStore {
  getState: () => unknown;
  dispatch: (action: UnknownAction) => unknown;
}

/** The share of an access token's life after which it is renewed. */
const RENEW_AFTER = 0.8;

const sessionIn = (store: SessionStore): Session | null => (store.getState() as { auth: AuthState }).auth.session;

export function sessionFrom({ expiresIn, ...answer }: SignedIn, id: string = randomUUID()): Session {
  return { id, ...answer, renewAt: Date.now() + expiresIn * 1000 * RENEW_AFTER };
}

/** The current session, which must still be the sign-in `id` where one is given. */
function requireSession(store: SessionStore, id?: string): Session {
  const session = sessionIn(store);
  if (!session || (id && session.id !== id)) throw new ApiError({ status: 401, message: 'Sign in again.' });
  return session;
}

export async function endSession(store: SessionStore, { hasExpired }: { hasExpired: boolean }): Promise<void> {
  store.dispatch(signedOut({ hasExpired }));
  await writeSession(null);
}

/** Follows what another browser tab did to the stored session. */
export function adoptSession(store: SessionStore, stored: Session | null): void {
  if (!stored) store.dispatch(signedOut({ hasExpired: false }));
  else if (stored.id === sessionIn(store)?.id) store.dispatch(sessionRenewed(stored));
  else store.dispatch(signedIn({ session: stored }));
}

export async function updateSession(store: SessionStore, id: string, change: Partial<Session>): Promise<void> {
  const session = { ...requireSession(store, id), ...change };
  store.dispatch(sessionRenewed(session));
  await writeSession(session);
}

async function renew(store: SessionStore, { id, refreshToken }: Session): Promise<void> {
  const wasRenewedElsewhere = async (): Promise<boolean> => {
    if (!IS_SESSION_SHARED) return false;
    const stored = await readSession();
    requireSession(store, id);
    if (stored?.refreshToken === refreshToken) return false;
    adoptSession(store, stored);
    return true;
  };
  if (await wasRenewedElsewhere()) return;
  try {
    const answer = await send<SignedIn>({
      method: 'POST',
      url: urlOf(authRoutes.refresh.path),
      data: { refreshToken },
    });
    await updateSession(store, id, sessionFrom(answer, id));
  } catch (error) {
    if (failureOf(error).status !== 401 || !(await wasRenewedElsewhere())) throw error;
  }
}

const renewals = new Map<string, Promise<void>>();

function renewOnce(store: SessionStore, session: Session): Promise<void> {
  const renewal =
    renewals.get(session.id) ?? withSessionLock(() => renew(store, session)).finally(() => renewals.delete(session.id));
  renewals.set(session.id, renewal);
  return renewal;
}

/** Sends a request as the signed-in user. An answer that outlives its sign-in is dropped, and a 401 ends the sign-in. */
export async function sendSignedIn<T>(store: SessionStore, request: AxiosRequestConfig): Promise<T> {
  const session = requireSession(store);
  try {
    if (Date.now() >= session.renewAt) await renewOnce(store, session);
    const Authorization = `Bearer ${requireSession(store, session.id).accessToken}`;
    const answer = await send<T>({ ...request, headers: { ...request.headers, Authorization } });
    requireSession(store, session.id);
    return answer;
  } catch (error) {
    const isRefused = failureOf(error).status === 401 && sessionIn(store)?.id === session.id;
    if (isRefused) await endSession(store, { hasExpired: true });
    throw error;
  }
}
