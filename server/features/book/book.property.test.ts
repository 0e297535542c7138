import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { totalOf } from '@shared/decimal';
import { readConfig } from '../../platform/config';
import { startServer } from '../../start';
import { ApiClient, ok } from '../../testing/api-client';
import { installationForTest } from '../../testing/empty-database';
import { addPerson, createFirm } from '../../testing/firm';
import { uploadNavs } from '../../testing/nav-files';
import { spawnServer } from '../../testing/server-process';
import { SCHEMES, StatementImporter, statementOf } from '../../testing/statements';
import { updateBook } from './upkeep';

const ago = (days: number): string => addDays(today(), -days);
const KINDS = ['import', 'import', 'switch', 'undo', 'navs', 'navs', 'navs', 'leap', 'undo navs', 'reassign', 'upkeep'];

const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  who: fc.nat(2),
  fund: fc.constantFrom('A', 'B', 'C'),
  days: fc.oneof(fc.nat(12), fc.nat(500)),
  units: fc.integer({ min: 1000, max: 99_999 }).map((it) => it / 1000),
  nav: fc.integer({ min: 480_000, max: 520_000 }).map((it) => it / 10_000),
  pick: fc.nat(),
  server: fc.nat(1),
});

/** Each step goes to either server, two at a time, and afterwards both are asked for the book. */
async function holdBookToPortfolios(addServer?: (settings) => Promise<string>): Promise<void> {
  const { settings } = await installationForTest();
  const { url, db, stop } = await startServer(readConfig(settings));
  onTestFinished(stop);
  const urls = [url, (await addServer?.(settings)) ?? url];
  const on = (server: number, { token }): ApiClient => new ApiClient(urls[server], token);

  const firm = await createFirm(url);
  const advisors = [firm.advisor, await addPerson(firm.admin, 'advisor')];
  const clients = [firm.client, await firm.addClient(), await firm.addClient()];
  const advisorOf = clients.map(() => 0);
  const imports: string[][] = clients.map(() => []);
  const uploads: string[] = [];
  const weekly = Array.from({ length: 72 }, (_, week) => ({ date: ago(10 + 7 * week), nav: String(50 - week / 10) }));
  await uploadNavs(
    firm.admin,
    [SCHEMES.A, SCHEMES.B].flatMap((scheme) => weekly.map((point) => ({ ...scheme, ...point }))),
  );
  await uploadNavs(firm.admin, [{ ...SCHEMES.C, date: ago(10), nav: '50' }]);

  async function take({ kind, who, fund, days, units, nav, pick, server }): Promise<void> {
    const [admin, advisor] = [on(server, firm.admin), on(server, advisors[advisorOf[who]])];
    const desk = new StatementImporter(advisor, clients[who]);
    const trade = (daysAgo, name, wording) =>
      `${ago(daysAgo)} ${name} ${wording},${units},${nav},${(units * nav).toFixed(2)}`;
    const takeOne = (ids) => ids.splice(pick % Math.max(ids.length, 1), 1)[0];
    if (kind === 'import' || kind === 'switch') {
      const rows = [trade(days + 20, fund, 'Purchase')];
      if (kind === 'switch')
        rows.push(trade(days + 2, fund, 'Switch Out'), trade(days, fund === 'A' ? 'B' : 'A', 'Switch In'));
      const { body } = await desk.send(statementOf(...rows), true);
      if (body.importId) imports[who].push(body.importId);
    }
    if (kind === 'undo' && imports[who].length > 0) await desk.undo(takeOne(imports[who]));
    if (kind === 'navs' || kind === 'leap') {
      const point = {
        ...SCHEMES[fund],
        date: ago(days),
        nav: (kind === 'leap' ? nav / (pick % 2 ? 10 : 3) : nav).toFixed(4),
      };
      uploads.push((await uploadNavs(admin, [point, { code: '900009' }])).importId);
    }
    if (kind === 'undo navs' && uploads.length > 0) await ok(admin.delete(`/navs/imports/${takeOne(uploads)}`));
    if (kind === 'reassign') {
      advisorOf[who] = 1 - advisorOf[who];
      await ok(admin.patch(`/users/${clients[who].id}`, { advisorId: advisors[advisorOf[who]].id }));
    }
    if (kind === 'upkeep') await updateBook(db);
  }

  const seen = { values: new Set(), rates: new Set(), pending: 0 };
  async function compare(server: number): Promise<void> {
    const totals = (await ok(on(server, firm.admin).get('/book/advisors'))).items;
    for (const [at, advisor] of advisors.entries()) {
      const book = await ok(on(1 - server, advisor).get('/book?sort=value'));
      const own = clients.filter((_, who) => advisorOf[who] === at);
      expect(book.items.map(({ clientId }) => clientId).sort()).toEqual(own.map(({ id }) => id).sort());
      for (const line of book.items) {
        const client = own.find(({ id }) => id === line.clientId);
        const { currentValueInr, xirrPct } = await ok(on(server, client).get('/portfolio/performance?range=All'));
        expect(line).toMatchObject({ currentValueInr, ...(!line.xirrPending && { xirrPct }) });
        seen.values.add(currentValueInr);
        seen.rates.add(xirrPct);
        seen.pending += Number(line.xirrPending);
      }
      const values = book.items.map(({ currentValueInr }) => currentValueInr);
      expect(values).toEqual(values.toSorted((a, b) => b - a));
      expect(book.totalValueInr).toBe(totalOf(values));
      expect(totals).toContainEqual(
        expect.objectContaining({ advisorId: advisor.id, clients: own.length, totalValueInr: book.totalValueInr }),
      );
    }
  }

  for (const next of fc.sample(step, { seed: 19, numRuns: 70, unbiased: true })) {
    // Readers on both servers race the write, and must leave nothing old behind.
    await Promise.all([take(next), ...urls.map((_, server) => ok(on(server, firm.admin).get('/book/advisors')))]);
    await compare(next.server);
  }
  expect(seen.values.size).toBeGreaterThan(20);
  expect(seen.rates.size).toBeGreaterThan(5);
  expect(seen.pending).toBeGreaterThan(0);

  await updateBook(db);
  seen.pending = 0;
  await compare(0);
  expect(seen.pending).toBe(0);
}

test(
  'the book equals the portfolios through imports, undos, NAV uploads and reassignments',
  () => holdBookToPortfolios(),
  120_000,
);

test.runIf(process.env.TEST_DATABASE_URL)(
  'and so it does on two servers',
  () =>
    holdBookToPortfolios(async (settings) => {
      const second = await spawnServer(settings);
      onTestFinished(() => second.stop());
      return second.url;
    }),
  120_000,
);
