import { chromiumOnPath } from './support/chromium';
import { expect, screenOf, signIn, test } from './support';
import { publishReport, reportPage } from './support/reports';

// Headless Chromium has no print dialog, so this runs the full browser without a display.
test.use({ headless: false, launchOptions: { executablePath: chromiumOnPath(), args: ['--ozone-platform=headless'] } });

test('Acceptance check 8: print a report', async ({ page, firm, browser }) => {
  await publishReport(firm, 'Yearly plan', '2026-03-31');
  await signIn(page, firm.client, '/reports');
  await screenOf(page).getByRole('button', { name: 'Yearly plan' }).click();
  await expect(reportPage(page, 'Page 1 of 1')).toContainText('Inside: Yearly plan');

  const devtools = await browser.newBrowserCDPSession();
  await screenOf(page).getByRole('button', { name: 'Print' }).click();

  const openPages = async () => (await devtools.send('Target.getTargets')).targetInfos.map(({ url }) => url);
  await expect.poll(openPages).toContain('chrome://print/');
  await expect.poll(openPages).toContainEqual(expect.stringMatching(/^chrome-untrusted:\/\/print\/.*\.pdf/));
});
