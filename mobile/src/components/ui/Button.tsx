import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { type ColorName, makeStyles, radius, space, TOUCH_TARGET, useColors } from '../../theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = { primary: 'onAmber', secondary: 'text', danger: 'loss', link: 'accent' } as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof INK;
  /** Looks smaller, for a card or a row, and is as large to tap. */
  small?: boolean;
  icon?: IconType;
  busy?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  small,
  icon,
  busy,
  grow,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = INK[variant];
  return (
    <Touchable
      aria-label={Platform.OS === 'android' ? label : undefined}
      {...rest}
      style={[styles.target, grow && styles.grow, style]}
    >
      {({ isBusy }) => (
        <View
          style={[
            styles.face,
            small && styles.small,
            styles[variant],
            small && variant === 'secondary' && styles.quiet,
          ]}
        >
          {isBusy || busy ? (
            <ActivityIndicator aria-hidden size={16} color={colors[ink]} />
          ) : (
            icon && <Icon icon={icon} size={small ? 16 : 18} color={ink} strokeWidth={2.2} />
          )}
          <Text
            variant={small ? 'label' : variant === 'link' ? 'strong' : 'prose'}
            weight="semibold"
            color={ink}
            align="center"
            // With larger text, a word would break in a button of half a phone's width.
            maxFontSizeMultiplier={grow ? 1.4 : 2}
          >
            {label}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconType;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color = 'muted', style, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...rest} style={[styles.target, styles.centred, style]}>
      <Icon icon={icon} size={20} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.card },
  grow: { flex: 1 },
  centred: { alignItems: 'center' },
  face: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  small: { minHeight: 34, gap: 6, paddingHorizontal: space.md, borderRadius: radius.control },
  primary: { backgroundColor: colors.amber },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  quiet: { borderColor: `${colors.inputBorder}80` },
  danger: { backgroundColor: colors.lossTint },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: space.xs },
}));
