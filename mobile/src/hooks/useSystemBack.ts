import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back for as long as there is a `go`. */
export function useSystemBack(go: (() => void) | false | undefined): void {
  const isWanted = Boolean(go) && Platform.OS === 'android';
  const onBack = useEffectEvent(() => go && go());
  useEffect(() => {
    if (!isWanted) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true));
    return () => subscription.remove();
  }, [isWanted]);
}
