import type { Session } from '@shared/contracts/sessions';
import { formatDateTime } from '@shared/format';
import { isOpenSession, SESSION_MODE_LABELS } from '@shared/sessions';
import type { Caller } from '../../http/caller';
import { tooManyAttempts } from '../../http/errors';
import type { Db } from '../../platform/db';
import { queueMail, requeueMail } from '../../platform/mail/outbox';
import { findFailedMailId } from '../../platform/mail/status';
import { countAttempt, secondsToWait } from '../auth/counters';
import { getUserProfile } from '../users/queries';

/** Far above real use, so that one stuck device cannot flood the team's inbox. */
const MOST_REQUESTS = { most: 100, minutes: 60 };

export async function mailSchedulingTeam(db: Db, session: Session, appUrl: string): Promise<void> {
  const counter = { ...MOST_REQUESTS, key: `meeting requests ${session.clientId}` };
  const wait = await secondsToWait(db, [counter]);
  if (wait > 0) throw tooManyAttempts(wait);
  await countAttempt(db, [counter]);

  const client = await getUserProfile(db, session.clientId);
  await queueMail(db, {
    kind: 'session_to_scheduling',
    userId: client.id,
    aboutId: session.id,
    recipient: client.schedulingTeamEmail!,
    subject: `Meeting request from ${client.name}`,
    body: [
      `${client.name} has asked for a review session.`,
      '',
      `Session: ${session.number}`,
      `Preferred time: ${formatDateTime(session.startsAt)}`,
      `Mode: ${SESSION_MODE_LABELS[session.mode]}`,
      `Advisor: ${client.advisorName}`,
      ...(session.clientNote ? [`Note: ${session.clientNote}`] : []),
      '',
      `Confirm or reschedule it at ${appUrl}/sessions/${session.id}`,
    ].join('\n'),
  });
}

type Plan = Pick<Session, 'status' | 'startsAt' | 'mode'>;

/** What became of a session, where that changes someone's diary. Putting a past one on record does not. */
function newsOf(before: Plan | undefined, after: Plan): string | undefined {
  if (Date.parse(after.startsAt) <= Date.now()) return undefined;
  if (after.status === 'cancelled') return before && isOpenSession(before.status) ? 'cancelled' : undefined;
  if (!before) return 'booked';
  if (before.status === 'requested' && after.status === 'scheduled') return 'confirmed';
  if (before.startsAt !== after.startsAt) return 'moved';
  return before.mode === after.mode ? undefined : 'changed';
}

/** Tells the client what staff did to a session, and the scheduling team what the client did. */
export async function mailSessionNews(
  db: Db,
  caller: Caller,
  { before, after, isDeleted }: { before?: Plan; after: Session; isDeleted?: boolean },
  appUrl: string,
): Promise<void> {
  const news = newsOf(before, after);
  if (!news) return;
  const client = await getUserProfile(db, after.clientId);
  if (client.disabled) return;

  const isByClient = caller.role === 'client';
  const subject = isByClient ? `${client.name} has ${news} a review session` : `Your review session is ${news}`;
  await queueMail(db, {
    kind: isByClient ? 'session_to_scheduling' : 'session_to_client',
    userId: client.id,
    aboutId: after.id,
    recipient: isByClient ? client.schedulingTeamEmail! : client.email,
    subject,
    body: [
      `${subject}.`,
      '',
      `Session: ${after.number}`,
      `Time: ${formatDateTime(after.startsAt)}`,
      ...(before && before.startsAt !== after.startsAt ? [`In place of: ${formatDateTime(before.startsAt)}`] : []),
      `Mode: ${SESSION_MODE_LABELS[after.mode]}`,
      ...(after.status === 'requested' ? ['It is still to be confirmed.'] : []),
      '',
      isDeleted ? `See your sessions at ${appUrl}/sessions` : `See it at ${appUrl}/sessions/${after.id}`,
    ].join('\n'),
  });
}

/** Does nothing where the email is sent or on its way, so that a repeat is harmless. */
export async function resendSessionNews(db: Db, { id, emailStatus }: Session): Promise<void> {
  const mailId = emailStatus === 'failed' && (await findFailedMailId(db, 'session_to_client', id));
  if (mailId) await requeueMail(db, mailId);
}
