import { device, launch, press, screen, server, setAppState, signIn, storedText, waitFor } from '../../testing';

async function signInAndTurnLockOn() {
  await signIn((await server.newFirm()).client, '/more');
  await press('Lock the app', 'switch');
  await screen.findByRole('switch', { name: 'Lock the app', checked: true });
  device.recognisesOwner = false;
}

function leaveFor(ms) {
  setAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);
  setAppState('active');
  clock.mockRestore();
}

test('the app locks after a minute away, and opens only for its owner', async () => {
  await signInAndTurnLockOn();
  leaveFor(10_000);
  expect(screen.queryByText('Locked')).toBeNull();

  leaveFor(120_000);
  await screen.findByText('Locked');
  expect(screen.queryByRole('tab', { name: 'Portfolio' })).toBeNull();

  device.recognisesOwner = true;
  await press('Unlock');
  expect(await screen.findByRole('tab', { name: 'More', selected: true })).toBeOnTheScreen();
});

test('a relaunch starts locked, with signing out as the way past', async () => {
  await signInAndTurnLockOn();
  await waitFor(async () => expect(await storedText()).toMatch(/biometricLock\W+true/));
  launch();
  await screen.findByText('Locked');
  await press('Sign out');
  await screen.findByLabelText('Password');
  expect(device.keychain.size).toBe(0);
});

test('a phone with no biometrics is not offered the lock', async () => {
  device.hasBiometrics = false;
  await signIn((await server.newFirm()).client, '/more');
  await screen.findByRole('switch', { name: 'Hide amounts' });
  expect(screen.queryByRole('switch', { name: 'Lock the app' })).toBeNull();
});
