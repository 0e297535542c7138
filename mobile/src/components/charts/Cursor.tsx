import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Text } from '../ui';
import { CAPTION, HALO, type PlacedCursor, RING_RADIUS } from './geometry/cursor';

const centredAt = (x: number, y: number, size: number): ViewStyle => ({
  width: size,
  height: size,
  transform: [{ translateX: x - size / 2 }, { translateY: y - size / 2 }],
});

/** The cursor on the selected day. It is made of views above the drawing, so that moving it redraws no line. */
export function Cursor({ cursor, caption }: { cursor: PlacedCursor; caption: string }): ReactElement {
  const styles = useStyles();
  const { x, y, clearance, hasDot, ringY, rules, chartWidth } = cursor;
  // A box that is centred on the cursor, or rests against the nearer edge once the caption no longer fits in it.
  const isLeft = x < chartWidth / 2;
  const box = { minWidth: 2 * (isLeft ? x : chartWidth - x), alignSelf: isLeft ? 'flex-start' : 'flex-end' } as const;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {rules.map(({ top, height }, at) => (
        <View key={at} style={[styles.rule, { height, transform: [{ translateX: x - 0.5 }, { translateY: top }] }]} />
      ))}
      {ringY !== null && <View style={[styles.spot, styles.ring, centredAt(x, ringY, 2 * RING_RADIUS)]} />}
      <View style={[styles.spot, styles.halo, centredAt(x, y, 2 * (clearance + HALO.width))]} />
      {hasDot && <View style={[styles.spot, styles.dot, centredAt(x, y, 2 * clearance)]} />}
      <View style={[styles.box, box]}>
        <View style={styles.caption}>
          <Text variant="micro" weight="semibold" color="card" tabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { pointerEvents: 'none' },
  rule: { position: 'absolute', width: 1, backgroundColor: colors.inputBorder },
  spot: { position: 'absolute', borderRadius: radius.round },
  ring: { borderWidth: 1.5, borderColor: colors.muted, backgroundColor: colors.card },
  halo: { borderWidth: HALO.width, borderColor: colors.amber, opacity: HALO.opacity },
  dot: { borderWidth: 2, borderColor: colors.card, backgroundColor: colors.chartLine },
  box: { maxWidth: '100%', marginTop: CAPTION.top, alignItems: 'center' },
  caption: {
    maxWidth: '100%',
    minHeight: CAPTION.height,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: CAPTION.radius,
    backgroundColor: colors.text,
  },
}));
