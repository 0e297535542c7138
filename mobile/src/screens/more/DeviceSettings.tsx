import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { optionsOf } from '../../components/forms';
import { Card, Section, Segmented, SwitchRow } from '../../components/ui';
import { usePreference } from '../../store/hooks';
import { space } from '../../theme';
import { useLockSetting } from './useLockSetting';

const THEMES = optionsOf({ system: 'System', light: 'Light', dark: 'Dark' });

export function DeviceSettings(): ReactElement {
  const [theme, setTheme] = usePreference('theme');
  const [hideAmounts, setHideAmounts] = usePreference('hideAmounts');
  const lockSetting = useLockSetting();
  return (
    <Section title="On this device">
      <Card layout="rows">
        <View style={{ paddingVertical: space.lg }}>
          <Segmented label="Theme" options={THEMES} value={theme} onChange={setTheme} />
        </View>
        <SwitchRow
          icon={EyeOff}
          label="Hide amounts"
          hint="For when others can see your screen"
          value={hideAmounts}
          onChange={setHideAmounts}
        />
        {lockSetting}
      </Card>
    </Section>
  );
}
