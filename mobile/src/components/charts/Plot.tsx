import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { fonts, useColors } from '../../theme';
import type { ChartData } from './data';
import type { ChartLayout } from './geometry/layout';
import { placeMarks } from './geometry/marks';
import { Lines } from './Lines';
import { MarkGlyph } from './Marks';
import { UnknownBands } from './UnknownBands';

/** Lets a mark on the first day overhang the plot. */
const BLEED = 10;

/** Everything that stays still while the cursor moves, and so is drawn once. */
export const Plot = memo(function Plot({ data, layout }: { data: ChartData; layout: ChartLayout }): ReactElement {
  const colors = useColors();
  const { width, height, plotWidth, scale } = layout;
  const label = { fill: colors.muted, fontSize: 11, fontFamily: fonts.regular };

  return (
    <View aria-hidden testID="chart-plot" style={styles.plot}>
      <Svg width={width + BLEED} height={height} viewBox={`${-BLEED} 0 ${width + BLEED} ${height}`}>
        {layout.valueTicks.map((tick) => {
          const y = Math.round(scale.y(tick.value));
          return (
            <G key={tick.value}>
              <Line x1={0} x2={plotWidth + 3} y1={y} y2={y} stroke={colors.hairline} />
              <SvgText {...label} x={width} y={y + 4} textAnchor="end">
                {data.hidesAxis ? '••••' : tick.label}
              </SvgText>
            </G>
          );
        })}
        {layout.dateTicks.map((tick) => (
          <SvgText key={tick.x} {...label} x={tick.x} y={height - 5} textAnchor={tick.anchor}>
            {tick.label}
          </SvgText>
        ))}
        <UnknownBands stretches={data.unknownStretches} layout={layout} />
        <Lines layout={layout} motion={data.motion} />
        {placeMarks(data.marks, layout).map((mark) => (
          <MarkGlyph key={`${mark.kind}${mark.x}`} {...mark} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // On a layer of its own, or a browser would paint the lines again under each move of the cursor.
  plot: { marginLeft: -BLEED, pointerEvents: 'none', ...(Platform.OS === 'web' && { willChange: 'transform' }) },
});
