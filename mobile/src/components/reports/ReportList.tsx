import type { Report } from '@shared/contracts/reports';
import { formatDate, formatDayOf } from '@shared/format';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';
import type { Query } from '../../lib/query';
import { ListRow, ListScreen } from '../ui';

interface ReportListProps {
  query: Query<{ items: Report[] }>;
  whenEmpty: string;
  onOpen: (id: string) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

export function ReportList({ whenEmpty, onOpen, ...list }: ReportListProps): ReactElement {
  const latest = list.query.data?.items[0];
  return (
    <ListScreen
      {...list}
      title="Reports"
      sections={(reports) => [
        { title: 'Latest', items: reports.slice(0, 1) },
        { title: 'Past reports', items: reports.slice(1) },
      ]}
      renderItem={({ id, title, periodEnd, publishedAt }) => (
        <ListRow
          icon={FileText}
          tone={id === latest?.id ? 'accent' : 'neutral'}
          title={title}
          subtitle={`For the period to ${formatDate(periodEnd)}\nPublished ${formatDayOf(publishedAt)}`}
          onPress={() => onOpen(id)}
        />
      )}
      empty={{ icon: FileText, title: 'No reports yet', message: whenEmpty }}
    />
  );
}
