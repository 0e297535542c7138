import { device, fill, launch, press, screen, server, signIn, storedText, waitFor } from '../../testing';

async function enterCodeSentTo(email) {
  await fill('Email', email);
  await press('Send code');
  const codeMail = () => server.inbox.received.find(({ to, subject }) => to.includes(email) && /code/.test(subject));
  await waitFor(() => expect(codeMail()).toBeDefined());
  await fill('Code', /\b\d{6}\b/.exec(codeMail().text)[0]);
  await press('Sign in');
}

test('a wrong password shows an error and stays on the screen', async () => {
  const { client } = await server.newFirm();
  launch();
  await fill('Email', client.email);
  await fill('Password', 'not the password');
  await press('Sign in');
  expect(await screen.findByText('The email or password is wrong.')).toBeOnTheScreen();
  await waitFor(() => expect(device.keychain.size).toBe(0));
});

test('tokens are kept only in the keychain, and outlast a relaunch', async () => {
  const { client } = await server.newFirm();
  await signIn(client);
  const { refreshToken } = JSON.parse(device.keychain.get('session'));
  // Some versions of iOS refuse a larger value.
  expect(device.keychain.get('session').length).toBeLessThan(2048);
  launch();
  expect(await screen.findByRole('tab', { name: 'Portfolio' })).toBeOnTheScreen();
  expect(await storedText()).not.toContain(refreshToken);
});

test('a link opens its screen after sign-in, but not for the next person', async () => {
  const firm = await server.newFirm();
  await signIn(firm.advisor, '/more/password');
  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
  await press('Cancel');
  await press('Sign out');
  await fill('Email', firm.execution.email);
  await fill('Password', server.password);
  await press('Sign in');
  expect(await screen.findByRole('tab', { name: /Action board/, selected: true })).toBeOnTheScreen();
});

test('an invited user signs in by code and chooses a password', async () => {
  const { admin } = await server.newFirm();
  const email = 'invited@firm.example';
  await admin.post('/users', { role: 'advisor', name: 'Invited Advisor', email });
  launch('/sign-in/code');
  await enterCodeSentTo(email);
  await fill('New password', 'my very own password');
  await press('Save password');
  await screen.findByRole('tab', { name: 'Clients' });
  expect((await admin.post('/auth/login', { email, password: 'my very own password' })).status).toBe(200);
});

test('a forgotten password is reset by code', async () => {
  const { client } = await server.newFirm();
  launch();
  await press('Forgot password?');
  await enterCodeSentTo(client.email);
  await fill('New password', 'one that I will remember');
  await press('Save password');
  await screen.findByRole('tab', { name: 'Portfolio' });
  expect((await client.post('/auth/login', { email: client.email, password: server.password })).status).toBe(401);
});
