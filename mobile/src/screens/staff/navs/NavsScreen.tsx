import { formatDate } from '@shared/format';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Target from 'lucide-react-native/icons/target';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useNavStatus } from '../../../api/navs';
import { PickerSheet } from '../../../components/forms';
import { SchemesToMend } from '../../../components/navs/SchemesToMend';
import { Card, ListRow, Screen } from '../../../components/ui';
import { useNav } from '../../../routing';
import { NavLeapsLink } from '../nav-doubts/NavLeapsLink';
import { HistoryGaps } from './HistoryGaps';
import { NavUploadCard } from './NavUploadCard';
import { useNavUpload } from './useNavUpload';
import { useSchemeSearch } from './useSchemeSearch';

export function NavsScreen(): ReactElement {
  const nav = useNav();
  const upload = useNavUpload();
  const [isSearching, setIsSearching] = useState(false);

  return (
    <Screen title="Market data" query={useNavStatus()}>
      {(status) => (
        <>
          <NavUploadCard status={status} upload={upload} />
          {isSearching && <SchemeLookUp onClose={() => setIsSearching(false)} />}
          <Card layout="rows">
            <ListRow
              icon={Search}
              tone="accent"
              title="Look up a scheme"
              subtitle="Its code, category and stored NAVs"
              onPress={() => setIsSearching(true)}
            />
            <ListRow
              icon={Undo2}
              tone="neutral"
              title="Past NAV uploads"
              subtitle="See or undo any upload"
              onPress={() => {
                // What was just loaded may be undone there.
                upload.forgetLoaded();
                nav.go('NavImports');
              }}
            />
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
          {nav.has('Workspace') && <NavLeapsLink />}
          {nav.has('Workspace') && <HistoryGaps />}
        </>
      )}
    </Screen>
  );
}

function SchemeLookUp({ onClose }: { onClose: () => void }): ReactElement {
  const nav = useNav();
  return (
    <PickerSheet
      {...useSchemeSearch()}
      title="Look up a scheme"
      onPick={({ value }) => nav.go('Scheme', { schemeCode: value })}
      onClose={onClose}
    />
  );
}
