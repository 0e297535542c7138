import type { FeedImport } from '@shared/contracts/feeds';
import { formatDateTime, groupDigits } from '@shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUndoFeedImport } from '../../../api/feeds';
import { UploadStatus } from '../../../components/feeds/UploadsCard';
import { describeUpload } from '../../../components/feeds/wording';
import { Button, confirm, Divided, Sheet, Text, toast, ValueRow } from '../../../components/ui';

/** One upload in full, and its undo. */
export function UploadSheet({ upload, onClose }: { upload: FeedImport; onClose: () => void }): ReactElement {
  const { importId, fileName, status, uploadedBy, createdAt } = upload;
  const undoImport = useUndoFeedImport();
  const counts = {
    Rows: upload.rows,
    Stored: upload.added,
    'Already there': upload.duplicates,
    Waiting: upload.waiting,
    ...(upload.skipped > 0 && { 'Ignored, or moving nothing': upload.skipped }),
    ...(upload.ofOtherAdvisors > 0 && { 'Other advisors’, not stored': upload.ofOtherAdvisors }),
  };

  async function undo(): Promise<void> {
    const message = `${fileName} is taken back for every client, with its waiting rows and balances. A row that another file also has stays.`;
    if (!(await confirm({ title: 'Undo this upload?', message, action: 'Undo upload', destructive: true }))) return;
    await undoImport({ params: { id: importId } });
    onClose();
    toast('Upload undone');
  }

  return (
    <Sheet
      title={describeUpload(upload)}
      onClose={onClose}
      footer={
        <Button needsNetwork variant="danger" label="Undo this upload" disabled={status !== 'stored'} onPress={undo} />
      }
    >
      <Text color="muted">{`${fileName}\n${uploadedBy ?? 'The scheduled import'} · ${formatDateTime(createdAt)}`}</Text>
      <UploadStatus upload={upload} />
      <View>
        <Divided>
          {Object.entries(counts).map(([label, count]) => (
            <ValueRow key={label} label={label} value={groupDigits(count)} />
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}
