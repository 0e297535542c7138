import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Notice, ProgressBar, Stack, Text } from '../ui';

/** The share of the bar that sending takes. The rest is the server's reading. */
const SENDING_SHARE = 0.85;

export function UploadProgress({ progress }: { progress: number }): ReactElement {
  return (
    <Stack gap="sm" role="status">
      <ProgressBar label="Upload" value={Math.max(0.04, progress * SENDING_SHARE)} />
      <Text variant="caption" color="muted">
        {progress < 1 ? `Sending the file, ${Math.round(progress * 100)}%` : 'Reading the file'}
      </Text>
    </Stack>
  );
}

export interface Refusal {
  fileName: string;
  message: string;
}

export function RefusalNotice({ fileName, message }: Refusal): ReactElement {
  return (
    <Notice role="alert" tone="loss" icon={CircleAlert}>
      {`${fileName} was not used. ${message}`}
    </Notice>
  );
}
