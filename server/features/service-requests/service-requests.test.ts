import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY_MS } from '@shared/dates';
import { inMilliseconds } from '../../platform/db/sql';
import { type ApiClient, ok } from '../../testing/api-client';
import { startTestServer } from '../../testing/test-server';
import { serviceRequests } from './tables';

const server = await startTestServer();
const FIELDS = { category: 'kyc', subject: 'New address', description: 'I have moved.' };

async function raise(client: ApiClient) {
  const { id } = await ok(client.post('/service-requests', FIELDS));
  return {
    id,
    move: async (who: ApiClient, status: string) => (await who.patch(`/service-requests/${id}`, { status })).status,
    resolvedAgo: (ms: number) =>
      server.db
        .update(serviceRequests)
        .set({ status: 'resolved', resolvedAt: inMilliseconds(-ms), createdAt: inMilliseconds(-30 * DAY_MS) })
        .where(eq(serviceRequests.id, id)),
  };
}

test('staff start and resolve a request, the client closes it, and closed is final', async () => {
  const { client, execution } = await server.newFirm();
  const { move } = await raise(client);
  expect(await move(client, 'resolved')).toBe(403);
  expect(await move(client, 'closed')).toBe(409);
  expect(await move(execution, 'in_progress')).toBe(200);
  expect(await move(execution, 'resolved')).toBe(200);
  expect(await move(execution, 'open')).toBe(403);
  expect(await move(client, 'closed')).toBe(200);
  expect(await move(client, 'open')).toBe(409);
  expect((await ok(client.get('/service-requests'))).items).toMatchObject([{ ...FIELDS, status: 'closed' }]);
});

test('the 7 days count from resolving, and limit only reopening', async () => {
  const { client } = await server.newFirm();
  const { move, resolvedAgo } = await raise(client);
  await resolvedAgo(7 * DAY_MS - 60_000);
  expect(await move(client, 'open')).toBe(200);
  await resolvedAgo(7 * DAY_MS + 60_000);
  expect(await move(client, 'open')).toBe(409);
  expect(await move(client, 'closed')).toBe(200);
});

test("staff close a resolved request only after the client's 7 days", async () => {
  const { client, execution } = await server.newFirm();
  const { move, resolvedAgo } = await raise(client);
  expect(await move(execution, 'resolved')).toBe(200);
  expect(await move(execution, 'closed')).toBe(409);
  await resolvedAgo(8 * DAY_MS);
  expect(await move(execution, 'closed')).toBe(200);
});

test('of a close and a reopen at once, one wins', async () => {
  const { client } = await server.newFirm();
  const { move, resolvedAgo } = await raise(client);
  await resolvedAgo(0);
  expect((await Promise.all([move(client, 'closed'), move(client, 'open')])).sort()).toEqual([200, 409]);
});

test("the queue pages oldest first, and holds only the team's clients", async () => {
  const [{ client, execution }, neighbour] = [await server.newFirm(), await server.newFirm()];
  const [older, newer, theirs] = [await raise(client), await raise(client), await raise(neighbour.client)];

  const first = await ok(execution.get('/service-requests?status=open&limit=1'));
  const second = await ok(execution.get(`/service-requests?status=open&limit=1&cursor=${first.nextCursor}`));
  expect([first.items[0].id, second.items[0].id, second.nextCursor]).toEqual([older.id, newer.id, null]);
  await older.move(execution, 'in_progress');
  expect(await ok(execution.get('/service-requests/count'))).toEqual({ open: 1, in_progress: 1 });
  expect(await theirs.move(execution, 'resolved')).toBe(404);
});

test('a subject has 1 to 120 characters once trimmed', async () => {
  const { client } = await server.newFirm();
  const statusFor = async (subject: string) => (await client.post('/service-requests', { ...FIELDS, subject })).status;
  expect([await statusFor('  '), await statusFor('क'.repeat(120)), await statusFor('x'.repeat(121))]).toEqual([
    422, 201, 422,
  ]);
});

test('staff say what they did and the client why they reopen, and both read it all', async () => {
  const { client, execution } = await server.newFirm();
  const path = `/service-requests/${(await raise(client)).id}`;
  await ok(execution.patch(path, { status: 'resolved', note: ' Changed with CAMS. ' }));
  await ok(client.patch(path, { status: 'open', note: 'KFintech still has the old one.' }));
  await ok(execution.patch(path, { status: 'resolved', note: '' }));
  expect((await execution.patch(path, { status: 'resolved', note: 'Twice' })).status).toBe(409);
  for (const reader of [client, execution]) {
    expect((await ok(reader.get(path))).replies).toMatchObject([
      { status: 'resolved', note: 'Changed with CAMS.', authorName: execution.name },
      { status: 'open', note: 'KFintech still has the old one.', authorName: client.name },
    ]);
  }
});
