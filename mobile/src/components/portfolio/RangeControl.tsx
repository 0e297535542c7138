import { NAMED_RANGES, type NamedRange, type Performance } from '@shared/contracts/portfolio';
import { formatDate } from '@shared/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, useColors } from '../../theme';
import { Icon, Row, Segmented, Stack, Text, Touchable } from '../ui';
import { type Dates, DatesSheet } from './DatesSheet';
import { firstDayOf } from './metrics/range';

export interface RangeChooser {
  /** True while the figures are still those of the range before. */
  isSwitching: boolean;
  setRange: (range: NamedRange) => void;
  setDates: (dates: Dates) => void;
}

interface RangeControlProps {
  performance: Performance;
  chooser: RangeChooser;
  /** In a card, the line under the control. Elsewhere that line gives the range's dates. */
  children?: ReactNode;
}

const OPTIONS = NAMED_RANGES.map((range) => ({ value: range, label: range }));
/** Below this window width, seven thumb-sized targets don't fit across a card. */
const ONE_ROW_FROM = 384;

/** The named ranges, and a calendar for any other. It marks the range whose figures are on the screen. */
export function RangeControl({ performance, chooser, children }: RangeControlProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const [isChoosing, setIsChoosing] = useState(false);
  const { range, start, firstDate, asOf } = performance;
  const isOneRow = width / fontScale >= ONE_ROW_FROM;
  const isInCard = children !== undefined;
  const ink = range === null ? 'onAmber' : 'text';

  const calendar = (
    <Touchable
      aria-label="Choose dates"
      onPress={() => setIsChoosing(true)}
      style={[styles.calendar, range === null && styles.chosen]}
    >
      {chooser.isSwitching ? (
        <ActivityIndicator aria-label="Loading" color={colors[ink]} />
      ) : (
        <Icon icon={CalendarDays} size={19} color={ink} strokeWidth={1.8} />
      )}
    </Touchable>
  );
  return (
    <Stack gap={isOneRow ? 'none' : 'sm'}>
      <Row style={!isOneRow && isInCard && styles.widened}>
        <View style={styles.grows}>
          <Segmented label="Range" options={OPTIONS} value={range} onChange={chooser.setRange} />
        </View>
        {isOneRow && calendar}
      </Row>
      <Row gap="md" style={!isOneRow && isInCard && styles.lastRow}>
        <View style={styles.grows}>
          {children ?? (
            <Text variant="caption" color="muted" style={styles.dates}>
              {`${formatDate(range === null ? firstDayOf(performance) : (start ?? asOf))} to ${formatDate(asOf)}`}
            </Text>
          )}
        </View>
        {!isOneRow && calendar}
      </Row>
      {isChoosing && (
        <DatesSheet
          dates={{ first: firstDayOf(performance), last: asOf }}
          earliest={firstDate ?? asOf}
          onChoose={chooser.setDates}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  grows: { flex: 1, minWidth: 0 },
  widened: { marginHorizontal: -5 },
  lastRow: { marginBottom: space.sm },
  dates: { paddingTop: 6, paddingHorizontal: 2 },
  calendar: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + 2,
    backgroundColor: colors.well,
  },
  chosen: { backgroundColor: colors.amber },
}));
