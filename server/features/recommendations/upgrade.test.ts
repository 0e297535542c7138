import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../commands';
import { DEMO_PASSWORD } from '../../demo/people';
import { readConfig } from '../../platform/config';
import { startServer } from '../../start';
import { ok } from '../../testing/api-client';
import { installationForTest } from '../../testing/empty-database';
import { signIn } from '../../testing/firm';

test("0.1.0's advice and history open unchanged, and what waited can still be decided", async () => {
  const config = readConfig((await installationForTest()).settings);
  await restore(config, join(import.meta.dirname, '../backups/fixtures/0.1.0.pfd'), false);
  const server = await startServer(config);
  onTestFinished(server.stop);
  const client = await signIn(server.url, 'client@demo.example', DEMO_PASSWORD);

  const { items } = await ok(client.get('/recommendations'));
  expect(items.map(({ order, planId, withdrawnAt }) => order ?? planId ?? withdrawnAt)).toEqual(Array(7).fill(null));
  const titled = (title) => items.find((item) => item.title === title);
  expect(titled('Book partial gains')).toMatchObject({
    instrument: 'Kadamba Flexi Cap Fund',
    amountInr: '200000.00',
    actionStatus: 'done',
    executed: { kind: 'sell', amountInr: '200000.00' },
    history: [
      { kind: 'approved' },
      { toStatus: 'in_progress' },
      { toStatus: 'done', note: expect.stringContaining('your bank') },
    ],
  });
  expect(titled('Step up mid-cap SIP')).toMatchObject({
    actionStatus: 'failed',
    failureReason: 'Bank declined the new mandate.',
  });
  expect(titled('Start small in gold').reissuedFromId).toBe(titled('Add gold as a hedge').id);

  const { id, version } = titled('Add to your large-cap core');
  expect((await ok(client.post(`/recommendations/${id}/approve`, { version }))).actionStatus).toBe('not_started');
});
