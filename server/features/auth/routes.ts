import { eq } from 'drizzle-orm';
import { DONE } from '@shared/contracts/answers';
import { authRoutes } from '@shared/contracts/auth';
import { type Endpoint, endpoint, stagedEndpoint } from '../../http/endpoint';
import { unauthorized } from '../../http/errors';
import { users } from '../users/tables';
import type { SigningKey } from './access-tokens';
import { passwordMatches } from './passwords';
import { endSignIn, renewSignIn, startSignIn } from './sign-ins';

export const authEndpoints = (key: SigningKey): Endpoint[] => [
  stagedEndpoint(authRoutes.login, async ({ db, body }, commit) => {
    const [user] = await db.select().from(users).where(eq(users.email, body.email));
    const matches = await passwordMatches(user?.passwordHash, body.password);
    if (!user || !matches || user.disabled) throw unauthorized('The email or password is wrong.');
    return commit((tx) => startSignIn(tx, key, user.id));
  }),
  endpoint(authRoutes.refresh, ({ db, body }) => renewSignIn(db, key, body.refreshToken)),
  endpoint(authRoutes.logout, async ({ db, body }) => {
    await endSignIn(db, body.refreshToken);
    return DONE;
  }),
];
