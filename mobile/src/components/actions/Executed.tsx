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

/** The approved amount against the trade that carried it out. */
export function Executed({
  action: { executed, switchedInto, amountInr, instrument, order },
  onOpenFund,
}: ExecutedProps): ReactElement | null {
  const money = useMoney();
  if (!executed) return null;
  const describeUnits = ({ units, nav }: { units: string; nav: string }): string =>
    `${money.units(units)} at ${formatNav(nav)}`;
  const gap = amountInr === null ? 0n : toPaise(executed.amountInr) - toPaise(amountInr);
  return (
    <Section
      title={switchedInto ? 'Switch' : executed.kind === 'buy' ? 'Purchase' : 'Sale'}
      detail={formatDate(executed.date)}
    >
      <Card layout="rows">
        {amountInr !== null && <ValueRow label="Approved" value={<Money amount={amountInr} weight="medium" />} />}
        <ValueRow label="Executed" value={<Money amount={executed.amountInr} />} />
        {gap !== 0n && (
          <ValueRow label="Difference" value={`${money.rupees(fromPaise(abs(gap)))} ${gap > 0n ? 'more' : 'less'}`} />
        )}
        <ValueRow label={switchedInto ? 'Units out' : 'Units'} value={describeUnits(executed)} />
        {switchedInto && <ValueRow label="Units in" value={describeUnits(switchedInto)} />}
        {onOpenFund && (
          <ListRow
            icon={TrendingUp}
            tone="gain"
            title="View fund"
            subtitle={(order?.to ?? order?.from)?.name ?? instrument}
            onPress={() => onOpenFund((switchedInto ?? executed).holdingId)}
          />
        )}
      </Card>
    </Section>
  );
}
