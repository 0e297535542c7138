import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, makeStyles, radius, space, TOUCH_TARGET } from '../../theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes it one of a set of choices. Pass `role="checkbox"` where several can be on. */
  selected?: boolean;
  count?: number;
  icon?: IconType;
  iconColor?: ColorName;
  /** Ends in a chevron. */
  opensMenu?: boolean;
}

export function Chip({ label, selected, count, icon, iconColor, opensMenu, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...rest}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={selected ? 'onAmber' : iconColor} />}
        <Text variant="label" weight={selected ? 'semibold' : 'medium'} color={selected ? 'onAmber' : 'text'}>
          {label}
          {count !== undefined && <Text color={selected ? 'onAmber' : 'muted'}>{`\u2002${count}`}</Text>}
        </Text>
        {opensMenu && <Icon icon={ChevronDown} size={15} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.round },
  chip: {
    minHeight: 34,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.amber, borderColor: colors.amber },
}));
