import { ACTION_LABELS, ACTION_MOVES, type ActionMove, isOpen } from '@shared/actions';
import type { Action } from '@shared/contracts/actions';
import { openMoves } from '@shared/moves';
import { isTradeOrder, orderTakes } from '@shared/orders';
import FileCheck from 'lucide-react-native/icons/file-check';
import Hand from 'lucide-react-native/icons/hand';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useAssignAction, useMoveAction, useResendApproval, useSetWaiting } from '../../../api/actions';
import type { Command } from '../../../components/actions/ActionCard';
import { ACTION_ICONS } from '../../../components/recommendations/actionStatus';
import { toast } from '../../../components/ui';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { useNav } from '../../../routing';
import { useUser } from '../../../store/hooks';
import {
  AssignSheet,
  MenuSheet,
  MoveSheet,
  NoteSheet,
  ReferenceSheet,
  type SheetProps,
  WaitingSheet,
} from './ActionSheets';
import { InstalmentsSheet } from './InstalmentsSheet';

/** All that staff can do to an action, for the board and for an action's own page. */
export interface ActionCommands {
  /** The usual next step. An action that is done and recorded, or was withdrawn, has none. */
  getMainCommand(action: Action): Command | undefined;
  getOwnerCommand(action: Action): Command | undefined;
  getReferenceCommand(action: Action): Command;
  confirmTrade(action: Action): Promise<void>;
  stopWaiting(action: Action): Promise<void>;
  resend(action: Action): Promise<void>;
  /** Lists every command. */
  openMenu(action: Action): void;
  /** Whichever sheet is open. Render it once. */
  sheet: ReactNode;
}

export function useActionCommands(): ActionCommands {
  const nav = useNav();
  const user = useUser();
  const [sendMove, sendOwner] = [useMoveAction(), useAssignAction()];
  const [sendWaiting, sendAgain] = [useSetWaiting(), useResendApproval()];
  const [sheet, setSheet] = useState<ReactNode>();
  const close = (): void => setSheet(undefined);
  const open = (Sheet: ComponentType<SheetProps>, action: Action): void =>
    setSheet(<Sheet action={action} onClose={close} />);
  // A sheet closes on a choice, so the command runs here, where its error and Retry survive that.
  const [runChosen] = useAsyncPress((work: () => unknown) => work());

  async function move(action: Action, chosen: ActionMove): Promise<void> {
    const { id, version, order, title } = action;
    if (chosen.needsNote) return setSheet(<MoveSheet action={action} move={chosen} onClose={close} />);
    const startsInstalments = chosen.to === 'done' && order && orderTakes(order.kind, 'schedule') && !order.sipId;
    if (startsInstalments && user.role !== 'admin') return open(InstalmentsSheet, action);
    await sendMove({ params: { id }, body: { actionStatus: chosen.to, version } });
    toast(`Moved to ${ACTION_LABELS[chosen.to]}: ${title}`);
  }

  async function confirmTrade({ id, version, title }: Action): Promise<void> {
    const { executed } = await sendMove({ params: { id }, body: { actionStatus: 'done', version } });
    toast(executed ? `Trade confirmed: ${title}` : `Marked done, but its trade is no longer on record: ${title}`);
  }

  async function assign({ id, version }: Action, ownerId: string | null): Promise<void> {
    const { owner } = await sendOwner({ params: { id }, body: { ownerId, version } });
    toast(owner ? `Assigned to ${owner.id === user.id ? 'you' : owner.name}` : 'Returned to the team');
  }

  async function stopWaiting({ id, version }: Action): Promise<void> {
    await sendWaiting({ params: { id }, body: { note: null, version } });
    toast('No longer waiting on the client');
  }

  async function resend({ id }: Action): Promise<void> {
    await sendAgain({ params: { id } });
    toast('The email is on its way again');
  }

  const listMoveCommands = (action: Action): Command[] =>
    openMoves(ACTION_MOVES, { ...action, status: action.actionStatus }, user.role).map((it) =>
      it.to === 'done' && action.matchedTrade
        ? { label: 'Confirm trade', icon: FileCheck, run: () => confirmTrade(action) }
        : { label: it.label, icon: ACTION_ICONS[it.to], run: () => move(action, it) },
    );

  function getRecordCommand({ id, isFund, order, executed, actionStatus }: Action): Command | undefined {
    const hasOneTrade = order ? isTradeOrder(order.kind) : isFund;
    if (!hasOneTrade || executed || actionStatus === 'failed' || user.role === 'admin') return undefined;
    return { label: 'Record trade', icon: ReceiptIndianRupee, run: () => nav.go('RecordTransaction', { id }) };
  }

  function getMainCommand(action: Action): Command | undefined {
    const { actionStatus, matchedTrade, order } = action;
    if (matchedTrade) return { label: 'Confirm', icon: FileCheck, run: () => confirmTrade(action) };
    if (actionStatus === 'done') return getRecordCommand(action);
    const recording = actionStatus === 'in_progress' && order ? getRecordCommand(action) : undefined;
    return recording ?? listMoveCommands(action)[0];
  }

  function listOwnerCommands(action: Action): Command[] {
    const pickOwner = (): void =>
      setSheet(<AssignSheet action={action} onPick={(id) => runChosen(() => assign(action, id))} onClose={close} />);
    const claim = { label: 'Claim', icon: Hand, run: () => assign(action, user.id) };
    const reassign = { label: action.owner ? 'Reassign' : 'Assign', icon: UsersRound, run: pickOwner };
    if (action.actionStatus === 'done' || action.withdrawnAt) return [];
    return action.owner?.id === user.id ? [reassign] : [claim, reassign];
  }

  function listWaitingCommands(action: Action): Command[] {
    if (!isOpen(action.actionStatus)) return [];
    const label = action.waiting ? 'Change what is needed' : 'Wait on client';
    const wait = { label, icon: Hourglass, run: () => open(WaitingSheet, action) };
    return action.waiting ? [{ label: 'Stop waiting', icon: Hourglass, run: () => stopWaiting(action) }, wait] : [wait];
  }

  const getReferenceCommand = (action: Action): Command => ({
    label: action.reference === null ? 'Add reference' : 'Change reference',
    icon: Hash,
    run: () => open(ReferenceSheet, action),
  });

  function openMenu(action: Action): void {
    const commands = [
      ...listMoveCommands(action),
      getRecordCommand(action) ?? [],
      ...listWaitingCommands(action),
      getReferenceCommand(action),
      ...listOwnerCommands(action),
      { label: 'Add note', icon: MessageSquarePlus, run: () => open(NoteSheet, action) },
    ].flat();
    const choose = ({ run }: Command): void => {
      close();
      runChosen(run);
    };
    setSheet(<MenuSheet action={action} commands={commands} onChoose={choose} onClose={close} />);
  }

  const getOwnerCommand = (action: Action): Command | undefined => listOwnerCommands(action)[0];
  return { getMainCommand, getOwnerCommand, getReferenceCommand, confirmTrade, stopWaiting, resend, openMenu, sheet };
}
