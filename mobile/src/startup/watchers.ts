import { AppState } from 'react-native';
import { adoptSession } from '../api/core/session';
import { recheckReachability, watchReachability } from '../lib/reachability';
import type { AppStore } from '../store';
import { reachabilityChanged, wokeUp } from '../store/connection';
import { watchSession } from '../store/vault';

/** Keeps the store told of the network, the foreground and other browser tabs. Returns how to stop. */
export function startWatchers(store: AppStore): () => void {
  const stopReachability = watchReachability((isOnline) => store.dispatch(reachabilityChanged(isOnline)));
  const foreground = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    // iOS tells a suspended app nothing of the network.
    recheckReachability();
    store.dispatch(wokeUp());
  });
  const stopSession = watchSession((session) => adoptSession(store, session));

  return () => {
    stopReachability();
    foreground.remove();
    stopSession();
  };
}
