import { describe, expect, test } from 'vitest';
import { today } from '@shared/dates';
import { ok } from '../testing/api-client';
import { startTestServer } from '../testing/test-server';

const server = await startTestServer();

describe('Idempotency-Key', () => {
  test('a dozen simultaneous repeats make one record and get one answer', async () => {
    const { advisor, client } = await server.newFirm();
    const create = () => advisor.post('/todos', { clientId: client.id, text: 'Once' }, { 'idempotency-key': 'k' });
    const replies = await Promise.all(Array.from({ length: 12 }, create));

    const { items } = await ok(client.get('/todos'));
    expect(items).toHaveLength(1);
    for (const reply of replies) expect(reply).toMatchObject({ status: 201, body: items[0] });
  });

  test("one user's key never returns another's answer", async () => {
    for (const { advisor, client } of [await server.newFirm(), await server.newFirm()]) {
      const todo = await ok(advisor.post('/todos', { clientId: client.id, text: 'Mine' }, { 'idempotency-key': 'k' }));
      expect(todo.clientId).toBe(client.id);
    }
  });
});

test('an empty query parameter counts as left out', async () => {
  const { client } = await server.newFirm();
  expect(await ok(client.get('/portfolio/performance?range=1Y&asOf='))).toMatchObject({ range: '1Y', asOf: today() });
});

describe('bad input', () => {
  test('each field gets its own message', async () => {
    const { advisor, client } = await server.newFirm();
    const reply = await advisor.post('/todos', { clientId: client.id, text: '  ', dueDate: '2026-02-30' });
    expect(reply).toMatchObject({
      status: 422,
      body: { fields: { text: 'This is required.', dueDate: 'Enter a date as YYYY-MM-DD.' } },
    });
  });

  test('text that the database cannot hold is refused', async () => {
    const { advisor, client } = await server.newFirm();
    for (const text of ['a\0b', 'a\uD800b']) {
      expect((await advisor.post('/todos', { clientId: client.id, text })).status).toBe(422);
    }
  });

  test('a malformed id is not found, an empty change is refused, and a huge body is too large', async () => {
    const { advisor, client } = await server.newFirm();
    const { id } = await ok(advisor.post('/todos', { clientId: client.id, text: 'Sign' }));
    expect((await advisor.delete('/todos/1')).status).toBe(404);
    expect((await advisor.patch(`/todos/${id}`, {})).status).toBe(422);
    expect((await advisor.patch(`/todos/${id}`, { text: 'x'.repeat(2_200_000) })).status).toBe(413);
  });

  test('an unknown API path is a JSON 404', async () => {
    expect(await server.stranger.get('/nothing')).toMatchObject({ status: 404, body: { message: 'Not found.' } });
  });
});

test('paging visits every row once, and refuses a made-up cursor', async () => {
  const { advisor, addClient } = await server.newFirm();
  for (const name of ['b', 'A', 'b', 'c']) await addClient({ name });

  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(advisor.get(`/clients?limit=2&cursor=${cursor}`));
    names.push(...page.items.map((item) => item.name));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(['A', 'b', 'b', 'c', 'Test client']);
  expect((await advisor.get(`/clients?cursor=${btoa('["a","b"]')}`)).status).toBe(422);
});
