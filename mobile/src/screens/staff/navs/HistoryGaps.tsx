/** A daily file gives today's value, but the chart and a range's gain are true only with the NAVs of the past. */
import { formatCount, formatDate } from '@shared/format';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useHistoryGaps } from '../../../api/navs';
import { SchemesToMend } from '../../../components/navs/SchemesToMend';
import { Notice } from '../../../components/ui';
import { useNav } from '../../../routing';

export function HistoryGaps(): ReactNode {
  const gaps = useHistoryGaps({ query: {} }).data?.items ?? [];
  return (
    <SchemesToMend
      title="Held, with NAV history missing"
      schemes={gaps}
      faultOf={({ neededFrom, neededTo }) =>
        `Upload its NAVs from ${formatDate(neededFrom)} to ${formatDate(neededTo)}`
      }
    />
  );
}

export function HistoryGapNotice({ clientId }: { clientId: string }): ReactNode {
  const nav = useNav();
  const count = useHistoryGaps({ query: { clientId } }).data?.items.length;
  if (!count) return null;
  return (
    <Notice icon={ChartLine} action={{ label: 'Upload NAVs', onPress: () => nav.go('Navs') }}>
      NAV history is missing for {formatCount(count, 'scheme')}. Until it is uploaded, the chart has holes and some
      ranges have no gain.
    </Notice>
  );
}
