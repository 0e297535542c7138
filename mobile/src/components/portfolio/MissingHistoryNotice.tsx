import type { Performance } from '@shared/contracts/portfolio';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { Notice } from '../ui';
import { describeMissingHistory } from './metrics/range';

/** Names the funds for whose sake a range has no figures, or says why the chart has a hole. */
export function MissingHistoryNotice({ performance }: { performance: Performance }): ReactElement | null {
  const { missingHistory, unknownStretches, rangeGainInr } = performance;
  if (missingHistory.length === 0 && unknownStretches.length === 0) return null;
  return (
    <Notice icon={ChartLine}>
      {missingHistory.length > 0
        ? `${describeMissingHistory(missingHistory)}, so this range’s ${rangeGainInr === null ? 'gain' : 'return'} is unknown.`
        : 'NAV history is missing on the shaded days, so the value then is unknown.'}
    </Notice>
  );
}
