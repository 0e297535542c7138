import { AppState } from 'react-native';
import { adoptSignIn } from '../api/core/signIn';
import { recheckReachability, watchReachability } from '../lib/reachability';
import type { AppStore } from '../store';
import { reachabilityChanged, wokeUp } from '../store/connection';
import { watchSignIn } from '../store/secureStore';

/** Keeps the store told of the network, the foreground and other browser tabs. Returns how to stop. */
export function startWatchers(store: AppStore): () => void {
  const stopReachability = watchReachability((isOnline) => store.dispatch(reachabilityChanged(isOnline)));
  const foreground = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    // iOS tells a suspended app nothing of the network.
    recheckReachability();
    store.dispatch(wokeUp());
  });
  const stopSignIn = watchSignIn((signIn) => adoptSignIn(store, signIn));

  return () => {
    stopReachability();
    foreground.remove();
    stopSignIn();
  };
}
