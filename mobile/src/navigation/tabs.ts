import { createContext, useContext } from 'react';
import { useIsWide } from '../theme';
import type { Tab } from './define';

/** The signed-in role's tabs, ending with More. */
export const TabsContext = createContext<readonly Tab[]>([]);

const PHONE_BAR_SIZE = 5;

/** The tabs that a phone's bar has no room for, which More lists instead. */
export function useOverflowTabs(): readonly Tab[] {
  const tabs = useContext(TabsContext);
  return useIsWide() ? [] : tabs.slice(PHONE_BAR_SIZE - 1, -1);
}
