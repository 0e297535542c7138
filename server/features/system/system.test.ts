import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { idempotencyKeys } from '../../http/tables';
import { deleteExpiredRecords } from '../../jobs';
import { NOW } from '../../platform/db/columns';
import { ok } from '../../testing/api-client';
import { startTestServer } from '../../testing/test-server';
import { signIns } from '../auth/tables';

const { db, stranger, newFirm } = await startTestServer();

test('the OpenAPI document describes routes by their contracts', async () => {
  const { openapi, paths } = await ok(stranger.get('/openapi.json'));
  expect(openapi).toBe('3.1.0');
  expect(paths['/todos'].post.requestBody.content['application/json'].schema.required).toEqual(['text', 'clientId']);
  expect(paths['/todos'].post.responses[201].content['application/json'].schema.properties).toHaveProperty('dueDate');
  expect(paths['/todos/{id}'].delete.parameters).toMatchObject([
    { name: 'id', in: 'path', required: true },
    { $ref: '#/components/parameters/IdempotencyKey' },
  ]);
  expect(paths['/reports'].post.requestBody.content['multipart/form-data'].schema.required).toContain('file');
  expect(paths['/auth/login'].post.security).toEqual([]);
});

test('every answer has the security headers, and none forces HTTPS on a LAN', async () => {
  for (const path of ['/health', '/me', '/nothing']) {
    const { headers } = await stranger.get(path);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('content-security-policy')).not.toMatch(/upgrade-insecure|'unsafe-eval'|https?:|\*/);
  }
});

test('a JSON content type with no body is no error', async () => {
  const { advisor, client } = await newFirm();
  const { id } = await ok(advisor.post('/todos', { clientId: client.id, text: 'Sign' }));
  const json = { 'content-type': 'application/json' };
  expect((await advisor.send('DELETE', `/todos/${id}`, undefined, json)).status).toBe(200);
  expect((await advisor.send('POST', '/todos', undefined, json)).status).toBe(422);
});

test('housekeeping removes what has expired, and nothing else', async () => {
  const { advisor, client } = await newFirm();
  const create = (key) => ok(advisor.post('/todos', { clientId: client.id, text: 'Sign' }, { 'idempotency-key': key }));
  await create('old');
  await db.update(idempotencyKeys).set({ createdAt: '2020-01-01T00:00:00Z' });
  const recent = await create('recent');
  await db.update(signIns).set({ expiresAt: NOW }).where(eq(signIns.userId, client.id));
  await deleteExpiredRecords(db);

  expect(await db.$count(idempotencyKeys)).toBe(1);
  expect(await db.$count(signIns, eq(signIns.userId, client.id))).toBe(0);
  expect(await create('recent')).toEqual(recent);
});
