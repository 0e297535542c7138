import type { Todo } from '@shared/contracts/todos';
import { type ReactElement, useState } from 'react';
import { useIsOnline } from '../../store/hooks';
import { TodoRow } from './TodoRow';

interface TickableTodoRowProps {
  todo: Todo;
  onTick: (done: boolean) => Promise<unknown>;
}

/** Shows a tick at once, and takes it back if it is not saved. */
export function TickableTodoRow({ todo, onTick }: TickableTodoRowProps): ReactElement {
  const isOnline = useIsOnline();
  const [ticked, setTicked] = useState<boolean>();
  if (ticked === todo.done) setTicked(undefined);
  const done = ticked ?? todo.done;

  async function toggle(): Promise<void> {
    setTicked(!done);
    try {
      await onTick(!done);
    } catch (error) {
      setTicked(ticked);
      throw error;
    }
  }

  return (
    <TodoRow
      todo={{ ...todo, done }}
      role="checkbox"
      aria-checked={done}
      chevron={false}
      // Offline the row is plain text, since a disabled one would be too faint to read.
      onPress={isOnline ? toggle : undefined}
    />
  );
}
