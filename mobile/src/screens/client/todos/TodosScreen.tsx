import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTodos, useUpdateTodo } from '../../../api/todos';
import { TodoRow, todoSections } from '../../../components/todos/TodoRow';
import { ListScreen } from '../../../components/ui';

export function TodosScreen(): ReactElement {
  const update = useUpdateTodo();
  return (
    <ListScreen
      title="To-dos"
      query={useTodos()}
      sections={todoSections}
      renderItem={(todo) => (
        <TodoRow
          todo={todo}
          needsNetwork
          role="checkbox"
          aria-checked={todo.done}
          chevron={false}
          onPress={() => update({ params: { id: todo.id }, body: { done: !todo.done } })}
        />
      )}
      empty={{
        icon: ListChecks,
        title: 'Nothing to do',
        message: 'Anything your advisor needs from you will appear here.',
      }}
    />
  );
}
