import { dailyNavFile } from '../server/testing/nav-files';
import { expect, screenOf, signIn, test } from './support';

const SCHEME = { code: '870001', name: 'Amaltas Value Fund - Direct Plan - Growth', isin: 'INF000A01011' };

test('staff upload several NAV files, are stopped at a wrong history, look the scheme up and undo', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.advisor, '/market');
  const [screen, sheet] = [screenOf(page), page.getByRole('dialog')];
  const files = {
    '1-daily.txt': dailyNavFile([{ ...SCHEME, nav: '63', date: '02-Mar-2026' }]),
    '2-daily.txt': dailyNavFile([{ ...SCHEME, nav: '64', date: '03-Mar-2026' }]),
    '3-moved.txt': '<html>Moved</html>',
    '870001.csv': 'date,nav\n2026-02-27,1240\n2026-03-03,1250\n2062-03-04,1251',
  };
  const chooser = page.waitForEvent('filechooser');
  await screen.getByRole('button', { name: 'Upload NAV files' }).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, text]) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })),
  );

  // The file's name suggests its scheme.
  await sheet.getByRole('button', { name: SCHEME.name }).click();
  await sheet.getByRole('button', { name: 'Store NAVs' }).click();
  await expect(sheet).toContainText('₹1,250.0000 for 3 Mar 2026, where ₹64.0000 is stored');
  await sheet.getByRole('button', { name: 'Cancel' }).click();
  await expect(screen.getByText('2 files are loaded')).toBeVisible();
  await expect(screen.getByRole('alert')).toContainText('3-moved.txt was not used');

  await screen.getByRole('button', { name: 'Choose scheme' }).click();
  await sheet.getByRole('button', { name: SCHEME.name }).click();
  await sheet.getByRole('button', { name: 'Store NAVs' }).click();
  await sheet.getByRole('button', { name: 'Replace the NAVs' }).click();
  await expect(screen.getByLabel('NAVs replaced: 1')).toBeVisible();
  await expect(screen.getByText('over 7 days from now: 1 row')).toBeVisible();

  await screen.getByRole('button', { name: 'Past NAV uploads' }).click();
  await screen.getByRole('button', { name: 'Undo 870001.csv' }).click();
  await sheet.getByRole('button', { name: 'Undo upload' }).click();
  await expect(screen.getByText('Undone', { exact: true })).toBeVisible();

  await page.goBack();
  await screen.getByRole('button', { name: 'Look up a scheme' }).click();
  await sheet.getByRole('searchbox').fill('amaltas value');
  await sheet.getByRole('button', { name: SCHEME.name }).click();
  await expect(screen.getByText(SCHEME.isin)).toBeVisible();
  await expect(screen.getByText(/^₹/)).toHaveText(['₹64.0000', '₹63.0000']);
  await screen.getByLabel('NAVs up to').fill('02/03/2026');
  await expect(screen.getByText(/^₹/)).toHaveText(['₹63.0000']);
});
