import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Overlays } from './components/ui/Overlays';
import { MoneyProvider } from './hooks/useMoney';
import { GestureRoot } from './navigation/GestureRoot';
import { Root } from './navigation/Root';
import { openStore } from './startup/openStore';
import { startWatchers } from './startup/watchers';
import type { AppStore } from './store';
import { FONT_FILES } from './theme';
import { ThemeProvider } from './theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement | null {
  const [store, setStore] = useState<AppStore>();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => void openStore().then(setStore), []);
  useEffect(() => store && startWatchers(store), [store]);

  // A browser redraws text when its font arrives; a phone needs the font first.
  const isReady = store && (areFontsLoaded || fontError || Platform.OS === 'web');
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Provider store={store}>
      <GestureRoot>
        <SafeAreaProvider>
          <ThemeProvider>
            <MoneyProvider>
              <Root />
              <Overlays />
            </MoneyProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </Provider>
  );
}
