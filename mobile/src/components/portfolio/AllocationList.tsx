import type { AllocationSlice, FundSummary } from '@shared/contracts/portfolio';
import { formatCount, formatPercent } from '@shared/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, space, TOUCH_TARGET } from '../../theme';
import { Card, Icon, ListRow, Money, Row, Swatch, Text, Touchable } from '../ui';
import { colorOfRank } from './fundOrder';

interface AllocationListProps {
  slices: readonly AllocationSlice[];
  funds: readonly FundSummary[];
  onOpenFund: (id: string) => void;
}

/** Each share of the portfolio, which unfolds into its funds. */
export function AllocationList({ slices, ...rest }: AllocationListProps): ReactElement {
  return (
    <Card layout="rows">
      {slices.map((slice, rank) => (
        <SliceRow key={slice.label} slice={slice} color={colorOfRank(rank)} {...rest} />
      ))}
    </Card>
  );
}

function SliceRow(
  props: Omit<AllocationListProps, 'slices'> & { slice: AllocationSlice; color: ColorName },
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
