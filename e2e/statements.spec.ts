import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { addFund } from '../server/testing/holdings';
import { dailyNavFile, uploadNavs } from '../server/testing/nav-files';
import { TEMPLATE_HEADER } from '../server/testing/statements';
import { zipOf } from '../server/testing/zip';
import { DESK, expect, ok, screenOf, signIn, test } from './support';

async function choose(page: Page, button: string, name: string, content: string | Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

test('staff upload NAVs, see what is stale, and are told why a file is refused', async ({ page, firm }) => {
  const scheme = { code: '880001', name: 'Deodar Midcap Fund - Growth', date: '03-Apr-2025' };
  await uploadNavs(firm.admin, [scheme]);
  await addFund(firm, { schemeCode: scheme.code });
  await signIn(page, firm.advisor, '/market');
  const screen = screenOf(page);

  await choose(page, 'Upload NAV file', 'NAVAll.txt', '<html>Moved</html>');
  await expect(screen.getByRole('alert')).toContainText('HTML web page');

  const daily = dailyNavFile([
    { ...scheme, date: '04-Apr-2025' },
    { code: '880002', nav: 'N.A.' },
  ]);
  await choose(page, 'Upload NAV file', 'NAVAll.txt', daily);
  await expect(screen.getByLabel('NAVs stored: 1')).toBeVisible();
  await expect(screen.getByLabel('Rows skipped: 1')).toBeVisible();
  await expect(screen.getByText('880001 · Last NAV on 4 Apr 2025')).toBeVisible();

  await choose(page, 'Upload NAV file', 'history.csv', 'date,nav\n2025-04-07,11\n2025-04-08,12');
  await page.getByRole('dialog').getByLabel('Search').fill('deodar mid cap');
  await page.getByRole('button', { name: scheme.name }).click();
  await page.getByRole('button', { name: 'Store NAVs' }).click();
  await expect(screen.getByLabel('NAVs stored: 2')).toBeVisible();
  await expect(screen.getByText('880001 · Last NAV on 8 Apr 2025')).toBeVisible();
});

const STATEMENT = `Scheme Name,Transaction Description,Date,NAV,Units,Amount
Chinar Small Cap - Dir - Gro,Purchase,03-APR-2025,50,100,5000
Chinar Small Cap - Dir - Gro,Redemption Of Units,15-MAY-2025,55,120,6600
Chinar Small Cap - Dir - Gro,Nominee Registered,16-MAY-2025,,,
Old Banyan Fund,Gift In,03-APR-2025,20,10,200`;

test('an advisor settles a statement in place, imports it, and undoes it', async ({ page, firm }) => {
  const name = 'Chinar Small Cap Fund - Direct Plan - Growth';
  await uploadNavs(firm.admin, [{ code: '880003', name, nav: '60', date: '30-May-2025' }]);
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/import`);
  const [screen, sheet] = [screenOf(page), page.getByRole('dialog')];
  const [chinar, banyan] = ['Chinar', 'Old Banyan'].map((fund) => screen.getByRole('group', { name: fund }));

  await choose(page, 'Choose a file', 'statement.csv', STATEMENT);
  await expect(page.getByRole('button', { name: '4 problems to settle' })).toBeDisabled();

  await chinar.getByRole('button', { name }).click();
  await expect(chinar.getByText('Chosen for')).toBeVisible();
  await chinar.getByRole('button', { name: 'Enter opening balance' }).click();
  await expect(sheet.getByLabel('Units held')).toHaveValue('20.000');
  await sheet.getByLabel('Units held').fill('70');
  await sheet.getByRole('button', { name: 'Use this balance' }).click();
  await expect(sheet.getByText('This is required.')).toBeVisible();
  await sheet.getByLabel('What they cost').fill('₹ 1,800');
  await sheet.getByRole('button', { name: 'Use this balance' }).click();
  await expect(chinar.getByText('Closes at 50.000 units')).toBeVisible();

  await chinar.getByRole('button', { name: 'See rows' }).click();
  await sheet.getByRole('tab', { name: 'Skipped' }).click();
  await expect(sheet.getByText('Row 4 · 16 May 2025 · It moves no money or units.')).toBeVisible();
  await sheet.getByRole('button', { name: 'Close' }).click();

  await banyan.getByRole('button', { name: 'Search all schemes' }).click();
  await sheet.getByRole('button', { name: 'AMFI does not list this fund' }).click();
  await banyan.getByRole('button', { name: 'Enter cost' }).click();
  await sheet.getByLabel('What they cost').fill('150');
  await sheet.getByRole('button', { name: 'Use this cost' }).click();

  await page.getByRole('button', { name: 'Import 3 rows' }).click();
  await page.getByRole('button', { name: 'Open the portfolio' }).click();
  await expect(screen.getByText('₹3,200.00').first()).toBeVisible();
  await page.goBack();

  await choose(page, 'Choose a file', 'statement.csv', STATEMENT);
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Undo statement.csv' }).click();
  await sheet.getByRole('button', { name: 'Undo import' }).click();
  await expect(screen.getByText('Past imports')).toBeHidden();
  expect((await ok(firm.client.get('/holdings'))).items).toEqual([]);
});

test('the template downloads, a damaged PDF is turned away, and nothing is sent offline', async ({ page, firm }) => {
  await page.setViewportSize(DESK);
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/import`);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download our template' }).click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(TEMPLATE_HEADER);

  await choose(page, 'Choose a file', 'cas.pdf', '%PDF-1.7');
  await expect(screenOf(page).getByRole('alert')).toContainText('This PDF is damaged');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

const OWN_BOOK = `Name,Asha Rao
When,Plan no,What,Qty,Paid,Remarks
03/04/2025,880004,Top-up 1,100,5000,First
05/04/2025,880004,Top-up 2,#REF!,2000,
06/04/2025,880004,Purchase,-5,250,Typed twice`;

test('an advisor opens a locked ZIP of an unknown layout, and says how to read it', async ({ page, firm }) => {
  await uploadNavs(firm.admin, [{ code: '880004', name: 'Deodar Value Fund - Growth' }]);
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/import`);
  const [screen, sheet] = [screenOf(page), page.getByRole('dialog').last()];
  const press = (name: string | RegExp, within = screen) => within.getByRole('button', { name }).click();

  await choose(page, 'Choose a file', 'book.zip', await zipOf({ 'book.csv': OWN_BOOK }, { password: 'open sesame' }));
  await sheet.getByRole('textbox', { name: 'File password' }).fill('guess');
  await press('Open file', sheet);
  await expect(sheet.getByText('This password does not open the ZIP.')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'File password' }).fill('open sesame');
  await press('Open file', sheet);

  await press(/^Columns/);
  const titles = { Date: 'When', 'AMFI code': 'Plan no', 'Transaction type': 'What', Units: 'Qty', Amount: 'Paid' };
  for (const [column, title] of Object.entries(titles)) {
    await press(new RegExp(`^${column}`), sheet);
    await press(new RegExp(`^${title}`), sheet);
  }
  await press('Use these columns', sheet);
  await expect(page.getByRole('button', { name: '4 problems to settle' })).toBeDisabled();

  await press(/^Dates/);
  await press(/^Month first/, sheet);
  await press(/^Asha Rao/);
  await press(/^Test client/, sheet);
  await press(/^“Top-up 1”/);
  await sheet.getByRole('button', { name: 'Purchase', exact: true }).click();
  await press('Correct row 4');
  await sheet.getByLabel('Units', { exact: true }).fill('40');
  await press('Use this row', sheet);
  await press('Skip row 5');
  await expect(screen.getByText('Closes at 140.000 units')).toBeVisible();

  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await expect(screen.getByText('Statement imported')).toBeVisible();
  const [fund] = (await ok(firm.client.get('/holdings'))).items;
  const { items } = await ok(firm.client.get(`/funds/${fund.id}/transactions`));
  expect(items.map(({ date }) => date)).toEqual(['2025-05-04', '2025-03-04']);
});
