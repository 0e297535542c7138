import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { confirm } from '../../lib/confirm';
import { toast } from '../../lib/toast';
import {
  device,
  launch,
  press,
  pressSystemBack,
  screen,
  server,
  setAppState,
  signIn,
  storedText,
  waitFor,
} from '../../testing';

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

test('nothing shows through the lock, and what was open is still there after it', async () => {
  await signInAndTurnLockOn();
  act(() => void confirm({ title: 'Invest ₹5,000?', action: 'Invest' }));
  await screen.findByText('Invest ₹5,000?');
  if (Platform.OS === 'ios') {
    setAppState('inactive');
    expect(screen.queryByText('Invest ₹5,000?')).toBeNull();
  }

  leaveFor(120_000);
  await screen.findByText('Locked');
  act(() => toast('₹5,000 invested'));
  expect(screen.queryByText(/₹5,000/)).toBeNull();

  device.recognisesOwner = true;
  await press('Unlock');
  expect(await screen.findByText('Invest ₹5,000?')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back leads where the screen’s own button does, and from the lock out of the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    await signInAndTurnLockOn();
    await press('Dashboard', 'tab');
    await press(/to-dos/i);
    await screen.findByRole('button', { name: 'Back to Dashboard' });

    leaveFor(120_000);
    await screen.findByText('Locked');
    pressSystemBack();
    expect(exitApp).toHaveBeenCalledTimes(1);

    device.recognisesOwner = true;
    await press('Unlock');
    await screen.findByRole('button', { name: 'Back to Dashboard' });
    pressSystemBack();
    await screen.findByRole('tab', { name: 'Dashboard', selected: true });
    pressSystemBack();
    expect(exitApp).toHaveBeenCalledTimes(2);
  });
}

test('a relaunch starts locked, with signing out as the way past', async () => {
  await signInAndTurnLockOn();
  await waitFor(async () => expect(await storedText()).toMatch(/biometricLock\W+true/));
  launch();
  await screen.findByText('Locked');
  await press('Sign out');
  await screen.findByLabelText('Password');
  await waitFor(() => expect(device.keychain.size).toBe(0));
});

test('a phone with no biometrics is not offered the lock', async () => {
  device.hasBiometrics = false;
  await signIn((await server.newFirm()).client, '/more');
  await screen.findByRole('switch', { name: 'Hide amounts' });
  expect(screen.queryByRole('switch', { name: 'Lock the app' })).toBeNull();
});
