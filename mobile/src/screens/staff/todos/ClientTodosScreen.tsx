import type { Todo } from '@shared/contracts/todos';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTodos } from '../../../api/todos';
import { TodoRow, todoSections } from '../../../components/todos/TodoRow';
import { Button, ListScreen } from '../../../components/ui';
import { ForClient } from '../clients/ForClient';
import { TodoSheet } from './TodoSheet';

export function ClientTodosScreen({ clientId }: { clientId: string }): ReactElement {
  const [editing, setEditing] = useState<{ todo?: Todo }>();
  return (
    <>
      <ListScreen
        title="To-dos"
        header={<ForClient clientId={clientId} />}
        query={useTodos({ query: { clientId } })}
        sections={todoSections}
        renderItem={(todo) => <TodoRow todo={todo} onPress={() => setEditing({ todo })} />}
        empty={{ icon: ListChecks, title: 'No to-dos yet', message: 'Add what you need the client to do.' }}
        footer={<Button needsNetwork icon={Plus} label="New to-do" onPress={() => setEditing({})} />}
      />
      {editing && <TodoSheet clientId={clientId} todo={editing.todo} onClose={() => setEditing(undefined)} />}
    </>
  );
}
