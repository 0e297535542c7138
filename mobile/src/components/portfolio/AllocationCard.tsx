import type { PortfolioPerformance } from '@shared/contracts/portfolio';
import { formatCount, formatPercent } from '@shared/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { Donut } from '../charts/Donut';
import { Card, Icon, ListRow, Money, Row, Swatch, Text, Touchable } from '../ui';
import { FundTitle } from './FundTitle';
import { type ColoredSlice, colorSlices, type Grouping } from './slices';

interface AllocationCardProps {
  performance: PortfolioPerformance;
  grouping: Grouping;
  onOpenFund: (id: string) => void;
}

/** The portfolio as a ring, above its shares, each of which unfolds into its funds. */
export function AllocationCard(props: AllocationCardProps): ReactElement {
  const { performance, grouping } = props;
  const slices = colorSlices(performance.allocation[grouping], grouping);
  return (
    <Card layout="rows">
      <View style={styles.ring}>
        <Donut parts={slices.map(({ valueInr, color }) => ({ size: Number(valueInr), color }))}>
          <Money short variant="heading" amount={performance.currentValueInr} />
          <Text variant="caption" color="muted">
            {`in ${formatCount(slices.flatMap(({ fundIds }) => fundIds).length, 'fund')}`}
          </Text>
        </Donut>
      </View>
      {slices.map((slice) => (
        <SliceRow key={slice.label} slice={slice} {...props} />
      ))}
    </Card>
  );
}

function SliceRow({
  slice,
  performance,
  grouping,
  onOpenFund,
}: AllocationCardProps & { slice: ColoredSlice }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={isOpen && styles.open}>
      <ListRow
        leading={<Swatch color={slice.color} />}
        title={slice.label}
        subtitle={
          <Row gap="xs">
            <Text variant="caption" color="muted">
              {formatCount(slice.fundIds.length, 'fund')}
            </Text>
            <Icon icon={isOpen ? ChevronUp : ChevronDown} size={13} />
          </Row>
        }
        value={formatPercent(slice.sharePct)}
        detail={<Money whole variant="caption" color="muted" amount={slice.valueInr} />}
        chevron={false}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        performance.funds
          .filter(({ id }) => slice.fundIds.includes(id))
          .map((fund) => (
            <Touchable key={fund.id} onPress={() => onOpenFund(fund.id)} style={styles.fund}>
              <FundTitle
                whole
                name={fund.name}
                note={slice.isMerged ? fund[grouping] : null}
                amount={fund.currentValueInr}
              />
            </Touchable>
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { paddingVertical: space.xl },
  open: { paddingBottom: space.xs },
  fund: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.sm + space.md,
  },
});
