import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { today } from '@shared/dates';
import { outbox } from '../../platform/mail/tables';
import { ok } from '../../testing/api-client';
import type { Firm } from '../../testing/firm';
import { makePdf } from '../../testing/pdf';
import { move, newAction, recommend, RECOMMENDATION } from '../../testing/recommendations';
import { startTestServer } from '../../testing/test-server';
import { news } from './tables';

const { db, inbox, url, newFirm } = await startTestServer({ NEWS_DELAY_MS: '300000' });
const base = await newFirm();
const { advisor, execution } = base;
const withNewClient = async (): Promise<Firm> => ({ ...base, client: await base.addClient() });

/** Lets time pass for a client's news, and gives all the news that they have then been sent. */
async function mailAfter({ client }: Firm, minutes: number) {
  const theirs = eq(news.clientId, client.id);
  await db
    .update(news)
    .set({ createdAt: sql`${news.createdAt} - ${minutes} * interval '1 minute'` })
    .where(theirs);
  await expect.poll(() => db.$count(news, theirs), { timeout: 15_000 }).toBe(0);
  const unsent = sql`${outbox.userId} = ${client.id} and ${outbox.kind} = 'news' and ${outbox.status} = 'queued'`;
  await expect.poll(() => db.$count(outbox, unsent), { timeout: 15_000 }).toBe(0);
  return inbox.received.filter(({ to, text }) => to.includes(client.email) && text.includes('Email me news'));
}

const wait = ({ id, version }, note: string | null) => execution.put(`/actions/${id}/waiting`, { note, version });
const remind = ({ id }, staff = advisor) => staff.post(`/recommendations/${id}/remind`);

test('news within the delay is one email, with a link and no amounts', async () => {
  const firm = await withNewClient();
  await recommend(firm, { title: 'Invest ₹5,00,000' });
  await recommend(firm);
  await ok(move(execution, await newAction(firm), 'done'));
  await ok(move(execution, await newAction(firm), 'failed', { note: 'Only ₹300 was in the bank' }));
  await ok(wait(await newAction(firm), 'Please pay ₹2,50,000.'));
  const pdf = { name: 'review.pdf', content: await makePdf('Review') };
  await ok(advisor.upload('/reports', pdf, { clientId: firm.client.id, title: 'Review', periodEnd: today() }));

  const [mail, ...others] = await mailAfter(firm, 5);
  expect(others).toEqual([]);
  expect(mail.subject).toBe('Advice is waiting for your decision');
  for (const words of [
    '2 recommendations',
    'is waiting on you',
    'could not be',
    'is done',
    '1 new report',
    `${url}/advice`,
  ]) {
    expect(mail.text).toContain(words);
  }
  expect(mail.text.replace(url, '')).not.toMatch(/₹|\d\d/);
});

test('what is no longer so is no news, and nothing goes before its time', async () => {
  const [firm, patient] = [await withNewClient(), await withNewClient()];
  await recommend(patient);
  await ok(advisor.delete(`/recommendations/${(await recommend(firm)).id}`));
  const done = await ok(move(execution, await newAction(firm), 'done'));
  await ok(move(execution, done, 'in_progress', { note: 'The wrong card' }));
  expect(await mailAfter(firm, 5)).toEqual([]);
  expect(await db.$count(news, eq(news.clientId, patient.client.id))).toBe(1);
});

test('a client can turn the emails off and on, and the advisor is told why a reminder cannot go', async () => {
  const firm = await withNewClient();
  const advice = await recommend(firm);
  await ok(firm.client.put('/me/news', { wantsEmails: false }));
  expect(await ok(firm.client.get('/me/news'))).toEqual({ wantsEmails: false });
  expect(await mailAfter(firm, 5)).toEqual([]);
  expect(await remind(advice)).toMatchObject({ status: 409, body: { message: expect.stringContaining('turned') } });

  await ok(firm.client.put('/me/news', { wantsEmails: true }));
  await recommend(firm);
  expect(await mailAfter(firm, 5)).toHaveLength(1);
});

test('a reminder goes at once for a whole plan, is dated, and cannot be sent twice in an hour', async () => {
  const firm = await withNewClient();
  const steps = [RECOMMENDATION, RECOMMENDATION];
  const plan = await ok(advisor.post('/plans', { clientId: firm.client.id, title: 'Rebalance', steps }));
  expect(await ok(remind(plan.steps[0]))).toMatchObject({ remindedAt: expect.any(String), version: 1 });
  expect((await remind(plan.steps[1])).status).toBe(409);
  expect(await mailAfter(firm, 0)).toMatchObject([
    { subject: expect.stringMatching(/^Reminder/), text: expect.stringContaining('2 recommendations') },
  ]);
  expect((await ok(firm.client.get('/me/dashboard'))).toDecide).toEqual([
    { id: plan.id, title: 'Rebalance', steps: 2 },
  ]);
  expect((await remind(await newAction(firm), execution)).status).toBe(409);
});

test("a wait is on the client's Dashboard until it is cleared, or its action is closed", async () => {
  const firm = await withNewClient();
  const shown = async () => (await ok(firm.client.get('/me/dashboard'))).waitingOnClient;
  const waiting = await ok(wait(await newAction(firm), 'Please sign the mandate.'));
  const noted = await ok(execution.post(`/actions/${waiting.id}/notes`, { note: 'Rang twice' }));
  const started = await ok(move(execution, noted, 'in_progress'));
  expect(await shown()).toMatchObject([{ id: waiting.id, note: 'Please sign the mandate.', by: execution.name }]);
  await ok(remind(started, execution));

  const resumed = await ok(wait(started, null));
  expect(await shown()).toEqual([]);
  const done = await ok(move(execution, await ok(wait(resumed, 'Please pay.')), 'done'));
  const { id, version } = await ok(wait(await newAction(firm), 'Please pay.'));
  await ok(advisor.post(`/actions/${id}/withdraw`, { version, reason: 'No longer needed' }));
  expect(await shown()).toEqual([]);
  expect((await wait(done, 'Too late')).status).toBe(409);
});
