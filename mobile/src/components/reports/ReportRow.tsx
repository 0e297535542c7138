import type { Report } from '@shared/contracts/reports';
import { inIndia } from '@shared/dates';
import { formatDate } from '@shared/format';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { ListRow, type ListSection } from '../ui';

export const reportSections = (reports: readonly Report[]): ListSection<Report>[] => [
  { title: 'Latest', items: reports.slice(0, 1) },
  { title: 'Past reports', items: reports.slice(1) },
];

export function ReportRow(props: { report: Report; isLatest: boolean; onPress: () => void }): ReactElement {
  const { report, isLatest, onPress } = props;
  return (
    <ListRow
      icon={FileText}
      tone={isLatest ? 'accent' : 'neutral'}
      title={report.title}
      subtitle={`To ${formatDate(report.periodEnd)} · Published ${formatDate(inIndia(report.publishedAt).date)}`}
      onPress={onPress}
    />
  );
}
