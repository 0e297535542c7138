import type { Holding } from '@shared/contracts/holdings';
import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { navDateText } from '../navs/navDate';
import { ListRow, Money, Pill } from '../ui';
import { HOLDING_LOOKS } from './looks';
import { foreignAmountOf, NO_RATE, summaryOf } from './wording';

interface HoldingRowProps {
  holding: Holding;
  /** In a list of several holders' holdings. */
  holderName?: string;
  onPress: () => void;
}

export function HoldingRow({ holding, holderName, onPress }: HoldingRowProps): ReactElement {
  const money = useMoney();
  const { type, name, currentValueInr, fund, meta } = holding;
  const { icon, tone } = HOLDING_LOOKS[type];
  const oldNav = fund?.navStale && !fund.closed && fund.navDate && <Pill tone="accent" label={navDateText(fund)} />;
  const units = fund && (fund.closed ? 'No units left' : `${money.units(fund.units)} units`);
  const valuedOn = type === 'other' && meta.valuedOn ? `on ${formatDate(meta.valuedOn)}` : null;
  return (
    <ListRow
      icon={icon}
      tone={fund?.closed ? 'neutral' : tone}
      longTitle
      title={name}
      subtitle={[holderName, summaryOf(holding, money)].filter(Boolean).join(' · ')}
      value={currentValueInr === null ? <Pill tone="accent" label={NO_RATE} /> : <Money amount={currentValueInr} />}
      detail={type === 'forex' ? foreignAmountOf(holding, money) : (valuedOn ?? (oldNav || units))}
      onPress={onPress}
    />
  );
}
