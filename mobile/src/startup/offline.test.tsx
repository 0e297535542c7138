import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  device,
  fill,
  launch,
  pickMoment,
  press,
  screen,
  server,
  setAppState,
  setOnline,
  signIn,
  storedText,
  waitFor,
} from '../testing';

const TODO = 'Sign the nomination form';

async function clientWithSavedTodo() {
  const firm = await server.newFirm();
  await firm.advisor.post('/todos', { clientId: firm.client.id, text: TODO });
  await signIn(firm.client);
  await press('More', 'tab');
  await waitFor(async () => expect(await storedText()).toContain(TODO));
  return firm;
}

test('a screen that was never opened opens offline after a relaunch, read-only, and catches up online', async () => {
  const firm = await clientWithSavedTodo();
  await firm.advisor.post('/todos', { clientId: firm.client.id, text: 'Added since' });
  setOnline(false);
  launch('/todos');
  await screen.findByText(TODO);
  expect(screen.queryByRole('checkbox', { disabled: false })).toBeNull();
  expect(screen.getByText(/^Offline – showing data from \d+ \w+ \d{4}, .* IST$/)).toBeOnTheScreen();

  setOnline(true);
  expect(await screen.findByRole('checkbox', { name: 'Added since' })).toBeEnabled();
});

test('offline means out of the server’s reach, whatever the phone thinks of the internet', async () => {
  device.seesInternet = false;
  await clientWithSavedTodo();
  await press('To-dos');
  expect(await screen.findByRole('checkbox', { name: TODO })).toBeEnabled();

  Object.assign(device, { seesInternet: true, reachesServer: false });
  setAppState('active');
  await screen.findByText(/^Offline/);

  device.reachesServer = true;
  await screen.findByRole('checkbox', { name: TODO, disabled: false });
});

test('a renewal that can’t reach the server, or read the keychain, signs nobody out', async () => {
  const firm = await clientWithSavedTodo();
  const due = { ...JSON.parse(device.keychain.get('session')!), renewAt: 0 };
  device.keychain.set('session', JSON.stringify(due));
  device.reachesServer = false;
  launch('/todos');
  await screen.findByText(/^Offline/);

  await firm.advisor.post('/todos', { clientId: firm.client.id, text: 'Added since' });
  Object.assign(device, { reachesServer: true, isKeychainFailing: true });
  await screen.findByText('Added since');
  expect(JSON.parse(device.keychain.get('session')!).refreshToken).not.toBe(due.refreshToken);
});

test('a reinstalled app starts signed out, though the keychain outlived the old one', async () => {
  await clientWithSavedTodo();
  await AsyncStorage.clear();
  launch();
  await screen.findByLabelText('Password');
  await waitFor(() => expect(device.keychain.size).toBe(0));
});

test('signing out offline wipes the device, and ends the sign-in on the server at the next launch', async () => {
  const firm = await clientWithSavedTodo();
  const { refreshToken } = JSON.parse(device.keychain.get('session')!);
  setOnline(false);
  await press('Sign out');
  await screen.findByLabelText('Password');
  await waitFor(async () => expect(await storedText()).not.toContain(TODO));
  expect(device.keychain.has('session')).toBe(false);

  device.isOnline = true;
  launch();
  await waitFor(() => expect(device.keychain.size).toBe(0));
  expect((await firm.client.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('a disabled account is returned to sign-in and wiped at its next request', async () => {
  const firm = await clientWithSavedTodo();
  await press('To-dos');
  await screen.findByText(TODO);
  await firm.admin.patch(`/users/${firm.client.id}`, { disabled: true });
  setAppState('active');
  await screen.findByText(/Your session has ended/);
  await waitFor(async () => expect(await storedText()).not.toContain(TODO));
  await waitFor(() => expect(device.keychain.size).toBe(0));
});

test('a day chosen in the phone’s picker reaches the server as that day', async () => {
  const { advisor, client } = await server.newFirm();
  await signIn(advisor, `/clients/${client.id}/todos`);
  await press('New to-do');
  await fill('What to do', TODO);
  await pickMoment('Due date', '2031-03-31');
  await press('Save');
  await screen.findByText('Due 31 Mar 2031');
  expect((await client.get('/todos')).body.items).toMatchObject([{ text: TODO, dueDate: '2031-03-31' }]);
});
