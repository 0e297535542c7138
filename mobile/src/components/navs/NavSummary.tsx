import type { NavImport } from '@shared/contracts/navs';
import { formatDate } from '@shared/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Text } from '../ui';
import { FileCard } from '../uploads/FileCard';
import { Tally } from '../uploads/Tally';

export function NavSummary({ fileName, summary }: { fileName: string; summary: NavImport }): ReactElement {
  const { stored, skipped, schemes, firstDate, lastDate } = summary;
  const dates = [...new Set([firstDate, lastDate])].flatMap((date) => (date ? formatDate(date) : []));
  return (
    <FileCard
      icon={Check}
      tone="gain"
      title={`${fileName} is loaded`}
      subtitle={dates.join(' to ') || 'It has no NAVs'}
    >
      <Tally
        counts={[
          { label: 'NAVs stored', count: stored, color: 'gain' },
          { label: 'Rows skipped', count: skipped },
          { label: schemes === 1 ? 'Scheme' : 'Schemes', count: schemes },
        ]}
      />
      {skipped > 0 && (
        <Text variant="caption" color="muted">
          A row is skipped when its NAV is N.A. or 0, or when a later row is for the same day.
        </Text>
      )}
    </FileCard>
  );
}
