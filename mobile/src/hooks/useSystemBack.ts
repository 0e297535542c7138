import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's Back button with `go`, while `go` is given. */
export function useSystemBack(go: (() => void) | false | undefined): void {
  const isWanted = Boolean(go) && Platform.OS === 'android';
  const onBack = useEffectEvent(() => go && go());
  useEffect(() => {
    if (!isWanted) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true));
    return () => subscription.remove();
  }, [isWanted]);
}
