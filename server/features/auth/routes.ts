import { setTimeout as sleep } from 'node:timers/promises';
import { DONE } from '@shared/contracts/responses';
import { authRoutes } from '@shared/contracts/auth';
import { type Endpoint, endpoint, stagedEndpoint } from '../../http/endpoint';
import { type HttpError, unauthorized } from '../../http/errors';
import { getUser } from './queries';
import type { SigningKey } from './access-tokens';
import { sendCode, tryCode, useUpCode } from './codes';
import { isStillCurrent, tryPassword } from './credentials';
import { limitCodeRequests, limitGuesses } from './limits';
import { changePassword, confirmMayChangePassword } from './password-change';
import { hashPassword } from './passwords';
import { endSignIn, renewSignIn, startSignIn } from './sign-ins';

/** Longer than the work takes with or without an account, so that the time of a response does not tell which it was. */
const EVEN_TIME_MS = 250;

const wrongPassword = (): HttpError => unauthorized('The email or password is wrong.');
const wrongCode = (): HttpError => unauthorized('The code is wrong or has expired. Check it, or ask for a new one.');

async function refusingInEvenTime<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const evenTime = sleep(EVEN_TIME_MS);
  try {
    return await attempt();
  } catch (refusal) {
    await evenTime;
    throw refusal;
  }
}

export const authEndpoints = (key: SigningKey): Endpoint[] => [
  stagedEndpoint(authRoutes.login, ({ db, ip, body: { email, password } }, commit) =>
    refusingInEvenTime(async () => {
      const credential = await tryPassword(db, { email, ip }, password);
      if (!credential) throw wrongPassword();
      return commit(async (tx) => {
        if (!(await isStillCurrent(tx, credential))) throw wrongPassword();
        return startSignIn(tx, key, credential.id, 'password');
      });
    }),
  ),
  stagedEndpoint(authRoutes.requestCode, async ({ db, ip, body: { email } }) => {
    await limitCodeRequests(db, { email, ip });
    await Promise.all([sleep(EVEN_TIME_MS), sendCode(db, email)]);
    return DONE;
  }),
  stagedEndpoint(authRoutes.verifyCode, ({ db, ip, body: { email, code } }, commit) =>
    refusingInEvenTime(async () => {
      const stored = await limitGuesses(db, 'code', { email, ip }, () => tryCode(db, email, code));
      if (!stored) throw wrongCode();
      return commit(async (tx) => {
        if (!(await useUpCode(tx, stored))) throw wrongCode();
        return startSignIn(tx, key, stored.userId, 'code');
      });
    }),
  ),
  endpoint(authRoutes.refresh, ({ db, body }) => renewSignIn(db, key, body.refreshToken)),
  endpoint(authRoutes.logout, async ({ db, body }) => {
    await endSignIn(db, key, body.refreshToken);
    return DONE;
  }),
  stagedEndpoint(authRoutes.setPassword, async ({ db, caller, ip, body }, commit) => {
    await confirmMayChangePassword(db, caller, ip, body);
    const passwordHash = await hashPassword(body.newPassword);
    return commit(async (tx) => {
      await changePassword(tx, caller, passwordHash);
      return getUser(tx, caller.id);
    });
  }),
];
