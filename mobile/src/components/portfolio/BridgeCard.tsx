import type { Bridge, Performance } from '@shared/contracts/portfolio';
import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type MoneyFormat, useMoney } from '../../hooks/useMoney';
import { type ColorName, space, TOUCH_TARGET } from '../../theme';
import { bridgeSpans } from '../charts/geometry/bridge';
import { SpanBar } from '../charts/SpanBar';
import { Card, Row, Text } from '../ui';
import { Explained } from './Explained';
import { type Metric, isNegative, isZero } from './metrics/metric';
import { rangeGain, sinceStart } from './metrics/range';

type Step = Metric & { part: keyof Bridge; bar: ColorName };

function stepsOf(performance: Performance, money: MoneyFormat): Step[] {
  const { bridge, start, asOf } = performance;
  const { openingInr, moneyInInr, moneyOutInr, gainInr, closingInr } = bridge;
  const since = sinceStart(performance);
  return [
    {
      part: 'openingInr',
      label: 'Opening value',
      text: money.rupees(openingInr),
      bar: 'grey',
      explanation: isZero(openingInr)
        ? 'You held nothing when this range began.'
        : `Your funds were worth ${money.rupees(openingInr)} at the close of ${formatDate(start ?? asOf)}.`,
    },
    {
      part: 'moneyInInr',
      label: 'Money in',
      text: money.rupees(moneyInInr, { signed: true }),
      bar: 'blue',
      explanation: `You put in ${money.rupees(moneyInInr)} ${since}, through purchases, SIP instalments and any units transferred to you.`,
    },
    {
      part: 'moneyOutInr',
      label: 'Money out',
      text: money.rupees(`-${moneyOutInr}`),
      bar: 'violet',
      explanation: `You took out ${money.rupees(moneyOutInr)} ${since}, through sales, dividends paid out and any units transferred away.`,
    },
    {
      ...rangeGain(performance, money),
      part: 'gainInr',
      label: isNegative(gainInr) ? 'Loss' : 'Gain',
      bar: isNegative(gainInr) ? 'loss' : 'teal',
    },
    {
      part: 'closingInr',
      label: 'Closing value',
      text: money.rupees(closingInr),
      bar: 'amber',
      explanation: `Your funds were worth ${money.rupees(closingInr)} on ${formatDate(asOf)}. The four lines above add up to it, to the paisa.`,
    },
  ];
}

/** From a range's opening value to its closing value, as a waterfall. */
export function BridgeCard({ performance }: { performance: Performance }): ReactElement {
  const spans = bridgeSpans(performance.bridge);
  return (
    <Card style={styles.card}>
      {stepsOf(performance, useMoney()).map((step) => (
        <Explained key={step.part} metric={step} style={styles.step}>
          <Row justify="space-between">
            <Text weight={step.part === 'closingInr' ? 'semibold' : 'regular'}>{step.label}</Text>
            <Text variant="strong" color={step.color} tabular>
              {step.text}
            </Text>
          </Row>
          <SpanBar {...spans[step.part]} color={step.bar} />
        </Explained>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.sm },
  step: { minHeight: TOUCH_TARGET, gap: 6, paddingVertical: 10 },
});
