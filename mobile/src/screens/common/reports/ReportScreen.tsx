import { formatDate } from '@shared/format';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useReport, useReportFile } from '../../../api/reports';
import { PdfView } from '../../../components/reports/PdfView';
import { Button, EmptyState, QueryState, Row, Screen, Stack, Text } from '../../../components/ui';
import { printPdf } from '../../../lib/pdf/print';
import type { PdfFile } from '../../../lib/pdf/pdfCache';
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
          <QueryState query={file}>{(loaded) => <Pages key={loaded.uri} file={loaded} />}</QueryState>
        </>
      )}
    </Screen>
  );
}

function Pages({ file }: { file: PdfFile }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (!hasFailed) return <PdfView file={file} onError={() => setHasFailed(true)} />;
  return (
    <EmptyState
      icon={FileX}
      tone="loss"
      title="This PDF didn’t open"
      message="If it fails again while you are online, it is damaged or needs a password, and has to be published afresh."
      action={{ label: 'Retry', variant: 'secondary', onPress: () => setHasFailed(false) }}
    />
  );
}
