/** Double taps on what works on a file, a selection or the whole book. */
import { addDays, addMonths, today } from '../shared/dates';
import { feedFilesOf, inventFirm } from '../server/testing/feeds';
import { createFirm, uniqueEmail } from '../server/testing/firm';
import { addFund, row } from '../server/testing/holdings';
import { addEquityFund, listOrderSchemes, ORDER_SCHEMES } from '../server/testing/orders';
import { newAction } from '../server/testing/recommendations';
import { listSchemes, registrarsStatementOf, StatementImporter, statementOf } from '../server/testing/statements';
import { DESK, ok, screenOf } from './support';
import { GAPS_MS, press, testDoubleTaps } from './support/double-tap';
import { test as installationTest } from './support/installation';

const DAY = '2026-01-05';

const fund = (firm) => addFund(firm, { transactions: [row(DAY, 'buy', 100, 10)], navs: { [DAY]: 10 } });
const selectAll = (page) => page.getByRole('checkbox', { name: 'Select all' }).click();
const instalments = (fundAndFolio, ...monthsAgo) =>
  monthsAgo.map((ago) => `${addMonths(addDays(today(), -3), -ago)} ${fundAndFolio} SIP,100,50,5000`);

/** Two orders whose trades have come in a registrar's file. */
async function matchTrades(firm, gapMs) {
  await listSchemes(firm.admin);
  const client = await firm.addClient();
  const importer = new StatementImporter(firm.advisor, client);
  await importer.commit(statementOf(`${DAY} A:${gapMs} Purchase,1,10,10`));
  const [{ id: toHoldingId }] = (await ok(client.get('/holdings'))).items;
  const amounts = [5000, 7000];
  for (const amount of amounts)
    await newAction({ ...firm, client }, { amountInr: String(amount), order: { kind: 'purchase', toHoldingId } });
  const trades = amounts.map((amount) => `${today()} A:${gapMs} Purchase,${amount / 10},10,${amount}`);
  await importer.commit(registrarsStatementOf(...trades));
  return '/board?layout=table';
}

/** Leaves two more investors waiting, in files whose names start with the gap. */
async function uploadFeeds(firm, gapMs) {
  const invented = inventFirm({ investors: 2 * GAPS_MS.length, months: 1, fundsEach: 1 });
  const turn = GAPS_MS.indexOf(gapMs);
  if (turn === 0) {
    await ok(firm.admin.upload('/navs/import', feedFilesOf(invented).navs));
    await ok(firm.admin.upload('/feeds/import', feedFilesOf(invented).products));
  }
  const investors = invented.investors.slice(2 * turn, 2 * turn + 2);
  const { navs: _navs, products: _products, ...feeds } = feedFilesOf({ ...invented, investors });
  for (const { name, content } of Object.values(feeds))
    if (content.trim().includes('\n'))
      await ok(firm.admin.upload('/feeds/import', { name: `${gapMs}-${name}`, content }));
  return investors;
}

async function uploadClientsFeeds(firm, gapMs) {
  for (const { name, email } of await uploadFeeds(firm, gapMs)) await firm.addClient({ name, email });
  return '/files';
}

/** Waiting folios and invitations are the whole installation's, so these tests share none. */
const testAlone = installationTest.extend({
  firm: async ({ installation }, provide) => provide(await createFirm(installation.url)),
});
const ADMIN_ALONE = { run: testAlone, role: 'admin', viewport: DESK };

testDoubleTaps({
  'send advice to many': {
    async prepare(firm) {
      await listOrderSchemes(firm.admin);
      await addEquityFund({ ...firm, client: await firm.addClient() });
      return `/advice/schemes/${ORDER_SCHEMES.equity.code}`;
    },
    async reach(page) {
      const sheet = page.getByRole('dialog');
      await selectAll(page);
      await press(screenOf(page), 'Advise');
      await sheet.getByRole('radio', { name: 'Redeem', exact: true }).click();
      await sheet.getByLabel('Amount for each').fill('5,000');
      await sheet.getByLabel('Rationale').fill('The manager has left.');
      await press(sheet, 'Preview');
    },
    isInSheet: true,
    tap: /^Send \d/,
  },
  'confirm a trade in the table': { role: 'execution', viewport: DESK, prepare: matchTrades, tap: /^Confirm$/ },
  'mark the table’s selection done': {
    role: 'execution',
    viewport: DESK,
    prepare: matchTrades,
    reach: selectAll,
    tap: /^Done$/,
    confirm: 'Mark done',
  },
  'add the SIPs that the records show': {
    async prepare(firm, gapMs) {
      await listSchemes(firm.admin);
      await new StatementImporter(firm.advisor, firm.client).commit(statementOf(...instalments(`A:${gapMs}`, 2, 1, 0)));
      return '/files/sips';
    },
    tap: 'Add 1 SIP',
  },
  'mark a SIP as stopped': {
    async prepare(firm) {
      await listSchemes(firm.admin);
      const importer = await StatementImporter.forNewClient(firm);
      await importer.commit(statementOf(...instalments('A', 5, 4)));
      const [{ id: holdingId }] = (await ok(importer.client.get('/holdings'))).items;
      const nextDate = addMonths(addDays(today(), -3), -5);
      await ok(firm.advisor.post('/sips', { holdingId, amountInr: '5000', frequency: 'monthly', nextDate }));
      await importer.commit(statementOf(...instalments('B', 0)));
      return '/files/sips';
    },
    tap: 'It stopped',
    confirm: 'Mark as stopped',
  },
  'undo a registrar’s file': {
    ...ADMIN_ALONE,
    prepare: async (firm, gapMs) => (await uploadFeeds(firm, gapMs), '/files/uploads'),
    open: (gapMs) => `${gapMs}-`,
    tap: 'Undo this upload',
    confirm: 'Undo upload',
  },
  'assign an investor’s folios': { ...ADMIN_ALONE, prepare: uploadClientsFeeds, tap: /^Assign$/ },
  'assign the ticked investors': { ...ADMIN_ALONE, prepare: uploadClientsFeeds, reach: selectAll, tap: 'Assign 2' },
  'ignore an investor': {
    ...ADMIN_ALONE,
    prepare: async (firm, gapMs) => (await uploadFeeds(firm, gapMs), '/files'),
    tap: /^Ignore$/,
    confirm: 'Ignore',
  },
  'create clients': {
    ...ADMIN_ALONE,
    prepare: async (firm, gapMs) => (await uploadFeeds(firm, gapMs), '/files/new-clients'),
    tap: 'Create 2 clients',
  },
  'send invitations': {
    ...ADMIN_ALONE,
    async prepare({ admin, advisor, executionTeamEmail, schedulingTeamEmail }) {
      const clients = [{ name: 'Newcomer', email: uniqueEmail('newcomer') }];
      await ok(
        admin.post('/moving-in/clients', { advisorId: advisor.id, executionTeamEmail, schedulingTeamEmail, clients }),
      );
      return '/clients';
    },
    tap: 'Invite all',
    confirm: 'Send invitations',
  },
  'publish a review': {
    async prepare(firm) {
      const own = { ...firm, client: await firm.addClient() };
      await fund(own);
      return `/clients/${own.client.id}/reports/review`;
    },
    reach: (page) => press(screenOf(page), 'Preview'),
    tap: /^Publish$/,
  },
  'publish reviews to all': {
    prepare: async (firm) => (await fund({ ...firm, client: await firm.addClient() }), '/clients/reviews'),
    reach: (page) => press(screenOf(page), 'Preview'),
    tap: 'Publish to 1 client',
    confirm: 'Publish',
  },
});
