import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme';
import { Icon } from './Icon';

export const APP_NAME = 'Client Portal';

export function BrandMark({ size }: { size: number }): ReactElement {
  const tile = { width: size, height: size, borderRadius: size * 0.27, backgroundColor: useColors().amber };
  return (
    <View style={[tile, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon icon={Sprout} size={Math.round(size * 0.6)} color="onAmber" />
    </View>
  );
}
