import { createContext, type ReactElement, type Ref, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, fonts, type TextVariant, typography, useColors, type Weight } from '../../theme';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
  /** Gives digits one width, so that figures line up. */
  tabular?: boolean;
}

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({ base: { flexShrink: 1, minWidth: 0 }, tabular: { fontVariant: ['tabular-nums'] } });

const IsNested = createContext(false);

/** All text. Inside another `Text` it inherits whatever it doesn't set. */
export function Text({ variant, color, weight, align, tabular, style, children, ...rest }: TextProps): ReactElement {
  const colors = useColors();
  const isNested = useContext(IsNested);
  const ownVariant = variant ?? (isNested ? undefined : 'body');
  const ownColor = color ?? (isNested ? undefined : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.base,
        ownVariant && variants[ownVariant],
        ownColor && { color: colors[ownColor] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    >
      {typeof children === 'string' ? children : <IsNested value>{children}</IsNested>}
    </NativeText>
  );
}
