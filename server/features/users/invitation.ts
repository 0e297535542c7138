import { setImmediate } from 'node:timers/promises';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { User, UserProfile } from '@shared/contracts/users';
import { conflict } from '../../http/errors';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { type NewMail, queueMail } from '../../platform/mail/outbox';
import { outbox } from '../../platform/mail/tables';
import { getUserProfile } from './queries';
import { users } from './tables';

const INVITED_AT_ONCE = 200;

const IS_UNINVITED_CLIENT = and(
  eq(users.role, 'client'),
  eq(users.disabled, false),
  isNull(users.passwordHash),
  isNull(users.invitedAt),
);

/** Holds no secret: the sign-in code is asked for, and mailed, only when the link is followed. */
const writeInvitation = ({ id, name, email }: Pick<User, 'id' | 'name' | 'email'>, appUrl: string): NewMail => ({
  kind: 'invitation',
  userId: id,
  aboutId: id,
  recipient: email,
  subject: 'Your account is ready',
  body: [
    `Hello ${name},`,
    '',
    `An account has been opened for you on our financial planning portal, under ${email}.`,
    '',
    'To sign in, open this link and ask for a one-time code. You will then choose a password.',
    `${appUrl}/sign-in/code`,
  ].join('\n'),
});

export async function inviteUser(db: Db, user: User, appUrl: string): Promise<UserProfile> {
  await db.update(users).set({ invitedAt: NOW }).where(eq(users.id, user.id));
  await queueMail(db, writeInvitation(user, appUrl));
  return getUserProfile(db, user.id);
}

export const countUninvited = (db: Db): Promise<number> => db.$count(users, IS_UNINVITED_CLIENT);

/** In short transactions, so that thousands hold nobody up. A client is marked and mailed in one, and so only once. */
export async function inviteAllClients(db: Db, appUrl: string): Promise<number> {
  const inviteSome = async (tx: Db): Promise<number> => {
    const some = tx.select({ id: users.id }).from(users).where(IS_UNINVITED_CLIENT).limit(INVITED_AT_ONCE);
    const invited = await tx
      .update(users)
      .set({ invitedAt: NOW })
      .where(and(sql`${users.id} = any(array${some})`, IS_UNINVITED_CLIENT))
      .returning({ id: users.id, name: users.name, email: users.email });
    if (invited.length > 0) await tx.insert(outbox).values(invited.map((user) => writeInvitation(user, appUrl)));
    return invited.length;
  };
  let total = 0;
  for (let count; (count = await db.transaction(inviteSome)) > 0; total += count) await setImmediate();
  return total;
}

/** Sends an invitation that has waited, failed or been mislaid. */
export async function sendInvitation(db: Db, id: string, appUrl: string): Promise<UserProfile> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, id)).for('no key update');
  const user = await getUserProfile(db, id);
  if (user.disabled) throw conflict('This account is disabled. Enable it first.');
  if (user.hasPassword) throw conflict(`${user.name} already has a password.`);
  return user.invitationStatus === 'queued' ? user : inviteUser(db, user, appUrl);
}
