import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../theme';
import { Icon, type IconType } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<T extends string> {
  value: T;
  label: string;
  icon?: IconType;
  count?: number;
  /** A second line, such as a total. */
  detail?: string;
}

interface SegmentedProps<T extends string> {
  /** What the choice is about, for screen readers. */
  label: string;
  options: readonly Segment<T>[];
  /** Null where the view is none of these. */
  value: T | null;
  onChange: (value: T) => void;
}

// Estimates, in points, of a character in a label and in a detail line, and of what surrounds them.
const LABEL_CHARACTER = 7.2;
const DETAIL_CHARACTER = 6.8;
const COUNT_WIDTH = 24;
const SEGMENT_PADDING = 10;

const widthOf = ({ label, count, detail = '' }: Segment<string>): number =>
  Math.max(label.length * LABEL_CHARACTER + (count ? COUNT_WIDTH : 0), detail.length * DETAIL_CHARACTER) +
  SEGMENT_PADDING;

/** One of a few views. Segments are equal where they fit; otherwise each takes what it needs, and they scroll. */
export function Segmented<T extends string>({ label, options, value, onChange }: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const room = measured || windowWidth - 2 * space.lg;
  const isTight = Math.max(...options.map(widthOf)) * fontScale * options.length > room;

  const scroller = useRef<ScrollView>(null);
  const [fullWidth, setFullWidth] = useState(0);
  const howFarAlong = options.findIndex((option) => option.value === value) / Math.max(options.length - 1, 1);
  const offset = Math.max(fullWidth - room, 0) * howFarAlong;
  useEffect(() => {
    scroller.current?.scrollTo({ x: offset });
  }, [offset]);

  const segments = (
    <View role="tablist" aria-label={label} style={styles.segments}>
      {options.map((option) => (
        <SegmentButton
          key={option.value}
          {...option}
          isTight={isTight}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </View>
  );
  return (
    <View style={styles.track} onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
      {isTight ? (
        <ScrollView
          ref={scroller}
          horizontal
          onContentSizeChange={setFullWidth}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          {segments}
        </ScrollView>
      ) : (
        segments
      )}
    </View>
  );
}

function SegmentButton<T extends string>(
  props: Segment<T> & { isTight: boolean; isSelected: boolean; onSelect: (value: T) => void },
): ReactElement {
  const { value, label, icon, count, detail, isTight, isSelected, onSelect } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(value)}
      style={[styles.target, isTight ? styles.tight : styles.equal]}
    >
      <View style={[styles.face, isTight && styles.padded, isSelected && styles.selected]}>
        <Row gap="xs">
          {icon && <Icon icon={icon} size={15} color={isSelected ? 'onAmber' : 'muted'} />}
          <Text
            variant={isTight ? 'caption' : 'label'}
            weight="semibold"
            color={isSelected ? 'onAmber' : detail ? 'text' : 'muted'}
          >
            {label}
          </Text>
          {Boolean(count) && (
            <View style={[styles.count, isSelected && styles.countOnAmber]}>
              <Text variant="micro" weight="bold" color={isSelected ? 'amber' : 'accent'}>
                {String(count)}
              </Text>
            </View>
          )}
        </Row>
        {detail !== undefined && (
          <Text variant="micro" weight="semibold" tabular numberOfLines={1} color={isSelected ? 'onAmber' : 'muted'}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { backgroundColor: colors.well, borderRadius: radius.control + 2, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: 3 },
  segments: { flexGrow: 1, flexDirection: 'row' },
  target: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    padding: 3,
    borderRadius: radius.control + 2,
    outlineOffset: -2,
  },
  equal: { flexBasis: 0 },
  tight: { paddingHorizontal: 0 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  padded: { paddingHorizontal: 5 },
  selected: { backgroundColor: colors.amber },
  count: {
    minWidth: 18,
    marginLeft: 2,
    paddingHorizontal: 5,
    paddingVertical: 1.5,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  countOnAmber: { backgroundColor: colors.onAmber },
}));
