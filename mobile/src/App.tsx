import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Overlays } from './components/ui/Overlays';
import { GestureRoot } from './navigation/GestureRoot';
import { Root } from './navigation/Root';
import { type AppStore, openStore } from './store';
import { startWatchers } from './store/watchers';
import { FONT_FILES } from './theme';
import { ThemeProvider } from './theme/ThemeProvider';

export function App(): ReactElement | null {
  const [store, setStore] = useState<AppStore>();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => void openStore().then(setStore), []);
  useEffect(() => store && startWatchers(store), [store]);

  if (!store || !(areFontsLoaded || fontError)) return null;
  return (
    <Provider store={store}>
      <GestureRoot>
        <SafeAreaProvider>
          <ThemeProvider>
            <Root />
            <Overlays />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </Provider>
  );
}
