import type { Session } from '@shared/contracts/sessions';
import { formatDateTime } from '@shared/format';
import { SESSION_MODE_LABELS } from '@shared/sessions';
import type { Db } from '../../platform/db';
import { queueMail } from '../../platform/mail/outbox';
import { getAccount } from '../users/queries';

export async function mailSchedulingTeam(db: Db, session: Session, appUrl: string): Promise<void> {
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
