import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useWidth } from '../../hooks/useWidth';
import { useColors } from '../../theme';
import { pathThrough, trendPoints } from './geometry/trend';
import { useFade } from './useFade';

const END_DOT = 3;

/** A card's trend, as wide as the card. */
export function TrendArea({ values, height }: { values: readonly number[]; height: number }): ReactElement {
  const colors = useColors();
  const [fade, fadeDefinition] = useFade(0.01);
  const [width, onLayout] = useWidth();
  const points = trendPoints(values, width, height, END_DOT);
  const line = pathThrough(points);
  const end = points.at(-1);
  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {width > 0 && end && (
        <Svg width={width} height={height}>
          {fadeDefinition}
          <Path d={`${line}V${height}H${END_DOT}Z`} fill={fade} />
          <Path
            d={line}
            fill="none"
            stroke={colors.chartLine}
            strokeWidth={1.75}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={end.x} cy={end.y} r={END_DOT} fill={colors.chartLine} />
        </Svg>
      )}
    </View>
  );
}
