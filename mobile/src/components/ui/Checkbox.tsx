import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** What a screen reader says. */
  label: string;
  checked: boolean | 'mixed';
  onPress: () => void;
  disabled?: boolean;
}

export function Checkbox({ label, checked, ...rest }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable repeatable role="checkbox" aria-label={label} aria-checked={checked} {...rest} style={styles.target}>
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon icon={checked === 'mixed' ? Minus : Check} size={13} color="onAmber" strokeWidth={3.2} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -8,
  },
  box: {
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 4,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.amber, backgroundColor: colors.amber },
}));
