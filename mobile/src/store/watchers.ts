import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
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
    // Any whole answer counts: a server that says it has a problem is an error to retry, not a lost network.
    reachabilityTest: (response) => response.text().then(() => true),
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
  // In Chromium netinfo hears only of a changed connection, which going offline not always is.
  const recheck = (): void => void NetInfo.refresh();
  const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
  browserEvents.forEach((event) => window.addEventListener(event, recheck));
  const stopSession = watchSession((session) => adoptSession(store, session));

  return () => {
    stopNetInfo();
    foreground.remove();
    browserEvents.forEach((event) => window.removeEventListener(event, recheck));
    stopSession();
  };
}
