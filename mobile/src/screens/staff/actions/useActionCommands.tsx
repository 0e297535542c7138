import { ACTION_LABELS, ACTION_MOVES, type ActionMove } from '@shared/actions';
import { openMoves } from '@shared/moves';
import type { Action } from '@shared/contracts/actions';
import Hand from 'lucide-react-native/icons/hand';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useAssignAction, useMoveAction, useResendApproval } from '../../../api/actions';
import type { Command } from '../../../components/actions/ActionCard';
import { ACTION_ICONS } from '../../../components/recommendations/actionStatus';
import { toast } from '../../../components/ui';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { useNav } from '../../../routing';
import { useUser } from '../../../store/hooks';
import { AssignSheet, MenuSheet, MoveSheet, NoteSheet } from './ActionSheets';

/** All that staff can do to an action, for the board and for an action's own page. */
export interface ActionCommands {
  /** The usual next move first. */
  listMoveCommands(action: Action): Command[];
  getRecordCommand(action: Action): Command | undefined;
  /** Claiming, assigning and adding a note. */
  listOwnerAndNoteCommands(action: Action): Command[];
  resend(action: Action): Promise<void>;
  openMenu(action: Action): void;
  /** Whichever sheet is open. Render it once. */
  sheet: ReactNode;
}

export function useActionCommands(): ActionCommands {
  const nav = useNav();
  const user = useUser();
  const [sendMove, sendOwner, sendAgain] = [useMoveAction(), useAssignAction(), useResendApproval()];
  const [sheet, setSheet] = useState<ReactNode>();
  const close = (): void => setSheet(undefined);
  // A sheet closes on a choice, so the command runs here, where its error and Retry survive that.
  const [runChosen] = useAsyncPress((work: () => unknown) => work());

  async function move(action: Action, chosen: ActionMove): Promise<void> {
    if (chosen.needsNote) return setSheet(<MoveSheet action={action} move={chosen} onClose={close} />);
    await sendMove({ params: { id: action.id }, body: { actionStatus: chosen.to, version: action.version } });
    toast(`Moved to ${ACTION_LABELS[chosen.to]}: ${action.title}`);
  }

  async function assign({ id, version }: Action, ownerId: string | null): Promise<void> {
    const { owner } = await sendOwner({ params: { id }, body: { ownerId, version } });
    toast(owner ? `Assigned to ${owner.id === user.id ? 'you' : owner.name}` : 'Returned to the team');
  }

  const listMoveCommands = (action: Action): Command[] =>
    openMoves(ACTION_MOVES, { status: action.actionStatus }, user.role).map((it) => ({
      label: it.label,
      icon: ACTION_ICONS[it.to],
      run: () => move(action, it),
    }));

  function getRecordCommand({ id, isFund, executed, actionStatus }: Action): Command | undefined {
    if (!isFund || executed || actionStatus === 'failed' || user.role === 'admin') return undefined;
    const label = actionStatus === 'done' ? 'Record transaction' : 'Mark done and record transaction';
    return { label, icon: ReceiptIndianRupee, run: () => nav.go('RecordTransaction', { id }) };
  }

  function listOwnerAndNoteCommands(action: Action): Command[] {
    const pickOwner = (): void =>
      setSheet(<AssignSheet action={action} onPick={(id) => runChosen(() => assign(action, id))} onClose={close} />);
    const claim = { label: 'Claim', icon: Hand, run: () => assign(action, user.id) };
    const reassign = { label: action.owner ? 'Reassign' : 'Assign', icon: UsersRound, run: pickOwner };
    const note = {
      label: 'Add note',
      icon: MessageSquarePlus,
      run: () => setSheet(<NoteSheet action={action} onClose={close} />),
    };
    if (action.actionStatus === 'done') return [note];
    return action.owner?.id === user.id ? [reassign, note] : [claim, reassign, note];
  }

  async function resend({ id }: Action): Promise<void> {
    await sendAgain({ params: { id } });
    toast('The email is on its way again');
  }

  function openMenu(action: Action): void {
    const commands = [
      ...listMoveCommands(action),
      getRecordCommand(action) ?? [],
      ...listOwnerAndNoteCommands(action),
    ].flat();
    const choose = ({ run }: Command): void => {
      close();
      runChosen(run);
    };
    setSheet(<MenuSheet action={action} commands={commands} onChoose={choose} onClose={close} />);
  }

  return { listMoveCommands, getRecordCommand, listOwnerAndNoteCommands, resend, openMenu, sheet };
}
