import type { NavStatus } from '@shared/contracts/navs';
import { formatCount, formatDate } from '@shared/format';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Target from 'lucide-react-native/icons/target';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useNavStatus } from '../../../api/navs';
import { PickerSheet } from '../../../components/forms';
import { FileCard } from '../../../components/uploads/FileCard';
import { NavSummary } from '../../../components/navs/NavSummary';
import { SchemesToMend } from '../../../components/navs/SchemesToMend';
import { RefusalNotice, UploadProgress } from '../../../components/uploads/UploadState';
import { Button, Card, ListRow, Screen, Text } from '../../../components/ui';
import { useNav } from '../../../routing';
import { HistoryGaps } from './HistoryGaps';
import { useNavUpload } from './useNavUpload';
import { useSchemeSearch } from './useSchemeSearch';

const statusLine = ({ schemes, latestDate }: NavStatus): string =>
  schemes === 0
    ? 'No schemes yet. Start with AMFI’s daily file, NAVAll.txt from amfiindia.com.'
    : `${formatCount(schemes, 'scheme')}${latestDate ? ` · AMFI’s file up to ${formatDate(latestDate)}` : ''}`;

export function NavsScreen(): ReactElement {
  const nav = useNav();
  const { step, progress, pick, sendFor, cancel } = useNavUpload();
  const search = useSchemeSearch();

  return (
    <Screen title="Market data" query={useNavStatus()}>
      {(status) => (
        <>
          <FileCard icon={ChartLine} title="NAVs" subtitle={statusLine(status)}>
            <Text color="muted">
              Upload AMFI’s daily or history report, or one scheme’s dates and NAVs, of up to 50 MB. Every client’s
              funds are valued from them.
            </Text>
            {progress !== null && <UploadProgress progress={progress} />}
            {step.name === 'refused' && <RefusalNotice fileName={step.fileName} message={step.message} />}
            <Button needsNetwork icon={Upload} label="Upload NAV file" disabled={progress !== null} onPress={pick} />
          </FileCard>
          {step.name === 'loaded' && <NavSummary fileName={step.fileName} summary={step.summary} />}
          {step.name === 'needsScheme' && (
            <PickerSheet
              {...search}
              title="Which scheme are these NAVs for?"
              onPick={({ scheme }) => sendFor(step.file, scheme)}
              onClose={cancel}
            />
          )}
          <Card layout="rows">
            <ListRow
              icon={ArrowLeftRight}
              tone="info"
              title="FX rates"
              subtitle="What foreign currency holdings are worth"
              onPress={() => nav.go('FxRates')}
            />
            <ListRow
              icon={Target}
              tone="gain"
              title="Benchmark"
              subtitle="The scheme that portfolios are compared with"
              onPress={() => nav.go('Benchmark')}
            />
            <ListRow
              icon={ScrollText}
              tone="neutral"
              title="Audit log"
              subtitle="Who loaded or corrected which prices, and when"
              onPress={() => nav.go('RatesLog')}
            />
          </Card>
          <SchemesToMend
            title="Held, with no NAV for 7 days"
            schemes={status.staleSchemes}
            faultOf={({ navDate }) => (navDate ? `Last NAV on ${formatDate(navDate)}` : 'No NAV yet')}
          />
          {nav.has('Workspace') && <HistoryGaps />}
        </>
      )}
    </Screen>
  );
}
