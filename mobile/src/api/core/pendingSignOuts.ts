/** Signing out works offline, so the server may have to be told later. The token is kept only until it has been. */
import { authRoutes } from '@shared/contracts/auth';
import { readPendingSignOuts, writePendingSignOuts } from '../../store/secureStore';
import { send, urlOf } from './http';

let lastChange = Promise.resolve();

function changePending(change: (tokens: string[]) => string[]): Promise<void> {
  lastChange = lastChange
    .catch(() => undefined)
    .then(async () => writePendingSignOuts(change(await readPendingSignOuts())));
  return lastChange;
}

export const queueSignOut = (refreshToken: string): Promise<void> =>
  changePending((tokens) => [...tokens, refreshToken]);

/** One that fails stays, for the next call. */
export async function sendPendingSignOuts(): Promise<void> {
  const tokens = await readPendingSignOuts();
  await Promise.allSettled(
    tokens.map(async (refreshToken) => {
      await send({ method: 'POST', url: urlOf(authRoutes.logout.path), data: { refreshToken } });
      await changePending((pending) => pending.filter((token) => token !== refreshToken));
    }),
  );
}
