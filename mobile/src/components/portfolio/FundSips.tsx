import { type Sip, SIP_STATUS_LABELS } from '@shared/contracts/sips';
import { formatCount, formatDate } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { Card, ListRow, Pill } from '../ui';

function describeTransfer({ holdingId, fundName, toFundName }: Sip, fundId: string): string | null {
  if (toFundName === null) return null;
  return holdingId === fundId
    ? `To ${splitFundName(toFundName).shortName}`
    : `From ${splitFundName(fundName).shortName}`;
}

/** The SIPs, STPs and SWPs that pay into a fund or out of it. */
export function FundSips({ fundId, sips }: { fundId: string; sips: readonly Sip[] }): ReactElement | null {
  const money = useMoney();
  const own = sips.filter(({ holdingId, toHoldingId }) => holdingId === fundId || toHoldingId === fundId);
  if (own.length === 0) return null;
  return (
    <Card layout="rows">
      {own.map((sip) => {
        const isActive = sip.status === 'active';
        const facts = [
          isActive && `Next on ${formatDate(sip.nextDate)}`,
          describeTransfer(sip, fundId),
          !isActive && `After ${formatCount(sip.instalments, 'instalment')}`,
        ];
        return (
          <ListRow
            key={sip.id}
            icon={Repeat}
            tone={isActive ? 'accent' : 'neutral'}
            title={`${money.whole(sip.amountInr)} ${sip.frequency} ${sip.kind.toUpperCase()}`}
            subtitle={facts.filter(Boolean).join(' · ')}
            value={<Pill label={SIP_STATUS_LABELS[sip.status]} tone={isActive ? 'gain' : 'neutral'} />}
          />
        );
      })}
    </Card>
  );
}
