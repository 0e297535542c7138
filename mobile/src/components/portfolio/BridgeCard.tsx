import type { Bridge, Performance } from '@shared/contracts/portfolio';
import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type MoneyFormat, useMoney } from '../../hooks/useMoney';
import { type ColorName, space, TOUCH_TARGET } from '../../theme';
import { type BridgePart, bridgeSpans } from '../charts/geometry/bridge';
import { SpanBar } from '../charts/SpanBar';
import { Card, Row, Text } from '../ui';
import { Explained } from './Explained';
import { describeGainOrLoss, displayGain, type Metric, isNegative, isZero } from './metrics/metric';
import { rangeGain, sinceStart } from './metrics/range';

type Step = Metric & { part: BridgePart; bar: ColorName };

const barOf = (gain: string): ColorName => (isNegative(gain) ? 'loss' : 'teal');

function gainStepsOf(performance: Performance, { gainInr, gainParts }: Bridge, money: MoneyFormat): Step[] {
  if (!gainParts) {
    const label = isNegative(gainInr) ? 'Loss' : 'Gain';
    return [{ ...rangeGain(performance, money), part: 'gainInr', label, bar: barOf(gainInr) }];
  }
  const { broughtInInr, earnedInr } = gainParts;
  return [
    {
      part: 'broughtInInr',
      label: 'Gain brought in',
      ...displayGain(broughtInInr, money),
      bar: barOf(broughtInInr),
      explanation:
        'Units that came to you by transfer, such as an opening balance or a gift, had already gained or lost this much ' +
        'over their cost. What units took with them when they left is subtracted.',
    },
    {
      part: 'gainInr',
      label: isNegative(earnedInr) ? 'Loss while held here' : 'Gain while held here',
      ...displayGain(earnedInr, money),
      bar: barOf(earnedInr),
      explanation: `Leaving aside the gain brought in, you had ${describeGainOrLoss(earnedInr, money)} ${sinceStart(performance)}.`,
    },
  ];
}

function stepsOf(performance: Performance, bridge: Bridge, money: MoneyFormat): Step[] {
  const { start, asOf } = performance;
  const { openingInr, moneyInInr, moneyOutInr, closingInr } = bridge;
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
    ...gainStepsOf(performance, bridge, money),
    {
      part: 'closingInr',
      label: 'Closing value',
      text: money.rupees(closingInr),
      bar: 'amber',
      explanation: `Your funds were worth ${money.rupees(closingInr)} on ${formatDate(asOf)}. The lines above add up to it, to the paisa.`,
    },
  ];
}

/** From a range's opening value to its closing value, as a waterfall. */
export function BridgeCard({ performance, bridge }: { performance: Performance; bridge: Bridge }): ReactElement {
  const spans = bridgeSpans(bridge);
  return (
    <Card style={styles.card}>
      {stepsOf(performance, bridge, useMoney()).map((step) => (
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
