import { ACTION_LABELS, type ActionMove } from '@shared/actions';
import { type Action, noteFields } from '@shared/contracts/actions';
import { reason } from '@shared/contracts/recommendations';
import { ROLE_LABELS } from '@shared/roles';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';
import { useAddActionNote, useAssignees, useMoveAction } from '../../../api/actions';
import type { Command } from '../../../components/actions/ActionCard';
import { FormSheet, PickerSheet, SwitchField, TextField, useContractForm } from '../../../components/forms';
import { Divided, ListRow, Sheet, Text, toast } from '../../../components/ui';
import { failureOf } from '../../../lib/errors';
import { useActionPage } from './useActionPage';

interface SheetProps {
  action: Action;
  onClose: () => void;
}

const reasonFields = noteFields.extend({ note: reason });

const FOR_CLIENT = {
  name: 'noteForClient',
  label: 'Show to the client',
  hint: 'Otherwise only staff can read it.',
} as const;

function Subject({ action }: { action: Action }): ReactElement {
  return <Text color="muted">{[action.title, action.clientName, ACTION_LABELS[action.actionStatus]].join(' · ')}</Text>;
}

/** A move that needs a reason: failing, or reopening. */
export function MoveSheet({ action, move, onClose }: SheetProps & { move: ActionMove }): ReactElement {
  const params = { id: action.id };
  const isFailing = move.to === 'failed';
  const form = useContractForm(reasonFields, { note: '', noteForClient: false });
  const send = useMoveAction();
  // After a version conflict, a second submit uses the action's current version, so the reason needn't be retyped.
  const [isTold, setIsTold] = useState(false);
  const latest = useActionPage(action.id).data;
  const seen = (isTold && latest) || action;

  async function submit(note: z.output<typeof reasonFields>): Promise<void> {
    await send({ params, body: { ...note, actionStatus: move.to, version: seen.version } }).catch((error: unknown) => {
      if (failureOf(error).status === 409) setIsTold(true);
      throw error;
    });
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
      {!isFailing && <SwitchField form={form} {...FOR_CLIENT} />}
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
