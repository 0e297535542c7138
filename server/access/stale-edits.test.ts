import { describe, expect, test } from 'vitest';
import { isEditRoute } from '@shared/contracts/route';
import { allEndpoints } from '../features';
import { ok } from '../testing/api-client';
import { addPerson } from '../testing/firm';
import { listSchemes, SCHEMES } from '../testing/statements';
import { startTestServer } from '../testing/test-server';
import { DAY, recordsOf } from './testing/records';
import { nameOf, sampleOf, send } from './testing/requests';

const { db, newFirm } = await startTestServer();
const firm = await newFirm();
const { admin, advisor, execution } = firm;
await listSchemes(admin);
await ok(admin.put('/fx-rates/EUR', { perUsd: '0.8' }));

const pair = (field, theirs, mine) => ({ theirs: { [field]: theirs }, mine: { [field]: mine } });

/**
 * For each edit route: a colleague's change, a change of the same field from a copy read before it and, where the
 * route has one, a change of another field. The record is the route's sample, unless `params` names one.
 */
const EDITS = {
  'PATCH /users/:id': { params: { id: firm.client.id }, ...pair('name', 'Theirs', 'Mine'), other: { phone: '123456' } },
  'PATCH /clients/:id': pair('interests', ['tax'], ['gold']),
  'PATCH /holders/:id': pair('name', 'Meera Rao', 'Mira Rao'),
  'PATCH /holdings/:id': { ...pair('meta', { nominee: 'A' }, { nominee: 'B' }), other: { meta: { notes: 'Kept' } } },
  'PATCH /transactions/:id': { ...pair('amountInr', '1001', '1002'), other: { date: '2026-01-06' } },
  'PUT /holdings/:id/navs/:date': { theirs: { date: DAY, nav: '10.1' }, mine: { date: DAY, nav: '10.2' } },
  'PUT /holdings/:id/nav-leaps/:date': {
    theirs: { verdict: 'real', nav: '10' },
    mine: { verdict: 'wrong_nav', nav: '10' },
  },
  'PATCH /sips/:id': { ...pair('amountInr', '600', '700'), other: { status: 'paused' } },
  'PUT /fx-rates/:currency': { params: { currency: 'EUR' }, ...pair('perUsd', '0.81', '0.82') },
  'PATCH /schemes/:schemeCode': { params: { schemeCode: SCHEMES.A.code }, ...pair('taxClass', 'debt', 'other') },
  'PUT /benchmark': pair('schemeCode', SCHEMES.A.code, SCHEMES.B.code),
  'PUT /clients/:id/benchmark': pair('schemeCode', SCHEMES.A.code, SCHEMES.B.code),
  'PUT /clients/:id/target': {
    theirs: { shares: { Equity: '100' }, agreedOn: DAY },
    mine: { shares: { Equity: '50', Debt: '50' }, agreedOn: DAY },
  },
  'PATCH /recommendations/:id': { ...pair('amountInr', '600', '700'), other: { title: 'Renamed' } },
  'PATCH /sessions/:id': { ...pair('time', '11:00', '12:00'), other: { mode: 'phone' } },
  'PATCH /reports/:id': { ...pair('title', 'Theirs', 'Mine'), other: { periodEnd: '2026-01-06' } },
  'PATCH /service-requests/:id': pair('status', 'in_progress', 'resolved'),
  'PATCH /articles/:id': { ...pair('title', 'Theirs', 'Mine'), other: { body: 'Rewritten.' } },
  'PUT /me/news': pair('wantsEmails', false, true),
  'PATCH /firm': { ...pair('name', 'Theirs', 'Mine'), other: { registrationNumber: 'ARN-000000' } },
  'PATCH /todos/:id': { ...pair('text', 'Theirs', 'Mine'), other: { done: true } },
};

const edits = allEndpoints(undefined)
  .map(({ route }) => route)
  .filter(isEditRoute);
const needsVersion = ({ body }) => body.shape.version?.safeParse(undefined).success === false;
const cases = (routes) => routes.map((route) => [nameOf(route), route]);
const roleFor = ({ roles }) => ['advisor', 'admin', 'execution', 'client'].find((role) => roles.includes(role));

describe('a stale copy replaces nothing unseen', () => {
  test.each(cases(edits.filter((route) => !needsVersion(route))))('%s', async (name, route) => {
    expect(EDITS, 'Add the route to EDITS').toHaveProperty([name]);
    const role = roleFor(route);
    const { theirs, mine, other, readAs = Object.keys(route.body.shape), ...given } = EDITS[name];
    const params = given.params ?? (await sampleOf(route, recordsOf(firm, db), role, firm)).params;
    const save = (body) => send(firm[role], route, { params, body });
    const read = async () => {
      const record = await ok(send(firm[role], { ...route, method: 'GET' }, { params }));
      return Object.fromEntries(Object.entries(record).filter(([key]) => key !== 'version' && readAs.includes(key)));
    };

    const was = await read();
    await ok(save(theirs));
    const afterTheirs = await read();
    expect(afterTheirs).not.toEqual(was);

    const { status, body: refusal } = await save({ ...mine, was });
    expect(status).toBe(412);
    expect(Object.values(refusal.fields)).toEqual([expect.stringMatching(/^Someone .* while you were editing/)]);
    expect(await read()).toEqual(afterTheirs);

    if (other) {
      await ok(save({ ...other, was }));
      expect(await read()).toMatchObject(other);
      expect((await save({ ...mine, was })).body.fields).toEqual(refusal.fields);
    }

    // Once it has been seen, the colleague's change can be replaced.
    await ok(save({ ...mine, was: { ...was, ...refusal.stored } }));
    expect(await read()).not.toEqual(afterTheirs);
  });

  test.each(cases(edits.filter(needsVersion)))('%s, by its version', async (_, route) => {
    const role = roleFor(route);
    const my = recordsOf(firm, db);
    const sample = await sampleOf(route, my, role, firm);
    await ok(execution.put(`/actions/${sample.params.id}/owner`, { ownerId: execution.id, version: 2 }));
    expect((await send(firm[role], route, sample)).status).toBe(409);
  });
});

test('a phone number saved from a stale form leaves the client with their new advisor', async () => {
  const client = await firm.addClient();
  const path = `/users/${client.id}`;
  const was = await ok(admin.get(path));
  const next = await addPerson(admin, 'advisor', { name: 'Next' });
  await ok(admin.patch(path, { advisorId: next.id }));

  expect((await admin.patch(path, { advisorId: advisor.id, phone: '123456', was })).status).toBe(412);
  expect(await ok(admin.patch(path, { phone: '123456', was }))).toMatchObject({ advisorId: next.id, phone: '123456' });
});

test('a repeat of an edit, or a form saved untouched, is no conflict', async () => {
  const path = `/todos/${await recordsOf(firm, db)('todo')}`;
  const was = await ok(advisor.get(path));
  for (const change of [{ text: 'Mine' }, { text: 'Mine' }, {}])
    expect(await ok(advisor.patch(path, { ...change, was }))).toMatchObject({ text: 'Mine' });
});

test('of edits that arrive together from one copy, one stands', async () => {
  const path = `/todos/${await recordsOf(firm, db)('todo')}`;
  const was = await ok(advisor.get(path));
  const replies = await Promise.all(['A', 'B', 'C', 'D'].map((text) => advisor.patch(path, { text, was })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 412, 412, 412]);
});

test('a repeat of a move with its Idempotency-Key gets the first response', async () => {
  const path = `/actions/${await recordsOf(firm, db)('action')}`;
  const start = () =>
    execution.send('PATCH', path, { actionStatus: 'in_progress', version: 2 }, { 'idempotency-key': 'k' });
  expect(await ok(start())).toEqual(await ok(start()));
});

test("a move after the caller's own is not blamed on someone else", async () => {
  const path = `/actions/${await recordsOf(firm, db)('action')}`;
  const start = { actionStatus: 'in_progress', version: 2 };
  await ok(execution.patch(path, start));
  expect((await execution.patch(path, start)).body.message).toMatch(/^You have already changed/);
  expect((await advisor.patch(path, start)).body.message).toMatch(/^Someone changed/);
});
