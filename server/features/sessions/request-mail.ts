import type { Session } from '@shared/contracts/sessions';
import { formatDateTime } from '@shared/format';
import { SESSION_MODE_LABELS } from '@shared/sessions';
import { tooManyAttempts } from '../../http/errors';
import type { Db } from '../../platform/db';
import { queueMail } from '../../platform/mail/outbox';
import { countAttempt, secondsToWait } from '../auth/counters';
import { getAccount } from '../users/queries';

/** Far above real use, so that one stuck device cannot flood the team's inbox. */
const MOST_REQUESTS = { most: 100, minutes: 60 };

export async function mailSchedulingTeam(db: Db, session: Session, appUrl: string): Promise<void> {
  const counter = { ...MOST_REQUESTS, key: `meeting requests ${session.clientId}` };
  const wait = await secondsToWait(db, [counter]);
  if (wait > 0) throw tooManyAttempts(wait);
  await countAttempt(db, [counter]);

  const client = await getAccount(db, session.clientId);
  await queueMail(db, {
    recipient: client.schedulingTeamEmail!,
    subject: `Meeting request from ${client.name}`,
    body: [
      `${client.name} has asked for a review session.`,
      '',
      `Session: ${session.number}`,
      `Preferred time: ${formatDateTime(session.startsAt)}`,
      `Mode: ${SESSION_MODE_LABELS[session.mode]}`,
      `Advisor: ${client.advisorName}`,
      ...(session.note ? [`Note: ${session.note}`] : []),
      '',
      `Confirm or reschedule it at ${appUrl}`,
    ].join('\n'),
  });
}
