import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => unknown;
  /** What a screen reader says for a pressable card, in place of its text. */
  label?: string;
  /** `rows` puts a hairline between its children; `bare` has no padding. */
  layout?: 'padded' | 'rows' | 'bare';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, layout = 'padded', style }: CardProps): ReactElement {
  const styles = useCardStyles();
  const look = [styles.card, styles[layout], style];
  const content = layout === 'rows' ? <Divided>{children}</Divided> : children;
  return onPress ? (
    <Touchable onPress={onPress} aria-label={label} style={look}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[useCardStyles().divider, style]} />;
}

/** Its children with a hairline between each two. */
export function Divided({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

export const useCardStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.card },
  padded: { padding: space.lg },
  rows: { paddingHorizontal: space.lg },
  bare: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
