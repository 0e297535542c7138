import { createContext, useContext } from 'react';
import { createSignal } from '../lib/signal';
import { useIsWide } from '../theme';
import type { Tab } from './define';

/** The signed-in role's tabs, ending with More. */
export const TabsContext = createContext<readonly Tab[]>([]);

/** The screen that was last opened from another tab, so that its back button can return there. */
export const detour = createSignal<{ screen: string; from: Tab | undefined } | undefined>(undefined);

const PHONE_BAR_SIZE = 5;

/** The tabs that a phone's bar has no room for, which More lists instead. */
export function useOverflowTabs(): readonly Tab[] {
  const tabs = useContext(TabsContext);
  return useIsWide() ? [] : tabs.slice(PHONE_BAR_SIZE - 1, -1);
}
