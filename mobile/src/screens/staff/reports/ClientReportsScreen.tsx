import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useReports } from '../../../api/reports';
import { ReportList } from '../../../components/reports/ReportList';
import { Button } from '../../../components/ui';
import { useNav } from '../../../routing';
import { ForClient } from '../clients/ForClient';

export function ClientReportsScreen({ clientId }: { clientId: string }): ReactElement {
  const nav = useNav();
  return (
    <ReportList
      header={<ForClient clientId={clientId} />}
      query={useReports({ query: { clientId } })}
      whenEmpty="Upload a PDF for the client to read and print."
      onOpen={(id) => nav.go('ClientReport', { clientId, id })}
      footer={
        <Button needsNetwork icon={Upload} label="New report" onPress={() => nav.go('NewReport', { clientId })} />
      }
    />
  );
}
