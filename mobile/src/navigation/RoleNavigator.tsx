import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { APP_NAME } from '@shared/firm';
import { type ReactElement, useContext, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { usePrefetch } from '../api/core/prefetch';
import { cacheAppFiles } from '../lib/offlineShell';
import { useAppSelector } from '../store/hooks';
import { SchemeContext, useColors, useIsWide } from '../theme';
import { routeNameOf, type Tab } from '../routing/define';
import { linkingFor } from './linking';
import { TabBar } from './TabBar';
import { TabsContext } from '../routing/tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

// A browser's Back retraces every step. Android's leads to the first tab, and from there out of the app.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

/** The app for one role: its tabs, their stacks and their URLs. */
export function RoleNavigator({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  const isWide = useIsWide();
  const { page } = useColors();
  const dark = useContext(SchemeContext) === 'dark';
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );
  const linking = useMemo(() => linkingFor(tabs), [tabs]);
  const firmName = useAppSelector(({ firm }) => firm.name ?? APP_NAME);
  const formatter = (options?: { title?: string }): string => [options?.title, firmName].filter(Boolean).join(' · ');
  useEffect(() => cacheAppFiles(), []);
  usePrefetch(useMemo(() => tabs.flatMap(({ prefetch }) => prefetch ?? []), [tabs]));

  return (
    <TabsContext value={tabs}>
      <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter }}>
        <Tabs.Navigator
          backBehavior={BACK_BEHAVIOR}
          screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
          tabBar={(props) => <TabBar {...props} />}
        >
          {tabs.map((tab) => (
            <Tabs.Screen key={tab.label} name={routeNameOf(tab)}>
              {() => <TabStack tab={tab} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </NavigationContainer>
    </TabsContext>
  );
}
