import type { RecommendationSummary } from '@shared/contracts/recommendations';
import { abs, fromPaise, toPaise } from '@shared/decimal';
import { formatDate, formatNav } from '@shared/format';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { Card, ListRow, Money, Section, ValueRow } from '../ui';

interface ExecutedProps {
  action: RecommendationSummary;
  /** Left out for those who may not see the portfolio. */
  onOpenFund?: (holdingId: string) => void;
}

/** The approved amount against the purchase or sale that carried it out. */
export function Executed({
  action: { executed, amountInr, instrument },
  onOpenFund,
}: ExecutedProps): ReactElement | null {
  const money = useMoney();
  if (!executed) return null;
  const gap = amountInr === null ? 0n : toPaise(executed.amountInr) - toPaise(amountInr);
  return (
    <Section title={executed.kind === 'buy' ? 'Purchase' : 'Sale'} detail={formatDate(executed.date)}>
      <Card layout="rows">
        {amountInr !== null && <ValueRow label="Approved" value={<Money amount={amountInr} weight="medium" />} />}
        <ValueRow label="Executed" value={<Money amount={executed.amountInr} />} />
        {gap !== 0n && (
          <ValueRow label="Difference" value={`${money.rupees(fromPaise(abs(gap)))} ${gap > 0n ? 'more' : 'less'}`} />
        )}
        <ValueRow label="Units" value={`${money.units(executed.units)} at ${formatNav(executed.nav)}`} />
        {onOpenFund && (
          <ListRow
            icon={TrendingUp}
            tone="gain"
            title="View fund"
            subtitle={instrument}
            onPress={() => onOpenFund(executed.holdingId)}
          />
        )}
      </Card>
    </Section>
  );
}
