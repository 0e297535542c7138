import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type ColorName, PHONE_UNDER, space, type Tone } from '../../theme';
import { Icon, IconDisc, type IconType } from './Icon';
import { Row } from './Stack';
import { Text, type TextProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  /** Never cuts the title short, for a row that has no screen of its own to show the rest. */
  wholeTitle?: boolean;
  /** For a title as long as a fund's name: on a phone it gets the whole width, and the figures go under it. */
  longTitle?: boolean;
  subtitle?: ReactNode;
  icon?: IconType;
  tone?: Tone;
  /** In place of the icon disc: an avatar, a date tile. */
  leading?: ReactNode;
  /** At the right: an amount, a pill. */
  value?: ReactNode;
  /** Under the value. */
  detail?: ReactNode;
  /** A control of its own, outside the row's press area. */
  action?: ReactNode;
  /** A pressable row has one unless this is false. */
  chevron?: boolean;
}

const LEAST_TITLE_WIDTH = 104;

/** A string gets the given style; any other node is rendered as it is. */
export function Slot({ children, ...text }: TextProps): ReactNode {
  if (children === '') return null;
  return typeof children === 'string' || typeof children === 'number' ? <Text {...text}>{children}</Text> : children;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleColor,
    wholeTitle,
    longTitle,
    subtitle,
    icon,
    tone,
    leading,
    value,
    detail,
    action,
    chevron,
    style,
    ...press
  } = props;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = longTitle && width < PHONE_UNDER * fontScale;
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.words, { flexBasis: isStacked ? '100%' : LEAST_TITLE_WIDTH * fontScale }]}>
          <Text variant="strong" color={titleColor} numberOfLines={wholeTitle ? undefined : 3}>
            {title}
          </Text>
          <Slot variant="caption" color="muted">
            {subtitle}
          </Slot>
        </View>
        {(value != null || detail != null) && (
          <View style={isStacked ? styles.figuresBelow : styles.figures}>
            <Slot variant="strong" tabular>
              {value}
            </Slot>
            <Slot variant="caption" color="muted" align="right">
              {detail}
            </Slot>
          </View>
        )}
      </View>
      {(chevron ?? (press.onPress && !action)) && <Icon icon={ChevronRight} size={16} />}
    </>
  );
  const look = [styles.row, action ? styles.besideAction : null, style];
  const row = press.onPress ? (
    <Touchable {...press} style={look}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
  return action ? (
    <Row gap="xs">
      {row}
      {action}
    </Row>
  ) : (
    row
  );
}

/** A label with its value at the right, or under it if it is long, as in a record's details. */
export function ValueRow({ label, value }: { label: string; value: ReactNode }): ReactElement {
  return (
    <View style={styles.valueRow}>
      <Text color="muted">{label}</Text>
      <Slot weight="medium" selectable>
        {value}
      </Slot>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 56, paddingVertical: space.md },
  besideAction: { flex: 1 },
  // Where a large figure would squeeze the title, it wraps under it.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: 2 },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figures: { alignItems: 'flex-end', gap: 2, marginLeft: 'auto', maxWidth: '100%' },
  figuresBelow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: 2,
  },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: 2,
    paddingVertical: 11,
  },
});
