import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSignal } from '../../lib/signal';
import { makeStyles, radius } from '../../theme';
import { Text } from '../ui';
import { PARTS } from './data';
import { CAPTION, DOT_RADIUS, RING_RADIUS } from './geometry/cursor';
import { type CursorProps, MOST_FONT_SCALE } from './scrubber';

const centredAt = (x: number, y: number, size: number): ViewStyle => ({
  width: size,
  height: size,
  transform: [{ translateX: x - size / 2 }, { translateY: y - size / 2 }],
});

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MOST_FONT_SCALE };

/** The cursor and its read-out, as views above the drawing, so that a move redraws no line. At rest it is one dot. */
export function Cursor({ scrubber, legendHeight }: CursorProps): ReactElement {
  const styles = useStyles();
  const index = useSignal(scrubber.index);
  const { reading, cursor } = scrubber.show(index ?? scrubber.lastIndex);
  const { x, dotY, ringY, rules, caption, cover } = cursor;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={{ height: legendHeight }}>
        {index !== null && (
          <View style={styles.readout}>
            {PARTS.map((part) => (
              <View key={part} style={part === 'gap' ? styles.lastColumn : styles.column}>
                <Text variant="caption" color="muted" {...ONE_LINE}>
                  {scrubber.data.names[part]}
                </Text>
                <Text variant="strong" tabular color={part === 'gap' ? reading.gapColor : 'text'} {...ONE_LINE}>
                  {reading[part]}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
      <View>
        {index !== null && (
          <>
            <View style={[styles.cover, cover, { top: caption.top }]} />
            {rules.map((rule, at) => (
              <View key={at} style={[styles.rule, rule, { transform: [{ translateX: x - 0.5 }] }]} />
            ))}
            {ringY !== null && <View style={[styles.spot, styles.ring, centredAt(x, ringY, 2 * RING_RADIUS)]} />}
            <View style={[styles.caption, caption]}>
              <Text variant="micro" weight="semibold" color="card" tabular numberOfLines={1} allowFontScaling={false}>
                {reading.caption}
              </Text>
            </View>
          </>
        )}
        {dotY !== null && <View style={[styles.spot, styles.dot, centredAt(x, dotY, 2 * DOT_RADIUS)]} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { pointerEvents: 'none' },
  readout: { flex: 1, flexDirection: 'row', backgroundColor: colors.card },
  column: { flex: 1 },
  lastColumn: { flex: 1, alignItems: 'flex-end' },
  cover: { position: 'absolute', height: CAPTION.height, backgroundColor: colors.card },
  rule: { position: 'absolute', width: 1, backgroundColor: colors.muted },
  spot: { position: 'absolute', borderRadius: radius.round },
  ring: { borderWidth: 1.5, borderColor: colors.muted, backgroundColor: colors.card },
  dot: { borderWidth: 2, borderColor: colors.card, backgroundColor: colors.chartLine },
  caption: {
    position: 'absolute',
    height: CAPTION.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CAPTION.radius,
    backgroundColor: colors.text,
  },
}));
