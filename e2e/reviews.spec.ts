import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { addFund, row } from '../server/testing/holdings';
import { readPdfPages } from '../server/testing/pdf';
import { expect, ok, screenOf, signIn, test } from './support';
import { reportPage } from './support/reports';

const FUND = { transactions: [row('2026-01-05', 'buy', 100, 50)], navs: { '2026-01-05': 50, '2026-03-02': 60 } };

test('an admin sets the name, number and logo that the rail and the sign-in screen show', async ({ page, firm }) => {
  const screen = screenOf(page);
  const chooseLogo = async (buffer: Buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await screen.getByRole('button', { name: 'Upload logo' }).click();
    await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  };
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, firm.admin, '/firm');
  try {
    await screen.getByRole('button', { name: 'Set name and number' }).click();
    await page.getByLabel('Name of the firm').fill('Banyan Planners');
    await page.getByLabel('Registration number').fill('INA000000000');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('navigation')).toContainText('Banyan Planners');

    await chooseLogo(Buffer.from('A letter, renamed'));
    await expect(screen.getByText('This file is not a PNG or JPEG image.')).toBeVisible();
    await chooseLogo(
      await sharp({ create: { width: 90, height: 30, channels: 3, background: 'teal' } })
        .png()
        .toBuffer(),
    );
    await expect(page.getByRole('navigation').getByTestId('logo')).toBeVisible();

    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByLabel('Email')).toBeVisible();
    await expect(page.getByText('Registration no. INA000000000')).toBeVisible();
    await expect(page.getByTestId('logo')).toBeVisible();
  } finally {
    // Other tests share this server.
    await ok(firm.admin.patch('/firm', { name: null, registrationNumber: null }));
    await ok(firm.admin.send('DELETE', '/firm/logo'));
  }
});

test('a client downloads the review from Portfolio', async ({ page, firm }) => {
  await addFund(firm, FUND);
  await signIn(page, firm.client, '/portfolio');
  const download = page.waitForEvent('download');
  await screenOf(page).getByRole('button', { name: 'Download a review' }).click();
  const pages = await readPdfPages(await readFile(await (await download).path()));
  expect(pages[0]).toContain('Net worth on 2 Mar 2026 ₹6,000');
});

test('an advisor previews a review with a note, publishes it, and then publishes to the rest', async ({
  page,
  firm,
}) => {
  const screen = screenOf(page);
  const press = (name: string) => screen.getByRole('button', { name, exact: true }).click();
  const others = [await firm.addClient({ name: 'Anand' }), await firm.addClient({ name: 'Bela' })];
  for (const client of [firm.client, ...others]) await addFund({ ...firm, client }, FUND);

  await signIn(page, firm.advisor, `/clients/${firm.client.id}/reports`);
  for (const note of ['A steady quarter.', 'A corrected note.']) {
    await press('New review');
    await screen.getByLabel('Note (optional)').fill(note);
    await press('Preview');
    await expect(reportPage(page, 'Page 1 of')).toContainText(note);
    await press('Publish');
    if (note.includes('corrected')) await page.getByRole('dialog').getByRole('button', { name: 'Replace' }).click();
    await expect(screen.getByRole('button', { name: 'Portfolio review' })).toHaveCount(1);
  }

  await page.goto('/clients');
  await press('Publish reviews');
  await expect(screen.getByText('2 clients will get a review of their own. 1 other has it already.')).toBeVisible();
  await press('Preview');
  await expect(reportPage(page, 'Page 1 of')).toContainText('Anand');

  const publishTo = async (clients: string) => {
    await press(`Publish to ${clients}`);
    await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
  };
  await page.route('**/api/reviews', (route) =>
    route.request().postDataJSON().clientId === others[1].id ? route.abort() : route.continue(),
  );
  await publishTo('2 clients');
  await expect(screen.getByText('Published 1 of 2')).toBeVisible();
  await expect(screen.getByText('Bela: The server can’t be reached.')).toBeVisible();
  await page.unroute('**/api/reviews');
  await publishTo('1 client');
  await expect(page.getByText('1 review published')).toBeVisible();
  for (const client of [firm.client, ...others]) expect((await ok(client.get('/reports'))).items).toHaveLength(1);
});
