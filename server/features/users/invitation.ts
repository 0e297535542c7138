import { eq } from 'drizzle-orm';
import type { User, UserProfile } from '@shared/contracts/users';
import { conflict } from '../../http/errors';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { queueMail } from '../../platform/mail/outbox';
import { getUserProfile } from './queries';
import { users } from './tables';

/** Holds no secret: the sign-in code is asked for, and mailed, only when the link is followed. */
export async function inviteUser(db: Db, user: User, appUrl: string): Promise<UserProfile> {
  await db.update(users).set({ invitedAt: NOW }).where(eq(users.id, user.id));
  await queueMail(db, {
    kind: 'invitation',
    userId: user.id,
    aboutId: user.id,
    recipient: user.email,
    subject: 'Your account is ready',
    body: [
      `Hello ${user.name},`,
      '',
      `An account has been opened for you on our financial planning portal, under ${user.email}.`,
      '',
      'To sign in, open this link and ask for a one-time code. You will then choose a password.',
      `${appUrl}/sign-in/code`,
    ].join('\n'),
  });
  return getUserProfile(db, user.id);
}

/** Sends an invitation that has waited, failed or been mislaid. */
export async function sendInvitation(db: Db, id: string, appUrl: string): Promise<UserProfile> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, id)).for('no key update');
  const user = await getUserProfile(db, id);
  if (user.disabled) throw conflict('This account is disabled. Enable it first.');
  if (user.hasPassword) throw conflict(`${user.name} already has a password.`);
  return user.invitationStatus === 'queued' ? user : inviteUser(db, user, appUrl);
}
