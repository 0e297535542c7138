import { type Sip, SIP_STATUS_LABELS, type SipList as Sips } from '@shared/contracts/sips';
import { formatCount, formatDate } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { memo, type ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { Card, DateTile, FundTags, ListRow, Pill, Section, Text } from '../ui';
import { isZero } from './metrics/metric';

interface SipListProps {
  sips: Sips;
  onOpenFund: (id: string) => void;
}

export const SipList = memo(function SipList({ sips, onOpenFund }: SipListProps): ReactElement | null {
  const money = useMoney();
  const { items, monthlyTotalInr } = sips;
  if (items.length === 0) return null;
  return (
    <Section
      title={`SIPs · ${items.length}`}
      detail={isZero(monthlyTotalInr) ? 'No active SIP' : `${money.rupees(monthlyTotalInr)} a month`}
    >
      <Card layout="rows">
        {items.map((sip) => (
          <SipRow key={sip.id} sip={sip} onPress={() => onOpenFund(sip.holdingId)} />
        ))}
      </Card>
    </Section>
  );
});

/** Where an STP's or an SWP's money goes. A SIP needs no such words. */
const describeOutflow = ({ kind, toFundName }: Sip): string | null =>
  ({ sip: null, stp: `STP to ${splitFundName(toFundName ?? '').shortName}`, swp: 'SWP to the bank' })[kind];

export function SipRow({ sip, onPress }: { sip: Sip; onPress: () => void }): ReactElement {
  const money = useMoney();
  const isActive = sip.status === 'active';
  const paid =
    sip.instalments === 0
      ? 'No instalments yet'
      : `${formatCount(sip.instalments, 'instalment')} · ${money.short(sip.instalmentsInr)} so far`;
  const due = sip.due[0] && `${sip.due.length} due and not recorded, from ${formatDate(sip.due[0].date)}`;
  const { shortName, plan } = splitFundName(sip.fundName);
  const status = SIP_STATUS_LABELS[sip.status];

  return (
    <ListRow
      wholeTitle
      title={shortName}
      accessibilityHint={isActive ? `The next instalment is on ${formatDate(sip.nextDate)}` : undefined}
      leading={<DateTile date={isActive ? sip.nextDate : null} icon={sip.status === 'paused' ? Pause : Square} />}
      subtitle={
        <>
          <FundTags plan={plan} note={sip.holderName} />
          <Text variant="caption" color="muted">
            <Text variant="label" weight="semibold" color="text" tabular>
              {money.whole(sip.amountInr)}
            </Text>
            {` ${[sip.frequency, describeOutflow(sip)].filter(Boolean).join(' ')}`}
          </Text>
          <Text variant="caption" color="muted">
            {paid}
          </Text>
          {due && (
            <Text variant="caption" weight="medium" color="accent">
              {due}
            </Text>
          )}
        </>
      }
      value={<Pill label={status} tone={isActive ? 'gain' : 'neutral'} />}
      chevron={false}
      onPress={onPress}
    />
  );
}
