import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, space } from '../../theme';
import { Card, Text } from '../ui';
import { Explained } from './Explained';
import type { Metric } from './metrics/metric';

const CHARACTER_WIDTH = 8.9;

/** Metrics two to a row, or one to a row where the longest would not fit in half of it. */
export function MetricGrid({ metrics }: { metrics: readonly Metric[] }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const longest = Math.max(...metrics.map(({ text }) => text.length));
  const minWidth = Math.min(longest * CHARACTER_WIDTH * fontScale + space.lg + space.sm, 280);
  return (
    <Card layout="bare">
      <View style={styles.grid}>
        {metrics.map((metric) => (
          <Explained key={metric.label} metric={metric} style={[styles.cell, { minWidth }]}>
            <Text variant="caption" color="muted">
              {metric.label}
            </Text>
            <Text variant="subheading" color={metric.color} tabular>
              {metric.text}
            </Text>
            {metric.note !== undefined && (
              <Text variant="micro" color="muted">
                {metric.note}
              </Text>
            )}
          </Explained>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  // The outer cells' borders hang past the card's edge, which clips them.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1, marginBottom: -1 },
  cell: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 1,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -3,
  },
}));
