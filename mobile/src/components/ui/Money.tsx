import { NO_FIGURE } from '@shared/format';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { type ColorName, typography } from '../../theme';
import { Text, type TextProps } from './Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  /** An exact decimal in rupees, or null where there is no figure. */
  amount: string | null;
  /** As a gain: with its sign, in teal or coral. `color` overrides the colour. */
  signed?: boolean;
  /** In lakhs and crores. */
  short?: boolean;
  /** In whole rupees, as lists are. */
  whole?: boolean;
  /** Takes its parent's width and shrinks to fit it, as `hero` and `figure` always do. */
  fit?: boolean;
}

const PAISE_SCALE = 0.6;
// The widths of Inter's bold tabular characters, in ems.
const DIGIT_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.3;

const widthInEms = (text: string): number =>
  [...text].reduce((width, character) => width + (',.'.includes(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH), 0);

/** The colour of a gain, a loss or neither. */
export function gainColor(figure: string | null): ColorName {
  const value = Number(figure);
  return value > 0 ? 'gain' : value < 0 ? 'loss' : 'text';
}

export function Money(props: MoneyProps): ReactElement {
  const { amount, signed, short, whole, fit, variant, color, style, ...rest } = props;
  const money = useMoney();
  const text =
    amount === null ? NO_FIGURE : (short ? money.short : whole ? money.whole : money.rupees)(amount, { signed });
  const shared = { tabular: true, variant, color: color ?? (signed ? gainColor(amount) : undefined), ...rest };
  const isHeadline = variant === 'hero' || variant === 'figure';

  if (!isHeadline && !fit) {
    return (
      <Text weight={variant ? undefined : 'semibold'} {...shared} style={[styles.whole, style]}>
        {text}
      </Text>
    );
  }
  const point = isHeadline && !short && text.includes('.') ? text.indexOf('.') : text.length;
  return <FittedFigure {...shared} style={style} rupees={text.slice(0, point)} paise={text.slice(point)} />;
}

function FittedFigure({
  rupees,
  paise,
  variant = 'strong',
  style,
  ...rest
}: TextProps & { rupees: string; paise: string }): ReactElement {
  const [room, setRoom] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const ems = widthInEms(rupees) + widthInEms(paise) * PAISE_SCALE;
  const fontSize = Math.min(typography[variant].fontSize, room ? room / ems / fontScale : Infinity);
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <Text variant={variant} numberOfLines={1} {...rest} style={[{ fontSize }, style]}>
        {rupees}
        {paise !== '' && (
          <Text color="muted" weight="semibold" style={{ fontSize: fontSize * PAISE_SCALE, letterSpacing: -0.2 }}>
            {paise}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 }, room: { alignSelf: 'stretch' } });
