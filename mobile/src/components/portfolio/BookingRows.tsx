import type { Dividend, Sale } from '@shared/contracts/portfolio';
import { formatCount, formatDate, formatNav } from '@shared/format';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { Divided, ListRow, Money, SectionHeader, Sheet, Text, ValueRow } from '../ui';

const held = ({ daysHeld }: { daysHeld: number }): string => `held ${formatCount(daysHeld, 'day')}`;

export function DividendRow({ dividend }: { dividend: Dividend }): ReactElement {
  return (
    <ListRow
      longTitle
      title={dividend.fundName}
      subtitle={formatDate(dividend.date)}
      value={<Money signed amount={dividend.amountInr} />}
      detail={dividend.reinvested ? 'Reinvested' : 'Paid out'}
    />
  );
}

/** A sale and its gain by each cost method. A tap shows the lots that it sold. */
export function SaleRow({ sale }: { sale: Sale }): ReactElement {
  const money = useMoney();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        longTitle
        title={sale.fundName}
        subtitle={`${formatDate(sale.date)} · ${held(sale)}`}
        value={<Money signed amount={sale.gainInr} />}
        detail={`FIFO ${money.rupees(sale.fifoGainInr, { signed: true })}`}
        chevron={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SaleSheet sale={sale} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SaleSheet({ sale, onClose }: { sale: Sale; onClose: () => void }): ReactElement {
  const money = useMoney();
  return (
    <Sheet title={`${sale.origin === 'switch' ? 'Switch' : 'Sale'} on ${formatDate(sale.date)}`} onClose={onClose}>
      <Text color="muted">{`${money.units(sale.units)} units of ${sale.fundName} at ${formatNav(sale.nav)}`}</Text>
      <View>
        <Divided>
          <ValueRow label="Sold for" value={<Money amount={sale.amountInr} />} />
          <ValueRow label="Average cost" value={<Money amount={sale.costInr} />} />
          <ValueRow label="Gain at average cost" value={<Money signed amount={sale.gainInr} />} />
          <ValueRow label="FIFO cost" value={<Money amount={sale.fifoCostInr} />} />
          <ValueRow label="FIFO gain" value={<Money signed amount={sale.fifoGainInr} />} />
        </Divided>
        <SectionHeader title="Units sold, oldest first" />
        <Divided>
          {sale.lots.map((lot, index) => (
            <ListRow
              key={index}
              title={`Bought ${formatDate(lot.boughtOn)}`}
              subtitle={`${money.units(lot.units)} units · ${held(lot)}`}
              value={<Money signed amount={lot.gainInr} />}
              detail={`Cost ${money.rupees(lot.costInr)}`}
            />
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}
