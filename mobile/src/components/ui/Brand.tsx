import type { Logo } from '@shared/contracts/firm';
import { APP_NAME } from '@shared/firm';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { space, useColors } from '../../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/** Both are a logo's width over its height. */
const WIDEST = 5;
const WIDEST_BESIDE_NAME = 1.5;

const shapeOf = (logo: Logo | null): number => (logo ? Math.min(Math.max(logo.width / logo.height, 1), WIDEST) : 1);

/** The firm's logo, or the app's own mark until there is one. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { amber } = useColors();
  const logo = useAppSelector(({ firm }) => firm.logo);
  const box = { width: size * shapeOf(logo), height: size, maxWidth: '100%' } as const;
  if (logo) {
    const style = [box, { borderRadius: size * 0.12, backgroundColor: 'white' }];
    return <Image aria-hidden testID="logo" source={{ uri: logo.dataUrl }} resizeMode="contain" style={style} />;
  }
  return (
    <View
      style={[
        box,
        { borderRadius: size * 0.27, backgroundColor: amber, alignItems: 'center', justifyContent: 'center' },
      ]}
    >
      <Icon icon={Sprout} size={Math.round(size * 0.6)} color="onAmber" />
    </View>
  );
}

/** The firm's logo, name and registration number. `caption` stands in for a number that is not set. */
export function Brand({ large, caption }: { large?: boolean; caption?: string }): ReactElement {
  const { name, registrationNumber, logo } = useAppSelector(({ firm }) => firm);
  const isStacked = shapeOf(logo) > WIDEST_BESIDE_NAME;
  const detail = registrationNumber ? `${large ? 'Registration no.' : 'Reg.'} ${registrationNumber}` : caption;
  return (
    <View style={[{ gap: large ? space.md : 10 }, !isStacked && { flexDirection: 'row', alignItems: 'center' }]}>
      <BrandMark size={large ? 44 : 30} />
      <Stack gap="none" grow={!isStacked}>
        <Text variant={large ? 'subheading' : 'strong'}>{name ?? APP_NAME}</Text>
        {detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </View>
  );
}
