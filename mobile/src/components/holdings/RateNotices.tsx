import { isRateStale } from '@shared/contracts/fx';
import type { Holding } from '@shared/contracts/holdings';
import { formatDateTime } from '@shared/format';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../ui';

interface RateNoticesProps {
  holdings: readonly Holding[];
  /** For staff, who can update the rates. */
  onUpdate?: () => void;
}

/** Says so where forex is valued at old rates, or cannot be valued at all. */
export function RateNotices({ holdings, onUpdate }: RateNoticesProps): ReactElement {
  const [oldest] = holdings.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort();
  const unrated = new Set(holdings.flatMap(({ currency, rateInr }) => (currency && !rateInr ? currency : [])));
  const action = onUpdate && { label: 'Update rates', onPress: onUpdate };
  return (
    <>
      {oldest !== undefined && isRateStale(oldest) && (
        <Notice icon={Clock} action={action}>
          {`Rates as of ${formatDateTime(oldest)}, more than 24 hours ago.`}
        </Notice>
      )}
      {unrated.size > 0 && (
        <Notice icon={TriangleAlert} action={action}>
          {`There is no rate for ${[...unrated].join(', ')} yet, so totals and net worth leave it out.`}
        </Notice>
      )}
    </>
  );
}
