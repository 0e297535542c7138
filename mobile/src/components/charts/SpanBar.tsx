import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, makeStyles, useColors } from '../../theme';
import type { Span } from './geometry/bridge';

/** A bar that may start anywhere along its track. */
export function SpanBar({ from, size, color }: Span & { color: ColorName }): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ width: `${from * 100}%`, flexShrink: 1 }} />
      {size > 0 && <View style={[styles.bar, { width: `${size * 100}%`, backgroundColor }]} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 8, flexDirection: 'row', borderRadius: 3, backgroundColor: colors.well },
  bar: { minWidth: 3, borderRadius: 3 },
}));
