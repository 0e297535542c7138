import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { LoopbackInbox } from '../../../server/platform/mail/loopback-inbox';
import type { Firm } from '../../../server/testing/firm';
import { App } from '../App';
import { announceNetwork, device } from './device';

export { device, screen, waitFor };

/** A real server on an empty installation, started for each test file that imports this. */
export const server = {} as { url: string; inbox: LoopbackInbox; password: string; newFirm(): Promise<Firm> };

beforeAll(async () => {
  Object.assign(server, await globalThis.startTestServer());
  process.env.EXPO_PUBLIC_API_URL = server.url;
});

let running: ReturnType<typeof render> | undefined;

/** Starts the whole app, at a path if one is given. An app that is already running is quit first. */
export function launch(path?: string) {
  running?.unmount();
  device.launchLink = path ? `clientportal:/${path}` : null;
  running = render(<App />);
}

afterEach(() => (running = undefined));

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);

export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Chooses `YYYY-MM-DD` or `HH:MM` in a field, through the platform's own picker. */
export async function pickMoment(label: string, value: string) {
  const timestamp = new Date(value.includes(':') ? `2000-01-15T${value}:00` : `${value}T12:00:00`).getTime();
  device.pickedAt = timestamp;
  fireEvent.press((await screen.findAllByLabelText(label, { exact: false }))[0]!);
  if (Platform.OS === 'android') return act(async () => undefined);
  act(() => screen.UNSAFE_getByType('RNDateTimePicker' as never).props.onChange({ nativeEvent: { timestamp } }));
  await press('Done');
}

/** Launches the app at `path` and signs in through the form. */
export async function signIn({ email }: { email: string }, path?: string, password = server.password) {
  launch(path);
  await fill('Email', email);
  await fill('Password', password);
  await press('Sign in');
  await waitFor(() => expect(screen.queryByText('Welcome')).toBeNull());
}

export function setOnline(isOnline: boolean) {
  device.isOnline = isOnline;
  act(announceNetwork);
}

export const pressSystemBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

export function setAppState(status: 'active' | 'inactive' | 'background') {
  act(() => device.appStateListeners.forEach((listener) => listener(status)));
}

/** Everything in the device's ordinary, unencrypted storage, as one text. */
export const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
