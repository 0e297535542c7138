import type { Caller } from '../../http/caller';
import { conflict } from '../../http/errors';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { queueMail } from '../../platform/mail/outbox';
import { matchOrderTrades } from '../ledger/order-trades';
import { lockLedger } from '../ledger/service';
import { addNews } from '../news/queue';
import { undoSipOrder } from '../orders/sip-orders';
import { writeWithdrawalMail } from './approval-mail';
import { addHistoryEvent } from './history';
import { getRecommendationSummary, lockRecommendation, saveNextVersion } from './queries';
import { NOT_WAITING } from './tables';

interface Withdrawal {
  id: string;
  version?: number;
  reason: string;
}

/** The action then stands as failed, and cannot be tried again. */
export async function withdrawAction(
  db: Db,
  caller: Caller,
  { id, version, reason }: Withdrawal,
  appUrl: string,
): Promise<void> {
  await lockLedger(db, (await getRecommendationSummary(db, caller, id)).clientId);
  await lockRecommendation(db, caller, id);
  const action = await getRecommendationSummary(db, caller, id);
  if (!action.actionStatus) throw conflict('Only approved advice can be withdrawn. Pending advice can be deleted.');
  if (action.withdrawnAt) throw conflict('This action has already been withdrawn.');
  if (action.actionStatus === 'done') throw conflict('This action is done, so it cannot be withdrawn.');
  if (version !== undefined && version !== action.version) {
    throw conflict('This action has changed since you opened it. Please read it again.');
  }
  if (action.executed)
    throw conflict('This action has a trade on record. Mark it failed first, which reverses or unlinks that.');
  // Its replacement would otherwise be carried out on top of it.
  if (action.matchedTrade) {
    throw conflict(
      'A trade that fits this order has arrived. Confirm it on the board, or mark the action failed first.',
    );
  }

  await saveNextVersion(db, action, {
    ...(await undoSipOrder(db, action)),
    ...NOT_WAITING,
    actionStatus: 'failed',
    failureReason: reason,
    closedAt: NOW,
    withdrawnAt: NOW,
  });
  await addHistoryEvent(db, caller, id, {
    kind: 'withdrawn',
    fromStatus: action.actionStatus,
    toStatus: 'failed',
    note: reason,
    noteForClient: true,
  });
  await matchOrderTrades(db, action.clientId);
  await addNews(db, 'action', [action]);
  // The card now reports this email, since it is the one that the team must not miss.
  const letter = await writeWithdrawalMail(db, id, appUrl);
  const emailId = await queueMail(db, { ...letter, kind: 'withdrawal', userId: action.clientId, aboutId: id });
  await saveNextVersion(db, action, { emailId });
}
