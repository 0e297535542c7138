import type { IsoDate } from '@shared/dates';
import { formatMonth } from '@shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';

/** A day and its month, or an icon where there is no day. */
export function DateTile({ date, icon }: { date?: IsoDate | null; icon?: IconType }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {date ? (
        <>
          <Text variant="subheading" weight="bold" style={styles.day}>
            {String(Number(date.slice(8)))}
          </Text>
          <Text variant="section" color="muted" style={styles.month}>
            {formatMonth(date)}
          </Text>
        </>
      ) : (
        icon && <Icon icon={icon} size={16} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    minWidth: 42,
    minHeight: 44,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  day: { lineHeight: 18 },
  month: { lineHeight: 13, letterSpacing: 0.2 },
}));
