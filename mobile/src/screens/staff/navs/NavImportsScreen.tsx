import type { PastNavImport } from '@shared/contracts/navs';
import { formatCount, formatDateTime, groupDigits } from '@shared/format';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useNavImports, useUndoNavImport } from '../../../api/navs';
import { describeDates } from '../../../components/navs/NavSummary';
import { Button, confirm, ListRow, ListScreen, Pill, toast } from '../../../components/ui';

function describeUpload(upload: PastNavImport): string {
  const { schemeName, schemes, stored, corrected, uploaderName, createdAt } = upload;
  const navs = formatCount(stored, 'NAV') + (corrected > 0 ? `, ${groupDigits(corrected)} replaced` : '');
  return [
    schemeName ?? formatCount(schemes, 'scheme'),
    stored > 0 ? `${navs} · ${describeDates([upload])}` : 'No NAVs',
    [uploaderName, formatDateTime(createdAt)].filter(Boolean).join(' · '),
  ].join('\n');
}

export function NavImportsScreen(): ReactElement {
  const undoImport = useUndoNavImport();

  async function undo({ id, fileName, stored }: PastNavImport): Promise<void> {
    const message = `${fileName} is taken back for every client, with its ${formatCount(stored, 'NAV')}. What it replaced comes back, and what another upload also has stays.`;
    if (!(await confirm({ title: 'Undo this upload?', message, action: 'Undo upload', destructive: true }))) return;
    await undoImport({ params: { id } });
    toast('Upload undone');
  }

  return (
    <ListScreen
      title="Past NAV uploads"
      query={useNavImports({ query: {} })}
      renderItem={(upload) => (
        <ListRow
          wholeTitle
          title={upload.fileName}
          titleColor={upload.undoneAt ? 'muted' : undefined}
          subtitle={describeUpload(upload)}
          action={
            upload.undoneAt ? (
              <Pill label="Undone" />
            ) : (
              <Button
                small
                needsNetwork
                variant="secondary"
                label="Undo"
                aria-label={`Undo ${upload.fileName} of ${formatDateTime(upload.createdAt)}`}
                onPress={() => undo(upload)}
              />
            )
          }
        />
      )}
      empty={{
        icon: FileSpreadsheet,
        title: 'No uploads yet',
        message: 'Each NAV file that you upload under Market data is listed here, and can be undone.',
      }}
    />
  );
}
