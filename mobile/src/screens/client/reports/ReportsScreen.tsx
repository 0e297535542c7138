import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useReports } from '../../../api/reports';
import { ReportRow, reportSections } from '../../../components/reports/ReportRow';
import { ListScreen } from '../../../components/ui';
import { useNav } from '../../../navigation';

export function ReportsScreen(): ReactElement {
  const nav = useNav();
  const reports = useReports();
  return (
    <ListScreen
      title="Reports"
      query={reports}
      sections={reportSections}
      renderItem={(report) => (
        <ReportRow
          report={report}
          isLatest={report === reports.data?.items[0]}
          onPress={() => nav.go('Report', { id: report.id })}
        />
      )}
      empty={{ icon: FileText, title: 'No reports yet', message: 'Your advisor’s planning reports will appear here.' }}
    />
  );
}
