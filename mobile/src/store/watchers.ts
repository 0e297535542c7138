import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { AppStore } from '.';
import { adoptSession } from '../api/core/session';
import { serverOrigin } from '../lib/server';
import { reachabilityChanged, wokeUp } from './connection';
import { watchSession } from './vault';

/** Keeps the store told of the network, the foreground and other browser tabs. Returns how to stop. */
export function startWatchers(store: AppStore): () => void {
  // Left to itself, netinfo probes a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${serverOrigin()}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => (await response.json()).ok === true,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) store.dispatch(reachabilityChanged(false));
    else if (typeof isInternetReachable === 'boolean') store.dispatch(reachabilityChanged(isInternetReachable));
  });
  const foreground = AppState.addEventListener('change', (status) => {
    if (status === 'active') store.dispatch(wokeUp());
  });
  const stopSession = watchSession((session) => adoptSession(store, session));

  return () => {
    stopNetInfo();
    foreground.remove();
    stopSession();
  };
}
