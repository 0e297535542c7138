import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { addPerson, signIn, uniqueEmail } from '../../testing/firm';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const mailTo = (address: string) => server.inbox.received.filter(({ to }) => to.includes(address));

test('an account without a password is invited, and again at a corrected address', async () => {
  const { admin, advisor } = await server.newFirm();
  const [mistyped, right] = [uniqueEmail('mistyped'), uniqueEmail('right')];
  const { id } = await ok(admin.post('/users', { role: 'advisor', name: 'New', email: mistyped }));
  await ok(admin.patch(`/users/${id}`, { email: right }));

  await expect.poll(() => [...mailTo(mistyped), ...mailTo(right)], { timeout: 5000 }).toHaveLength(2);
  expect(mailTo(right)[0]?.text).toContain(`${server.url}/sign-in/code`);
  expect(mailTo(advisor.email)).toEqual([]);
});

test('a new account names every missing field at once, and a taken address', async () => {
  const { admin, client } = await server.newFirm();
  const faults = async (account: object) => Object.keys((await admin.post('/users', account)).body.fields).sort();
  expect(await faults({ role: 'execution', email: 'nope' })).toEqual(['email', 'name', 'teamEmail']);
  expect(await faults({ role: 'admin', name: 'Twin', email: client.email.toUpperCase() })).toEqual(['email']);
  expect(await faults({ role: 'boss', name: 'Boss', email: uniqueEmail('boss') })).toEqual(['role']);
});

test('a reassigned client leaves the old advisor at once, and keeps their other settings', async () => {
  const [{ admin, advisor, client }, other] = [await server.newFirm(), await server.newFirm()];
  const before = await ok(advisor.patch(`/clients/${client.id}`, { interests: ['tax'] }));
  expect((await admin.patch(`/users/${client.id}`, { advisorId: other.execution.id })).status).toBe(422);
  expect((await admin.patch(`/users/${client.id}`, { executionTeamEmail: null })).status).toBe(422);

  await ok(admin.patch(`/users/${client.id}`, { advisorId: other.advisor.id }));
  expect((await advisor.get(`/clients/${client.id}`)).status).toBe(404);
  expect((await advisor.patch(`/clients/${client.id}`, { interests: [] })).status).toBe(404);
  expect(await ok(other.advisor.get(`/clients/${client.id}`))).toEqual({ ...before, advisorId: other.advisor.id });
});

test('staff change role with what the role needs, and never to or from client', async () => {
  const { admin, client, execution } = await server.newFirm();
  const path = `/users/${execution.id}`;
  expect(await ok(admin.patch(path, { role: 'advisor' }))).toMatchObject({ role: 'advisor', teamEmail: null });
  expect((await execution.get('/clients')).status).toBe(200);
  expect((await admin.patch(path, { role: 'scheduling' })).body.fields).toHaveProperty('teamEmail');
  expect((await admin.patch(path, { role: 'client' })).body.fields).toHaveProperty('role');
  expect((await admin.patch(`/users/${client.id}`, { role: 'admin' })).body.fields).toHaveProperty('role');
});

test("a new password, a new address and disabling each end the user's sign-ins", async () => {
  const { admin, addClient } = await server.newFirm();
  const statusAfter = async (...changes: object[]) => {
    const person = await addClient();
    for (const change of changes) await ok(admin.patch(`/users/${person.id}`, { email: person.email, ...change }));
    return (await person.get('/me')).status;
  };
  expect(await statusAfter({ name: 'Renamed', password: '' })).toBe(200);
  expect(await statusAfter({ password: 'another long password' })).toBe(401);
  expect(await statusAfter({ email: uniqueEmail('moved') })).toBe(401);
  expect(await statusAfter({ disabled: true }, { disabled: false })).toBe(401);
});

test('an advisor with clients stays, also when one is assigned at the same moment', async () => {
  const { admin, advisor, client } = await server.newFirm();
  expect((await admin.patch(`/users/${advisor.id}`, { disabled: true })).body.message).toMatch(/advises 1 client\./);
  expect((await admin.patch(`/users/${advisor.id}`, { role: 'admin' })).status).toBe(409);

  for (let round = 0; round < 5; round++) {
    const { id } = await addPerson(admin, 'advisor');
    const replies = await Promise.all([
      admin.patch(`/users/${id}`, { disabled: true }),
      admin.patch(`/users/${client.id}`, { advisorId: id }),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  }
});

test('teams are the addresses in use, with their active members', async () => {
  const { admin, scheduling, executionTeamEmail, schedulingTeamEmail } = await server.newFirm();
  await ok(admin.patch(`/users/${scheduling.id}`, { disabled: true }));
  const { items } = await ok(admin.get('/teams'));
  expect(items).toContainEqual({ role: 'execution', email: executionTeamEmail, members: 1, clients: 1 });
  expect(items).toContainEqual({ role: 'scheduling', email: schedulingTeamEmail, members: 0, clients: 1 });
});

test('the last admin stays, also when two step down at once', async () => {
  const { admin } = await server.newFirm();
  expect((await admin.patch(`/users/${admin.id}`, { disabled: true })).status).toBe(409);

  const pair = [admin, await addPerson(admin, 'admin')];
  const replies = await Promise.all(pair.map((one) => one.patch(`/users/${one.id}`, { role: 'advisor' })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

  const remaining = pair[replies.findIndex(({ status }) => status === 409)]!;
  await ok(remaining.patch(`/users/${admin.id}`, { role: 'admin' }));
  expect((await (await signIn(server.url, admin.email)).get('/staff')).status).toBe(200);
});

test('an admin can tell that an invitation is not getting through', async () => {
  const { admin } = await server.newFirm();
  const status = () => ok(admin.get('/mail/status'));
  const invite = (email) => ok(admin.post('/users', { role: 'advisor', name: 'Demo Advisor', email }));

  server.inbox.refusing = true;
  await invite('unreached@firm.example');
  await expect.poll(status, { timeout: 5000 }).toEqual({
    hasServer: true,
    lastUnreached: 'unreached@firm.example',
    lastError: expect.stringContaining('450 Try again later'),
  });
  server.inbox.refusing = false;
  await invite('reached@firm.example');
  await expect.poll(status, { timeout: 5000 }).toEqual({ hasServer: true, lastUnreached: null, lastError: null });
});

test('a failed invitation is remembered after other mail has gone, until it is resent', async () => {
  const { admin, client } = await server.newFirm();
  const WAIT = { timeout: 10_000 };
  const unreached = async () => (await ok(admin.get('/invitations/failed'))).items.map(({ id }) => id);
  server.inbox.refusing = true;
  const { id, email, invitationStatus } = await ok(
    admin.post('/users', { role: 'advisor', name: 'New', email: uniqueEmail('new') }),
  );
  const account = () => ok(admin.get(`/users/${id}`));
  expect(invitationStatus).toBe('queued');
  await expect
    .poll(account, WAIT)
    .toMatchObject({ invitationStatus: 'failed', invitationError: expect.stringContaining('450') });

  server.inbox.refusing = false;
  const other = await ok(admin.post('/users', { role: 'advisor', name: 'Other', email: uniqueEmail('other') }));
  await expect.poll(() => mailTo(other.email), WAIT).toHaveLength(1);
  expect(await unreached()).toContain(id);

  await ok(admin.post(`/users/${id}/invitation`));
  await expect.poll(account, WAIT).toMatchObject({ invitationStatus: 'sent', invitationError: null });
  expect(mailTo(email)).toHaveLength(1);
  expect(await unreached()).not.toContain(id);
  expect((await admin.post(`/users/${client.id}/invitation`)).status).toBe(409);
});
