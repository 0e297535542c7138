import type { Action, BoardView } from '@shared/contracts/actions';
import { today } from '@shared/dates';
import { useExportBoard } from '../../../api/actions';

/** Saves a view as a CSV file: all its rows, loaded or not, or only those given. */
export function useExport(view: BoardView): (actions?: readonly Action[]) => Promise<void> {
  const save = useExportBoard();
  return (actions) => save(`Actions ${today()}.csv`, { body: { ...view, ids: actions?.map(({ id }) => id) } });
}
