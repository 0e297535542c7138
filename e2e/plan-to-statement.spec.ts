import type { Locator } from '@playwright/test';
import { addDays, today } from '../shared/dates';
import { addEquityFund, addTaxSaver, listOrderSchemes, ORDER_SCHEMES } from '../server/testing/orders';
import { TEMPLATE_HEADER } from '../server/testing/statements';
import { DESK, expect, ok, PHONE, screenOf, signIn, test } from './support';

test.use({ viewport: DESK });

const { equity, debt, elss, gold } = ORDER_SCHEMES;
const press = (within: Locator, name: string | RegExp) => within.getByRole('button', { name }).click();
const choose = (within: Locator, name: string) => within.getByRole('radio', { name, exact: true }).click();

test('a four-step plan goes from the advisor through the client and the table to a statement', async ({
  page,
  firm,
}) => {
  test.slow();
  await listOrderSchemes(firm.admin);
  const holdingId = await addEquityFund(firm);
  await ok(firm.advisor.patch(`/holdings/${await addTaxSaver(firm)}`, { meta: { folio: '5501' } }));
  const sip = { holdingId, amountInr: '7500', frequency: 'monthly', nextDate: addDays(today(), 7) };
  const { id: sipId } = await ok(firm.advisor.post('/sips', sip));
  const screen = screenOf(page);
  const sheet = page.getByRole('dialog').last();
  const rows = page.getByRole('rowgroup').getByRole('row');
  const bar = page.getByRole('group', { name: 'Selection' });

  async function addStep(kind: string, funds: Record<string, string>, amount?: string) {
    const step = page.getByRole('dialog', { name: /^Step/ });
    await press(screen, 'Add a step');
    await choose(step, kind);
    for (const [field, fund] of Object.entries(funds)) {
      await press(step, new RegExp(`^${field}\\b`));
      if (kind === 'Buy') await page.getByRole('searchbox').fill(fund);
      await press(page.getByRole('dialog', { name: field, exact: true }), fund);
    }
    if (amount) await step.getByLabel('Amount', { exact: true }).fill(amount);
    await press(step, 'Add to plan');
  }

  await test.step('the advisor sends it', async () => {
    await signIn(page, firm.advisor, `/clients/${firm.client.id}/recommendations/plans/new`);
    await page.getByLabel('Title').fill('Rebalance');
    await page.getByLabel('Rationale').fill('Equity has grown.');
    await addStep('Switch', { From: 'Tamal Mid Cap', To: 'Tamal Short Duration' }, '5,00,000');
    await addStep('Redeem', { From: 'Tamal Tax Saver' }, '4,000');
    await addStep('Buy', { To: 'Kesar Gold Fund' }, '4,000');
    await addStep('Stop SIP', { 'SIP, STP or SWP': 'Tamal Mid Cap' });
    await press(screen, 'Send to client');
    await expect(screen.getByText('Waiting for the client')).toBeVisible();
  });

  await test.step('the client finds it on the Dashboard, and approves', async () => {
    await page.setViewportSize(PHONE);
    await signIn(page, firm.client);
    await expect(screen).toContainText(/Needs you · 1.*Rebalance · 4 steps.*Net worth₹10,20,000\.00/);
    await press(screen, 'Open: Decide on your plan');
    for (const number of [1, 2, 3, 4]) await choose(screen.getByRole('group', { name: `Step ${number}` }), 'Approve');
    await press(screen, 'Review my choices');
    await press(sheet, 'Confirm and send 4 orders');
    await expect(page.getByRole('tab', { name: 'Actions' })).toHaveAttribute('aria-selected', 'true');
  });

  await test.step('the desk starts all four', async () => {
    await page.setViewportSize(DESK);
    await signIn(page, firm.execution, '/board?layout=table');
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await press(bar, 'Start');
    await expect(rows.filter({ hasText: 'In progress' })).toHaveCount(4);
  });

  await test.step('the advisor imports the statement', async () => {
    const lines = [
      [equity, '77304823', 'Switch Out,5000,100,500000'],
      [debt, '77304823', 'Switch In,25000,20,500000'],
      [elss, '5501', 'Redemption,80,50,4000'],
      [gold, '6602', 'Purchase,160,25,4000'],
    ].map(([{ code, name }, ...rest]) => [today(), code, name, ...rest].join());
    await signIn(page, firm.advisor, `/clients/${firm.client.id}/import`);
    const chooser = page.waitForEvent('filechooser');
    await press(screen, /^Choose/);
    const buffer = Buffer.from([TEMPLATE_HEADER, ...lines].join('\n'));
    await (await chooser).setFiles({ name: 'statement.csv', mimeType: 'text/csv', buffer });
    await press(screen, /^Import 4/);
    await expect.poll(async () => (await ok(firm.execution.get('/actions?filter=matched'))).items.length).toBe(3);
  });

  await test.step('the desk confirms one, and then the rest together', async () => {
    await signIn(page, firm.execution, '/board?layout=table');
    await expect(rows.filter({ hasText: 'Seen in a statement' })).toHaveCount(3);
    await press(rows.filter({ hasText: 'Switch' }), 'Confirm');
    await expect(rows).toHaveCount(3);
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await press(bar, 'Done');
    await press(sheet, 'Mark done');
    await expect(screen).toContainText('No open actions');
  });

  await test.step('the client is worth the same, and each trade counts once', async () => {
    await signIn(page, firm.client);
    await expect(screen).toContainText(/Net worth₹10,20,000\.00.*4 done/);
    await expect(screen).not.toContainText('Needs you');
    await press(screen, 'Actions on your advice');
    for (const words of ['Switched ₹5,00,000.00', 'Sold for ₹4,000.00', 'Bought for ₹4,000.00']) {
      await expect(screen).toContainText(words);
    }
    const { funds } = await ok(firm.client.get('/portfolio/performance?range=All'));
    expect(funds.map(({ units }) => Number(units)).sort((a, b) => a - b)).toEqual([160, 320, 5000, 25_000]);
    expect((await ok(firm.advisor.get(`/sips/${sipId}`))).status).toBe('stopped');
  });
});
