import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES, SchemeContext } from '.';
import { usePreference } from '../store/hooks';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [choice] = usePreference('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;

  // What the platform draws itself (keyboards, pickers, scroll bars) follows the choice too.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [choice, scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
