import type { FundSummary } from '@shared/contracts/portfolio';
import { formatCount } from '@shared/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { PickerSheet } from '../forms';
import { Card, Icon, ListRow, Section, Text, Touchable } from '../ui';
import { FundRow } from './FundRow';

const ORDERS = { Value: 'currentValueInr', Gain: 'absoluteReturnPct', XIRR: 'xirrPct' } as const;
type Order = keyof typeof ORDERS;
const ORDER_OPTIONS = (Object.keys(ORDERS) as Order[]).map((value) => ({ value, label: value }));

/** Highest first, and those without the figure last. */
function sortFunds(funds: readonly FundSummary[], order: Order): FundSummary[] {
  const rank = (fund: FundSummary): number => Number(fund[ORDERS[order]] ?? -Number.MAX_SAFE_INTEGER);
  return [...funds].sort((a, b) => rank(b) - rank(a));
}

interface FundListProps {
  funds: readonly FundSummary[];
  /** Undefined where the name would say nothing. */
  holderNameOf: (holderId: string) => string | undefined;
  onOpen: (id: string) => void;
  onOpenClosed: (id: string) => void;
}

export function FundList({ funds, holderNameOf, onOpen, onOpenClosed }: FundListProps): ReactElement {
  const held = funds.filter(({ closed }) => !closed);
  const closed = funds.filter((fund) => fund.closed);
  const [order, setOrder] = useState<Order>('Value');
  const [showsClosed, setShowsClosed] = useState(held.length === 0);

  function rowOf(fund: FundSummary): ReactElement {
    const hasTwin = funds.some(
      (other) => other !== fund && other.name === fund.name && other.holderId === fund.holderId,
    );
    const note = [holderNameOf(fund.holderId), hasTwin && fund.folio && `Folio ${fund.folio}`].filter(Boolean);
    return <FundRow key={fund.id} fund={fund} note={note.join(' · ')} onOpen={fund.closed ? onOpenClosed : onOpen} />;
  }

  return (
    <Section
      title={held.length > 0 ? `Funds · ${held.length}` : 'Funds'}
      detail={held.length > 1 && <OrderMenu order={order} onChange={setOrder} />}
    >
      {held.length > 0 && <Card layout="rows">{sortFunds(held, order).map(rowOf)}</Card>}
      {closed.length > 0 && (
        <Card layout="rows">
          <ListRow
            title={formatCount(closed.length, 'closed fund')}
            subtitle="What they gained still counts in your returns"
            value={<Icon icon={showsClosed ? ChevronUp : ChevronDown} size={16} />}
            chevron={false}
            aria-expanded={showsClosed}
            onPress={() => setShowsClosed(!showsClosed)}
          />
          {showsClosed && closed.map(rowOf)}
        </Card>
      )}
    </Section>
  );
}

function OrderMenu({ order, onChange }: { order: Order; onChange: (order: Order) => void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.menu}>
        <Text variant="label" weight="regular" color="muted">
          {'Sort by '}
          <Text weight="semibold" color="text">
            {order}
          </Text>
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title="Sort funds by"
          options={ORDER_OPTIONS}
          value={order}
          onPick={({ value }) => onChange(value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { minHeight: TOUCH_TARGET, marginVertical: -14, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
