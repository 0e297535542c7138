/** Where the sign-in is kept between visits. Every tab of the browser shares it. */
import type { SignIn } from './auth';

// Devices already hold a sign-in under this key, so changing it would sign everyone out.
const KEY = 'session';
const PENDING_SIGN_OUTS = 'pendingSignOuts';

export const IS_SIGN_IN_SHARED = true;

export const readSignIn = async (): Promise<SignIn | null> => JSON.parse(localStorage.getItem(KEY) ?? 'null');

export async function writeSignIn(signIn: SignIn | null): Promise<void> {
  if (signIn) localStorage.setItem(KEY, JSON.stringify(signIn));
  else localStorage.removeItem(KEY);
}

export const readPendingSignOuts = async (): Promise<string[]> =>
  JSON.parse(localStorage.getItem(PENDING_SIGN_OUTS) ?? '[]');

export async function writePendingSignOuts(tokens: string[]): Promise<void> {
  if (tokens.length > 0) localStorage.setItem(PENDING_SIGN_OUTS, JSON.stringify(tokens));
  else localStorage.removeItem(PENDING_SIGN_OUTS);
}

/** Reports a sign-in, renewal or sign-out in another tab. */
export function watchSignIn(onChange: (signIn: SignIn | null) => void): () => void {
  const listener = ({ key }: StorageEvent): void => {
    if (key === KEY || key === null) void readSignIn().then(onChange);
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** A refresh token works once, so tabs take turns. Browsers offer locks only over HTTPS and on localhost. */
export const withSignInLock = async <T>(work: () => Promise<T>): Promise<T> =>
  window.isSecureContext ? navigator.locks.request(KEY, work) : work();
