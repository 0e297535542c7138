import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import type { IconType } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconType;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  needsNetwork?: boolean;
}

/** An on-or-off setting. The whole row is the switch, so it is large enough to tap. */
export function SwitchRow({ label, hint, value, onChange, ...rest }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      subtitle={hint}
      chevron={false}
      onPress={() => onChange(!value)}
      value={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rest}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.amber },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: 'white' },
}));
