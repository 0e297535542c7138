/** The phone that the mocked native modules describe. Each test starts with a new one. */
const newDevice = () => ({
  keychain: new Map<string, string>(),
  isKeychainFailing: false,
  isOnline: true,
  /** Android's own view of the internet, which says nothing of the firm's server. */
  seesInternet: true,
  reachesServer: true,
  networkListeners: new Set<(state: object) => void>(),
  appStateListeners: new Set<(status: string) => void>(),
  launchLink: null as string | null,
  /** What the user chooses in the next date or time picker. */
  pickedAt: 0,
  hasBiometrics: true,
  recognisesOwner: true,
});

export const device = newDevice();

export const resetDevice = () => Object.assign(device, newDevice());

export const networkState = () => ({
  isConnected: device.isOnline,
  isInternetReachable: device.isOnline && device.seesInternet,
});

export const announceNetwork = () => device.networkListeners.forEach((listener) => listener(networkState()));
