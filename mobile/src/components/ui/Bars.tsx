import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, makeStyles, useColors } from '../../theme';

interface ShareBarProps {
  parts: readonly { size: number; color: ColorName }[];
  /** What it shows, where no legend beside it says so. */
  label?: string;
}

/** A whole, split into its parts. */
export function ShareBar({ parts, label }: ShareBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const shown = parts.filter(({ size }) => size > 0);
  const total = shown.reduce((sum, { size }) => sum + size, 0);
  return (
    <View
      {...(label ? { role: 'img', accessible: true, 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.shares, total === 0 && styles.track]}
    >
      {shown.map(({ size, color }, index) => (
        <View key={index} style={[styles.share, { flexGrow: (size / total) * 100, backgroundColor: colors[color] }]} />
      ))}
    </View>
  );
}

/** The square of colour that ties a legend to its bar or line. */
export function Swatch({ color }: { color: ColorName }): ReactElement {
  return <View style={[useStyles().swatch, { backgroundColor: useColors()[color] }]} />;
}

/** `value` runs from 0 to 1. */
export function ProgressBar({
  value,
  label,
  color = 'amber',
}: {
  value: number;
  label: string;
  color?: ColorName;
}): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  shares: { height: 6, flexDirection: 'row', gap: 2 },
  share: { flexBasis: 0, minWidth: 3, borderRadius: 2.5 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.hairline, overflow: 'hidden' },
  fill: { height: 6, borderRadius: 3 },
}));
