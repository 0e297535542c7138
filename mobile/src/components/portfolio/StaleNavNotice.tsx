import type { FundSummary } from '@shared/contracts/portfolio';
import { formatCount, formatDate } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Notice } from '../ui';

type Priced = Pick<FundSummary, 'navDate' | 'navStale'>;

/** Says which values rest on a NAV that is over a week old. */
export function StaleNavNotice({ funds }: { funds: readonly (Priced & { name: string })[] }): ReactElement | null {
  const [first, ...others] = funds.filter(({ navStale }) => navStale);
  if (!first) return null;
  const { shortName } = splitFundName(first.name);
  return (
    <Notice icon={Clock}>
      {others.length > 0
        ? `${formatCount(others.length + 1, 'fund')} have NAVs over 7 days old, so their values may have moved.`
        : first.navDate
          ? `The NAV of ${shortName} is from ${formatDate(first.navDate)}, so its value may have moved.`
          : `${shortName} has no NAV yet.`}
    </Notice>
  );
}
