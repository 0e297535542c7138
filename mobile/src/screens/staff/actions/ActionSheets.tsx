import { ACTION_LABELS, type ActionMove } from '@shared/actions';
import { type Action, moveFields, noteFields, referenceFields, type TradeOutcome } from '@shared/contracts/actions';
import { reason } from '@shared/contracts/recommendations';
import { ROLE_LABELS } from '@shared/roles';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { useAddActionNote, useAssignees, useMoveAction, useSetReference, useSetWaiting } from '../../../api/actions';
import type { Command } from '../../../components/actions/ActionCard';
import { describeTrade } from '../../../components/actions/wording';
import {
  ChipsField,
  FormSheet,
  optionsOf,
  PickerSheet,
  SwitchField,
  TextField,
  useContractForm,
} from '../../../components/forms';
import { Divided, ListRow, Sheet, Text, toast } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useUser } from '../../../store/hooks';
import { useSeenAction } from './useSeenAction';

export interface SheetProps {
  action: Action;
  onClose: () => void;
}

const reasonFields = noteFields.extend({ note: reason, trade: moveFields.shape.trade });
const withTrade = reasonFields.refine(({ trade }) => trade, { path: ['trade'], error: 'Choose one.' });

const FOR_CLIENT = {
  name: 'noteForClient',
  label: 'Show to the client',
  hint: 'Otherwise only staff can read it.',
} as const;

function Subject({ action }: { action: Action }): ReactElement {
  return <Text color="muted">{[action.title, action.clientName, ACTION_LABELS[action.actionStatus]].join(' · ')}</Text>;
}

const TRADE_HINTS: Record<TradeOutcome, string> = {
  reverse: 'It stays listed in the client’s portfolio as reversed, and no longer counts.',
  unlink: 'It still counts in the client’s portfolio, but no longer as this action’s.',
};
const TRADE_OPTIONS = optionsOf({ reverse: 'Reverse it', unlink: 'Unlink it' });

/** A move that needs a reason: failing, or reopening. Failing also settles any trade on record. */
export function MoveSheet({ action, move, onClose }: SheetProps & { move: ActionMove }): ReactElement {
  const money = useMoney();
  const isAdmin = useUser().role === 'admin';
  const isFailing = move.to === 'failed';
  const [seen, onFailure] = useSeenAction(action);
  const executed = isFailing ? seen.executed : null;
  const form = useContractForm(executed ? withTrade : reasonFields, {
    note: '',
    noteForClient: false,
    trade: undefined,
  });
  const trade = useWatch({ control: form.control, name: 'trade' });
  const send = useMoveAction();

  async function submit(fields: z.output<typeof reasonFields>): Promise<void> {
    const body = { ...fields, actionStatus: move.to, version: seen.version };
    await send({ params: { id: action.id }, body }).catch(onFailure);
    toast(`Moved to ${ACTION_LABELS[move.to]}: ${action.title}`);
  }

  return (
    <FormSheet
      title={isFailing ? 'Why did it fail?' : 'Why reopen it?'}
      submitLabel={move.label}
      destructive={isFailing}
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <Subject action={seen} />
      <TextField
        autoFocus
        form={form}
        name="note"
        label="Reason"
        kind="multiline"
        hint={isFailing ? 'The client sees this reason.' : undefined}
      />
      {executed && (
        <ChipsField
          form={form}
          name="trade"
          label={`Its trade of ${describeTrade(executed, money)}`}
          options={TRADE_OPTIONS.filter(({ value }) => !isAdmin || value === 'unlink')}
          hint={
            trade ? TRADE_HINTS[trade] : 'Reverse a trade that did not stand. Unlink one that was not for this action.'
          }
        />
      )}
      {!isFailing && <SwitchField form={form} {...FOR_CLIENT} />}
    </FormSheet>
  );
}

const waitingFields = noteFields.pick({ note: true });

export function WaitingSheet({ action, onClose }: SheetProps): ReactElement {
  const form = useContractForm(waitingFields, { note: action.waiting?.note ?? '' });
  const [seen, onFailure] = useSeenAction(action);
  const send = useSetWaiting();
  async function submit({ note }: z.output<typeof waitingFields>): Promise<void> {
    await send({ params: { id: action.id }, body: { note, version: seen.version } }).catch(onFailure);
    toast(`Waiting on ${action.clientName}`);
  }
  return (
    <FormSheet title="Wait on the client" submitLabel="Tell the client" form={form} onSubmit={submit} onClose={onClose}>
      <Subject action={seen} />
      <TextField
        autoFocus
        form={form}
        name="note"
        label="What they need to do"
        kind="multiline"
        hint="This stays on their Dashboard until you stop waiting, or the action is closed."
      />
    </FormSheet>
  );
}

export function ReferenceSheet({ action, onClose }: SheetProps): ReactElement {
  const form = useContractForm(referenceFields, { reference: action.reference ?? '' });
  const [seen, onFailure] = useSeenAction(action);
  const send = useSetReference();
  const submit = (fields: z.output<typeof referenceFields>): Promise<unknown> =>
    send({ params: { id: action.id }, body: { ...fields, version: seen.version } }).catch(onFailure);
  return (
    <FormSheet title="Order reference" form={form} onSubmit={submit} onClose={onClose}>
      <Subject action={seen} />
      <TextField
        autoFocus
        form={form}
        name="reference"
        label="Reference"
        hint="The order’s number where you placed it."
      />
    </FormSheet>
  );
}

export function NoteSheet({ action, onClose }: SheetProps): ReactElement {
  const form = useContractForm(noteFields, { note: '', noteForClient: false });
  const add = useAddActionNote();
  async function submit(body: z.output<typeof noteFields>): Promise<void> {
    await add({ params: { id: action.id }, body });
    toast(body.noteForClient ? 'Note added for the client' : 'Internal note added');
  }
  return (
    <FormSheet title="Add a note" submitLabel="Add note" form={form} onSubmit={submit} onClose={onClose}>
      <Subject action={action} />
      <TextField
        autoFocus
        form={form}
        name="note"
        label="Note"
        kind="multiline"
        hint="A note cannot be changed later."
      />
      <SwitchField form={form} {...FOR_CLIENT} />
    </FormSheet>
  );
}

const NOBODY = { value: '', label: 'Nobody', detail: 'Leave it for the team to claim' };

export function AssignSheet(props: SheetProps & { onPick: (ownerId: string | null) => void }): ReactElement {
  const { action, onPick, onClose } = props;
  const { data, isFetching } = useAssignees({ params: { id: action.id } });
  const people = data?.items.map(({ id, name, role }) => ({ value: id, label: name, detail: ROLE_LABELS[role] }));
  return (
    <PickerSheet
      title="Assign to"
      options={people ? [...people, NOBODY] : []}
      value={action.owner?.id ?? NOBODY.value}
      isLoading={isFetching}
      emptyText="The team’s names didn’t load. Close this and try again."
      onPick={({ value }) => onPick(value || null)}
      onClose={onClose}
    />
  );
}

export function MenuSheet(
  props: SheetProps & { commands: Command[]; onChoose: (command: Command) => void },
): ReactElement {
  const { action, commands, onChoose, onClose } = props;
  return (
    <Sheet title={action.title} onClose={onClose}>
      <Text color="muted">{`${action.clientName} · ${ACTION_LABELS[action.actionStatus]}`}</Text>
      <View>
        <Divided>
          {commands.map((command) => (
            <ListRow
              key={command.label}
              needsNetwork
              icon={command.icon}
              title={command.label}
              chevron={false}
              onPress={() => onChoose(command)}
            />
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}
