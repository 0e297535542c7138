import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePreference } from '../store/hooks';

/** Whether to cover the screen: the lock is on and the app switcher may be taking a screenshot. */
export function useIsPrivacyCoverShown(): boolean {
  const [isLockOn] = usePreference('biometricLock');
  const [isAway, setIsAway] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => setIsAway(status !== 'active'));
    return () => subscription.remove();
  }, []);
  return isLockOn && isAway;
}
