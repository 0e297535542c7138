/** A firm moves into an empty installation by the screens alone, and then keeps up. */
import type { Page } from '@playwright/test';
import { addDays } from '../shared/dates';
import { formatDayMonth } from '../shared/format';
import { ADMIN_EMAIL, createFirm, PASSWORD } from '../server/testing/firm';
import { feedFilesOf, inventFirm } from '../server/testing/feeds';
import { zipOf } from '../server/testing/zip';
import { accessibilityFaults, expect, ok, openTab, screenOf } from './support';
import { test } from './support/installation';

const MOST_CLICKS = 39;
const ZIP_PASSWORD = 'example-1234';

async function chooseFiles(person, button, files) {
  const chooser = person.page.waitForEvent('filechooser');
  await person.tap(button);
  await (
    await chooser
  ).setFiles(files.map(({ name, content }) => ({ name, mimeType: '', buffer: Buffer.from(content) })));
}

async function dropFile(page: Page, { name, content }) {
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.content], file.name));
      return transfer;
    },
    { name, content },
  );
  await screenOf(page).dispatchEvent('drop', { dataTransfer });
}

const locked = async ({ name, content }) => ({
  name: name.replace('.csv', '.zip'),
  content: await zipOf({ [name]: content }, { password: ZIP_PASSWORD }),
});

const countFolios = (investors) =>
  new Set(investors.flatMap(({ funds }) => funds.map(({ scheme, folio }) => `${scheme.house} ${folio}`))).size;

test('a firm of 50 investors moves in, from NAVs to agreed balances, in under 40 clicks', async ({
  installation,
  signedIn,
}) => {
  test.slow();
  const firm = inventFirm({ investors: 50 });
  const { navs, cams, kfintech, ...others } = feedFilesOf(firm);
  const [folios, clients] = [countFolios(firm.investors), new Set(firm.investors.map(({ email }) => email)).size];

  const admin = await signedIn(ADMIN_EMAIL);
  const { page } = admin;
  let clicks = 0;
  await page.exposeFunction('countClick', () => clicks++);
  // A field that is filled costs a click too.
  await page.evaluate(() => {
    for (const type of ['pointerdown', 'input']) addEventListener(type, () => window.countClick(), true);
  });

  await test.step('staff', async () => {
    for (const [step, name, team] of [
      ['Add an advisor', 'advisor'],
      ['an execution team', 'execution', 'desk@firm.example'],
      ['a scheduling team', 'scheduling', 'diary@firm.example'],
    ]) {
      await admin.tap(step);
      const details = { Name: `Demo ${name}`, Email: `${name}@firm.example` };
      await admin.enter({ ...details, ...(team ? { 'Team email': team } : { 'First password (optional)': PASSWORD }) });
    }
    await expect(page.getByText('Done', { exact: true })).toHaveCount(3);
  });

  await test.step('NAVs, and the registrars’ files, which load while the admin is elsewhere', async () => {
    await admin.tap('Load AMFI’s NAV files');
    await chooseFiles(admin, 'Upload NAV files', [navs]);
    await expect(admin.sees('navs.txt is loaded')).toBeVisible();
    await openTab(page, 'Registrar files');
    await chooseFiles(admin, 'choose files', [await locked(cams), await locked(kfintech), ...Object.values(others)]);
    await admin.enter({ 'File password': 'mistyped' });
    await expect(page.getByText('This password does not open the ZIP.')).toBeVisible();
    await admin.enter({ 'File password': ZIP_PASSWORD });
    await expect(page.getByRole('dialog')).toBeHidden({ timeout: 30_000 });
    await openTab(page, 'Directory');
    await openTab(page, 'Registrar files');
    await expect(admin.sees('5 files read today')).toBeVisible({ timeout: 30_000 });
    await expect(admin.sees('from 50 investors')).toBeVisible();
  });

  await test.step('clients, with families joined only when asked', async () => {
    await admin.tap('Create clients from these');
    await expect(page).toHaveURL(/new-clients$/);
    await expect(admin.sees('Create 40 clients')).toBeVisible();
    expect(await accessibilityFaults(page)).toEqual([]);
    await admin.tap('likely families');
    await admin.tap(`Create ${clients} clients`);
    await expect(admin.sees(`${folios} of ${folios} folios`)).toBeVisible({ timeout: 60_000 });
    await expect(admin.sees(/^Waiting ·/)).toBeHidden();
  });

  await test.step('invitations, which have waited', async () => {
    const invited = () => installation.inbox.received.filter(({ to }) => to[0].startsWith('investor-')).length;
    expect(invited()).toBe(0);
    await admin.tap('Invite all');
    await admin.tapInSheet('Send invitations');
    await expect.poll(invited, { timeout: 60_000 }).toBe(clients);
  });
  expect(clicks).toBeLessThanOrEqual(MOST_CLICKS);
  test.info().annotations.push({ type: 'clicks', description: String(clicks) });

  await test.step('the advisor adds every SIP at once', async () => {
    const advisor = await signedIn('advisor@firm.example', '/files');
    await advisor.tap('Review SIPs');
    await advisor.tap('Add 150 SIPs');
    await expect(advisor.sees('The SIPs match the records')).toBeVisible({ timeout: 30_000 });
  });
});

test('a day’s files: a new folio is assigned, a difference is explained and mended, and a file is undone', async ({
  installation,
  signedIn,
}) => {
  const invented = inventFirm({ investors: 2, months: 3, fundsEach: 1 });
  const [known, stranger] = invented.investors;
  const lastTradeOn = known.funds[0].lines.at(-1).date;
  const { navs, products, camsBalances, kfintechBalances, ...earlier } = feedFilesOf(
    invented,
    '',
    addDays(lastTradeOn, -1),
  );
  const transactionsOf = (files) => (known.funds[0].scheme.isCams ? files.cams : files.kfintech);
  const firm = await createFirm(installation.url);
  const client = await firm.addClient({ name: known.name, email: known.email });
  await ok(firm.advisor.upload('/navs/import', navs));
  const withRows = [products, earlier.cams, earlier.kfintech, camsBalances, kfintechBalances];

  const advisor = await signedIn(firm.advisor.email, '/files');
  const rowOf = ({ name }) => screenOf(advisor.page).getByRole('group', { name });
  await chooseFiles(advisor, 'choose files', [...withRows, { name: 'letter.csv', content: 'Dear sir' }]);
  await expect(advisor.sees('letter.csv was not used')).toBeVisible({ timeout: 30_000 });
  await expect(rowOf(known)).toContainText('Same email');
  await expect(rowOf(known).getByRole('button', { name: 'New client' })).toHaveCount(0);
  await advisor.click(rowOf(known).getByRole('button', { name: 'Assign' }));
  await expect(rowOf(known)).toBeHidden();
  await expect(advisor.sees('units short')).toBeVisible();
  await advisor.click(rowOf(stranger).getByRole('button', { name: 'Ignore' }));
  await advisor.tapInSheet('Ignore');
  await expect(advisor.sees(/^Waiting ·/)).toBeHidden();

  await advisor.tap('units short');
  await expect(advisor.page.getByRole('dialog')).toContainText('The registrar’s');
  await advisor.tapInSheet('Close');
  const [{ id }] = (await ok(client.get('/holdings'))).items;
  const investor = await signedIn(client.email, `/portfolio/funds/${id}`);
  await expect(investor.sees('We are checking this fund')).toBeVisible();

  await dropFile(advisor.page, { ...transactionsOf(feedFilesOf(invented, lastTradeOn)), name: 'today.csv' });
  await expect(advisor.sees('1 of 1 folio')).toBeVisible();
  await investor.page.reload();
  await expect(investor.sees(`Matches the registrar’s records of ${formatDayMonth(invented.through)}`)).toBeVisible();

  await advisor.tap('today.csv');
  await advisor.tapInSheet('Undo this upload');
  await advisor.tapInSheet('Undo upload');
  await expect(advisor.sees('0 of 1 folio')).toBeVisible();

  await advisor.tap('Ignored folios');
  await advisor.tap('Bring back');
  await advisor.tap('Back');
  await advisor.click(rowOf(stranger).getByRole('button', { name: 'Choose a client' }));
  await advisor.tapInSheet(known.name);
  await advisor.tapInSheet('A new holder');
  await advisor.click(rowOf(stranger).getByRole('button', { name: 'Assign' }));
  await expect(rowOf(stranger)).toBeHidden();
  expect((await ok(client.get('/holders'))).items.map(({ name }) => name)).toEqual([known.name, stranger.name]);
});

test('clients come from a list, their folios are assigned in bulk, and an unknown scheme is settled', async ({
  installation,
  signedIn,
}) => {
  // With one day's price and no list of schemes, CAMS's products cannot be tied to theirs.
  const invented = inventFirm({ investors: 6, months: 1, fundsEach: 1 });
  const { navs, products: _unsent, ...feeds } = feedFilesOf(invented);
  const firm = await createFirm(installation.url);
  await ok(firm.admin.upload('/navs/import', navs));
  for (const file of Object.values(feeds)) await ok(firm.admin.upload('/feeds/import', file));
  const [mistyped, ...rest] = invented.investors;
  const list = ['Name,Email', `${mistyped.name},at firm.example`, ...rest.map(({ name, email }) => `${name},${email}`)];

  const admin = await signedIn(ADMIN_EMAIL);
  await admin.tap('Add many');
  await admin.chooseFile('Use your own list', 'clients.csv', list.join('\n'));
  await expect(admin.sees('Row 2: “at firm.example” is not an email address.')).toBeVisible();
  await admin.tap(`Edit ${mistyped.name}`);
  await admin.enter({ Email: mistyped.email });
  await admin.tap('Create 6 clients');
  await admin.tap('Assign 6 strong matches');
  await expect(admin.sees(/^Waiting ·/)).toBeHidden();

  await expect(admin.sees(/^To settle ·/)).toBeVisible();
  const questions = screenOf(admin.page).getByRole('button', { name: 'Choose the scheme' });
  for (let left = await questions.count(); left > 0; left--) {
    await expect(questions).toHaveCount(left);
    await admin.tap('Choose the scheme');
    const title = await admin.page.getByRole('dialog').getByRole('heading').textContent();
    await admin.tapInSheet(invented.schemes.find(({ name }) => title.includes(name)).name);
  }
  await expect(admin.sees('6 of 6 folios')).toBeVisible();
});
