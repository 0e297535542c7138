import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { optionsOf } from '../../components/forms';
import { Card, Section, Segmented, SwitchRow } from '../../components/ui';
import { usePreference } from '../../store/hooks';
import { space } from '../../theme';

const THEMES = optionsOf({ system: 'System', light: 'Light', dark: 'Dark' });

export function DisplaySettings(): ReactElement {
  const [theme, setTheme] = usePreference('theme');
  const [hideAmounts, setHideAmounts] = usePreference('hideAmounts');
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
      </Card>
    </Section>
  );
}
