import { makePdf } from '../server/testing/pdf';
import { expect, ok, openTab, screenOf, signIn, test } from './support';
import { publishReport, reportPage } from './support/reports';
import { savedPdfs } from './support/storage';

test('an advisor uploads a PDF, renames it and deletes it', async ({ page, firm }) => {
  const screen = screenOf(page);
  const upload = async (buffer: Buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await screen.getByRole('button', { name: /^PDF/ }).click();
    await (await chooser).setFiles({ name: `plan-${buffer.length}.pdf`, mimeType: 'application/pdf', buffer });
    await expect(screen.getByText(`plan-${buffer.length}.pdf`)).toBeVisible();
    await screen.getByRole('button', { name: 'Publish' }).click();
  };
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/reports`);
  await screen.getByRole('button', { name: 'New report' }).click();
  await screen.getByLabel('Title').fill('Yearly plan');
  await screen.getByLabel('Period end').fill('2026-03-31');
  await upload(Buffer.from('A letter, renamed'));
  await expect(screen.getByText('This file is not a PDF.')).toBeVisible();
  await upload(await makePdf('Your plan', 'Your goals'));

  await screen.getByRole('button', { name: 'Yearly plan' }).click();
  await expect(reportPage(page, 'Page 2 of 2')).toContainText('Your goals');
  await screen.getByRole('button', { name: 'Edit' }).click();
  await screen.getByLabel('Title').fill('Revised plan');
  await screen.getByRole('button', { name: 'Save' }).click();
  await expect(screen.getByText('Revised plan')).toBeVisible();

  await screen.getByRole('button', { name: 'Edit' }).click();
  await screen.getByRole('button', { name: 'Delete report' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(screen.getByText('No reports yet')).toBeVisible();
});

test('the latest report opens offline, one that was never opened cannot be printed, and sign-out erases it', async ({
  page,
  firm,
}) => {
  const screen = screenOf(page);
  await publishReport(firm, 'Latest plan', '2026-06-30');
  await publishReport(firm, 'Older plan', '2026-03-31');
  const rendererSaved = page.waitForEvent('requestfinished', (request) => request.url().includes('pdf.worker'));
  await signIn(page, firm.client, '/reports');
  await rendererSaved;
  await page.reload();
  await expect(screen.getByRole('button', { name: 'Latest plan' })).toBeVisible();
  await page.context().setOffline(true);

  await screen.getByRole('button', { name: 'Latest plan' }).click();
  await expect(reportPage(page, 'Page 1 of 1')).toContainText('Inside: Latest plan');
  await expect(screen.getByText('Offline – showing data from')).toBeVisible();
  await expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();

  await page.goBack();
  await screen.getByRole('button', { name: 'Older plan' }).click();
  await expect(screen.getByText('This isn’t saved on your device')).toBeVisible();
  await expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  await page.context().setOffline(false);
  await expect(reportPage(page, 'Page 1 of 1')).toContainText('Inside: Older plan');
  expect(await savedPdfs(page)).toBe(2);

  await page.goBack();
  await openTab(page, 'More');
  await screen.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => savedPdfs(page)).toBe(0);
});

test("a deleted report's PDF leaves the client's device", async ({ page, firm }) => {
  const { id } = await publishReport(firm, 'Sent by mistake', '2026-06-30');
  await signIn(page, firm.client, `/reports/${id}`);
  await expect(reportPage(page, 'Page 1 of 1')).toContainText('Sent by mistake');
  expect(await savedPdfs(page)).toBe(1);

  await ok(firm.advisor.delete(`/reports/${id}`));
  await page.reload();
  await expect(screenOf(page).getByText('Not found')).toBeVisible();
  await expect.poll(() => savedPdfs(page)).toBe(0);
});
