import { ACTION_LABELS, ACTION_MOVES, isOpen } from '@shared/actions';
import type { Action, Execution, MoveRequest } from '@shared/contracts/actions';
import { reason } from '@shared/contracts/recommendations';
import { openMoves } from '@shared/moves';
import type { Caller } from '../../http/caller';
import { conflict, found, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { requeueMail } from '../../platform/mail/outbox';
import { matchOrderTrades } from '../ledger/order-trades';
import { lockLedger } from '../ledger/service';
import { addNews } from '../news/queue';
import { undoSipOrder } from '../orders/sip-orders';
import { addHistoryEvent, findLastActorId } from '../recommendations/history';
import { lockRecommendation, saveNextVersion } from '../recommendations/queries';
import { NOT_WAITING } from '../recommendations/tables';
import { getUserProfile } from '../users/queries';
import { completeOrder, recordExecution } from './execution';
import { getAction, listAssignees } from './queries';
import { confirmMatchedTrade, releaseTrade } from './trades';

const stateOf = ({ actionStatus, owner }: Action): string =>
  `${ACTION_LABELS[actionStatus].toLowerCase()}${owner ? `, with ${owner.name}` : ''}`;

/** Holds an action that is still as the caller saw it. */
async function lockAction(db: Db, caller: Caller, id: string, version: number): Promise<Action> {
  await lockRecommendation(db, caller, id);
  const action = await getAction(db, caller, id);
  if (action.version === version) return action;
  const isOwnChange = (await findLastActorId(db, id)) === caller.id;
  const what = isOwnChange ? 'You have already changed this action' : 'Someone changed this action first';
  throw conflict(`${what}. It is now ${stateOf(action)}.`);
}

/** Comes before the action's own lock, so that nothing is held while a long import of that client's finishes. */
async function lockLedgerOf(db: Db, caller: Caller, id: string): Promise<void> {
  await lockLedger(db, (await getAction(db, caller, id)).clientId);
}

/** Whoever moves a card takes it, unless it has an owner who can still work on it. */
async function ownerAfterMove(db: Db, caller: Caller, { clientId, owner }: Action): Promise<string> {
  const assignees = await listAssignees(db, clientId);
  return assignees.find(({ id }) => id === owner?.id)?.id ?? caller.id;
}

export async function moveAction(db: Db, caller: Caller, id: string, request: MoveRequest): Promise<void> {
  const { actionStatus: to, note, confirmJump } = request;
  const transaction = request.transaction && { confirmJump, ...request.transaction };
  const { clientId, order, actionStatus: from } = await getAction(db, caller, id);
  const isStart = from === 'not_started' && to === 'in_progress';
  const touchesLedger = Boolean(transaction ?? request.trade) || (order !== null && !isStart);
  if (touchesLedger) await lockLedger(db, clientId);
  const action = await lockAction(db, caller, id, request.version);
  if (action.withdrawnAt) throw conflict('This action was withdrawn by the advisor, so it cannot be tried again.');
  const move = openMoves(ACTION_MOVES, { status: action.actionStatus }, caller.role).find((it) => it.to === to);
  if (!move) throw conflict(`This action is ${stateOf(action)}, so it cannot move to "${ACTION_LABELS[to]}".`);
  const noteFault = move.needsNote && reason.safeParse(note ?? '').error?.issues[0];
  if (noteFault) throw invalid({ note: noteFault.message });
  if (transaction && to !== 'done') throw invalid({ transaction: 'Only a move to done records a transaction.' });

  await saveNextVersion(db, action, {
    actionStatus: to,
    ownerId: await ownerAfterMove(db, caller, action),
    startedAt: action.startedAt ?? (to === 'in_progress' ? NOW : null),
    closedAt: isOpen(to) ? null : NOW,
    failureReason: to === 'failed' ? note : null,
    ...(!isOpen(to) && NOT_WAITING),
    ...(to === 'done' && !transaction && (await confirmMatchedTrade(db, caller, action))),
    ...(to === 'failed' && (await releaseTrade(db, caller, action, request.trade))),
    ...(to === 'done' && (await completeOrder(db, caller, action, { ...request, transaction }))),
    ...(to === 'failed' && (await undoSipOrder(db, action))),
  });
  await addHistoryEvent(db, caller, id, {
    kind: 'moved',
    fromStatus: action.actionStatus,
    toStatus: to,
    note,
    noteForClient: to === 'failed' || request.noteForClient,
  });
  if (touchesLedger) await matchOrderTrades(db, clientId);
  if (!isOpen(to)) await addNews(db, 'action', [action]);
}

export async function recordForDoneAction(
  db: Db,
  caller: Caller,
  id: string,
  { version, ...execution }: Execution & { version: number },
): Promise<void> {
  await lockLedgerOf(db, caller, id);
  const action = await lockAction(db, caller, id, version);
  if (action.actionStatus !== 'done') throw conflict(`This action is ${stateOf(action)}. Mark it done first.`);
  await saveNextVersion(db, action, await recordExecution(db, caller, action, execution));
  await matchOrderTrades(db, action.clientId);
}

export async function assignAction(
  db: Db,
  caller: Caller,
  id: string,
  { ownerId, version }: { ownerId: string | null; version: number },
): Promise<void> {
  const action = await lockAction(db, caller, id, version);
  const assignees = await listAssignees(db, action.clientId);
  const owner = ownerId === null ? null : found(assignees.filter((assignee) => assignee.id === ownerId));
  if (action.actionStatus === 'done') throw conflict('This action is done. Reopen it to change its owner.');
  if (ownerId === (action.owner?.id ?? null)) return;
  await saveNextVersion(db, action, { ownerId });
  await addHistoryEvent(db, caller, id, { kind: 'assigned', ownerName: owner?.name });
}

/** A note puts the action on hold until the client does what it asks, and null ends that. */
export async function setWaiting(
  db: Db,
  caller: Caller,
  id: string,
  { note, version }: { note: string | null; version: number },
): Promise<void> {
  const action = await lockAction(db, caller, id, version);
  if (!isOpen(action.actionStatus)) throw conflict(`This action is ${stateOf(action)}, so it waits on nobody.`);
  if (note === (action.waiting?.note ?? null)) return;
  await saveNextVersion(db, action, {
    ...(note === null ? NOT_WAITING : { waitingSince: NOW, waitingNote: note, waitingBy: caller.name }),
    ownerId: await ownerAfterMove(db, caller, action),
    remindedAt: null,
  });
  await addHistoryEvent(db, caller, id, note ? { kind: 'waiting', note, noteForClient: true } : { kind: 'resumed' });
  if (note) await addNews(db, 'action', [action]);
}

export async function setReference(
  db: Db,
  caller: Caller,
  id: string,
  { reference, version }: { reference?: string | null; version: number },
): Promise<void> {
  const action = await lockAction(db, caller, id, version);
  if (reference === undefined || reference === action.reference) return;
  await saveNextVersion(db, action, { reference });
  await addHistoryEvent(db, caller, id, { kind: 'referenced', note: reference });
}

export async function resendApproval(db: Db, caller: Caller, id: string): Promise<void> {
  const { emailId, clientId } = await lockRecommendation(db, caller, id);
  if (!emailId || !(await requeueMail(db, emailId))) throw conflict('This email is already sent or on its way.');
  const { executionTeamEmail } = await getUserProfile(db, clientId);
  await addHistoryEvent(db, caller, id, { kind: 'resent', note: `To ${executionTeamEmail}` });
}
