import type { Drift } from '@shared/allocation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { makeStyles, radius, space, useColors } from '../../theme';
import { Card, Money, Row, Stack, Swatch, Text } from '../ui';
import { colorOfClass } from './colors';
import { driftPoints, overOrUnder, toOneDecimal } from './drift';
import { isNegative, isZero, unsigned } from './metrics/metric';

/** Each asset class's share as a bar, with a tick at its target. */
export function DriftCard({ drifts }: { drifts: readonly Drift[] }): ReactElement {
  return (
    <Card layout="rows">
      {drifts.map((drift) => (
        <DriftRow key={drift.label} drift={drift} />
      ))}
    </Card>
  );
}

function DriftRow({ drift }: { drift: Drift }): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const { label, valueInr, sharePct, targetPct, driftPct, driftInr, isMarked } = drift;
  const color = colorOfClass(label);
  const backgroundColor = useColors()[color];
  const points = driftPoints(drift);
  const sign = isZero(points) ? '' : isNegative(driftPct) ? '−' : '+';

  return (
    <Stack role="group" aria-label={label} style={styles.row}>
      <Row wrap>
        <Swatch color={color} />
        <Text variant="subheading" style={styles.grows}>
          {label}
        </Text>
        <Money whole variant="subheading" amount={valueInr} />
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${Number(sharePct)}%`, backgroundColor }]} />
        <View style={[styles.target, { left: `${Number(targetPct)}%` }]} />
      </View>
      <Row wrap align="flex-start">
        <View style={styles.column}>
          <Caption>Now</Caption>
          <Text variant="strong" tabular>{`${toOneDecimal(sharePct)}%`}</Text>
        </View>
        <View style={styles.column}>
          <Row style={styles.key}>
            <View style={styles.tick} />
            <Caption>Target</Caption>
          </Row>
          <Text variant="strong" tabular>{`${Number(targetPct)}%`}</Text>
        </View>
        <View style={styles.drift}>
          <Caption>Drift</Caption>
          <Text variant="strong" color={isMarked ? 'accent' : 'text'} tabular>{`${sign}${points} points`}</Text>
          <Caption>
            {isZero(driftInr) ? 'On target' : `${money.whole(unsigned(driftInr))} ${overOrUnder(drift)}`}
          </Caption>
        </View>
      </Row>
    </Stack>
  );
}

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingVertical: space.lg },
  grows: { flexGrow: 1 },
  track: { height: 10, marginVertical: 2, borderRadius: radius.round, backgroundColor: colors.hairline },
  bar: { height: 10, borderRadius: radius.round },
  target: {
    position: 'absolute',
    top: -5,
    width: 6,
    height: 20,
    marginLeft: -3,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  column: { minWidth: '21%' },
  key: { gap: 6 },
  tick: { width: 2, height: 12, backgroundColor: colors.text },
  drift: { flexGrow: 1, alignItems: 'flex-end' },
}));
