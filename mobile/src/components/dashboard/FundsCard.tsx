import type { Dashboard } from '@shared/contracts/dashboard';
import { daysBetween } from '@shared/dates';
import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { TrendArea } from '../charts/Trend';
import { useHasColumns } from '../portfolio/Columns';
import { GainLine } from '../portfolio/GainLine';
import { navDateText } from '../navs/navDate';
import { Money, Row, Text } from '../ui';
import { LinkCard } from './LinkCard';

export function FundsCard({ dashboard, onPress }: { dashboard: Dashboard; onPress: () => void }): ReactElement {
  const hasColumns = useHasColumns();
  const { mutualFundValueInr, valueTrend, navStale } = dashboard;
  const first = valueTrend[0]?.date;
  const isFullYear = first && daysBetween(first, valueTrend.at(-1)?.date ?? first) >= 365;
  return (
    <LinkCard title="Mutual funds" onPress={onPress}>
      <View style={styles.figures}>
        <Money variant="figure" amount={mutualFundValueInr} />
        <GainLine {...dashboard} />
      </View>
      {first && valueTrend.length > 1 && (
        <View style={styles.trend}>
          <TrendArea values={valueTrend.map(({ valueInr }) => Number(valueInr))} height={hasColumns ? 220 : 76} />
        </View>
      )}
      <Row justify="space-between" wrap style={styles.captions}>
        <Text variant="micro" color={navStale ? 'accent' : 'muted'}>
          {navStale ? 'Includes a NAV over 7 days old' : navDateText(dashboard)}
        </Text>
        {first && valueTrend.length > 1 && (
          <Text variant="micro" color="muted">
            {isFullYear ? 'Value, past year' : `Value since ${formatDate(first)}`}
          </Text>
        )}
      </Row>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  figures: { marginTop: 3, gap: space.xs },
  trend: { marginTop: space.sm },
  captions: { marginTop: space.xs, marginBottom: -space.xs, rowGap: 0 },
});
