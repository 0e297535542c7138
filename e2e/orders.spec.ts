import type { Locator, Page } from '@playwright/test';
import { addDays, today } from '../shared/dates';
import { row } from '../server/testing/holdings';
import { addEquityFund, addTaxSaver, listOrderSchemes, ORDER_SCHEMES } from '../server/testing/orders';
import { newAction, recommend } from '../server/testing/recommendations';
import { expect, ok, screenOf, signIn, test } from './support';

const press = (within: Locator, name: string | RegExp) => within.getByRole('button', { name }).click();
const choose = (within: Locator, name: string) => within.getByRole('radio', { name, exact: true }).click();
const sheetOf = (page: Page) => page.getByRole('dialog').last();

async function pick(page: Page, within: Locator, field: string, option: string, search?: string) {
  await press(within, new RegExp(`^${field}\\b`));
  if (search) await page.getByRole('searchbox').fill(search);
  await press(page.getByRole('dialog', { name: field, exact: true }), option);
}

test.beforeEach(({ firm }) => listOrderSchemes(firm.admin));

test('an advisor builds a plan, and the client decides each step and confirms once', async ({ page, firm }) => {
  const holdingId = await addEquityFund(firm);
  await addTaxSaver(firm);
  await ok(
    firm.advisor.post('/sips', { holdingId, amountInr: '7500', frequency: 'monthly', nextDate: addDays(today(), 7) }),
  );
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/recommendations/plans/new`);
  const screen = screenOf(page);
  const step = page.getByRole('dialog', { name: /^Step/ });
  await page.getByLabel('Title').fill('Rebalance');
  await page.getByLabel('Rationale').fill('Equity has grown.');

  await press(screen, 'Add a step');
  await choose(step, 'Switch');
  await pick(page, step, 'From', 'Tamal Tax Saver');
  await pick(page, step, 'To', 'Tamal Short Duration');
  await step.getByLabel('Amount', { exact: true }).fill('6,000');
  await expect(step).toContainText('Only 100.000 units, worth ₹5,000.00, are free');
  await pick(page, step, 'From', 'Tamal Mid Cap');
  await step.getByLabel('Amount', { exact: true }).fill('2,50,000');
  await expect(step).toContainText('Gain +₹1,00,000. All long-term.');
  await press(step, 'Add to plan');

  await press(screen, 'Add a step');
  await choose(step, 'Stop SIP');
  await pick(page, step, 'SIP, STP or SWP', 'Tamal Mid Cap');
  await press(step, 'Add to plan');
  await expect(screen.getByRole('group', { name: 'Step 2' })).toContainText('₹7,500 a month');
  await press(screen, 'Send to client');
  await expect(screen.getByText('Waiting for the client')).toBeVisible();

  await signIn(page, firm.client, '/advice');
  await press(screen, 'A plan of 2 steps');
  await press(screen, 'Review my choices');
  await expect(screen).toContainText('2 steps still need a choice');
  await choose(screen.getByRole('group', { name: 'Step 1' }), 'Approve');
  await choose(screen.getByRole('group', { name: 'Step 2' }), 'Reject');
  await page.getByLabel('Reason').fill('I want to keep this one going.');
  await expect(screen.getByRole('row', { name: /^After/ })).toContainText('75.5%24.5%');

  await screen.getByRole('button', { name: 'Review my choices' }).dblclick();
  await expect(sheetOf(page)).toContainText(/₹2,50,000\.00.*Folio ending 4823.*keep this one going/);
  expect((await ok(firm.client.get('/recommendations?status=pending'))).items).toHaveLength(2);
  await press(sheetOf(page), 'Confirm and send 1 order');
  await expect(page.getByRole('tab', { name: 'Actions' })).toHaveAttribute('aria-selected', 'true');
  expect((await ok(firm.execution.get('/actions'))).items).toMatchObject([{ order: { kind: 'switch' } }]);
});

test('a client sees what one order does, and confirms its folio and units', async ({ page, firm }) => {
  const order = { kind: 'redemption', fromHoldingId: await addEquityFund(firm), allUnits: true };
  const { id } = await recommend(firm, { order, amountInr: null });
  await signIn(page, firm.client, `/advice/${id}`);
  await expect(screenOf(page)).toContainText(/Gain it realizes.*\+₹4,00,000/);
  await press(screenOf(page), 'Approve');
  await expect(sheetOf(page)).toContainText(/10,000\.000 units.*Folio ending 4823/);
  await press(sheetOf(page), 'Confirm and send 1 order');
  await expect(page.getByRole('tab', { name: 'Actions' })).toHaveAttribute('aria-selected', 'true');
});

test('a switch between fund houses goes as a redemption and a purchase', async ({ page, firm }) => {
  await addEquityFund(firm);
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/recommendations/new`);
  const screen = screenOf(page);
  await choose(screen, 'Switch');
  await pick(page, screen, 'From', 'Tamal Mid Cap');
  await pick(page, screen, 'To', 'Kesar Gold Fund', ORDER_SCHEMES.gold.code);
  await choose(screen, 'All units');
  await expect(screen).toContainText('two steps: a redemption and a purchase');
  await page.getByLabel('Rationale').fill('Add some gold.');
  await press(screen, 'Send to client');
  await expect(screen).toContainText(/Redeem all.*about ₹10,00,000.*Buy.*₹10,00,000/);
});

test('an advisor reissues an open order, edits the new one, and withdraws it', async ({ page, firm }) => {
  const order = { kind: 'purchase', toHoldingId: await addEquityFund(firm) };
  const first = await newAction(firm, { order, amountInr: '50000' });
  await signIn(page, firm.advisor, `/advice/${firm.client.id}/${first.id}/reissue`);
  const screen = screenOf(page);
  await expect(screen).toContainText('withdraws the earlier action');
  await page.getByLabel('Amount', { exact: true }).fill('20,000');
  await press(screen, 'Send to client');
  await press(screen, 'Edit');
  await screen.getByLabel('Amount', { exact: true }).fill('30,000');
  await press(screen, 'Save');
  await expect(screen).toContainText('₹30,000.00');

  const [second, replaced] = (await ok(firm.client.get('/recommendations'))).items;
  expect(replaced).toMatchObject({ id: first.id, actionStatus: 'failed' });
  await ok(firm.client.post(`/recommendations/${second.id}/approve`, {}));
  await page.reload();
  await press(screen, 'Withdraw');
  await page.getByLabel('Reason').fill('The bonus is late');
  await press(sheetOf(page), 'Withdraw');
  await expect(screen).toContainText('Withdrawn: The bonus is late');
});

test('the same advice is previewed, and sent to the holders whom it fits', async ({ page, firm }) => {
  await addEquityFund(firm);
  const small = { ...firm, client: await firm.addClient({ name: 'Small holder' }) };
  await addEquityFund(small, { transactions: [row('2026-01-05', 'buy', 100, 60)] });
  await signIn(page, firm.advisor, '/advice');
  await press(screenOf(page), 'Advise the holders of a fund');
  await page.getByRole('searchbox').fill(ORDER_SCHEMES.equity.code);
  await press(sheetOf(page), 'Tamal Mid Cap');

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await press(screenOf(page), 'Advise');
  await choose(sheetOf(page), 'Redeem');
  await page.getByLabel('Amount for each').fill('50,000');
  await page.getByLabel('Rationale').fill('The manager has left.');
  await press(sheetOf(page), 'Preview');
  await expect(sheetOf(page)).toContainText(/Does not fit · 1.*Small holder.*₹10,000\.00.*Fits · 1.*Gain \+₹20,000/s);
  await press(sheetOf(page), 'Send 1 recommendation');
  await expect(screenOf(page)).toContainText('1 selected');
  expect((await ok(firm.advisor.get('/recommendations'))).items).toMatchObject([{ clientId: firm.client.id }]);
});
