import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, useIsWide } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface DropButtonProps {
  /** Files are being dragged over the screen. */
  isHovering: boolean;
  hasFiles: boolean;
  onPress: () => unknown;
}

export function DropButton({ isHovering, hasFiles, onPress }: DropButtonProps): ReactElement {
  const styles = useStyles();
  const canDrop = useIsWide() && Platform.OS === 'web';
  const label = canDrop ? `Drop or choose ${hasFiles ? 'more ' : ''}files` : 'Add files';
  return (
    <Touchable needsNetwork onPress={onPress} style={[styles.zone, isHovering && styles.hovered]}>
      <Icon icon={FileUp} size={16} color="text" />
      <Text variant="label" weight="semibold">
        {isHovering ? 'Drop them anywhere' : label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  zone: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  hovered: { borderColor: colors.amber, backgroundColor: colors.accentTint },
}));
