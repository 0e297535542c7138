import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space, type Tone, TONES, TOUCH_TARGET, useColors } from '../../theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  children: ReactNode;
  tone?: Tone;
  icon?: IconType;
  action?: { label: string; onPress: () => unknown; needsNetwork?: boolean };
  /** `alert` has a screen reader say it at once. */
  role?: 'alert' | 'status';
}

// The action wraps below the message when the message would get fewer characters a line than this.
const LEAST_CHARACTERS = 15;
const CHARACTER_WIDTH = 6.4;

/** A tinted line of explanation or warning. */
export function Notice({ children, tone = 'accent', icon, action, role }: NoticeProps): ReactElement {
  const { ink, tint } = TONES[tone];
  const characters = Math.min(typeof children === 'string' ? children.length : Infinity, LEAST_CHARACTERS);
  const flexBasis = characters * CHARACTER_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role={role} aria-live={role && 'polite'} style={[styles.notice, { backgroundColor: useColors()[tint] }]}>
      <View style={[styles.words, { flexBasis }]}>
        {icon && <Icon icon={icon} size={15} color={ink} />}
        <Text variant="caption" color={ink}>
          {children}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} needsNetwork={action.needsNetwork} style={styles.action}>
          <Text variant="caption" weight="semibold" color={ink} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  words: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, marginVertical: -14, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline', textAlign: 'right' },
});
