import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Text } from '../ui';
import type { ChartLayout } from './geometry/layout';
import type { ChartPoint } from './geometry/outline';

interface CursorProps {
  layout: ChartLayout;
  x: number;
  point: ChartPoint;
  caption: string;
  /** On a marked day the dot is left out, so that the mark shows. */
  isOnMark: boolean;
}

const CAPTION_HEIGHT = 21;
const CAPTION_TOP = 4;
const DOT_RADIUS = 5.5;
const MARK_RADIUS = 9;
const HALO_WIDTH = 4.5;

const ruleBetween = (x: number, top: number, bottom: number): ViewStyle => ({
  height: Math.max(0, bottom - top),
  transform: [{ translateX: x - 0.5 }, { translateY: top }],
});

const centredAt = (x: number, y: number, size: number): ViewStyle => ({
  width: size,
  height: size,
  transform: [{ translateX: x - size / 2 }, { translateY: y - size / 2 }],
});

/** The cursor on the selected day. It is made of views above the drawing, so that moving it redraws no line. */
export function Cursor({ layout, x, point, caption, isOnMark }: CursorProps): ReactElement {
  const styles = useStyles();
  const { scale, width, plotBottom } = layout;
  const y = scale.y(point.isUnknown ? (point.base ?? point.line) : point.line);
  const baseY = scale.y(point.base ?? point.line);
  const clearance = isOnMark ? MARK_RADIUS : DOT_RADIUS;
  // A box that is centred on the cursor, or rests against the nearer edge once the caption no longer fits in it.
  const isLeft = x < width / 2;
  const box = { minWidth: 2 * (isLeft ? x : width - x), alignSelf: isLeft ? 'flex-start' : 'flex-end' } as const;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.rule, ruleBetween(x, CAPTION_HEIGHT, y - clearance)]} />
      <View style={[styles.rule, ruleBetween(x, y + clearance, plotBottom)]} />
      {Math.abs(baseY - y) > clearance && <View style={[styles.spot, styles.ring, centredAt(x, baseY, 9)]} />}
      <View style={[styles.spot, styles.halo, centredAt(x, y, 2 * (clearance + HALO_WIDTH))]} />
      {!isOnMark && !point.isUnknown && <View style={[styles.spot, styles.dot, centredAt(x, y, 2 * clearance)]} />}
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
  halo: { borderWidth: HALO_WIDTH, borderColor: colors.amber, opacity: 0.22 },
  dot: { borderWidth: 2, borderColor: colors.card, backgroundColor: colors.chartLine },
  box: { maxWidth: '100%', marginTop: CAPTION_TOP, alignItems: 'center' },
  caption: {
    maxWidth: '100%',
    minHeight: CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: 6,
    backgroundColor: colors.text,
  },
}));
