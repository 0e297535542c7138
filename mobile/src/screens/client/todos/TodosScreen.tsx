import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTodos, useUpdateTodo } from '../../../api/todos';
import { TickableTodoRow } from '../../../components/todos/TickableTodoRow';
import { todoSections } from '../../../components/todos/TodoRow';
import { ListScreen } from '../../../components/ui';

export function TodosScreen(): ReactElement {
  const update = useUpdateTodo();
  return (
    <ListScreen
      title="To-dos"
      query={useTodos()}
      sections={todoSections}
      renderItem={(todo) => (
        <TickableTodoRow todo={todo} onTick={(done) => update({ params: { id: todo.id }, body: { done } })} />
      )}
      empty={{
        icon: ListChecks,
        title: 'Nothing to do',
        message: 'Anything your advisor needs from you will appear here.',
      }}
    />
  );
}
