import type { AllocationSlice, FundSummary } from '@shared/contracts/portfolio';
import { formatCount, formatPercent } from '@shared/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, space, TOUCH_TARGET } from '../../theme';
import { Donut } from '../charts/Donut';
import { Card, Icon, ListRow, Money, Row, Swatch, Text, Touchable } from '../ui';
import { colorOfRank } from './fundOrder';

interface AllocationCardProps {
  totalInr: string;
  slices: readonly AllocationSlice[];
  funds: readonly FundSummary[];
  onOpenFund: (id: string) => void;
}

/** The portfolio as a ring, above its shares, each of which unfolds into its funds. */
export function AllocationCard({ slices, totalInr, ...rest }: AllocationCardProps): ReactElement {
  return (
    <Card layout="rows">
      <View style={styles.ring}>
        <Donut parts={slices.map(({ valueInr }, rank) => ({ size: Number(valueInr), color: colorOfRank(rank) }))}>
          <Money short variant="heading" amount={totalInr} />
          <Text variant="caption" color="muted">
            {`in ${formatCount(slices.flatMap(({ fundIds }) => fundIds).length, 'fund')}`}
          </Text>
        </Donut>
      </View>
      {slices.map((slice, rank) => (
        <SliceRow key={slice.label} slice={slice} color={colorOfRank(rank)} {...rest} />
      ))}
    </Card>
  );
}

function SliceRow(
  props: Pick<AllocationCardProps, 'funds' | 'onOpenFund'> & { slice: AllocationSlice; color: ColorName },
): ReactElement {
  const { slice, color, funds, onOpenFund } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={isOpen && styles.open}>
      <ListRow
        leading={<Swatch color={color} />}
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
        detail={<Money variant="caption" color="muted" amount={slice.valueInr} />}
        chevron={false}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        funds
          .filter(({ id }) => slice.fundIds.includes(id))
          .map(({ id, name, currentValueInr }) => (
            <Touchable key={id} onPress={() => onOpenFund(id)} style={styles.fund}>
              <Text variant="label" color="accent">
                {name}
              </Text>
              <Money variant="label" amount={currentValueInr} />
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingLeft: space.sm + space.md,
  },
});
