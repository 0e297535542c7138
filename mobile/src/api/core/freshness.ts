/** When a read is reloaded, and when it counts as hanging. */
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { noteControlPlaces } from '../../lib/movedControls';
import { useAppSelector } from '../../store/hooks';

export const REFRESH_MS = 30_000;
export const RETRY_MS = 5000;
const HANGING_AFTER_MS = 4000;

export const isInForeground = (): boolean => AppState.currentState !== 'background';

/**
 * Reloads what is in view: on coming back to the screen, the network or the foreground, and every `everyMs`.
 * A read that is not shown is reloaded when it comes to be.
 */
export function useRefresh(refetch: () => Promise<unknown>, everyMs: number, isShown: boolean): void {
  const screen = useContext(NavigationContext);
  const { wakeUps, isOnline } = useAppSelector((state) => state.connection);
  const reloadIfInView = useEffectEvent((onArrival?: () => void) => {
    if (isOnline && isShown && (screen?.isFocused() ?? true)) void refetch().then(onArrival);
  });

  const seen = useRef({ wakeUps, isShown });
  useEffect(() => {
    if (seen.current.wakeUps !== wakeUps) reloadIfInView(noteControlPlaces);
    else if (seen.current.isShown !== isShown) reloadIfInView();
    seen.current = { wakeUps, isShown };
  }, [wakeUps, isShown]);

  useEffect(() => screen?.addListener('focus', () => reloadIfInView()), [screen]);

  useEffect(() => {
    const timer = setInterval(() => isInForeground() && reloadIfInView(noteControlPlaces), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
}

/** Whether the request in flight, if there is one, has kept the user waiting. */
export function useIsHanging(requestId: string | undefined): boolean {
  const [hangingId, setHangingId] = useState<string>();
  useEffect(() => {
    if (!requestId) return undefined;
    const timer = setTimeout(() => setHangingId(requestId), HANGING_AFTER_MS);
    return () => clearTimeout(timer);
  }, [requestId]);
  return requestId !== undefined && requestId === hangingId;
}
