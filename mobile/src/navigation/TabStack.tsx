import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { usePrefetch } from '../api/core/prefetch';
import { isBackToOtherTab } from './browserBack';
import { componentOf, type Tab } from '../routing/define';
import { ScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back, which would take a drag across a chart. The edge is enough.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// On the web a tab that is out of view stays in the page, where the keyboard would still reach it.
const OUT_OF_VIEW = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** Two routes are the same screen if the params in their path are the same. */
const identityOf = (path: string, params: object = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) => String((params as Record<string, string>)[name]));

export function TabStack({ tab }: { tab: Tab }): ReactElement {
  usePrefetch(useMemo(() => (tab.prefetchOnOpen ? [tab.prefetchOnOpen] : []), [tab]));
  return (
    <View style={[{ flex: 1 }, !useIsFocused() && OUT_OF_VIEW]}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        UNSTABLE_router={(router) => ({
          getStateForAction: (state, action, options) =>
            isBackToOtherTab(action, tab) ? null : router.getStateForAction(state, action, options),
        })}
      >
        {Object.entries(tab.screens).map(([name, definition]) => {
          const Component = componentOf(definition);
          return (
            <Stack.Screen key={name} name={name} getId={({ params }) => identityOf(definition.path, params)}>
              {({ route }) => (
                <ScreenBoundary>
                  <Component {...route.params} />
                </ScreenBoundary>
              )}
            </Stack.Screen>
          );
        })}
      </Stack.Navigator>
    </View>
  );
}
