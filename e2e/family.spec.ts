import type { Page } from '@playwright/test';
import { addFund, addHolding, row } from '../server/testing/holdings';
import { listSchemes, StatementImporter, statementOf } from '../server/testing/statements';
import { formatDate } from '../shared/format';
import { today } from '../shared/dates';
import { appFilesKept, expect, ok, openTab, screenOf, signIn, test } from './support';
import { storedText } from './support/storage';

const chip = (page: Page, name: string) => screenOf(page).getByRole('radio', { name });
const addHolder = async ({ advisor, client }, name: string): Promise<string> =>
  (await ok(advisor.post('/holders', { clientId: client.id, name }))).id;

test('one choice of holder serves every tab, hides with the amounts, and opens offline', async ({ page, firm }) => {
  await addFund(firm, { transactions: [row('2026-01-05', 'buy', 100, 50)] });
  await signIn(page, firm.client, '/dashboard');
  const screen = screenOf(page);
  await expect(screen).toContainText('₹5,000.00');
  await expect(chip(page, 'Everyone')).toHaveCount(0);

  const [holderId] = [await addHolder(firm, 'Meera Rao'), await addHolder(firm, 'Anya Rao')];
  await addFund(firm, { holderId, name: 'Neem Index Fund', transactions: [row('2026-01-05', 'buy', 30, 41)] });
  await addHolding(firm, 'other', { holderId, name: 'Her PPF', currentValueInr: '70000', meta: { kind: 'ppf' } });
  await page.reload();
  await expect(screen).toContainText('₹76,230.00');
  await chip(page, 'Meera Rao').click();
  await expect(screen).toContainText('₹71,230.00');
  await openTab(page, 'Portfolio');
  await expect(chip(page, 'Meera Rao')).toBeChecked();
  await expect(screen).toContainText('₹1,230.00');
  await expect(screen).not.toContainText('Kadamba');
  await openTab(page, 'Assets');
  await expect(screen.getByRole('button', { name: 'Neem Index Fund' })).toBeVisible();
  await appFilesKept(page);
  await expect.poll(() => storedText(page)).toMatch(/"netWorthInr\\?":\\?"71230/);
  await page.waitForLoadState('networkidle');
  await expect.poll(async () => (await storedText(page)).split('Her PPF').length).toBeGreaterThan(2);

  await page.context().setOffline(true);
  await page.goto('/dashboard');
  await expect(screen).toContainText('₹76,230.00');
  await chip(page, 'Anya Rao').click();
  await expect(screen).not.toContainText('₹');
  await chip(page, 'Meera Rao').click();
  await expect(screen).toContainText('₹71,230.00');
  await openTab(page, 'Portfolio');
  await expect(screen).toContainText('₹1,230.00');
  await screen.getByRole('button', { name: 'Hide amounts' }).click();
  await openTab(page, 'Assets');
  await screen.getByRole('tab', { name: 'Other' }).click();
  await screen.getByRole('button', { name: 'Her PPF' }).click();
  await expect(screen).toContainText(/Other asset · Meera Rao.*KindPPF/);
  await expect(screen).not.toContainText('70,000');
});

test('an advisor adds a family member and their PPF, and a new value takes a new day', async ({ page, firm }) => {
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  const [screen, sheet] = [screenOf(page), page.getByRole('dialog')];
  await screen.getByRole('button', { name: 'Add family member' }).click();
  await sheet.getByLabel('Name').fill('Test client');
  await sheet.getByRole('button', { name: 'Add' }).click();
  await expect(sheet).toContainText('already a holder');
  await sheet.getByLabel('Name').fill('Meera Rao');
  await sheet.getByRole('button', { name: 'Add' }).click();

  await screen.getByRole('button', { name: 'Add asset' }).click();
  await chip(page, 'PPF').click();
  await screen.getByLabel('Name').fill('Post office PPF');
  await chip(page, 'Meera Rao').click();
  await screen.getByLabel('Value as of').first().fill('31/3/2026');
  await screen.getByLabel('Value', { exact: true }).fill('12,50,000');
  await page.getByRole('button', { name: 'Save asset' }).click();
  const asset = screen.getByRole('button', { name: 'Post office PPF' });
  await expect(asset).toContainText(/Meera Rao · PPF.*₹12,50,000\.00on 31 Mar 2026/);

  await asset.click();
  await screen.getByLabel('Value', { exact: true }).fill('13,00,000');
  await chip(page, 'Test client').click();
  await page.getByRole('button', { name: 'Save asset' }).click();
  await expect(asset).toContainText(`₹13,00,000.00on ${formatDate(today())}`);

  await screen.getByRole('button', { name: /Meera Rao.*No holdings yet/ }).click();
  await sheet.getByRole('button', { name: 'Delete family member' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(screen).not.toContainText('Meera Rao');
});

test("a family's statement is split in its preview, where a holder can be added", async ({ page, firm }) => {
  await listSchemes(firm.admin);
  const [own, hers] = [0, 1].map(() => String(Math.floor(Math.random() * 1e9)));
  await new StatementImporter(firm.advisor, firm.client).commit(statementOf(`2025-01-06 C:${hers} SIP,100,50,5000`));
  const content = statementOf(
    `2025-01-06 A:${own} SIP,100,50,5000,Test Client`,
    `2025-02-06 C:${hers} SIP,100,50,5000,Meera Rao`,
  ).replace('Amount', 'Amount,Investor Name');

  await signIn(page, firm.advisor, `/clients/${firm.client.id}/import`);
  const [screen, sheet] = [screenOf(page), page.getByRole('dialog')];
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name: 'family.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  await screen.getByRole('button', { name: /Meera Rao.*To settle/ }).click();
  await sheet.getByRole('button', { name: 'A new family member' }).click();
  await sheet.getByRole('button', { name: 'Add', exact: true }).click();
  await screen.getByRole('button', { name: 'Give it to Meera Rao' }).click();
  await expect(screen.getByRole('group', { name: 'Palash' })).toContainText(`Meera Rao · Folio ${hers}`);
  await page.getByRole('button', { name: /^Import 2/ }).click();

  const [, { id }] = (await ok(firm.client.get('/holders'))).items;
  await expect
    .poll(async () => (await ok(firm.client.get(`/portfolio/performance?holderId=${id}`))).funds)
    .toMatchObject([{ folio: hers, units: '200.000' }]);
});
