import { StackActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { firstScreenOf, routeNameOf } from './define';
import { TabsContext, useOverflowTabs } from './tabs';

export interface WayBack {
  label: string;
  go: () => void;
  /** False for the first screen of a tab that was opened from More. */
  isInStack: boolean;
}

/** Where Back leads from this screen; undefined for the first screen of a tab in the bar. */
export function useWayBack(): WayBack | undefined {
  const navigation = useNavigation();
  const route = useRoute();
  const tabs = useContext(TabsContext);
  const overflow = useOverflowTabs();
  const depth = useNavigationState((stack) => stack.routes.findIndex(({ key }) => key === route.key));
  const firstScreen = useNavigationState((stack) => stack.routeNames[0]);
  const ownTab = tabs.find((tab) => firstScreenOf(tab) === firstScreen);
  const more = tabs.at(-1);

  if (!ownTab || !more) return undefined;
  if (route.name !== firstScreen) {
    // Aimed at this screen's own stack, since the user may have changed tabs while a save was under way.
    const go = (): void =>
      navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState()?.key });
    return { label: depth === 1 ? (ownTab.shortLabel ?? ownTab.label) : 'Back', go, isInStack: true };
  }
  if (!overflow.includes(ownTab)) return undefined;
  return { label: more.label, go: () => navigation.getParent()?.navigate(routeNameOf(more)), isInStack: false };
}
