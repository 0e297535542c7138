import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useReports } from '../../../api/reports';
import { ReportList } from '../../../components/reports/ReportList';
import { Button, Stack } from '../../../components/ui';
import { useNav } from '../../../routing';
import { ForClient } from '../clients/ForClient';

export function ClientReportsScreen({ clientId }: { clientId: string }): ReactElement {
  const nav = useNav();
  return (
    <ReportList
      header={<ForClient clientId={clientId} />}
      query={useReports({ query: { clientId } })}
      whenEmpty="Publish a portfolio review, or upload a PDF of your own."
      onOpen={(id) => nav.go('ClientReport', { clientId, id })}
      footer={
        <Stack gap="sm">
          <Button
            needsNetwork
            variant="secondary"
            icon={Upload}
            label="New report"
            onPress={() => nav.go('NewReport', { clientId })}
          />
          <Button
            needsNetwork
            icon={FileChartLine}
            label="New review"
            onPress={() => nav.go('NewReview', { clientId })}
          />
        </Stack>
      }
    />
  );
}
