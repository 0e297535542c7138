import {
  COLUMN_NAMES,
  type RowCells,
  rowCells,
  type RowCorrection,
  STAFF_MEANINGS,
} from '@shared/contracts/statement-reading';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet, PickerField, TextField, useContractForm } from '../forms';
import { Button, Text } from '../ui';
import { WORDING_OPTIONS } from './meanings';

const fields = rowCells.extend({ meaning: z.enum(['', ...STAFF_MEANINGS]) });
const MEANING_OPTIONS = [{ value: '', label: 'As the file says' }, ...WORDING_OPTIONS];

interface CorrectionSheetProps {
  row: number;
  /** The row as it was last read. */
  cells: RowCells;
  entered: RowCorrection | undefined;
  /** Passing undefined goes back to the file's row. */
  onSave: (correction: RowCorrection | undefined) => Promise<void>;
  onClose: () => void;
}

export function CorrectionSheet({ row, cells, entered, onSave, onClose }: CorrectionSheetProps): ReactElement {
  const form = useContractForm(fields, { ...cells, meaning: entered?.meaning ?? '' });
  const columns = rowCells.keyof().options.filter((column) => cells[column] !== undefined);
  function save({ meaning, ...typed }: z.infer<typeof fields>): Promise<void> {
    // A long name is shown cut short, so only what was changed replaces the file's.
    const changed = columns
      .filter((column) => typed[column] !== cells[column])
      .map((column) => [column, typed[column]]);
    return onSave({ cells: { ...entered?.cells, ...Object.fromEntries(changed) }, meaning: meaning || undefined });
  }
  const restore = (): Promise<void> => onSave(undefined).then(onClose);

  return (
    <FormSheet title={`Row ${row}`} form={form} submitLabel="Use this row" onSubmit={save} onClose={onClose}>
      <Text color="muted">Say what the row should be. This changes the import, and leaves your file as it is.</Text>
      <PickerField form={form} name="meaning" label="What happened" options={MEANING_OPTIONS} />
      {columns.map((column) => (
        <TextField key={column} form={form} name={column} label={COLUMN_NAMES[column]} autoCorrect={false} />
      ))}
      {entered && <Button needsNetwork variant="secondary" label="Go back to the file’s row" onPress={restore} />}
    </FormSheet>
  );
}
