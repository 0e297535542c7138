/** Which screens show data that could not be refreshed. Reads report here, so a screen's frame knows of all of them. */
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';
import { createSignal } from './signal';

const staleReads = createSignal<{ screen: unknown; loadedAt: number }[]>([]);

/** Reports that the screen shows data from `loadedAt` for want of newer, until that is undefined. */
export function useReportStale(loadedAt: number | undefined): void {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (loadedAt === undefined) return undefined;
    const read = { screen, loadedAt };
    staleReads.set([...staleReads.get(), read]);
    return () => staleReads.set(staleReads.get().filter((other) => other !== read));
  }, [screen, loadedAt]);
}

/** When the oldest of the screen's stale data arrived, or undefined if none is stale. */
export function useStaleSince(): number | undefined {
  const screen = useContext(NavigationContext);
  return useSyncExternalStore(staleReads.subscribe, () => {
    const times = staleReads.get().flatMap((read) => (read.screen === screen ? read.loadedAt : []));
    return times.length > 0 ? Math.min(...times) : undefined;
  });
}
