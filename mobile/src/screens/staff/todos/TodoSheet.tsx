import { type Todo, todoFields } from '@shared/contracts/todos';
import type { ReactElement } from 'react';
import { useCreateTodo, useDeleteTodo, useUpdateTodo } from '../../../api/todos';
import { DateField, FormSheet, SwitchField, TextField, useContractForm } from '../../../components/forms';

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

  return (
    <FormSheet
      title={todo ? 'Edit to-do' : 'New to-do'}
      form={form}
      record={todo}
      onClose={onClose}
      remove={
        todo && {
          label: 'Delete to-do',
          question: 'Delete this to-do?',
          message: todo.text,
          run: () => deleteTodo({ params: { id: todo.id } }),
        }
      }
      onSubmit={(fields, edit) =>
        todo ? update({ params: { id: todo.id }, ...edit }) : create({ body: { ...fields, clientId } })
      }
    >
      <TextField form={form} name="text" label="What to do" />
      <DateField form={form} name="dueDate" label="Due date (optional)" clearable />
      {todo && <SwitchField form={form} name="done" label="Done" />}
    </FormSheet>
  );
}
