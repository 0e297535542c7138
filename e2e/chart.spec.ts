import type { Page } from '@playwright/test';
import { expect, screenOf, signIn, test } from './support';
import { addCheckFund, chartOf } from './support/portfolio';

const FIRST_DAY = /^Bought ₹5,000 · 5 Jan 2026\. Value ₹5,000\.00\. Net invested ₹5,000\.00\. Gain to date ₹0\.00/;
const LAST_DAY = /^2 Mar 2026\. Value ₹3,600\.00\. Net invested ₹2,800\.00\. Gain to date \+₹800\.00/;

const expectReading = (page: Page, reading: RegExp) => expect(chartOf(page)).toHaveAttribute('aria-valuetext', reading);
const boxOf = async (page: Page) => (await chartOf(page).boundingBox())!;

test.beforeEach(async ({ page, firm }) => {
  await signIn(page, firm.client, `/portfolio/funds/${await addCheckFund(firm)}`);
  await expectReading(page, LAST_DAY);
});

test('the mouse reads out a day without redrawing the lines', async ({ page }) => {
  const drawing = chartOf(page).getByTestId('chart-plot').locator('svg').first();
  await expect(drawing.locator('path[stroke-dasharray]')).toHaveCount(1);
  const changes = await drawing.evaluateHandle((svg) => {
    const seen: MutationRecord[] = [];
    new MutationObserver((records) => seen.push(...records)).observe(svg, {
      subtree: true,
      attributes: true,
      childList: true,
    });
    return seen;
  });

  const { x, y, width } = await boxOf(page);
  await page.mouse.move(x + width - 60, y + 100);
  await page.mouse.move(x + 1, y + 100, { steps: 30 });
  await expectReading(page, FIRST_DAY);
  await expect(screenOf(page).getByTestId('chart-readout')).toHaveText('Value₹5,000Net invested₹5,000Gain to date₹0');
  await page.mouse.move(x, y - 100);
  await expectReading(page, LAST_DAY);
  await expect(screenOf(page).getByTestId('chart-readout')).toBeHidden();
  expect(await changes.evaluate((seen) => seen.length)).toBe(0);
});

test('the keyboard steps through the days, and a screen reader gets a summary', async ({ page }) => {
  await expect(chartOf(page)).toHaveAccessibleName(
    /Value goes from ₹5,000.00 on 5 Jan 2026 to ₹3,600.00 on 2 Mar 2026/,
  );
  await chartOf(page).press('Home');
  await expectReading(page, FIRST_DAY);
  await chartOf(page).press('ArrowRight');
  await expect(chartOf(page)).toHaveAttribute('aria-valuenow', '1');
  await chartOf(page).press('End');
  await expectReading(page, LAST_DAY);

  await page.getByRole('tab', { name: '1M' }).click();
  await chartOf(page).press('Home');
  await expectReading(page, /^Sold ₹2,200 · 2 Feb 2026/);
});

test('the chart switches to the NAV against the average cost', async ({ page }) => {
  await page.getByRole('button', { name: 'Chart the NAV' }).click();
  await expectReading(page, /^2 Mar 2026\. NAV ₹60\.0000\. Average cost ₹50\.0000/);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  async function drag(page: Page, from: { x: number; y: number }, by: { x: number; y: number }) {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
    for (let part = 0.1; part < 1.05; part += 0.1) {
      const touchPoints = [{ x: from.x + by.x * part, y: from.y + by.y * part }];
      await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    return () => browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('a sideways drag reads the chart until the finger lifts, and an upward one scrolls the page', async ({
    page,
  }) => {
    const { x, y } = await boxOf(page);
    const lift = await drag(page, { x: x + 200, y: y + 100 }, { x: -200, y: -20 });
    await expectReading(page, FIRST_DAY);
    await lift();
    await expectReading(page, LAST_DAY);
    expect((await boxOf(page)).y).toBe(y);

    await drag(page, { x: x + 150, y: y + 180 }, { x: 5, y: -160 });
    await expect.poll(async () => (await boxOf(page)).y).toBeLessThan(y - 100);
    await expectReading(page, LAST_DAY);
  });
});
