import type { User } from '@shared/contracts/users';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore, RootState } from '.';
import { type Preferences, preferencesChanged } from './preferences';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const useIsOnline = (): boolean => useAppSelector((state) => state.connection.isOnline);

export const useIsLocked = (): boolean =>
  useAppSelector(
    ({ auth, lock, preferences }) => Boolean(auth.signIn) && preferences.biometricLock && !lock.isUnlocked,
  );

/** The signed-in user, for anything shown after sign-in. */
export function useUser(): User {
  const user = useAppSelector((state) => state.auth.signIn?.user);
  // A screen can render once more between a sign-out and its own removal.
  const [userAtMount] = useState(user);
  const known = user ?? userAtMount;
  if (!known) throw new Error('Nobody is signed in.');
  return known;
}

export function usePreference<K extends keyof Preferences>(name: K): [Preferences[K], (value: Preferences[K]) => void] {
  const dispatch = useAppDispatch();
  const current = useAppSelector((state): Preferences[K] => (state.preferences as Preferences)[name]);
  return [current, (value) => dispatch(preferencesChanged({ [name]: value }))];
}
