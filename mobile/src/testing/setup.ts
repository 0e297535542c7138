import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import {
  announceNetwork as mockAnnounceNetwork,
  device,
  device as mockDevice,
  networkState as mockNetworkState,
  resetDevice,
} from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: async () => mockAnnounceNetwork(),
  addEventListener(listener) {
    mockDevice.networkListeners.add(listener);
    listener(mockNetworkState());
    return () => mockDevice.networkListeners.delete(listener);
  },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) =>
    mockDevice.isKeychainFailing
      ? Promise.reject(new Error('Could not decrypt'))
      : (mockDevice.keychain.get(key) ?? null),
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));
jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: async () => mockDevice.hasBiometrics,
  authenticateAsync: async () => ({ success: mockDevice.recognisesOwner }),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-linking', () => ({ getLinkingURL: () => mockDevice.launchLink, openURL: jest.fn(async () => true) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('react-native-pdf', () => 'Pdf');
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({
    open: async () => ({
      action: dialog.includes('Date') ? 'dateSetAction' : 'timeSetAction',
      timestamp: device.pickedAt,
    }),
  }));
}

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so React's call for `act` around each update can't be met.
const logError = console.error;
console.error = (...args) => /not wrapped in act|not configured to support act/.test(args[0]) || logError(...args);

let isFileOver = false;
const silenceAfterTheEnd = () => isFileOver && new Promise(() => undefined);

axios.defaults.adapter = (config) =>
  device.isOnline && device.reachesServer
    ? axios.getAdapter('http')(config).finally(silenceAfterTheEnd)
    : Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK', config));

AppState.addEventListener = (_type, listener: any) => {
  device.appStateListeners.add(listener);
  return { remove: () => device.appStateListeners.delete(listener) };
};

beforeEach(async () => {
  resetDevice();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

// Lets the last frame and the last write to storage finish while there is still an environment to run them in.
afterAll(() => {
  isFileOver = true;
  return new Promise((resolve) => setTimeout(resolve, 1000));
});
