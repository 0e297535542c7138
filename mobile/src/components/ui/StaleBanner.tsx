import { formatDateTime } from '@shared/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStaleSince } from '../../lib/staleReads';
import { useIsOnline } from '../../store/hooks';
import { makeStyles, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says from when the screen's data is, while the device is offline or any of its reads fails or hangs. */
export function StaleBanner(): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const staleSince = useStaleSince();
  if (isOnline && staleSince === undefined) return null;
  const lead = isOnline ? 'Can’t refresh – data from' : 'Offline – showing data from';
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={isOnline ? CloudOff : WifiOff} size={14} color="accent" />
      <Text variant="caption" weight="medium" color="accent">
        {staleSince === undefined ? 'Offline' : `${lead} ${formatDateTime(staleSince)}`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.accentTint,
  },
}));
