import { formatCount } from '@shared/format';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { PasswordSheet } from '../../../components/statements/PasswordSheet';
import { Card, Notice, Stack, Text } from '../../../components/ui';
import { UploadProgress } from '../../../components/uploads/UploadState';
import type { FeedUpload, Setback } from './useFeedUpload';

function SetbackNotice({ setback, upload }: { setback: Setback; upload: FeedUpload }): ReactElement {
  const { file, cause, message } = setback;
  if (cause === 'locked') {
    return (
      <Notice
        icon={LockKeyhole}
        action={{ label: 'Enter password', needsNetwork: true, onPress: () => upload.ask(file) }}
      >
        {`${file.name} is not read yet. It needs its password.`}
      </Notice>
    );
  }
  const action =
    cause === 'unsent'
      ? { label: 'Send again', needsNetwork: true, onPress: () => upload.resend(file) }
      : { label: 'Dismiss', onPress: () => upload.dismiss(file) };
  return (
    <Notice role="alert" tone="loss" icon={CircleAlert} action={action}>
      {`${file.name} ${cause === 'unsent' ? 'may not have arrived' : 'was not used'}. ${message}`}
    </Notice>
  );
}

/** The file on its way, and those that were not taken. */
export function UploadNotices({ upload }: { upload: FeedUpload }): ReactElement {
  const { sending, setbacks, asking } = upload;
  return (
    <>
      {sending && (
        <Card>
          <Stack gap="sm">
            <Text variant="strong">
              {sending.queued > 0
                ? `${sending.file.name}, then ${formatCount(sending.queued, 'more file')}`
                : sending.file.name}
            </Text>
            <UploadProgress progress={sending.progress} />
          </Stack>
        </Card>
      )}
      {setbacks.map((setback) => (
        <SetbackNotice key={setback.file.uri} setback={setback} upload={upload} />
      ))}
      {asking && (
        <PasswordSheet
          key={asking.uri}
          fileName={asking.name}
          onOpen={(password) => upload.unlock(asking, password)}
          onClose={() => upload.ask(null)}
        />
      )}
    </>
  );
}
