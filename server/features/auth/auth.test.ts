import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { NOW } from '../../platform/db/columns';
import { ApiClient, ok } from '../../testing/api-client';
import { PASSWORD, signIn, uniqueEmail } from '../../testing/firm';
import { startTestServer } from '../../testing/test-server';
import { users } from '../users/tables';
import { signInCodes, signIns } from './tables';

const { db, url, inbox, stranger, newFirm } = await startTestServer();
const { admin, addClient } = await newFirm();
const NEW_PASSWORD = 'another long password';

const codesSentTo = (email) =>
  inbox.received.filter(({ to }) => to.includes(email)).flatMap(({ text }) => /code is (\d{6})/.exec(text)?.[1] ?? []);

async function requestCode(email) {
  const before = codesSentTo(email).length;
  await ok(stranger.post('/auth/otp/request', { email }));
  await expect.poll(() => codesSentTo(email)).toHaveLength(before + 1);
  return codesSentTo(email).at(-1);
}
const verify = (email, code) => stranger.post('/auth/otp/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const refresh = (refreshToken) => stranger.post('/auth/refresh', { refreshToken });
const signInByCode = async (email) =>
  new ApiClient(url, (await ok(verify(email, await requestCode(email)))).accessToken);

describe('one-time codes', () => {
  test('a code works once, even when sent several times at once, and is not stored readable', async () => {
    const { id, email } = await addClient();
    const code = await requestCode(email);
    const [stored] = await db.select().from(signInCodes).where(eq(signInCodes.userId, id));
    expect(stored.codeHash).toMatch(/^\$argon2/);

    const replies = await Promise.all([1, 2, 3].map(() => verify(email, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (wrongTries, status) => {
    const { email } = await addClient();
    const code = await requestCode(email);
    await Promise.all(Array.from({ length: wrongTries }, () => verify(email, otherThan(code))));
    expect((await verify(email, code)).status).toBe(status);
  });

  test('a code lasts ten minutes', async () => {
    const { id, email } = await addClient();
    const code = await requestCode(email);
    const [{ expiresAt }] = await db.select().from(signInCodes).where(eq(signInCodes.userId, id));
    expect(Math.round((Date.parse(expiresAt) - Date.now()) / 60_000)).toBe(10);

    await db.update(signInCodes).set({ expiresAt: NOW }).where(eq(signInCodes.userId, id));
    expect((await verify(email, code)).status).toBe(401);
  });

  test('an account, a disabled account and no account get the same answers', async () => {
    const [active, disabled] = [await addClient(), await addClient()];
    await db.update(users).set({ disabled: true }).where(eq(users.id, disabled.id));
    const answersFor = async (email) => {
      const replies = [
        await verify(email, '123456'),
        await stranger.post('/auth/otp/request', { email }),
        await stranger.post('/auth/login', { email, password: 'not the password' }),
      ];
      return replies.map(({ status, body }) => ({ status, body }));
    };
    const [forActive, ...others] = await Promise.all(
      [active.email, disabled.email, uniqueEmail('nobody')].map(answersFor),
    );
    expect(others).toEqual([forActive, forActive]);

    await expect.poll(() => codesSentTo(active.email)).toHaveLength(1);
    expect(codesSentTo(disabled.email)).toEqual([]);
    expect((await disabled.get('/me')).status).toBe(401);
    expect((await refresh(disabled.refreshToken)).status).toBe(401);
  });
});

describe('setting a password', () => {
  test('a new account signs in with a code and sets its first', async () => {
    const { email } = await ok(admin.post('/users', { role: 'advisor', name: 'New', email: uniqueEmail('new') }));
    const device = await signInByCode(email);
    expect(await ok(device.post('/auth/password', { newPassword: NEW_PASSWORD }))).toMatchObject({ hasPassword: true });
    expect((await signIn(url, email, NEW_PASSWORD)).email).toBe(email);
  });

  test('a code excuses the current password once, and only for a while', async () => {
    const { id, email } = await addClient();
    const late = await signInByCode(email);
    await db.update(signIns).set({ mayResetUntil: NOW }).where(eq(signIns.userId, id));
    const prompt = await signInByCode(email);

    const reset = async (device, newPassword = NEW_PASSWORD) =>
      (await device.post('/auth/password', { newPassword })).status;
    expect([await reset(late), await reset(prompt), await reset(prompt, 'a third password')]).toEqual([422, 200, 422]);
  });

  test('a new code stands in for a forgotten password, once', async () => {
    const device = await addClient();
    const code = await requestCode(device.email);
    const reset = (code, newPassword) => device.post('/auth/password', { code, newPassword });
    expect((await reset(otherThan(code), NEW_PASSWORD)).body.fields).toHaveProperty('code');
    await ok(reset(code, NEW_PASSWORD));
    expect((await reset(code, 'a third password')).status).toBe(422);
    expect((await signIn(url, device.email, NEW_PASSWORD)).id).toBe(device.id);
  });

  test('a change that is repeated after a lost reply succeeds, but only from the device that made it', async () => {
    const device = await addClient();
    const change = (who, currentPassword) => who.post('/auth/password', { currentPassword, newPassword: NEW_PASSWORD });
    for (const current of [PASSWORD, PASSWORD, undefined]) await ok(change(device, current));
    expect((await change(await signIn(url, device.email, NEW_PASSWORD), PASSWORD)).status).toBe(422);
  });

  test('a change needs the current one, and ends other sign-ins and codes', async () => {
    const here = await addClient();
    const elsewhere = await signIn(url, here.email);
    const code = await requestCode(here.email);
    const change = (currentPassword) => here.post('/auth/password', { currentPassword, newPassword: NEW_PASSWORD });
    expect(await change('a wrong one')).toMatchObject({
      status: 422,
      body: { fields: { currentPassword: expect.any(String) } },
    });
    await ok(change(PASSWORD));

    await ok(here.get('/me'));
    const ended = [elsewhere.get('/me'), refresh(elsewhere.refreshToken), verify(here.email, code)];
    for (const reply of await Promise.all(ended)) expect(reply.status).toBe(401);
    await expect(signIn(url, here.email)).rejects.toThrow('401');
  });
});

describe('refresh tokens', () => {
  test('a used token gives the same successor until that one is used', async () => {
    const { refreshToken: first } = await addClient();
    const [lost, again] = await Promise.all([ok(refresh(first)), ok(refresh(first))]);
    expect(again.refreshToken).toBe(lost.refreshToken);
    expect(again.refreshToken).not.toBe(first);

    await ok(refresh(again.refreshToken));
    expect((await refresh(first)).status).toBe(401);
  });

  test('signing out ends the access token too, even after a lost reply', async () => {
    const client = await addClient();
    await ok(refresh(client.refreshToken));
    await ok(stranger.post('/auth/logout', { refreshToken: client.refreshToken }));
    expect((await client.get('/me')).status).toBe(401);
  });
});
