import { createContext, memo, type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { type ColorName, space, useColors } from '../../theme';
import { Row, Text } from '../ui';
import { baseLook, type ChartData, type Reading } from './data';

interface KeyProps {
  name: string;
  color?: ColorName;
  dashes?: string;
}

function Key({ name, color, dashes }: KeyProps): ReactElement {
  const colors = useColors();
  return (
    <Row style={styles.key}>
      {color && (
        <Svg width={13} height={4}>
          <Line
            x1={0}
            x2={13}
            y1={2}
            y2={2}
            stroke={colors[color]}
            strokeWidth={dashes ? 1.5 : 2.5}
            strokeDasharray={dashes}
          />
        </Svg>
      )}
      <Text variant="caption" color="muted" numberOfLines={1}>
        {name}
      </Text>
    </Row>
  );
}

const ReadingContext = createContext<Reading | null>(null);

function Figure({ part }: { part: keyof ChartData['names'] }): ReactElement {
  const reading = useContext(ReadingContext);
  return (
    <Text variant="label" weight="semibold" tabular color={part === 'gap' ? reading?.gapColor : 'text'}>
      {reading?.[part]}
    </Text>
  );
}

interface LegendProps {
  data: ChartData;
  /** For figures too long to share a line. */
  inRows: boolean;
}

/** The chart's legend, with the figures of the day under the cursor. A move of the cursor renders only the figures. */
export function Readout({ reading, ...legend }: LegendProps & { reading: Reading }): ReactElement {
  return (
    <ReadingContext value={reading}>
      <Legend {...legend} />
    </ReadingContext>
  );
}

const Legend = memo(function Legend({ data, inRows }: LegendProps): ReactElement {
  const keys = { line: { color: 'chartLine' }, base: baseLook(data.motion), gap: {} } as const;
  return (
    <View aria-hidden testID="chart-readout" style={inRows ? styles.rows : styles.columns}>
      {(['line', 'base', 'gap'] as const).map((part) => (
        <View key={part} style={inRows ? styles.row : [styles.column, part === 'gap' && styles.last]}>
          <Key name={data.names[part]} {...keys[part]} />
          <Figure part={part} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  key: { gap: 5 },
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: 2 },
  last: { alignItems: 'flex-end' },
  rows: { gap: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
