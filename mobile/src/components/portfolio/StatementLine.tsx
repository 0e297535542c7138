import type { FundSummary } from '@shared/contracts/portfolio';
import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { space } from '../../theme';
import { Row, Text, Touchable } from '../ui';
import { navText } from './metrics/holding';
import { FundTitle } from './FundTitle';

/** A fund as a registrar's statement lists it. */
export function StatementLine({ fund, onPress }: { fund: FundSummary; onPress: () => void }): ReactElement {
  const money = useMoney();
  const cells = [
    { label: 'Units', text: money.units(fund.units) },
    {
      label: fund.navDate ? `NAV on ${formatDate(fund.navDate)}` : 'NAV',
      text: navText(fund.nav),
      isOld: fund.navStale,
    },
    { label: 'FIFO cost', text: money.rupees(fund.fifoCostInr) },
    { label: 'At average cost', text: money.rupees(fund.costInr) },
  ];
  return (
    <Touchable onPress={onPress} style={styles.line}>
      <FundTitle name={fund.name} note={fund.folio && `Folio ${fund.folio}`} amount={fund.currentValueInr} />
      <Row wrap align="flex-start">
        {cells.map(({ label, text, isOld }) => (
          <View key={label} style={styles.cell}>
            <Text variant="micro" color={isOld ? 'accent' : 'muted'}>
              {isOld ? `${label} (old)` : label}
            </Text>
            <Text variant="label" tabular>
              {text}
            </Text>
          </View>
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm, paddingVertical: space.md },
  cell: { flexGrow: 1, flexBasis: 120 },
});
