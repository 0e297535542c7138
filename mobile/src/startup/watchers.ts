import { AppState } from 'react-native';
import { isInForeground, REFRESH_MS } from '../api/core/freshness';
import { sendPendingSignOuts } from '../api/core/pendingSignOuts';
import { adoptSignIn, refreshUser } from '../api/core/signIn';
import { loadFirm } from '../api/firm';
import { recheckReachability, watchReachability } from '../lib/reachability';
import type { AppStore } from '../store';
import { reachabilityChanged, wokeUp } from '../store/connection';
import { watchSignIn } from '../store/secureStore';

/**
 * Keeps the sign-in in step with the server: at launch, at each wake-up and on a timer. The firm's name and logo are
 * loaded once a launch. Returns how to stop.
 */
function watchAccount(store: AppStore): () => void {
  let firmLoad: Promise<unknown> | undefined;

  function catchUp(): void {
    const { auth, connection } = store.getState();
    if (!connection.isOnline) return;
    // Whatever fails here is tried again at the next turn.
    void Promise.allSettled([sendPendingSignOuts(), auth.signIn && refreshUser(store)]);
    firmLoad ??= loadFirm(store).catch(() => (firmLoad = undefined));
  }

  let { wakeUps } = store.getState().connection;
  const unsubscribe = store.subscribe(() => {
    const previous = wakeUps;
    ({ wakeUps } = store.getState().connection);
    if (wakeUps !== previous) catchUp();
  });
  const timer = setInterval(() => isInForeground() && catchUp(), REFRESH_MS);
  catchUp();

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** Keeps the store told of the network, the foreground, the account and other browser tabs. Returns how to stop. */
export function startWatchers(store: AppStore): () => void {
  const stopReachability = watchReachability((isOnline) => store.dispatch(reachabilityChanged(isOnline)));
  const foreground = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    // iOS tells a suspended app nothing of the network.
    recheckReachability();
    store.dispatch(wokeUp());
  });
  const stopSignIn = watchSignIn((signIn) => adoptSignIn(store, signIn));
  const stopAccount = watchAccount(store);

  return () => {
    stopAccount();
    stopReachability();
    foreground.remove();
    stopSignIn();
  };
}
