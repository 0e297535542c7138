import type { FundPerformance, PortfolioPerformance, Range } from '@shared/contracts/portfolio';
import { formatDate } from '@shared/format';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { space, TOUCH_TARGET } from '../../theme';
import { Chart } from '../charts/Chart';
import { MarkLegend } from '../charts/Marks';
import { navDateText } from '../navs/navDate';
import { Button, Card, Divider, Money, Row, Text } from '../ui';
import { navChart, valueChart } from './chartData';
import { Explained } from './Explained';
import { currentValue } from './metrics/holding';
import { rangeGain } from './metrics/range';
import { totalGain } from './metrics/returns';
import { GainLine } from './GainLine';
import { RangeControl } from './RangeControl';

interface PerformanceCardProps {
  performance: PortfolioPerformance | FundPerformance;
  onRange: (range: Range) => void;
  /** True when the screen shows a past date. */
  isPast: boolean;
  /** False where the screen's title already gives it. */
  showsNavDate?: boolean;
}

/** The value, the gain and the chart, of a portfolio or of one fund. */
export function PerformanceCard({
  performance,
  onRange,
  isPast,
  showsNavDate = true,
}: PerformanceCardProps): ReactElement {
  const money = useMoney();
  const [showsNav, setShowsNav] = useState(false);
  const isFund = 'marks' in performance;
  const chart = useMemo(
    () => ('marks' in performance && showsNav && navChart(performance, money)) || valueChart(performance, money),
    [performance, showsNav, money],
  );
  const value = {
    ...currentValue(performance, money),
    ...(isPast && { label: `Value on ${formatDate(performance.asOf)}` }),
  };
  const gain = rangeGain(performance, money);

  return (
    <Card style={chart ? styles.card : undefined}>
      <Explained metric={value}>
        <Row justify="space-between" wrap style={styles.labels}>
          <Text variant="label" color="muted">
            {value.label}
          </Text>
          {showsNavDate && (
            <Text variant="caption" color={performance.navStale ? 'accent' : 'muted'}>
              {navDateText(performance)}
            </Text>
          )}
        </Row>
        <Money variant="hero" amount={performance.currentValueInr} />
      </Explained>
      <Explained metric={totalGain(performance, money)} style={styles.gain}>
        <GainLine {...performance} />
      </Explained>
      {chart && (
        <>
          <Divider style={styles.divider} />
          <Chart data={chart} />
          {isFund && (
            <Row style={styles.legend}>
              <MarkLegend marks={chart.marks} />
              <Button
                small
                variant="link"
                icon={ArrowLeftRight}
                label={showsNav ? 'Value' : 'NAV'}
                aria-label={showsNav ? 'Chart the value' : 'Chart the NAV'}
                onPress={() => setShowsNav(!showsNav)}
              />
            </Row>
          )}
          <RangeControl performance={performance} onChange={onRange} />
          <Explained metric={gain} style={styles.rangeGain}>
            <Text variant="label" weight="regular" color="muted">
              {gain.label}
            </Text>
            <Money signed variant="label" weight="semibold" amount={performance.rangeGainInr} />
          </Explained>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  labels: { rowGap: 0 },
  // A full-size tap target that adds no space between this line and the value.
  gain: { minHeight: TOUCH_TARGET, marginTop: -space.xs, paddingTop: 6, paddingBottom: space.md },
  divider: { marginBottom: space.md },
  legend: { marginTop: -space.md, marginBottom: -space.xs },
  rangeGain: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
