import { formatDateTime } from '@shared/format';
import Files from 'lucide-react-native/icons/files';
import { type ReactElement, useState } from 'react';
import { useFeedImports } from '../../../api/feeds';
import { describeCounts } from '../../../components/feeds/UploadsCard';
import { describeUpload } from '../../../components/feeds/wording';
import { ListRow, ListScreen } from '../../../components/ui';
import { UploadSheet } from './UploadSheet';

export function FeedImportsScreen(): ReactElement {
  const uploads = useFeedImports({ query: {} });
  const [openId, setOpenId] = useState<string>();
  const open = uploads.data?.items.find(({ importId }) => importId === openId);
  return (
    <>
      <ListScreen
        title="Past uploads"
        query={uploads}
        keyOf={({ importId }) => importId}
        renderItem={(upload) => (
          <ListRow
            title={describeUpload(upload)}
            subtitle={`${upload.fileName} · ${formatDateTime(upload.createdAt)}\n${describeCounts(upload)}`}
            onPress={() => setOpenId(upload.importId)}
          />
        )}
        empty={{
          icon: Files,
          title: 'No uploads yet',
          message: 'Each registrar’s file is listed here, and can be undone.',
        }}
      />
      {open && <UploadSheet upload={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
