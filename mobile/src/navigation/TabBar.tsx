import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { SchemeContext, useIsWide } from '../theme';
import { BottomBar } from './BottomBar';
import { SideRail } from './SideRail';
import type { TabItem } from './TabButton';
import { detour, TabsContext, useOverflowTabs } from '../routing/tabs';

/** The tab bar of a phone or the side rail of a wide screen. Both are dark in either theme. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const tabs = useContext(TabsContext);
  const overflow = useOverflowTabs();
  const isWide = useIsWide();
  const current = tabs[state.index];
  const selected = current && overflow.includes(current) ? tabs.at(-1) : current;

  const items = state.routes.flatMap((route, index): TabItem[] => {
    const tab = tabs[index];
    if (!tab || overflow.includes(tab)) return [];
    const onPress = (): void => {
      detour.set(undefined);
      // The stack listens for this, and returns to its first screen when its own tab is pressed.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (tab !== current) navigation.navigate(route.name);
    };
    return [{ tab, isSelected: tab === selected, onPress }];
  });

  return (
    <SchemeContext value="dark">{isWide ? <SideRail items={items} /> : <BottomBar items={items} />}</SchemeContext>
  );
}
