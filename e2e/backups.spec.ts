import { checkBackup } from '../server/features/backups/read';
import { PASSWORD } from '../server/testing/firm';
import { expect, signIn, test } from './support';

const PASSPHRASE = 'a few unrelated words';

test('an admin downloads a whole backup, locked with a passphrase', async ({ page, firm }) => {
  await signIn(page, firm.admin, '/backups');
  await expect(page.getByText('pfd restore FILE --force')).toBeVisible();
  await page.getByRole('button', { name: 'Download a backup now' }).click();
  const submit = page.getByRole('button', { name: 'Download', exact: true });

  await page.getByLabel('Your password').fill('not my password');
  await page.getByLabel('Passphrase for the file').fill(PASSPHRASE);
  await page.getByLabel('Passphrase again').fill('a few unrelated wrods');
  await submit.click();
  await expect(page.getByText('This differs from the passphrase above.')).toBeVisible();
  await page.getByLabel('Passphrase again').fill(PASSPHRASE);
  await submit.click();
  await expect(page.getByText('This is not your password.')).toBeVisible();

  await page.getByLabel('Your password').fill(PASSWORD);
  const downloading = page.waitForEvent('download');
  await submit.click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^portal-[\d-]+\.pfd\.age$/);
  await expect(checkBackup(await download.path())).rejects.toThrow('is encrypted');
  expect((await checkBackup(await download.path(), PASSPHRASE)).schemaVersion).toBeGreaterThan(0);
});
