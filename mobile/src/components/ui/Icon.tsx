import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radius, type Tone, TONES, useColors } from '../../theme';
import { Text } from './Text';

export type IconType = LucideIcon;

interface IconProps {
  icon: IconType;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export function Icon({ icon: Glyph, size = 18, color = 'muted', strokeWidth = 2 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

interface DiscProps {
  tone?: Tone;
  size?: number;
}

function Disc({ tone, size, children }: Required<DiscProps> & { children: ReactElement }): ReactElement {
  const backgroundColor = useColors()[TONES[tone].tint];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

export function IconDisc({ icon, tone = 'neutral', size = 36 }: DiscProps & { icon: IconType }): ReactElement {
  return (
    <Disc tone={tone} size={size}>
      <Icon icon={icon} size={Math.round(size / 2)} color={TONES[tone].ink} strokeWidth={1.8} />
    </Disc>
  );
}

/** A person's initials; a small disc has room only for the last. */
export function Avatar({ name, tone = 'accent', size = 36 }: DiscProps & { name: string }): ReactElement {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  const initials = (size < 30 || letters.length < 2 ? '' : (letters[0] ?? '')) + (letters.at(-1) ?? '');
  return (
    <Disc tone={tone} size={size}>
      <Text
        weight="semibold"
        color={TONES[tone].ink}
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.36) }}
      >
        {initials.toUpperCase()}
      </Text>
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
