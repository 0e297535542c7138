import FileText from 'lucide-react-native/icons/file-text';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useReports } from '../../../api/reports';
import { ReportRow, reportSections } from '../../../components/reports/ReportRow';
import { Button, ListScreen } from '../../../components/ui';
import { useNav } from '../../../navigation';
import { ForClient } from '../accounts/ForClient';

export function ClientReportsScreen({ clientId }: { clientId: string }): ReactElement {
  const nav = useNav();
  const reports = useReports({ query: { clientId } });
  return (
    <ListScreen
      title="Reports"
      header={<ForClient clientId={clientId} />}
      query={reports}
      sections={reportSections}
      renderItem={(report) => (
        <ReportRow
          report={report}
          isLatest={report === reports.data?.items[0]}
          onPress={() => nav.go('ClientReport', { clientId, id: report.id })}
        />
      )}
      empty={{ icon: FileText, title: 'No reports yet', message: 'Upload a PDF for the client to read and print.' }}
      footer={
        <Button needsNetwork icon={Upload} label="New report" onPress={() => nav.go('NewReport', { clientId })} />
      }
    />
  );
}
