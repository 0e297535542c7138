import { formatDate } from '@shared/format';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReport, useReportFile } from '../../../api/reports';
import { PdfPages } from '../../../components/reports/PdfPages';
import { Button, QueryState, Row, Screen, Stack, Text } from '../../../components/ui';
import { printPdf } from '../../../lib/pdf/print';
import { useNav } from '../../../routing';

/** With a `clientId`, the advisor's view of that client's report. */
export function ReportScreen({ id, clientId }: { id: string; clientId?: string }): ReactElement {
  const nav = useNav();
  const report = useReport(id, clientId);
  const file = useReportFile(report.data);
  const pdf = file.data;

  return (
    <Screen
      title="Report"
      query={report}
      // A phone's PDF view scrolls and zooms by itself.
      scroll={Platform.OS === 'web'}
      footer={() => (
        <Row>
          {clientId !== undefined && (
            <Button
              grow
              needsNetwork
              variant="secondary"
              label="Edit"
              onPress={() => nav.go('EditReport', { clientId, id })}
            />
          )}
          <Button grow icon={Printer} label="Print" disabled={!pdf} onPress={() => pdf && printPdf(pdf)} />
        </Row>
      )}
    >
      {({ title, periodEnd }) => (
        <>
          <Stack gap="none">
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" color="muted">{`For the period to ${formatDate(periodEnd)}`}</Text>
          </Stack>
          <QueryState query={file}>{(loaded) => <PdfPages key={loaded.uri} file={loaded} />}</QueryState>
        </>
      )}
    </Screen>
  );
}
