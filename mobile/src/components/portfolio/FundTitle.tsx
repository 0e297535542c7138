import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Money, Row, Text } from '../ui';

/** A fund's name with an amount at its right, or under it where the amount would squeeze the name. */
export function FundTitle({ name, amount, signed }: { name: string; amount: string; signed?: boolean }): ReactElement {
  return (
    <Row wrap align="flex-start" gap="md" style={styles.row}>
      <Text variant="strong" numberOfLines={4} style={styles.name}>
        {name}
      </Text>
      <Money amount={amount} signed={signed} style={styles.amount} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 2 },
  name: { flexGrow: 1, flexBasis: 124 },
  amount: { marginLeft: 'auto' },
});
