import { sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { RECOMMENDATION, move, newAction, recommend } from '../../testing/recommendations';
import { ok } from '../../testing/api-client';
import { uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const [firm, neighbour] = [await server.newFirm(), await server.newFirm()];
const { advisor, client, execution, admin } = firm;

const idsOf = async (call: Parameters<typeof ok>[0]) => (await ok(call)).items.map((item: any) => item.id);

test('a reason of 5 to 500 characters is needed to reject, and the advisor sees it', async () => {
  const { id } = await recommend(firm);
  for (const reason of [undefined, '', '  no    ', 'x'.repeat(501)]) {
    const refused = await client.post(`/recommendations/${id}/reject`, { reason });
    expect([refused.status, Object.keys(refused.body.fields)]).toEqual([422, ['reason']]);
  }
  expect((await ok(client.get(`/recommendations/${id}`))).status).toBe('pending');

  await ok(client.post(`/recommendations/${id}/reject`, { reason: ' Not this year ' }));
  expect(await ok(advisor.get(`/recommendations/${id}`))).toMatchObject({
    status: 'rejected',
    rejectReason: 'Not this year',
    actionStatus: null,
    emailStatus: null,
    history: [{ kind: 'rejected', actorName: client.name }],
  });
});

test('a client approves only the words that they saw', async () => {
  const seen = await recommend(firm);
  const edited = await ok(advisor.patch(`/recommendations/${seen.id}`, { amountInr: '9,00,000', version: 1 }));
  expect(edited).toMatchObject({ ...RECOMMENDATION, amountInr: '900000.00', version: 2 });

  expect((await advisor.patch(`/recommendations/${seen.id}`, { title: 'Late', version: 1 })).status).toBe(409);
  expect((await client.post(`/recommendations/${seen.id}/approve`, { version: 1 })).status).toBe(409);
  expect(await ok(client.post(`/recommendations/${seen.id}/approve`, { version: 2 }))).toMatchObject({
    status: 'approved',
    actionStatus: 'not_started',
    emailStatus: 'queued',
  });
});

test('a decision is final, and is reissued once as a new recommendation that links back', async () => {
  const { id } = await newAction(firm);
  expect((await client.post(`/recommendations/${id}/reject`, { reason: 'Changed my mind' })).status).toBe(409);
  expect((await advisor.patch(`/recommendations/${id}`, { title: 'Reworded' })).status).toBe(409);
  expect((await advisor.delete(`/recommendations/${id}`)).status).toBe(409);

  const reissue = { ...RECOMMENDATION, clientId: client.id, reissuedFromId: id };
  const again = await ok(advisor.post('/recommendations', reissue));
  expect(again).toMatchObject({ status: 'pending', reissuedFromId: id });
  expect((await ok(client.get(`/recommendations/${id}`))).reissuedAsId).toBe(again.id);
  expect((await advisor.post('/recommendations', reissue)).status).toBe(409);

  await ok(advisor.delete(`/recommendations/${again.id}`));
  expect((await client.get(`/recommendations/${again.id}`)).status).toBe(404);
});

test('the database itself refuses to change decided words or history', async () => {
  const { id } = await newAction(firm);
  for (const statement of [
    sql`update recommendations set amount_inr = 1 where id = ${id}`,
    sql`delete from recommendations where id = ${id}`,
    sql`update recommendation_events set note = 'forged'`,
    sql`delete from recommendation_events`,
    sql`truncate recommendation_events`,
  ]) {
    await expect(server.db.execute(statement)).rejects.toMatchObject({ cause: { message: /cannot be changed/ } });
  }
});

test('nobody outside the scope reaches advice, and the desk sees none until it is approved', async () => {
  const { id } = await recommend(firm);
  for (const outsider of [neighbour.client, neighbour.advisor, execution, admin]) {
    expect((await outsider.get(`/recommendations/${id}`)).status).toBe(404);
  }
  expect((await neighbour.client.post(`/recommendations/${id}/approve`)).status).toBe(404);
  expect((await advisor.post(`/recommendations/${id}/approve`)).status).toBe(403);

  const session = await ok(
    neighbour.client.post('/sessions/request', { date: addDays(today(), 7), time: '11:00', mode: 'video' }),
  );
  const theirs = await newAction(neighbour);
  for (const link of [{ clientId: neighbour.client.id }, { sessionId: session.id }, { reissuedFromId: theirs.id }]) {
    expect((await advisor.post('/recommendations', { ...RECOMMENDATION, clientId: client.id, ...link })).status).toBe(
      404,
    );
  }
  expect((await advisor.patch(`/recommendations/${id}`, { sessionId: session.id })).status).toBe(404);
});

test('an advisor sees what has waited longest first, and the latest decisions first', async () => {
  const own = await server.newFirm();
  const first = await recommend(own);
  const second = await recommend({ ...own, client: await own.addClient() });
  const [earlier, later] = [await newAction(own), await newAction(own)];

  expect(await idsOf(own.advisor.get('/recommendations?status=pending'))).toEqual([first.id, second.id]);
  expect(await idsOf(own.advisor.get('/recommendations?status=decided'))).toEqual([later.id, earlier.id]);
  expect(await idsOf(own.client.get('/recommendations'))).toEqual([later.id, earlier.id, first.id]);
});

test("a held fund's place in the portfolio is shown", async () => {
  const own = await server.newFirm();
  await uploadNavs(own.advisor, [{ code: '900001', nav: '60', date: '02-Mar-2026' }]);
  for (const [name, schemeCode, units] of [
    ['Neem', '900001', 100],
    ['Other', null, 360],
  ] as const) {
    const fund = await ok(
      own.advisor.post('/holdings', { clientId: own.client.id, type: 'mutual_fund', name, schemeCode }),
    );
    const transactions = [{ date: '2026-01-05', kind: 'buy', units, nav: 50, amountInr: units * 50 }];
    await ok(own.advisor.post(`/holdings/${fund.id}/transactions`, { transactions }));
  }
  const placeOf = async (fields: object) =>
    (await ok(own.client.get(`/recommendations/${(await recommend(own, fields)).id}/positions`))).items;

  expect(await placeOf({ schemeCode: '900001' })).toMatchObject([
    { currentValueInr: '6000.00', totalGainInr: '1000.00', sharePct: '25.00' },
  ]);
  expect(await placeOf({ instrument: 'other' })).toMatchObject([{ sharePct: '75.00' }]);
  expect(await placeOf({ instrument: 'A term plan' })).toEqual([]);
});

test('the register has the words, who, when and the outcome, and its cells stay text', async () => {
  const own = await server.newFirm();
  const action = await newAction(own, { title: '=SUM(A1)', rationale: 'One, "two"\nतीन' });
  await ok(move(own.execution, action, 'failed', { note: '@Bank declined' }));
  await recommend(own);
  const rowsFor = async (reader: typeof advisor) =>
    Papa.parse(String(await ok(reader.get('/recommendations/register.csv'))), { header: true, skipEmptyLines: true })
      .data;

  expect(await rowsFor(own.execution)).toMatchObject([
    {
      Client: own.client.name,
      Title: "'=SUM(A1)",
      Rationale: 'One, "two"\nतीन',
      'Amount (INR)': '250000.00',
      'Decided (IST)': expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
      Outcome: 'Failed',
      'Handled by': own.execution.name,
      'Reason for failing': "'@Bank declined",
    },
  ]);
  expect(await rowsFor(own.advisor)).toMatchObject([{ Decision: 'Approved' }, { Decision: 'Pending' }]);
});
