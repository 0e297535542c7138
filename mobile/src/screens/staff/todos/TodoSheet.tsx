import { type Todo, todoFields } from '@shared/contracts/todos';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useCreateTodo, useDeleteTodo, useUpdateTodo } from '../../../api/todos';
import { DateField, FormSheet, SwitchField, TextField, useContractForm } from '../../../components/forms';
import { Button, confirm } from '../../../components/ui';

interface TodoSheetProps {
  clientId: string;
  todo: Todo | undefined;
  onClose: () => void;
}

export function TodoSheet({ clientId, todo, onClose }: TodoSheetProps): ReactElement {
  const create = useCreateTodo();
  const update = useUpdateTodo();
  const deleteTodo = useDeleteTodo();
  const form = useContractForm(todoFields, { text: todo?.text ?? '', dueDate: todo?.dueDate ?? '', done: todo?.done });

  async function remove({ id, text }: Todo): Promise<void> {
    if (!(await confirm({ title: 'Delete this to-do?', message: text, action: 'Delete', destructive: true }))) return;
    await deleteTodo({ params: { id } });
    onClose();
  }

  return (
    <FormSheet
      title={todo ? 'Edit to-do' : 'New to-do'}
      form={form}
      onClose={onClose}
      onSubmit={({ done, ...fields }) =>
        todo
          ? // The client may have ticked it since this opened, so an untouched switch is not sent.
            update({ params: { id: todo.id }, body: done === todo.done ? fields : { ...fields, done } })
          : create({ body: { ...fields, clientId } })
      }
    >
      <TextField form={form} name="text" label="What to do" />
      <DateField form={form} name="dueDate" label="Due date (optional)" clearable />
      {todo && <SwitchField form={form} name="done" label="Done" />}
      {todo && <Button needsNetwork variant="danger" icon={Trash} label="Delete to-do" onPress={() => remove(todo)} />}
    </FormSheet>
  );
}
