import type { FundSummary } from '@shared/contracts/portfolio';
import { formatCount, formatPercent } from '@shared/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { Card, Divided, Icon, ListRow, Money, Row, Section, ShareBar, Text, Touchable } from '../ui';
import { Footnote } from './Footnote';
import { colorOfRank, FUND_ORDERS, type FundOrder, sortFunds } from './fundOrder';
import { FundRow } from './FundRow';

interface FundListProps {
  /** By value, largest first. */
  funds: readonly FundSummary[];
  onOpen: (id: string) => void;
}

const RESULT_NAMES = { Value: 'absolute return', Gain: 'total gain', XIRR: 'XIRR' };

export function FundList({ funds, onOpen }: FundListProps): ReactElement {
  const [order, setOrder] = useState<FundOrder>('Value');
  const held = funds.filter(({ closed }) => !closed);
  const closed = funds.filter((fund) => fund.closed);

  return (
    <Section
      title={held.length > 0 ? `Funds · ${held.length}` : 'Funds'}
      detail={held.length > 1 && <OrderControl order={order} onChange={setOrder} />}
    >
      {held.length > 0 && (
        <>
          <Card style={styles.card}>
            {held.length > 1 && (
              <View style={styles.shares}>
                <ShareBar
                  parts={held.map((fund, rank) => ({ size: Number(fund.currentValueInr), color: colorOfRank(rank) }))}
                />
              </View>
            )}
            <Divided>
              {sortFunds(held, order).map((fund) => (
                <FundRow
                  key={fund.id}
                  fund={fund}
                  order={order}
                  color={colorOfRank(held.indexOf(fund))}
                  onOpen={onOpen}
                />
              ))}
            </Divided>
          </Card>
          <Footnote>{`Each shows its 1Y NAV trend and your ${RESULT_NAMES[order]}.`}</Footnote>
        </>
      )}
      {closed.length > 0 && <ClosedFunds funds={closed} onOpen={onOpen} startsOpen={held.length === 0} />}
    </Section>
  );
}

function OrderControl({ order, onChange }: { order: FundOrder; onChange: (order: FundOrder) => void }): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Sort funds by" gap="none" style={styles.orders}>
      <Text aria-hidden variant="caption" color="muted" style={styles.sortBy}>
        Sort by
      </Text>
      {(Object.keys(FUND_ORDERS) as FundOrder[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === order}
          onPress={() => onChange(option)}
          style={styles.order}
        >
          <Text
            variant="caption"
            weight="semibold"
            color={option === order ? 'accent' : 'muted'}
            style={option === order && styles.chosen}
          >
            {option}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

function ClosedFunds({ funds, onOpen, startsOpen }: FundListProps & { startsOpen: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <Card layout="rows">
      <ListRow
        title={formatCount(funds.length, 'closed fund')}
        subtitle="Still counted in your returns"
        value={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={16} />}
        chevron={false}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        funds.map((fund) => (
          <ListRow
            key={fund.id}
            longTitle
            title={fund.name}
            subtitle={fund.category}
            value={<Money signed amount={fund.totalGainInr} />}
            detail={formatPercent(fund.absoluteReturnPct, { signed: true })}
            onPress={() => onOpen(fund.id)}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  shares: { marginTop: space.lg, marginBottom: 2 },
  orders: { marginVertical: -14, marginRight: -space.sm },
  sortBy: { marginRight: space.xs },
  order: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  chosen: { textDecorationLine: 'underline' },
});
