import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

test('a client ticks off a to-do, and cannot reword it', async () => {
  const { advisor, client } = await server.newFirm();
  const todo = await ok(advisor.post('/todos', { clientId: client.id, text: ' Sign the mandate ', dueDate: '' }));
  expect(todo).toMatchObject({ text: 'Sign the mandate', dueDate: null, done: false });

  expect((await client.patch(`/todos/${todo.id}`, { text: 'Nothing' })).status).toBe(403);
  await ok(client.patch(`/todos/${todo.id}`, { done: true }));
  expect((await ok(client.get('/todos'))).items).toEqual([{ ...todo, done: true }]);
});
