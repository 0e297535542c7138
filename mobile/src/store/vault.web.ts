/** Where the session is kept between visits. Every tab of the browser shares it. */
import type { Session } from './auth';

const KEY = 'session';

export const IS_SESSION_SHARED = true;

export const readSession = async (): Promise<Session | null> => JSON.parse(localStorage.getItem(KEY) ?? 'null');

export async function writeSession(session: Session | null): Promise<void> {
  if (session) localStorage.setItem(KEY, JSON.stringify(session));
  else localStorage.removeItem(KEY);
}

/** Reports a sign-in, renewal or sign-out in another tab. */
export function watchSession(onChange: (session: Session | null) => void): () => void {
  const listener = ({ key }: StorageEvent): void => {
    if (key === KEY || key === null) void readSession().then(onChange);
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** A refresh token works once, so tabs take turns. Browsers offer locks only over HTTPS and on localhost. */
export const withSessionLock = async <T>(work: () => Promise<T>): Promise<T> =>
  window.isSecureContext ? navigator.locks.request(KEY, work) : work();
