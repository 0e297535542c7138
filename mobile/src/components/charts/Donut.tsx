import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { type ColorName, useColors } from '../../theme';

const SIZE = 196;
const THICKNESS = 22;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP = 2.5;

interface DonutProps {
  parts: readonly { size: number; color: ColorName }[];
  /** Shown in the centre of the ring. */
  children: ReactNode;
}

/** A donut chart, drawn clockwise from the top. It has no labels, so it needs a legend. */
export function Donut({ parts, children }: DonutProps): ReactElement {
  const colors = useColors();
  const sizeOf = (some: DonutProps['parts']): number => some.reduce((total, { size }) => total + size, 0);
  const arcOf = (size: number): number => (size / (sizeOf(parts) || 1)) * CIRCUMFERENCE;
  return (
    <View style={styles.box}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          {parts.map(({ size, color }, index) => (
            <Circle
              key={index}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={colors[color]}
              strokeWidth={THICKNESS}
              strokeDasharray={[Math.max(0.75, arcOf(size) - (parts.length > 1 ? GAP : 0)), CIRCUMFERENCE]}
              strokeDashoffset={-arcOf(sizeOf(parts.slice(0, index)))}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: SIZE,
    height: SIZE,
    padding: THICKNESS + 6,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
