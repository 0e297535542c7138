import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useArrivalFocus } from '../../hooks/useArrivalFocus';
import type { WayBack } from '../../routing/useWayBack';
import { makeStyles, space, TOUCH_TARGET, useIsSmallPhone } from '../../theme';
import { Icon } from './Icon';
import { Slot } from './ListRow';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface HeaderProps {
  title: string;
  /** Under a large title. */
  subtitle?: ReactNode;
  /** At the right: a few words, or controls. */
  right?: ReactNode;
}

// Estimates, in points: a character in the back bar, and its chevron, gaps and padding.
const CHARACTER_WIDTH = 7.6;
const BAR_FITTINGS = 72;

export function LargeTitle({ title, subtitle, right }: HeaderProps): ReactElement {
  const styles = useStyles();
  const heading = useArrivalFocus();
  const isSmallPhone = useIsSmallPhone();
  return (
    <Row justify="flex-end" wrap style={styles.large}>
      <Stack gap="none" style={styles.words}>
        <Text
          ref={heading}
          role="heading"
          aria-level={1}
          variant="title"
          maxFontSizeMultiplier={1.3}
          style={isSmallPhone && styles.smallerTitle}
        >
          {title}
        </Text>
        <Slot color="muted">{subtitle}</Slot>
      </Stack>
      <Slot variant="caption" color="muted">
        {right}
      </Slot>
    </Row>
  );
}

/** Lies over the top of the content, so that nothing moves when it appears. */
export function ScrolledBar(props: { title: string; style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <View style={styles.overlay}>
        <Row gap="xs" style={[props.style, styles.scrolled]}>
          <Text aria-hidden variant="subheading" weight="bold" maxFontSizeMultiplier={1.3} style={styles.barTitle}>
            {props.title}
          </Text>
          {props.children}
        </Row>
      </View>
    </View>
  );
}

export function BackBar({
  title,
  right,
  back,
  isForm,
}: HeaderProps & { back: WayBack; isForm?: boolean }): ReactElement {
  const styles = useStyles();
  const heading = useArrivalFocus();
  const { width, fontScale } = useWindowDimensions();
  const label = isForm ? 'Cancel' : back.label;
  // The title is centred, so the label's width is needed on both sides of it.
  const needed = (title.length + 2 * label.length) * CHARACTER_WIDTH * Math.min(fontScale, 1.3) + BAR_FITTINGS;
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Touchable
          aria-label={isForm || label === 'Back' ? label : `Back to ${label}`}
          repeatable={!isForm}
          onPress={back.go}
          style={[styles.back, isForm && styles.cancel]}
        >
          {!isForm && <Icon icon={ChevronLeft} size={22} color="accent" />}
          <Text variant="prose" weight="medium" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {isForm || needed <= width ? label : 'Back'}
          </Text>
        </Touchable>
      </View>
      <Text
        ref={heading}
        role="heading"
        aria-level={1}
        variant="prose"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>
        <Slot variant="caption" color="muted">
          {right}
        </Slot>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  large: { minHeight: TOUCH_TARGET, marginBottom: -space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
  smallerTitle: { fontSize: 24 },
  anchor: { zIndex: 1 },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  scrolled: { minHeight: 50 },
  barTitle: { flexGrow: 1, flexShrink: 0 },
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 72, flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end', paddingRight: space.xs },
  back: { minHeight: TOUCH_TARGET, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  cancel: { paddingLeft: space.sm },
}));
