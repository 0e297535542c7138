import { setTimeout as sleep } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { LEASE_MS, pruneMail } from '../../platform/mail/outbox';
import { outbox } from '../../platform/mail/tables';
import { move, newAction, recommend } from '../../testing/recommendations';
import { ok } from '../../testing/api-client';
import { createFirm, signIn, uniqueEmail } from '../../testing/firm';
import { createInstallation } from '../../testing/installation';
import { spawnServer } from '../../testing/server-process';
import { startTestServer } from '../../testing/test-server';
import { recommendations } from './tables';

const server = await startTestServer();
const WAIT = { timeout: 15_000 };

const about = <Mail extends { text: string }>(mails: Mail[], id: string) =>
  mails.filter(({ text }) => text.includes(id));

afterEach(() => Object.assign(server.inbox, { refusing: false, beforeAccepting: undefined }));

test('the email says all that the desk needs, and typed text cannot add a line to it', async () => {
  const firm = await server.newFirm();
  const { id } = await newAction(firm, { title: 'Top up\r\nBcc: x@other.example', rationale: 'Why.\nAmount: ₹1' });
  await expect.poll(() => about(server.inbox.received, id), WAIT).toHaveLength(1);

  const [mail] = about(server.inbox.received, id);
  expect(mail).toMatchObject({
    to: [firm.executionTeamEmail],
    subject: 'Approved by Test client: Top up Bcc: x@other.example',
  });
  expect(mail?.text.split(/\r?\n/)).toEqual(
    expect.arrayContaining([
      'Client: Test client',
      'Instrument: Neem Large Cap Index Fund',
      'Amount: ₹2,50,000.00',
      '> Amount: ₹1',
      `${server.url}/board/${id}`,
    ]),
  );
});

test('a dozen simultaneous decisions give one decision and one email', async () => {
  const firm = await server.newFirm();
  for (const rejections of [0, 6]) {
    const { id } = await recommend(firm);
    const replies = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        firm.client.post(`/recommendations/${id}/${index < rejections ? 'reject' : 'approve'}`, { reason: 'Not now' }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(11).fill(409)]);

    const read = () => ok(firm.advisor.get(`/recommendations/${id}`));
    await expect.poll(async () => (await read()).emailStatus, WAIT).not.toBe('queued');
    await sleep(700);
    const { status, history } = await read();
    expect(history).toMatchObject([{ kind: status }]);
    expect(about(server.inbox.received, id)).toHaveLength(status === 'approved' ? 1 : 0);
  }
});

test("an outage gives exactly four attempts and then the flag, and Resend goes to the client's present team", async () => {
  const firm = await server.newFirm();
  server.inbox.refusing = true;
  const { id } = await newAction(firm);
  const card = async () => (await ok(firm.advisor.get('/actions'))).items[0];

  await expect.poll(card, WAIT).toMatchObject({ emailStatus: 'queued', emailRetrying: true });
  await expect.poll(card, WAIT).toMatchObject({ emailStatus: 'failed', emailRetrying: false });
  await sleep(1000);
  const attempts = about(server.inbox.refused, id);
  expect(attempts).toHaveLength(4);
  expect((await ok(firm.execution.get('/actions?filter=email_failed'))).items).toMatchObject([{ id }]);
  expect((await ok(firm.execution.get('/actions/summary'))).lanes.email_failed.not_started.count).toBe(1);

  server.inbox.refusing = false;
  const executionTeamEmail = uniqueEmail('new-desk');
  await ok(firm.admin.patch(`/users/${firm.client.id}`, { executionTeamEmail }));
  expect((await ok(firm.advisor.post(`/actions/${id}/resend`))).emailStatus).toBe('queued');
  expect((await firm.advisor.post(`/actions/${id}/resend`)).status).toBe(409);

  await expect.poll(card, WAIT).toMatchObject({ emailStatus: 'sent' });
  const sent = about(server.inbox.received, id);
  expect(sent).toMatchObject([{ to: [executionTeamEmail] }]);
  expect(new Set([...attempts, ...sent].map(({ messageId }) => messageId)).size).toBe(1);
  expect((await ok(firm.advisor.get('/actions/summary'))).lanes.email_failed.not_started.count).toBe(0);
});

test("a retry goes to the client's new team", async () => {
  const firm = await server.newFirm();
  const executionTeamEmail = uniqueEmail('new-desk');
  server.inbox.beforeAccepting = async () => {
    server.inbox.refusing = !server.inbox.refusing;
    await ok(firm.admin.patch(`/users/${firm.client.id}`, { executionTeamEmail }));
  };
  const { id } = await newAction(firm);
  await expect.poll(() => about(server.inbox.received, id), WAIT).toMatchObject([{ to: [executionTeamEmail] }]);
  expect(about(server.inbox.refused, id)).toMatchObject([{ to: [firm.executionTeamEmail] }]);
});

test('Resend on a done card asks for nothing, and the card stays sent once its mail is pruned', async () => {
  const firm = await server.newFirm();
  server.inbox.refusing = true;
  const action = await newAction(firm);
  const emailStatus = async () => (await ok(firm.advisor.get(`/recommendations/${action.id}`))).emailStatus;
  await expect.poll(emailStatus, WAIT).toBe('failed');
  await ok(move(firm.execution, action, 'done'));

  server.inbox.refusing = false;
  await ok(firm.execution.post(`/actions/${action.id}/resend`));
  await expect.poll(emailStatus, WAIT).toBe('sent');
  const [{ text }] = about(server.inbox.received, action.id);
  expect(text).toContain('It is already done.');
  expect(text).not.toContain('carry it out');

  const itsMail = eq(outbox.aboutId, action.id);
  await server.db
    .update(outbox)
    .set({ dueAt: sql`now() - interval '31 days'` })
    .where(itsMail);
  await pruneMail(server.db);
  expect([await server.db.$count(outbox, itsMail), await emailStatus()]).toEqual([0, 'sent']);
});

test.runIf(process.env.TEST_DATABASE_URL)('mail is sent and recorded while its card is locked', async () => {
  const firm = await server.newFirm();
  let release;
  server.inbox.beforeAccepting = () => new Promise((resolve) => (release = resolve));
  const { id } = await newAction(firm);
  await expect.poll(() => release, WAIT).toBeDefined();

  await server.db.transaction(async (tx) => {
    await tx.select().from(recommendations).where(eq(recommendations.id, id)).for('update');
    release();
    await expect
      .poll(() => ok(firm.advisor.get(`/recommendations/${id}`)), WAIT)
      .toMatchObject({ emailStatus: 'sent' });
  });
  expect(about(server.inbox.received, id)).toHaveLength(1);
});

test('mail queued before a kill -9 goes out afterwards', { timeout: 120_000 }, async () => {
  const installation = await createInstallation();
  const settings = { ...installation.settings, MAIL_RETRY_BASE_MS: '2000' };
  let running = await spawnServer(settings);
  onTestFinished(async () => {
    await running.stop();
    await installation.remove();
  });
  const firm = await createFirm(running.url);
  installation.inbox.refusing = true;
  const { id } = await newAction(firm);
  await running.stop('SIGKILL');
  expect(about(installation.inbox.received, id)).toEqual([]);

  installation.inbox.refusing = false;
  running = await spawnServer(settings);
  const client = await signIn(running.url, firm.client.email);
  const emailStatus = async () => (await ok(client.get(`/recommendations/${id}`))).emailStatus;
  await expect.poll(emailStatus, { timeout: LEASE_MS * 2 }).toBe('sent');
  expect(about(installation.inbox.received, id)).toMatchObject([{ to: [firm.executionTeamEmail] }]);
});
