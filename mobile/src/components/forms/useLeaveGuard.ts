import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from './FormParts';

/** Asks before typed text is lost. Returns how to leave without being asked, once the work is saved. */
export function useLeaveGuard(hasChanges: boolean): (go: () => void) => void {
  const navigation = useNavigation();
  const isFinished = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isFinished.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);

  return (go) => {
    isFinished.current = true;
    go();
  };
}
