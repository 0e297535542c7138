import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { queueMail } from '../../platform/mail/outbox';
import { getAccount } from '../users/queries';
import { approvalMail } from './approval-mail';
import { addEvent } from './history';
import { getSummary, saveNextVersion } from './queries';
import { lockPending } from './service';

interface Decision {
  id: string;
  version?: number;
}

export async function approve(db: Db, client: Caller, { id, version }: Decision, appUrl: string): Promise<void> {
  const row = await lockPending(db, client, id, version);
  const decidedAt = new Date().toISOString();
  const approved = { ...(await getSummary(db, client, id)), decidedAt };
  const emailId = await queueMail(db, approvalMail(approved, await getAccount(db, row.clientId), appUrl));
  await saveNextVersion(db, row, {
    status: 'approved',
    decidedAt,
    actionStatus: 'not_started',
    emailId,
    emailStatus: 'queued',
  });
  await addEvent(db, client, id, { kind: 'approved', at: decidedAt });
}

export async function reject(db: Db, client: Caller, { id, version }: Decision, reason: string): Promise<void> {
  const row = await lockPending(db, client, id, version);
  const decidedAt = new Date().toISOString();
  await saveNextVersion(db, row, { status: 'rejected', decidedAt, rejectReason: reason });
  await addEvent(db, client, id, { kind: 'rejected', at: decidedAt, note: reason, noteForClient: true });
}
