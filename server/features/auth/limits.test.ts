import { expect, test } from 'vitest';
import { NOW } from '../../platform/db/columns';
import { ok } from '../../testing/api-client';
import { PASSWORD, uniqueEmail } from '../../testing/firm';
import { startTestServer } from '../../testing/test-server';
import { networkOf } from './network';
import { attemptCounts } from './tables';

const { db, stranger, newFirm } = await startTestServer();
const behindNoProxy = await startTestServer({ TRUST_PROXY: 'none' });
const { admin, addClient } = await newFirm();

const from = (address) => ({ 'x-forwarded-for': address });
const logIn = (email, password, address) => stranger.post('/auth/login', { email, password }, from(address));
const statusOf = async (call) => (await call).status;

async function tally(times, call) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, index) => call(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test('successful sign-ins are never counted', async () => {
  const { email } = await addClient();
  expect(await tally(35, () => logIn(email, PASSWORD, '192.0.2.1'))).toEqual({ 200: 35 });
});

test('simultaneous guesses get ten verdicts, bar only their own network, and are forgotten in time', async () => {
  const { email } = await addClient();
  expect(await tally(25, () => logIn(email, 'a guess', '192.0.2.2'))).toEqual({ 401: 10, 429: 15 });

  const barred = await logIn(email, PASSWORD, '192.0.2.2');
  expect(barred).toMatchObject({ status: 429, body: { message: 'Too many attempts. Try again in 15 minutes.' } });
  expect(Number(barred.headers.get('retry-after'))).toBeGreaterThan(800);
  expect(await statusOf(logIn(email, PASSWORD, '192.0.2.3'))).toBe(200);

  await db.update(attemptCounts).set({ expiresAt: NOW });
  expect(await tally(2, () => logIn(email, 'a guess', '192.0.2.2'))).toEqual({ 401: 2 });
  expect(await statusOf(logIn(email, PASSWORD, '192.0.2.2'))).toBe(200);
});

test("guesses from many networks are limited by account, and spare the client's usual network", async () => {
  const { email } = await addClient();
  await logIn(email, PASSWORD, '192.0.2.4');
  expect(await tally(35, (index) => logIn(email, 'a guess', `198.51.100.${index}`))).toEqual({ 401: 30, 429: 5 });
  expect(await statusOf(logIn(email, PASSWORD, '192.0.2.5'))).toBe(429);
  expect(await statusOf(logIn(email, PASSWORD, '192.0.2.4'))).toBe(200);
});

test("guesses at many accounts are limited by network, and spare the office's own people", async () => {
  const { email } = await addClient();
  await logIn(email, PASSWORD, '192.0.2.6');
  expect(await tally(105, () => logIn(uniqueEmail('guess'), 'a guess', '192.0.2.6'))).toEqual({ 401: 100, 429: 5 });
  expect(await statusOf(logIn(email, 'a guess', '192.0.2.6'))).toBe(429);
  expect(await statusOf(logIn(email, PASSWORD, '192.0.2.6'))).toBe(200);
});

test('asking for codes and guessing them are limited too', async () => {
  const email = uniqueEmail('nobody');
  expect(await tally(7, () => stranger.post('/auth/otp/request', { email }))).toEqual({ 200: 5, 429: 2 });
  const guess = (index) => stranger.post('/auth/otp/verify', { email, code: '123456' }, from(`203.0.113.${index}`));
  expect(await tally(18, guess)).toEqual({ 401: 15, 429: 3 });
});

test('a forwarded address counts only from a trusted proxy', async () => {
  const body = { email: uniqueEmail('nobody'), password: 'a guess' };
  const guess = (index) => behindNoProxy.stranger.post('/auth/login', body, from(`203.0.113.${index}`));
  expect(await tally(12, guess)).toEqual({ 401: 10, 429: 2 });
});

test('an IPv6 subscriber is one network', () => {
  expect(networkOf('2001:db8::1')).toBe(networkOf('2001:0db8:0:0:ffff:1:2:3'));
  expect(networkOf('2001:db8::1')).not.toBe(networkOf('2001:db8:0:1::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
});

test('a port that the proxy adds does not make a new network', async () => {
  const email = uniqueEmail('nobody');
  expect(await tally(12, (index) => logIn(email, 'a guess', `192.0.2.7:${50_000 + index}`))).toEqual({
    401: 10,
    429: 2,
  });
  expect(networkOf('[2001:db8::1]:50412')).toBe(networkOf('2001:db8::2'));
  expect(networkOf('_hidden1')).toBe(networkOf('_hidden2'));
});

test("a password set by an admin lifts that account's lock-out, and no other's", async () => {
  const [helped, other] = [await addClient(), await addClient()];
  await tally(20, (index) => logIn(helped.email, 'a guess', `198.51.100.${100 + index}`));
  for (const { email } of [helped, other]) await tally(10, () => logIn(email, 'a guess', '192.0.2.8'));
  expect(await statusOf(logIn(helped.email, PASSWORD, '192.0.2.9'))).toBe(429);

  await ok(admin.patch(`/users/${helped.id}`, { password: 'another long password' }));
  expect(await statusOf(logIn(helped.email, 'another long password', '192.0.2.8'))).toBe(200);
  expect(await statusOf(logIn(other.email, PASSWORD, '192.0.2.8'))).toBe(429);
});
