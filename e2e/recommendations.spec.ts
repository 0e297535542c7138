import type { Page } from '@playwright/test';
import { RECOMMENDATION, move, newAction, recommend } from '../server/testing/recommendations';
import { expect, ok, openTab, screenOf, signIn, test } from './support';

const press = (page: Page, name: string) => screenOf(page).getByRole('button', { name }).click();
const confirm = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name }).click();

test('Acceptance check 5: approve sends email', async ({ page, firm, server }) => {
  const { id } = await recommend(firm);
  const statusNow = async () => (await ok(firm.client.get(`/recommendations/${id}`))).status;
  await signIn(page, firm.client, '/advice');
  await press(page, RECOMMENDATION.title);

  await press(page, 'Approve');
  await expect(page.getByRole('dialog')).toContainText('₹2,50,000.00');
  expect(await statusNow()).toBe('pending');
  await confirm(page, 'Approve');

  await expect(page.getByRole('tab', { name: 'Actions' })).toHaveAttribute('aria-selected', 'true');
  await expect(screenOf(page).getByRole('button', { name: RECOMMENDATION.title }).first()).toContainText('Not started');
  expect(await statusNow()).toBe('approved');
  await expect
    .poll(() => server.inbox.received.filter(({ to }) => to.includes(firm.executionTeamEmail)))
    .toMatchObject([{ subject: expect.stringContaining(RECOMMENDATION.title) }]);
});

test('Acceptance check 6: reject needs a reason', async ({ page, firm }) => {
  const { id } = await recommend(firm);
  await signIn(page, firm.client, `/advice/${id}`);
  await press(page, 'Reject');
  await confirm(page, 'Reject');
  await expect(page.getByText('Enter at least 5 characters.')).toBeVisible();
  expect((await ok(firm.client.get(`/recommendations/${id}`))).status).toBe('pending');

  await page.getByLabel('Reason').fill('I need the money in March');
  await confirm(page, 'Reject');
  await expect(screenOf(page).getByRole('button', { name: RECOMMENDATION.title })).toContainText(/in March.*Rejected/);
});

test('Acceptance check 9: offline mode', async ({ page, firm }) => {
  await recommend(firm);
  await signIn(page, firm.client);
  await expect(page.getByRole('tab', { name: 'Advice' })).toContainText('1');
  await page.context().setOffline(true);

  await openTab(page, 'Advice');
  await expect(screenOf(page).getByText(/^Offline – showing data from .+ IST$/)).toBeVisible();
  await press(page, RECOMMENDATION.title);
  await expect(screenOf(page).getByText(RECOMMENDATION.rationale)).toBeVisible();
  await expect(screenOf(page).getByText(/^Offline – showing data from .+ IST$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Reject' })).toBeDisabled();

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('words that change while the client is confirming are shown, not approved', async ({ page, firm }) => {
  const { id } = await recommend(firm);
  await signIn(page, firm.client, `/advice/${id}`);
  await press(page, 'Approve');
  await ok(firm.advisor.patch(`/recommendations/${id}`, { amountInr: '900000' }));
  await confirm(page, 'Approve');

  await expect(page.getByText('has changed since you opened it')).toBeVisible();
  await expect(screenOf(page).getByText('₹9,00,000.00')).toBeVisible();
  expect((await ok(firm.client.get(`/recommendations/${id}`))).status).toBe('pending');
});

test('a client sees who is handling an action, why it failed and its history', async ({ page, firm }) => {
  const started = await ok(move(firm.execution, await newAction(firm), 'in_progress', { note: 'Desk only' }));
  await ok(move(firm.execution, started, 'failed', { note: 'Bank declined the mandate' }));
  await signIn(page, firm.client, '/advice?tab=actions');

  await expect(screenOf(page)).toContainText(/0 of 1 done.*Bank declined the mandate.*Handled by Test execution/);
  await press(page, 'History');
  await expect(page.getByRole('listitem')).toHaveText([/^Marked failed/, /^Started/, /^Approved/, /^Recommended/]);
  await expect(page.getByText('Desk only')).toHaveCount(0);
  await press(page, 'Contact team');
  await expect(page.getByRole('heading', { name: 'Contacts' })).toBeVisible();
});

test('an advisor reads the reason, reissues, edits and deletes', async ({ page, firm }) => {
  const { id } = await recommend(firm);
  await ok(firm.client.post(`/recommendations/${id}/reject`, { reason: 'Too much at once' }));
  await signIn(page, firm.advisor, '/advice');
  await page.getByRole('tab', { name: 'Rejected' }).click();
  await press(page, 'Too much at once');

  await press(page, 'Reissue');
  await page.getByLabel('Amount').fill('50,000');
  await press(page, 'Send to client');
  await expect(screenOf(page)).toContainText(/replaces an earlier recommendation.*₹50,000\.00/);

  await press(page, 'Edit');
  await page.getByLabel('Title').fill('Start smaller');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Start smaller' })).toBeVisible();

  await press(page, 'Delete');
  await confirm(page, 'Delete');
  await expect(screenOf(page).getByRole('button', { name: 'Reissue', exact: true })).toBeEnabled();
  expect((await ok(firm.client.get('/recommendations'))).items).toMatchObject([{ id, status: 'rejected' }]);
});
