import {
  COLUMN_NAMES,
  type ColumnPositions,
  STATEMENT_COLUMNS,
  type StatementReading,
} from '@shared/contracts/statement-reading';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet, PickerField, useContractForm } from '../forms';
import { Text } from '../ui';

const NONE = { value: '', label: 'Not in this file' };
const places = z.record(z.string(), z.string());

interface ColumnsSheetProps {
  reading: StatementReading;
  onSave: (columns: ColumnPositions) => Promise<void>;
  onClose: () => void;
}

/** Staff say which of the file's columns holds each thing. */
export function ColumnsSheet({ reading, onSave, onClose }: ColumnsSheetProps): ReactElement {
  const { header, columns } = reading;
  const form = useContractForm(
    places,
    Object.fromEntries(STATEMENT_COLUMNS.map((it) => [it, String(columns[it] ?? '')])),
  );
  const options = header.map(({ title, sample }, at) => ({
    value: String(at),
    label: title || 'No title',
    detail: `Column ${at + 1}${sample && ` · ${sample}`}`,
  }));
  const save = (chosen: Record<string, string>): Promise<void> =>
    onSave(Object.fromEntries(Object.entries(chosen).flatMap(([column, at]) => (at ? [[column, Number(at)]] : []))));

  return (
    <FormSheet title="Columns" form={form} submitLabel="Use these columns" onSubmit={save} onClose={onClose}>
      <Text color="muted">
        A statement needs a date, the scheme, the transaction type, units, and a NAV or an amount. Once it is imported,
        files with the same titles are read this way.
      </Text>
      {STATEMENT_COLUMNS.map((column) => (
        <PickerField key={column} form={form} name={column} label={COLUMN_NAMES[column]} options={[NONE, ...options]} />
      ))}
    </FormSheet>
  );
}
