import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { space, useIsWide } from '../../theme';
import { Cursor } from './Cursor';
import type { ChartData } from './data';
import { layOutChart } from './geometry/layout';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { createScrubber, MOST_FONT_SCALE } from './scrubber';
import { ScrubSurface } from './ScrubSurface';

const PLOT_HEIGHT = { phone: 204, wide: 280 };
const LEGEND_HEIGHT = 38;

/**
 * Two lines over time. While it is scrubbed, a day's figures take the legend's place, and nothing here renders again.
 * Keep `data` memoized: a new one is drawn afresh.
 */
export function Chart({ data }: { data: ChartData }): ReactElement {
  const [width, onLayout] = useWidth();
  const height = PLOT_HEIGHT[useIsWide() ? 'wide' : 'phone'];
  const textScale = Math.min(useWindowDimensions().fontScale, MOST_FONT_SCALE);
  const legendHeight = Math.ceil(LEGEND_HEIGHT * textScale);
  const scrubber = useMemo(
    () => width > 0 && createScrubber(data, layOutChart(data.points, { ...data, width, height }), textScale),
    [data, width, height, textScale],
  );

  return (
    <View testID="chart" onLayout={onLayout} style={{ height: legendHeight + height, marginBottom: space.sm }}>
      {scrubber && (
        <ScrubSurface scrubber={scrubber} height={legendHeight + height}>
          <Legend data={data} height={legendHeight} />
          <Plot data={data} layout={scrubber.layout} />
          <Cursor scrubber={scrubber} legendHeight={legendHeight} />
        </ScrubSurface>
      )}
    </View>
  );
}
