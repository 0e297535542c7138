import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, TONES, useColors } from '../../theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';

/** A status. In a column, put it in a `Row` so that it keeps its own width. */
export function Pill({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconType }): ReactElement {
  const { ink, tint } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[tint] }]}>
      {icon && <Icon icon={icon} size={13} color={ink} strokeWidth={2.2} />}
      <Text variant="caption" weight="semibold" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2.5,
    borderRadius: radius.round,
  },
});
