import type { User } from '@shared/contracts/users';
import type { Db } from '../../platform/db';
import { queueMail } from '../../platform/mail/outbox';

/** Holds no secret: the sign-in code is asked for, and mailed, only when the link is followed. */
export async function queueInvitation(db: Db, user: User, appUrl: string): Promise<void> {
  await queueMail(db, {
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
}
