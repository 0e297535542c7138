import type { FundPerformance, PortfolioPerformance } from '@shared/contracts/portfolio';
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
import { navChart, valueChart, whileHeld } from './chartData';
import { Explained } from './Explained';
import { GainLine } from './GainLine';
import { currentValue } from './metrics/holding';
import type { Metric } from './metrics/metric';
import { dayChange, rangeGain } from './metrics/range';
import { totalGain, xirr } from './metrics/returns';
import { type RangeChooser, RangeControl } from './RangeControl';

interface PerformanceCardProps {
  performance: PortfolioPerformance | FundPerformance;
  chooser: RangeChooser;
  /** True when the screen shows a past date. */
  isPast: boolean;
  /** False where the screen's title already gives it. */
  showsNavDate?: boolean;
}

/** The value, the returns and the chart, of a portfolio or of one fund. */
export function PerformanceCard(props: PerformanceCardProps): ReactElement {
  const { performance, chooser, isPast, showsNavDate = true } = props;
  const money = useMoney();
  const [showsNav, setShowsNav] = useState(false);
  const isFund = 'marks' in performance;
  const chart = useMemo(() => {
    if (!('marks' in performance)) return valueChart(performance, money);
    const held = whileHeld(performance);
    return (showsNav && navChart(held, money)) || valueChart(held, money);
  }, [performance, showsNav, money]);
  const value = {
    ...currentValue(performance, money),
    ...(isPast && { label: `Value on ${formatDate(performance.asOf)}` }),
  };
  const gain = rangeGain(performance, money);
  const change = dayChange(performance, money);

  return (
    <Card style={styles.card}>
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
      <Row wrap align="flex-start" style={styles.labels}>
        <KeyFigure metric={xirr(performance)} noteColor="muted" />
        {!(isFund && performance.closed) && <KeyFigure metric={change} noteColor={change.color} />}
      </Row>
      {chart && (
        <>
          <Divider style={styles.divider} />
          <Chart data={chart} />
          {isFund && (
            <Row style={styles.legend}>
              <MarkLegend marks={chart.marks} />
              <Button
                small
                repeatable
                variant="link"
                icon={ArrowLeftRight}
                label={showsNav ? 'Value' : 'NAV'}
                aria-label={showsNav ? 'Chart the value' : 'Chart the NAV'}
                onPress={() => setShowsNav(!showsNav)}
              />
            </Row>
          )}
          <RangeControl performance={performance} chooser={chooser}>
            <Explained metric={gain} style={styles.rangeGain}>
              <Text variant="label" weight="regular" color="muted" style={styles.rangeLabel}>
                {gain.label}
              </Text>
              <Money signed variant="label" weight="semibold" amount={performance.rangeGainInr} />
            </Explained>
          </RangeControl>
        </>
      )}
    </Card>
  );
}

function KeyFigure({ metric, noteColor }: { metric: Metric; noteColor: Metric['color'] }): ReactElement {
  return (
    <Explained metric={metric} style={styles.keyFigure}>
      <Text variant="caption" color="muted">
        {metric.label}
      </Text>
      <Row wrap align="baseline" gap="xs" style={styles.labels}>
        <Text variant="prose" weight="semibold" color={metric.color} tabular>
          {metric.text}
        </Text>
        <Text variant="caption" color={noteColor ?? 'muted'} tabular>
          {metric.note}
        </Text>
      </Row>
    </Explained>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 0 },
  labels: { rowGap: 0 },
  // A full-size tap target that adds no space between this line and the value.
  gain: { minHeight: TOUCH_TARGET, marginTop: -space.xs, paddingTop: space.sm, paddingBottom: space.md },
  keyFigure: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minHeight: TOUCH_TARGET, paddingBottom: space.md },
  divider: { marginBottom: space.sm },
  legend: { marginTop: -space.md, marginBottom: -space.xs },
  rangeLabel: { flexGrow: 1, flexBasis: 140 },
  rangeGain: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingVertical: space.xs,
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
