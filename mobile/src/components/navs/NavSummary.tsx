import type { NavImport } from '@shared/contracts/navs';
import { formatCount, formatDate } from '@shared/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Text } from '../ui';
import { FileCard } from '../uploads/FileCard';
import { Tally } from '../uploads/Tally';

type Dated = Pick<NavImport, 'firstDate' | 'lastDate'>;

/** The first and last day that some uploads cover. */
export function describeDates(uploads: readonly Dated[]): string {
  const dates = uploads
    .flatMap(({ firstDate, lastDate }) => (firstDate && lastDate ? [firstDate, lastDate] : []))
    .sort();
  const ends = new Set([...dates.slice(0, 1), ...dates.slice(-1)]);
  return [...ends].map(formatDate).join(' to ') || 'No NAVs';
}

export function NavSummary({ files }: { files: readonly { fileName: string; summary: NavImport }[] }): ReactElement {
  const summaries = files.map(({ summary }) => summary);
  const total = (count: 'stored' | 'corrected' | 'skipped' | 'tooFarAhead' | 'schemes'): number =>
    summaries.reduce((sum, summary) => sum + summary[count], 0);
  const isOne = files.length === 1;
  return (
    <FileCard
      icon={Check}
      tone="gain"
      title={isOne ? `${files[0]?.fileName} is loaded` : `${files.length} files are loaded`}
      subtitle={describeDates(summaries) + (isOne ? ` · ${formatCount(total('schemes'), 'scheme')}` : '')}
    >
      <Tally
        counts={[
          { label: 'NAVs stored', count: total('stored'), color: 'gain' },
          { label: 'NAVs replaced', count: total('corrected'), color: 'accent' },
          { label: 'Rows skipped', count: total('skipped') },
        ]}
      />
      {total('tooFarAhead') > 0 && (
        <Text variant="caption" color="loss">
          {`Skipped for a date over 7 days from now: ${formatCount(total('tooFarAhead'), 'row')}.`}
        </Text>
      )}
      {total('skipped') > total('tooFarAhead') && (
        <Text variant="caption" color="muted">
          A row is skipped when its NAV is N.A. or 0, or when a later row is for the same day.
        </Text>
      )}
    </FileCard>
  );
}
