import type { Holding } from '@shared/contracts/holdings';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { navDateText } from '../navs/navDate';
import { ListRow, Money, Pill } from '../ui';
import { HOLDING_LOOKS } from './looks';
import { foreignAmountOf, NO_RATE, summaryOf } from './wording';

export function HoldingRow({ holding, onPress }: { holding: Holding; onPress: () => void }): ReactElement {
  const money = useMoney();
  const { type, name, currentValueInr, fund } = holding;
  const { icon, tone } = HOLDING_LOOKS[type];
  const oldNav = fund?.navStale && !fund.closed && fund.navDate && <Pill tone="accent" label={navDateText(fund)} />;
  const units = fund && (fund.closed ? 'No units left' : `${money.units(fund.units)} units`);
  return (
    <ListRow
      icon={icon}
      tone={fund?.closed ? 'neutral' : tone}
      longTitle
      title={name}
      subtitle={summaryOf(holding, money)}
      value={currentValueInr === null ? <Pill tone="accent" label={NO_RATE} /> : <Money amount={currentValueInr} />}
      detail={type === 'forex' ? foreignAmountOf(holding, money) : (oldNav ?? units)}
      onPress={onPress}
    />
  );
}
