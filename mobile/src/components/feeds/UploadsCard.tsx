import { type FeedImport, REPORT_CONTENTS } from '@shared/contracts/feeds';
import { groupDigits, NO_FIGURE } from '@shared/format';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { Card, Icon, Row, Stack, Text, Touchable } from '../ui';
import { WorkProgress } from '../uploads/WorkProgress';
import { useHasColumns, useRowStyles } from './layout';
import { describeUpload } from './wording';

const COUNTS = [
  { key: 'rows', title: 'Rows', width: 58 },
  { key: 'added', title: 'Stored', width: 58 },
  { key: 'duplicates', title: 'Already there', width: 88 },
  { key: 'waiting', title: 'Waiting', width: 58 },
] as const;
type CountKey = (typeof COUNTS)[number]['key'];
type Counts = Record<CountKey, number | null>;

function countsOf(upload: FeedImport): Counts {
  const hasTrades = upload.reports.some(({ name }) => REPORT_CONTENTS[name] === 'transactions');
  return { ...upload, duplicates: hasTrades || upload.duplicates > 0 ? upload.duplicates : null };
}

export const describeCounts = (counts: Counts): string =>
  COUNTS.flatMap(({ key, title }) =>
    counts[key] === null ? [] : `${groupDigits(counts[key])} ${title.toLowerCase()}`,
  ).join(' · ');

function CountCells({ counts, isTotal }: { counts: Counts; isTotal?: boolean }): ReactElement[] {
  return COUNTS.map(({ key, title, width }) => {
    const count = counts[key];
    const isQuiet = count === null || (key === 'rows' && !isTotal);
    return (
      <Text
        key={key}
        aria-label={count === null ? undefined : `${groupDigits(count)} ${title.toLowerCase()}`}
        tabular
        variant="label"
        align="right"
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal && key === 'waiting' && count ? 'accent' : isQuiet ? 'muted' : 'text'}
        style={{ width }}
      >
        {count === null ? NO_FIGURE : groupDigits(count)}
      </Text>
    );
  });
}

export function UploadStatus({ upload: { status, rows, pending } }: { upload: FeedImport }): ReactElement | null {
  if (status === 'stored') return null;
  if (status === 'storing') return <WorkProgress label="Rows stored" done={rows - pending} total={rows} />;
  return <WorkProgress label={status === 'reading' ? 'Reading the file' : 'Undoing'} done={0} total={0} />;
}

function UploadRow(props: { upload: FeedImport; isFirst: boolean; onPress: () => void }): ReactElement {
  const { upload, isFirst, onPress } = props;
  const styles = useRowStyles();
  const hasColumns = useHasColumns();
  const [title, counts, isStored] = [describeUpload(upload), countsOf(upload), upload.status === 'stored'];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, !hasColumns && styles.stacked, !hasColumns && isFirst && styles.first]}
    >
      <Row gap="md">
        <Icon icon={isStored ? FileCheck : FileClock} color={isStored ? 'gain' : 'accent'} />
        <Stack grow gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="muted">
            {upload.fileName}
          </Text>
          {!hasColumns && isStored && (
            <Text variant="caption" tabular>
              {describeCounts(counts)}
            </Text>
          )}
          <UploadStatus upload={upload} />
        </Stack>
        {hasColumns && <CountCells counts={counts} />}
      </Row>
    </Touchable>
  );
}

interface UploadsCardProps {
  uploads: readonly FeedImport[];
  onOpen: (upload: FeedImport) => void;
}

/** What became of each file's rows. */
export function UploadsCard({ uploads, onOpen }: UploadsCardProps): ReactElement {
  const styles = useRowStyles();
  const hasColumns = useHasColumns();
  const totalOf = (key: CountKey): number => uploads.reduce((total, upload) => total + upload[key], 0);
  const totals = Object.fromEntries(COUNTS.map(({ key }) => [key, totalOf(key)])) as Counts;
  return (
    <Card layout="bare" style={{ flexGrow: 1 }}>
      {hasColumns && (
        <Row aria-hidden gap="md" style={styles.heading}>
          <Text variant="caption" weight="medium" color="muted" style={{ flex: 1 }}>
            File
          </Text>
          {COUNTS.map(({ title, width }) => (
            <Text key={title} variant="caption" weight="medium" color="muted" align="right" style={{ width }}>
              {title}
            </Text>
          ))}
        </Row>
      )}
      {uploads.map((upload, at) => (
        <UploadRow key={upload.importId} upload={upload} isFirst={at === 0} onPress={() => onOpen(upload)} />
      ))}
      {uploads.length > 1 && (
        <View role="group" aria-label={`All files: ${describeCounts(totals)}`} style={styles.row}>
          <Row gap="md" wrap={!hasColumns} style={{ minHeight: TOUCH_TARGET - 16, rowGap: 0 }}>
            <Text variant="label" weight="semibold" style={{ flexGrow: 1 }}>
              All files
            </Text>
            {hasColumns ? (
              <CountCells isTotal counts={totals} />
            ) : (
              <Text variant="caption" tabular>
                {describeCounts(totals)}
              </Text>
            )}
          </Row>
        </View>
      )}
    </Card>
  );
}
