import { groupDigits } from '@shared/format';
import type { ReactElement } from 'react';
import type { BatchProgress } from '../../hooks/useBatches';
import { ProgressBar, Stack, Text } from '../ui';

/** `label` says what is counted, as in "Rows stored". */
export function WorkProgress({ label, done, total }: BatchProgress & { label: string }): ReactElement {
  return (
    <Stack gap="xs" role="status">
      <ProgressBar label={label} value={Math.max(0.04, total > 0 ? done / total : 0)} />
      <Text variant="caption" color="muted" tabular>
        {total > 0 ? `${label}: ${groupDigits(done)} of ${groupDigits(total)}` : label}
      </Text>
    </Stack>
  );
}
