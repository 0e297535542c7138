import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { space, useIsWide } from '../../theme';
import { Cursor } from './Cursor';
import { type ChartData, describeReading } from './data';
import { placeCursor } from './geometry/cursor';
import { layOutChart, snapIndex } from './geometry/layout';
import { placeMarks } from './geometry/marks';
import { Plot } from './Plot';
import { Readout } from './Readout';
import { ScrubSurface } from './ScrubSurface';

const HEIGHT = { phone: 224, wide: 296 };
const USUAL_READOUT_HEIGHT = 37;
const READOUT_CHARACTER_WIDTH = 7.2;

/** Two lines over time with a cursor, which rests on the last day. Keep `data` memoized: a new one is drawn afresh. */
export function Chart({ data }: { data: ChartData }): ReactElement {
  const [width, onLayout] = useWidth();
  const height = HEIGHT[useIsWide() ? 'wide' : 'phone'];
  return (
    <View
      testID="chart"
      onLayout={onLayout}
      style={{ minHeight: USUAL_READOUT_HEIGHT + space.sm + height, marginBottom: space.sm }}
    >
      {width > 0 && <MeasuredChart data={data} width={width} height={height} />}
    </View>
  );
}

function longestFigure({ points, read }: ChartData): number {
  const peak = Math.max(...points.map(({ line }) => line));
  const readings = [points.findIndex(({ line }) => line === peak), points.length - 1].map(read);
  return Math.max(...readings.flatMap(({ line, base, gap }) => [line.length, base.length, gap.length]));
}

function MeasuredChart({ data, width, height }: { data: ChartData; width: number; height: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Measured, since long figures and large text make it taller. A hidden screen measures 0, which is ignored.
  const [readoutHeight, setReadoutHeight] = useState(USUAL_READOUT_HEIGHT);
  const { layout, magnets, figureLength } = useMemo(() => {
    const placed = layOutChart(data.points, { width, height, unit: data.unit, motion: data.motion });
    const discs = placeMarks(data.marks, placed).filter(({ isLarge }) => isLarge);
    return {
      layout: placed,
      magnets: placed.xs.flatMap((x, index) => (discs.some((disc) => disc.x === x) ? index : [])),
      figureLength: longestFigure(data),
    };
  }, [data, width, height]);

  // The cursor is kept as a day, so it stays put through a reload and goes back to rest in a range without that day.
  const [day, setDay] = useState<string>();
  const lastIndex = data.points.length - 1;
  const found = data.points.findIndex(({ date }) => date === day);
  const index = found === -1 ? lastIndex : found;
  const moveTo = (next: number): void => setDay(next >= lastIndex ? undefined : data.points[Math.max(0, next)]?.date);
  const point = data.points[index];
  const reading = data.read(index);
  const inRows = figureLength * READOUT_CHARACTER_WIDTH * fontScale + space.xs > width / 3;

  return (
    <ScrubSurface
      height={readoutHeight + space.sm + height}
      label={data.summary}
      valueText={describeReading(data, reading)}
      index={index}
      lastIndex={lastIndex}
      onPoint={(x, reach) => moveTo(snapIndex(layout.xs, magnets, x, reach))}
      onIndex={moveTo}
    >
      <View onLayout={({ nativeEvent }) => setReadoutHeight(nativeEvent.layout.height || readoutHeight)}>
        <Readout data={data} reading={reading} inRows={inRows} />
      </View>
      <View testID="chart-plot" style={styles.plot}>
        <Plot data={data} layout={layout} />
        {point && (
          <Cursor
            cursor={placeCursor(layout, layout.xs[index] ?? 0, point, magnets.includes(index))}
            caption={reading.caption}
          />
        )}
      </View>
    </ScrubSurface>
  );
}

const styles = StyleSheet.create({ plot: { marginTop: space.sm } });
