import type { Revisers } from '../platform/mail/worker';
import { reviseNewsMail } from './news/mail';
import { writeApprovalMail, writeWithdrawalMail } from './recommendations/approval-mail';
import { getUserProfile } from './users/queries';

/** A retry or a Resend may come long after its mail was written, so each kind is brought up to date before an attempt. */
export const mailRevisers = (appUrl: string): Revisers => ({
  approval: (db, { aboutId }) => writeApprovalMail(db, aboutId, appUrl),
  withdrawal: (db, { aboutId }) => writeWithdrawalMail(db, aboutId, appUrl),
  news: (db, { userId }) => reviseNewsMail(db, userId),
  async invitation(db, { userId }) {
    const { disabled, hasPassword } = await getUserProfile(db, userId);
    return disabled || hasPassword ? null : {};
  },
  async session_to_client(db, { userId }) {
    const { disabled, email } = await getUserProfile(db, userId);
    return disabled ? null : { recipient: email };
  },
  async session_to_scheduling(db, { userId }) {
    return { recipient: (await getUserProfile(db, userId)).schedulingTeamEmail! };
  },
});
