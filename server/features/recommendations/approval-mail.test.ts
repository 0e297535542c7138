import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { LEASE_MS } from '../../platform/mail/outbox';
import { newAction, recommend } from '../../testing/recommendations';
import { ok } from '../../testing/api-client';
import { createFirm, signIn, uniqueEmail } from '../../testing/firm';
import { createInstallation } from '../../testing/installation';
import { spawnServer } from '../../testing/server-process';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const WAIT = { timeout: 15_000 };

const about = <Mail extends { text: string }>(mails: Mail[], id: string) =>
  mails.filter(({ text }) => text.includes(id));

afterEach(() => void (server.inbox.refusing = false));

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
