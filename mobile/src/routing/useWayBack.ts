import { StackActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useSignal } from '../lib/signal';
import { firstScreenOf, routeNameOf, type Tab } from './define';
import { detour, TabsContext, useOverflowTabs } from './tabs';

export interface WayBack {
  label: string;
  go: () => void;
  /** False for the first screen of a tab that the bar has no room for. */
  isInStack: boolean;
}

const labelOf = (tab: Tab): string => tab.shortLabel ?? tab.label;

/**
 * Where Back leads from this screen; undefined for the first screen of a tab in the bar. A screen that was opened from
 * another tab leads back to that tab, except a form, which leads to the list that shows what it saved.
 */
export function useWayBack({ isForm }: { isForm?: boolean }): WayBack | undefined {
  const navigation = useNavigation();
  const route = useRoute();
  const tabs = useContext(TabsContext);
  const overflow = useOverflowTabs();
  const lastDetour = useSignal(detour);
  const depth = useNavigationState((stack) => stack.routes.findIndex(({ key }) => key === route.key));
  const firstScreen = useNavigationState((stack) => stack.routeNames[0]);

  const ownTab = tabs.find((tab) => firstScreenOf(tab) === firstScreen);
  const isInStack = route.name !== firstScreen;
  if (!ownTab || !(isInStack || overflow.includes(ownTab))) return undefined;

  const cameFrom = !isForm && lastDetour?.screen === route.name ? lastDetour.from : undefined;
  const otherTab = cameFrom ?? (isInStack ? undefined : tabs.at(-1));

  function go(): void {
    // Aimed at this screen's own stack, since the user may have changed tabs while a save was under way.
    const ownPlace = { source: route.key, target: navigation.getState()?.key };
    if (otherTab) navigation.getParent()?.navigate(routeNameOf(otherTab));
    if (isInStack) navigation.dispatch({ ...StackActions.pop(), ...ownPlace });
  }
  return { label: otherTab ? labelOf(otherTab) : depth === 1 ? labelOf(ownTab) : 'Back', go, isInStack };
}
