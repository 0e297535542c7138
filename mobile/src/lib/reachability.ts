import NetInfo from '@react-native-community/netinfo';
import { systemRoutes } from '@shared/contracts/system';
import axios from 'axios';
import { Platform } from 'react-native';
import { serverOrigin } from './serverOrigin';

const PATIENCE_MS = 15_000;
const WHILE_ONLINE_MS = 60_000;
const WHILE_OFFLINE_MS = 3000;
/** One change comes as several events, and an outage as several failed requests. They share one check. */
const BURST_MS = 100;

/** Any response counts: a server that says it has a problem is an error to retry, not a lost network. */
const isServerReachable = (): Promise<boolean> =>
  axios.get(`${serverOrigin()}/api${systemRoutes.health.path}`, { timeout: PATIENCE_MS, validateStatus: null }).then(
    () => true,
    () => false,
  );

/** A launch needs no check of its own: it loads the firm's name, and any request that fails asks for one. */
let hasBeenAsked = false;

export function recheckReachability(): void {
  hasBeenAsked = true;
  void NetInfo.refresh();
}

/** Reports whether the firm's server can be reached, at each change of network and on a timer. Returns how to stop. */
export function watchReachability(report: (isReachable: boolean) => void): () => void {
  // netinfo's own probe goes to a third party, and on Android its result is mixed with the system's view of the internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let started = 0;
  let newestReported = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let burst: ReturnType<typeof setTimeout> | undefined;
  function settle(check: number, isReachable: boolean): void {
    if (check < newestReported) return;
    newestReported = check;
    clearTimeout(timer);
    timer = setTimeout(recheckReachability, isReachable ? WHILE_ONLINE_MS : WHILE_OFFLINE_MS);
    report(isReachable);
  }
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    const check = ++started;
    clearTimeout(burst);
    if (isConnected === false) settle(check, false);
    else if (!hasBeenAsked) settle(check, true);
    else burst = setTimeout(async () => settle(check, await isServerReachable()), BURST_MS);
  });

  // In Chromium netinfo listens only for a change of connection, which doesn't always fire on going offline.
  const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
  browserEvents.forEach((event) => window.addEventListener(event, recheckReachability));

  return () => {
    newestReported = Infinity;
    clearTimeout(timer);
    clearTimeout(burst);
    stopNetInfo();
    browserEvents.forEach((event) => window.removeEventListener(event, recheckReachability));
  };
}
