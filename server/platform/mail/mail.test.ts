import { once } from 'node:events';
import { Socket } from 'node:net';
import { eq, inArray } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '@shared/dates';
import { startTestServer } from '../../testing/test-server';
import { inMilliseconds } from '../db/sql';
import { markAttemptFailed, pruneMail, queueMail, requeueMail } from './outbox';
import { outbox } from './tables';
import { createSender } from './transport';
import { causeOf } from './worker';

const { db, inbox } = await startTestServer();
const MAIL = { recipient: 'desk@firm.example', subject: 'Subject', body: 'Text' };
const WAIT = { timeout: 15_000 };
const stored = async (id) => (await db.select().from(outbox).where(eq(outbox.id, id)))[0];
const settled = (id, status) => expect.poll(() => stored(id), WAIT).toMatchObject({ status });

afterEach(() => Object.assign(inbox, { refusing: false, beforeAccepting: undefined }));

const sendTo = (SMTP_URL) => createSender({ SMTP_URL, MAIL_FROM: 'portal@firm.example' })({ ...MAIL, id: 'direct' });

test('a subject cannot add a header, and a secret is erased once sent', async () => {
  const subject = 'Hello\r\nBcc: other@firm.example';
  const id = await queueMail(db, { ...MAIL, subject, body: '₹ 123456', secret: true });
  await settled(id, 'sent');

  expect(inbox.received).toMatchObject([{ to: ['desk@firm.example'], text: '₹ 123456' }]);
  expect((await stored(id)).body).toBe('');
});

test('an outage gives four attempts under one Message-ID, and the mail can then be sent again', async () => {
  inbox.refusing = true;
  const id = await queueMail(db, MAIL);
  await settled(id, 'failed');
  expect(inbox.refused.map((mail) => mail.messageId)).toEqual(Array(4).fill(`<${id}@localhost>`));
  expect((await stored(id)).lastError).toMatch(/450 Try again later/);

  inbox.refusing = false;
  expect(await requeueMail(db, id)).toBe(true);
  await settled(id, 'sent');
  expect(await requeueMail(db, id)).toBe(false);
});

test('twenty emails go three at a time, and invitations after the rest', async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let [open, most] = [0, 0];
  inbox.beforeAccepting = async () => {
    most = Math.max(most, ++open);
    await released;
    open--;
  };
  const mails = Array.from({ length: 20 }, (_, n) => ({
    ...MAIL,
    subject: `Burst ${n}`,
    kind: n < 19 ? 'invitation' : null,
  }));
  await db.insert(outbox).values(mails);
  const burst = () => inbox.received.map(({ subject }) => subject).filter((subject) => subject.startsWith('Burst'));

  await expect.poll(() => open, WAIT).toBe(3);
  release();
  await expect.poll(burst, WAIT).toHaveLength(20);
  expect(most).toBe(3);
  expect(burst().slice(0, 3)).toContain('Burst 19');
});

test('mail that failed together is retried at different times, never before its delay', async () => {
  const waiting = { ...MAIL, dueAt: inMilliseconds(DAY_MS) };
  const mails = await db.insert(outbox).values(Array(10).fill(waiting)).returning();
  const minutes = await db.transaction(async (tx) => {
    const start = Date.now();
    for (const mail of mails) await markAttemptFailed(tx, mail, 'Busy', 100 * 60_000);
    const rows = await tx
      .select()
      .from(outbox)
      .where(
        inArray(
          outbox.id,
          mails.map(({ id }) => id),
        ),
      );
    return rows.map(({ dueAt }) => Math.round((Date.parse(dueAt) - start) / 60_000));
  });
  expect(minutes.filter((delay) => delay < 100 || delay > 125)).toEqual([]);
  expect(new Set(minutes).size).toBeGreaterThan(1);
});

test('a server has five minutes to greet and ten to accept', async () => {
  const [idle, timer] = [vi.spyOn(Socket.prototype, 'setTimeout'), vi.spyOn(globalThis, 'setTimeout')];
  onTestFinished(() => vi.restoreAllMocks());
  await sendTo(inbox.smtpUrl);
  expect(timer.mock.calls.filter(([, ms]) => ms > 4 * 60_000).length, 'to connect, and to greet').toBeGreaterThan(1);
  expect(idle).toHaveBeenCalledWith(10 * 60_000);
});

test('a bad certificate is refused, by name', async () => {
  // With no key given, the library's own self-signed certificate is used.
  const server = new SMTPServer({ disableReverseLookup: true, closeTimeout: 100 }).on('error', () => {});
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => void server.close());
  await expect(sendTo(`smtp://127.0.0.1:${socket.address().port}?requireTLS=true`)).rejects.toThrow(/certificate/);
});

test('TLS to a port that speaks none is explained in words', async () => {
  const cause = await sendTo(inbox.smtpUrl.replace('smtp:', 'smtps:')).catch(causeOf);
  expect(cause).toBe('The TLS handshake failed: wrong version number');
});

test('old mail is pruned, but not a failure that its record shows', async () => {
  const old = { ...MAIL, dueAt: inMilliseconds(-31 * DAY_MS) };
  const about = { kind: 'invitation', aboutId: crypto.randomUUID() };
  const mails = await db
    .insert(outbox)
    .values([
      { ...old, ...about, status: 'sent' },
      { ...old, status: 'failed' },
      { ...old, ...about, status: 'failed' },
      { ...MAIL, status: 'sent', dueAt: inMilliseconds(-29 * DAY_MS) },
    ])
    .returning();
  await pruneMail(db);
  expect((await Promise.all(mails.map(({ id }) => stored(id)))).map(Boolean)).toEqual([false, false, true, true]);
});
