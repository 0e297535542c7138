import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { today } from '../shared/dates';
import type { Firm } from '../server/testing/firm';
import { addFund, row } from '../server/testing/holdings';
import { move, newAction, recommend } from '../server/testing/recommendations';
import { listSchemes, registrarsStatementOf, SCHEMES, StatementImporter } from '../server/testing/statements';
import { accessibilityFaults, DESK, expect, ok, openTab, PHONE, screenOf, signIn, test } from './support';

test.use({ viewport: DESK });

const TABLE = '/board?layout=table';
const press = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name }).click();
const rowsOf = (page: Page) => page.getByRole('rowgroup').getByRole('row');
const barOf = (page: Page) => page.getByRole('group', { name: 'Selection' });

async function addHeldFund(firm: Firm): Promise<string> {
  await listSchemes(firm.advisor);
  const { name, code: schemeCode } = SCHEMES.A;
  return addFund(firm, {
    name,
    schemeCode,
    meta: { folio: '11/1' },
    transactions: [row('2020-01-06', 'buy', 1000, 10)],
  });
}

test('sixty like orders are recorded in five clicks once their trades have arrived', async ({ page, firm }) => {
  test.slow();
  const order = { kind: 'purchase', toHoldingId: await addHeldFund(firm) };
  const amounts = Array.from({ length: 60 }, (_, n) => 5000 + 10 * n);
  for (const amount of amounts) await newAction(firm, { title: null, amountInr: String(amount), order });
  const importer = new StatementImporter(firm.advisor, firm.client);
  await importer.commit(
    registrarsStatementOf(...amounts.map((amount) => `${today()} A Purchase,${amount / 10},10,${amount}`)),
  );
  const ledger = await importer.ledger();

  await signIn(page, firm.execution, '/board');
  await page.getByRole('tab', { name: 'Table' }).click();
  await page.getByRole('checkbox', { name: /^Seen in file\s60/ }).click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(barOf(page)).toContainText('60 selected');
  await expect(rowsOf(page).nth(11)).toBeInViewport({ ratio: 0.99 });
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(barOf(page), 'Done');
  await expect(page.getByRole('dialog')).toContainText('60 have their trades on record');
  await press(page.getByRole('dialog'), 'Mark done');
  await expect(page.getByText('60 actions marked done')).toBeVisible({ timeout: 60_000 });

  const { items } = await ok(firm.execution.get('/actions?limit=100'));
  expect(items.map(({ actionStatus, executed }) => [actionStatus, Number(executed.amountInr)])).toEqual(
    amounts.map((amount) => ['done', amount]),
  );
  expect(await importer.ledger()).toEqual(ledger);
});

test('the table keeps its view on a reload, exports it, and reports what a selection could not do', async ({
  page,
  firm,
}) => {
  const other = { ...firm, client: await firm.addClient({ name: 'Maria D’Souza' }) };
  for (let number = 1; number <= 20; number++) await newAction(firm, { title: `Action ${number}.` });
  for (let number = 1; number <= 19; number++) await newAction(other, { title: `Cover ${number}.` });
  await ok(move(firm.advisor, await newAction(other, { title: 'Taken' }), 'in_progress'));
  await signIn(page, firm.execution, TABLE);

  await rowsOf(page).nth(5).hover();
  await page.mouse.wheel(0, 400);
  await expect(rowsOf(page).first()).not.toBeInViewport();
  await press(page, /^Client$/);
  await press(page.getByRole('dialog'), 'Maria');
  await expect(page.getByText('Cover 1.')).toBeInViewport();
  await press(page, 'Age');
  await page.getByRole('searchbox').fill("d'souza neem");
  await expect(page).toHaveURL(/q=/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue("d'souza neem");
  await expect(page.getByRole('button', { name: 'Client: Maria D’Souza' })).toBeVisible();
  await expect(screenOf(page)).toContainText('20 open actions for 1 client');
  await expect(rowsOf(page).first()).toContainText('Taken');

  const linesExported = async (within: Page | Locator) => {
    const [download] = await Promise.all([page.waitForEvent('download'), press(within, 'Export')]);
    return (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  };
  expect(await linesExported(page)).toHaveLength(21);
  for (const at of [0, 1, 2]) await rowsOf(page).nth(at).getByRole('checkbox').click();
  expect(await linesExported(barOf(page))).toHaveLength(4);

  await press(barOf(page), 'Claim');
  await expect(page.getByRole('dialog')).toContainText(
    /1 action was not claimed.*2 claimed.*Taken.*is with Test advisor/,
  );
  await press(page.getByRole('dialog'), 'OK');
  await expect(barOf(page)).toContainText('1 selected');
  await expect(rowsOf(page).nth(1)).toContainText('You');
});

test('a switch is recorded with both legs, and can then be failed only by settling its trade', async ({
  page,
  firm,
}) => {
  const order = { kind: 'switch', fromHoldingId: await addHeldFund(firm), toSchemeCode: SCHEMES.B.code };
  const { id } = await newAction(firm, { title: null, amountInr: '3000', order });
  await signIn(page, firm.execution, `/board/${id}`);
  await press(page, 'Start');
  await press(page, 'Record trade');
  await page.getByLabel('NAV', { exact: true }).fill('10');
  await page.getByLabel('NAV switched in').fill('20');
  await expect(page.getByLabel('Units switched in')).toHaveValue('150.000');
  await press(page, 'Record and mark done');
  await expect(screenOf(page)).toContainText(/Units out300\.000.*Units in150\.000.*Handled byTest execution/);
  expect((await ok(firm.client.get('/me/dashboard'))).netWorthInr).toBe('10000.00');

  for (const command of ['Reopen', 'Mark failed']) {
    await press(page, 'More options');
    await press(page.getByRole('dialog'), command);
    await page.getByLabel('Reason').fill('The fund house rejected it');
    await press(page.getByRole('dialog'), command);
    await expect(
      screenOf(page).getByText('In progress', { exact: true }).or(page.getByText('Choose one.')).first(),
    ).toBeVisible();
  }
  await expect(page.getByRole('dialog')).toContainText('Choose one.');
  await page.getByRole('radio', { name: 'Reverse it' }).click();
  await press(page.getByRole('dialog'), 'Mark failed');
  await expect(screenOf(page)).toContainText('Trade reversed');

  await signIn(page, firm.client, '/advice?tab=actions');
  await expect(screenOf(page)).toContainText('The fund house rejected it');
  await expect(screenOf(page)).not.toContainText(/Switched|on record/);
});

test('what waits on a client leads their Dashboard, and they can turn the emails off', async ({
  page,
  firm,
  server,
}) => {
  const { id } = await newAction(firm);
  await recommend(firm, { title: 'Top up the cover' });
  await signIn(page, firm.execution, `/board/${id}`);
  await press(page, 'More options');
  await press(page.getByRole('dialog'), 'Wait on client');
  await page.getByLabel('What they need to do').fill('Please sign the mandate.');
  await press(page, 'Tell the client');
  await press(page, 'Remind client');
  await expect(screenOf(page)).toContainText('Last reminded');
  const reminder = () =>
    server.inbox.received.find(({ to, subject }) => to.includes(firm.client.email) && subject.startsWith('Reminder'));
  await expect.poll(reminder, { timeout: 15_000 }).toBeDefined();

  await page.setViewportSize(PHONE);
  await signIn(page, firm.client);
  await expect(screenOf(page)).toContainText(
    /Needs you · 2.*Top up the cover.*Please sign the mandate\.Test execution.*Net worth/,
  );
  await press(page, 'An order is waiting on you');
  await expect(screenOf(page)).toContainText('This is waiting on you');
  await openTab(page, 'More');
  await page.getByRole('switch', { name: 'Email me news', checked: true }).click();
  await expect(page.getByRole('switch', { name: 'Email me news' })).not.toBeChecked();
  await expect.poll(() => ok(firm.client.get('/me/news'))).toEqual({ wantsEmails: false });
});

test("a button that a refresh has just put in another's place takes no tap", async ({ page, firm }) => {
  const [first, second] = [await newAction(firm, { title: 'First' }), await newAction(firm, { title: 'Second' })];
  await page.clock.install();
  await signIn(page, firm.execution, '/board');
  const lane = page.getByRole('region', { name: 'Not started' });
  await lane.getByRole('button', { name: 'Start' }).first().hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);

  await ok(move(firm.advisor, first, 'in_progress'));
  await page.clock.fastForward(10_000);
  await expect(async () => {
    await page.clock.runFor(20);
    await expect(lane.getByRole('article')).toHaveCount(1, { timeout: 300 });
  }).toPass();
  await page.mouse.down();
  await page.mouse.up();
  await expect(page.getByText('The screen has just changed')).toBeAttached();
  expect((await ok(firm.advisor.get(`/recommendations/${second.id}`))).actionStatus).toBe('not_started');

  await page.clock.runFor(1000);
  await page.clock.resume();
  await press(lane, 'Start');
  await expect(lane.getByRole('article')).toHaveCount(0);
});

test('a sheet opened just after a refresh takes a tap at once', async ({ page, firm }) => {
  const order = { kind: 'purchase', toHoldingId: await addHeldFund(firm) };
  const { id } = await ok(move(firm.execution, await newAction(firm, { order }), 'in_progress'));
  const sheet = page.getByRole('dialog');
  await page.setViewportSize(PHONE);
  await page.clock.install();
  await signIn(page, firm.execution, `/board/${id}`);
  await press(page, 'More options');
  await sheet.getByRole('button', { name: 'Mark failed' }).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  const refreshed = page.waitForEvent('requestfinished', (request) => request.url().endsWith(id));
  await page.clock.fastForward(10_000);
  await refreshed;
  await page.clock.runFor(100);

  await sheet.getByRole('button', { name: 'Mark failed' }).press('Enter');
  await page.clock.runFor(100);
  await page.getByLabel('Reason').pressSequentially('Bounced');
  await sheet.getByRole('button', { name: 'Mark failed' }).press('Enter');
  await page.clock.resume();
  await expect.poll(async () => (await ok(firm.advisor.get(`/recommendations/${id}`))).actionStatus).toBe('failed');
});
