import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTodos, useUpdateTodo } from '../../../api/todos';
import { TodoRow, todoSections } from '../../../components/todos/TodoRow';
import { ListScreen } from '../../../components/ui';
import { useIsOnline } from '../../../store/hooks';

export function TodosScreen(): ReactElement {
  const isOnline = useIsOnline();
  const update = useUpdateTodo();
  return (
    <ListScreen
      title="To-dos"
      query={useTodos()}
      sections={todoSections}
      renderItem={(todo) => (
        <TodoRow
          todo={todo}
          role="checkbox"
          aria-checked={todo.done}
          chevron={false}
          // Offline the row is plain text, since a disabled one would be too faint to read.
          onPress={isOnline ? () => update({ params: { id: todo.id }, body: { done: !todo.done } }) : undefined}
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
