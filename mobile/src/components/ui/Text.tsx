import { Children, createContext, type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type MoneyFormat, useMoney } from '../../hooks/useMoney';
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

function maskChildren(children: ReactNode, { isHidden, words }: MoneyFormat): ReactNode {
  if (!isHidden) return children;
  if (typeof children === 'string') return words(children);
  return Children.map(children, (child) => (typeof child === 'string' ? words(child) : child));
}

/** All text, with its amounts masked under "Hide amounts". Inside another `Text` it inherits whatever it doesn't set. */
export function Text({ variant, color, weight, align, tabular, style, children, ...rest }: TextProps): ReactElement {
  const colors = useColors();
  const content = maskChildren(children, useMoney());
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
      {typeof content === 'string' ? content : <IsNested value>{content}</IsNested>}
    </NativeText>
  );
}
