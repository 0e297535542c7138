import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { type ColorName, makeStyles, radius, space, TOUCH_TARGET } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<T extends string> {
  value: T;
  label: string;
  count?: number;
  /** A second line, such as a range's gain. */
  detail?: string;
  detailColor?: ColorName;
}

interface SegmentedProps<T extends string> {
  /** What the choice is about, for screen readers. */
  label: string;
  options: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
}

const MOST_EQUAL_SEGMENTS = 4;

/** One of a few views. Up to four share the width equally; more take what they need, and scroll sideways. */
export function Segmented<T extends string>({ label, options, value, onChange }: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  const isEqual = options.length <= MOST_EQUAL_SEGMENTS;
  const segments = (
    <View role="tablist" aria-label={label} style={styles.segments}>
      {options.map((option) => (
        <SegmentButton
          key={option.value}
          {...option}
          isEqual={isEqual}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </View>
  );
  return (
    <View style={styles.track}>
      {isEqual ? (
        segments
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
          {segments}
        </ScrollView>
      )}
    </View>
  );
}

function SegmentButton<T extends string>(
  props: Segment<T> & { isEqual: boolean; isSelected: boolean; onSelect: (value: T) => void },
): ReactElement {
  const { value, label, count, detail, detailColor = 'muted', isEqual, isSelected, onSelect } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(value)}
      style={[styles.target, isEqual && styles.equal]}
    >
      <View style={[styles.face, isSelected && styles.selected]}>
        <Row gap="xs">
          <Text
            variant="label"
            weight="semibold"
            color={isSelected ? 'onAmber' : detail ? 'text' : 'muted'}
            style={!isEqual && styles.roomy}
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
          <Text variant="micro" weight="semibold" tabular color={isSelected ? 'onAmber' : detailColor}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { backgroundColor: colors.well, borderRadius: radius.control + 2, overflow: 'hidden' },
  content: { flexGrow: 1 },
  segments: { flexGrow: 1, flexDirection: 'row' },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: 3, borderRadius: radius.control + 2, outlineOffset: -2 },
  equal: { flexBasis: 0 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  roomy: { paddingHorizontal: 3 },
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
