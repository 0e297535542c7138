import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { confirmDelete } from '../../lib/confirm';
import { Button } from '../ui/Button';

export interface Removal {
  label: string;
  question: string;
  message?: string;
  run: () => Promise<unknown>;
}

interface DeleteButtonProps extends Removal {
  onRemoved: () => void;
  small?: boolean;
}

/** Asks for confirmation before it deletes. */
export function DeleteButton({ question, message, run, onRemoved, ...button }: DeleteButtonProps): ReactElement {
  async function remove(): Promise<void> {
    if (!(await confirmDelete(question, message))) return;
    await run();
    onRemoved();
  }
  return <Button {...button} needsNetwork variant="danger" icon={Trash} onPress={remove} />;
}
