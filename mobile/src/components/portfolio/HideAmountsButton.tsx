import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { usePreference } from '../../store/hooks';
import { IconButton } from '../ui';

export function HideAmountsButton(): ReactElement {
  const [isHidden, setIsHidden] = usePreference('hideAmounts');
  return (
    <IconButton
      icon={isHidden ? EyeOff : Eye}
      label={isHidden ? 'Show amounts' : 'Hide amounts'}
      color={isHidden ? 'accent' : 'muted'}
      onPress={() => setIsHidden(!isHidden)}
    />
  );
}
