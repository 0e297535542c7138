import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { addFund } from '../server/testing/holdings';
import { dailyNavFile, uploadNavs } from '../server/testing/nav-files';
import { TEMPLATE_HEADER } from '../server/testing/statements';
import { DESK, expect, ok, screenOf, signIn, test } from './support';

async function choose(page: Page, button: string, name: string, content: string) {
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

test('the template downloads, a PDF is turned away, and nothing is sent offline', async ({ page, firm }) => {
  await page.setViewportSize(DESK);
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/import`);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download our template' }).click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(TEMPLATE_HEADER);

  await choose(page, 'Choose a file', 'cas.pdf', '%PDF-1.7');
  await expect(screenOf(page).getByRole('alert')).toContainText('Upload the Excel or CSV transaction statement');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
