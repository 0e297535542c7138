import type { Todo } from '@shared/contracts/todos';
import { today } from '@shared/dates';
import { formatDate } from '@shared/format';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactElement } from 'react';
import { Icon, ListRow, type ListSection, Text } from '../ui';

export const todoSections = (todos: readonly Todo[]): ListSection<Todo>[] => [
  { title: 'To do', items: todos.filter(({ done }) => !done) },
  { title: 'Done', items: todos.filter(({ done }) => done) },
];

type TodoRowProps = { todo: Todo } & Omit<ComponentProps<typeof ListRow>, 'title'>;

export function TodoRow({ todo: { text, dueDate, done }, ...row }: TodoRowProps): ReactElement {
  const isOverdue = !done && dueDate !== null && dueDate < today();
  return (
    <ListRow
      leading={<Icon icon={done ? CircleCheck : Circle} size={24} strokeWidth={1.7} color={done ? 'gain' : 'muted'} />}
      wholeTitle
      title={text}
      titleColor={done ? 'muted' : 'text'}
      subtitle={
        dueDate && (
          <Text variant="caption" color={isOverdue ? 'loss' : 'muted'}>
            {`${isOverdue ? 'Overdue since' : 'Due'} ${formatDate(dueDate)}`}
          </Text>
        )
      }
      {...row}
    />
  );
}
