import { checkBackup } from '../server/features/backups/read';
import { expect, signIn, test } from './support';

test('an admin downloads a whole backup', async ({ page, firm }) => {
  await signIn(page, firm.admin, '/backups');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download a backup now' }).click();

  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^portal-[\d-]+\.pfd$/);
  expect(await checkBackup(await download.path())).toBeGreaterThan(0);
});
