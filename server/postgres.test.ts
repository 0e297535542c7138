import { describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from './platform/config';
import { startServer } from './start';
import { ApiClient, ok } from './testing/api-client';
import { installationForTest } from './testing/empty-database';
import { createFirm } from './testing/firm';
import { startLoopbackProxy } from './testing/loopback-proxy';
import { spawnServer } from './testing/server-process';

const navFile = (nav) => ({
  name: 'NAVAll.txt',
  content: `Scheme Code;ISIN Div Payout/ ISIN Growth;ISIN Div Reinvestment;Scheme Name;Net Asset Value;Date
900001;-;-;Kadamba Flexi Cap Fund;${nav};02-Mar-2026
`,
});

describe.runIf(process.env.TEST_DATABASE_URL)('on a PostgreSQL server', () => {
  test('two servers started together share sign-ins, writes, NAVs and limits, and send each email once', async () => {
    const { settings, inbox } = await installationForTest();
    const [one, two] = await Promise.all([spawnServer(settings), spawnServer(settings)]);
    onTestFinished(() => Promise.all([one.stop(), two.stop()]));
    const { advisor, client, executionTeamEmail } = await createFirm(one.url);
    const onTwo = new ApiClient(two.url, client.token);
    const valueOnTwo = async () => (await ok(onTwo.get('/portfolio/performance?range=All'))).currentValueInr;

    await ok(advisor.upload('/navs/import', navFile('50')));
    const fund = await ok(
      advisor.post('/holdings', { clientId: client.id, type: 'mutual_fund', name: 'Fund', schemeCode: '900001' }),
    );
    const buy = { transactions: [{ date: '2026-03-02', kind: 'buy', units: '100', nav: '50', amountInr: '5000' }] };
    for (const value of ['5000.00', '10000.00']) {
      await ok(advisor.post(`/holdings/${fund.id}/transactions`, buy));
      expect(await valueOnTwo()).toBe(value);
    }
    await ok(advisor.upload('/navs/import', navFile('51')));
    expect(await valueOnTwo()).toBe('10200.00');

    const either = (index) => (index % 2 ? client : onTwo);
    const each = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
    const guesses = await each(16, (index) =>
      either(index).post('/auth/login', { email: client.email, password: 'a guess' }),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

    await each(40, async (index) => {
      const advice = { clientId: client.id, title: `Advice ${index}`, rationale: 'Because', instrument: 'Fund' };
      await ok(
        either(index).post(`/recommendations/${(await ok(advisor.post('/recommendations', advice))).id}/approve`),
      );
    });
    const sent = () => inbox.received.filter(({ to }) => to.includes(executionTeamEmail));
    await expect.poll(() => new Set(sent().map(({ messageId }) => messageId)).size).toBe(40);
    await Promise.all([one.stop(), two.stop()]);
    expect(sent()).toHaveLength(40);
  });

  test('an outage under load is a 503, and the server recovers by itself each time', async () => {
    const { settings } = await installationForTest();
    const proxy = await startLoopbackProxy(settings.DATABASE_URL);
    const config = readConfig({ ...settings, DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' });
    const server = await startServer(config);
    onTestFinished(() => server.stop().then(proxy.close));
    const { advisor, client } = await createFirm(server.url);
    const add = async () => (await advisor.post('/todos', { clientId: client.id, text: 'Sign' })).status;

    const statuses = new Set();
    for (let outage = 0; outage < 15; outage++) {
      const writes = Array.from({ length: 20 }, add);
      await Promise.race(writes);
      proxy.setCut(true);
      for (const status of await Promise.all(writes)) statuses.add(status);
      expect((await client.get('/health')).status).toBe(503);
      proxy.setCut(false);
      expect(await add()).toBe(201);
    }
    expect(statuses).toEqual(new Set([201, 503]));

    proxy.setCut(true);
    await expect(startServer(config)).rejects.toThrow(/^DATABASE_URL: the database cannot be reached/);
  });
});
