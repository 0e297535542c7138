import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { createSignal, useSignal } from '../lib/signal';

const covers = createSignal(0);

/** Hides a phone's tab bar while this screen is in view. */
export function useCoverTabBar(isCovering: boolean): void {
  const isActive = useIsFocused() && isCovering;
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    covers.set(covers.get() + 1);
    return () => covers.set(covers.get() - 1);
  }, [isActive]);
}

export const useIsTabBarCovered = (): boolean => useSignal(covers) > 0;
