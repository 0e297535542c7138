import type { StatementImport } from '@shared/contracts/statements';
import { formatCount, formatDateTime } from '@shared/format';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useUndoImport } from '../../../api/statements';
import { Button, Card, confirm, ListRow, Section, toast } from '../../../components/ui';

export const rowsInFunds = (rows: number, funds: number): string =>
  rows === 0 ? 'Corrections only' : `${formatCount(rows, 'row')} in ${formatCount(funds, 'fund')}`;

export function PastImports({ imports, onUndone }: { imports: StatementImport[]; onUndone: () => void }): ReactElement {
  const undoImport = useUndoImport();

  async function undo({ id, fileName }: StatementImport): Promise<void> {
    const message = `All that ${fileName} added or corrected is taken back, with the holdings that it created.`;
    if (!(await confirm({ title: 'Undo this import?', message, action: 'Undo import', destructive: true }))) return;
    await undoImport({ params: { id } });
    onUndone();
    toast('Import undone');
  }

  return (
    <Section title="Past imports">
      <Card layout="rows">
        {imports.map((past) => (
          <ListRow
            key={past.id}
            icon={FileSpreadsheet}
            tone="neutral"
            title={past.fileName}
            subtitle={`${rowsInFunds(past.added, past.funds)} · ${formatDateTime(past.createdAt)}`}
            action={
              <Button
                small
                needsNetwork
                variant="secondary"
                label="Undo"
                aria-label={`Undo ${past.fileName}`}
                onPress={() => undo(past)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
