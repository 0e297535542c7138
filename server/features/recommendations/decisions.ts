import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { queueMail } from '../../platform/mail/outbox';
import { getUserProfile } from '../users/queries';
import { approvalMail } from './approval-mail';
import { addHistoryEvent } from './history';
import { getRecommendationSummary, saveNextVersion } from './queries';
import { lockPending } from './service';

interface Decision {
  id: string;
  version?: number;
}

export async function approveRecommendation(
  db: Db,
  client: Caller,
  { id, version }: Decision,
  appUrl: string,
): Promise<void> {
  const row = await lockPending(db, client, id, version);
  const decidedAt = new Date().toISOString();
  const approved = { ...(await getRecommendationSummary(db, client, id)), decidedAt };
  const letter = approvalMail(approved, await getUserProfile(db, row.clientId), appUrl);
  const emailId = await queueMail(db, { ...letter, kind: 'approval', userId: row.clientId, aboutId: id });
  await saveNextVersion(db, row, {
    status: 'approved',
    decidedAt,
    actionStatus: 'not_started',
    emailId,
  });
  await addHistoryEvent(db, client, id, { kind: 'approved', at: decidedAt });
}

export async function rejectRecommendation(
  db: Db,
  client: Caller,
  { id, version }: Decision,
  reason: string,
): Promise<void> {
  const row = await lockPending(db, client, id, version);
  const decidedAt = new Date().toISOString();
  await saveNextVersion(db, row, { status: 'rejected', decidedAt, rejectReason: reason });
  await addHistoryEvent(db, client, id, { kind: 'rejected', at: decidedAt, note: reason, noteForClient: true });
}
