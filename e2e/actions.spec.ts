import { readFile } from 'node:fs/promises';
import { addDays, today } from '../shared/dates';
import type { Locator, Page } from '@playwright/test';
import { RECOMMENDATION, move, newAction } from '../server/testing/recommendations';
import { addPerson } from '../server/testing/firm';
import { uploadNavs } from '../server/testing/nav-files';
import { DESK, expect, ok, PHONE, screenOf, signIn, test } from './support';

test.use({ viewport: DESK });

const lane = (page: Page, name: string) => page.getByRole('region', { name });
const press = (within: Page | Locator, name: string) => within.getByRole('button', { name }).click();

async function choose(page: Page, command: string): Promise<void> {
  await press(page, 'More options');
  await press(page.getByRole('dialog'), command);
}

test('advice goes from the advisor through the client and the desk into the portfolio', async ({
  page,
  firm,
  server,
}) => {
  await uploadNavs(firm.advisor, [{ code: '930001', name: 'Tamal Large Cap Fund', nav: '50' }]);
  await ok(
    firm.advisor.post('/sessions', {
      clientId: firm.client.id,
      date: addDays(today(), 7),
      time: '11:00',
      mode: 'video',
    }),
  );

  await signIn(page, firm.advisor, '/advice');
  await press(page, 'New recommendation');
  await press(page.getByRole('dialog'), firm.client.name);
  await page.getByRole('radio', { name: 'Other advice' }).click();
  await page.getByLabel('Title').fill('Invest the bonus');
  await press(page, 'Scheme');
  await page.getByRole('searchbox').fill('tamal');
  await press(page, 'Tamal Large Cap Fund');
  await page.getByLabel('Amount').fill('10,000');
  await press(page, 'Review session');
  await press(page, 'Session 1');
  await page.getByLabel('Rationale').fill('It is idle in the bank.');
  await press(page, 'Send to client');
  await expect(screenOf(page).getByText('Waiting for the client')).toBeVisible();

  await signIn(page, firm.client, '/advice');
  await press(page, 'Invest the bonus');
  await press(page, 'Approve');
  await press(page.getByRole('dialog'), 'Approve');
  const mail = () => server.inbox.received.find(({ to }) => to.includes(firm.executionTeamEmail));
  await expect.poll(mail).toBeDefined();

  await signIn(page, firm.execution, /^http\S+/m.exec(mail()!.text)![0]);
  await press(page, 'Start');
  await expect(screenOf(page).getByText('In progress')).toBeVisible();
  await choose(page, 'Record trade');
  await page.getByRole('radio', { name: 'Purchase' }).click();
  await page.getByLabel('Amount').fill('9,950');
  await page.getByLabel('NAV').fill('50');
  await expect(page.getByLabel('Units')).toHaveValue('199.000');
  await press(page, 'Record and mark done');
  await expect(screenOf(page)).toContainText(/Approved₹10,000\.00Executed₹9,950\.00Difference₹50\.00 less/);

  await signIn(page, firm.client, '/advice?tab=actions');
  await expect(screenOf(page)).toContainText(/Session 1 · .*1 of 1 done.*Bought for ₹9,950\.00/);
  await press(page, 'View fund');
  await expect(page).toHaveURL(/\/portfolio\/funds\//);
  await expect(screenOf(page)).toContainText(/Tamal Large Cap Fund.*₹9,950\.00/);
});

test('when two people move one card, the second is told and sees where it is', async ({
  page,
  browser,
  firm,
  server,
}) => {
  await newAction(firm);
  const colleague = await addPerson(firm.admin, 'execution', { name: 'Colleague', teamEmail: firm.executionTeamEmail });
  const other = await browser.newPage({ baseURL: server.url, viewport: DESK });
  await signIn(other, colleague, '/board');
  await page.clock.install();
  await signIn(page, firm.execution, '/board');
  await expect(lane(page, 'Not started').getByRole('article')).toBeVisible();
  // Holds off this board's next refresh.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);

  await press(other, 'Start');
  await expect(lane(other, 'In progress').getByRole('article')).toBeVisible();
  const refusal = page.waitForResponse((response) => response.status() === 409);
  await press(page, 'Start');
  await refusal;
  await page.clock.resume();
  await expect(
    page.getByText('Someone changed this action first. It is now in progress, with Colleague.'),
  ).toBeVisible();
  await expect(lane(page, 'In progress').getByRole('article')).toContainText('Colleague');

  await press(other, 'Mark done');
  await expect(lane(page, 'Done').getByRole('article')).toBeVisible({ timeout: 20_000 });
  await other.close();
});

test('on a phone, staff claim, add a note, fail with a reason and try again', async ({ page, firm }) => {
  const { id } = await newAction(firm);
  await page.setViewportSize(PHONE);
  await signIn(page, firm.execution, '/board');
  await choose(page, 'Claim');
  await expect(page.getByRole('article')).toContainText(firm.execution.name);
  await choose(page, 'Reassign');
  await press(page, firm.advisor.name);
  await expect(page.getByRole('article')).toContainText(firm.advisor.name);

  await choose(page, 'Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Rang the bank');
  await press(page.getByRole('dialog'), 'Add note');
  await choose(page, 'Mark failed');
  await page.getByLabel('Reason').fill('KYC has lapsed');

  // A colleague gets there first. The typed reason survives being told.
  await ok(move(firm.advisor, await ok(firm.advisor.get(`/recommendations/${id}`)), 'in_progress'));
  await press(page, 'Mark failed');
  await expect(page.getByRole('dialog')).toContainText('Someone changed this action first');
  await expect(page.getByRole('dialog')).toContainText('In progress');
  await press(page, 'Mark failed');

  await page.getByRole('tab', { name: /^Failed 1/ }).click();
  await expect(page.getByRole('article')).toContainText('KYC has lapsed');
  await press(page, 'Try again');
  await page.getByRole('tab', { name: /^In progress 1/ }).click();
  await page.getByRole('link', { name: RECOMMENDATION.title }).click();
  await expect(page.getByRole('listitem').filter({ hasText: 'Rang the bank' })).toContainText('Internal');
});

test('a failed email is flagged, filtered and sent again', async ({ page, firm, server }) => {
  server.inbox.refusing = true;
  const { id } = await newAction(firm, { title: 'Lost in the post' });
  const emailStatus = async () => (await ok(firm.advisor.get(`/recommendations/${id}`))).emailStatus;
  await expect.poll(emailStatus, { timeout: 15_000 }).toBe('failed');
  server.inbox.refusing = false;
  await newAction(firm);

  await signIn(page, firm.execution, '/board');
  await page.getByRole('checkbox', { name: /Email failed\s1/ }).click();
  await expect(page.getByRole('article')).toHaveText([/Lost in the post.*Email failed/]);
  await press(page, 'Resend');
  await expect(page.getByRole('article')).toHaveCount(0);
  await expect.poll(emailStatus).toBe('sent');
});

test('a long lane pages, search narrows it, and the export is what is shown', async ({ page, firm }) => {
  for (let number = 1; number <= 30; number++) await newAction(firm, { title: `Action ${number}.`, amountInr: '1000' });
  await signIn(page, firm.execution, '/board');
  await expect(lane(page, 'Not started')).toContainText(/^Not started\s30₹30,000/);

  await lane(page, 'Not started').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Action 30.')).toBeVisible({ timeout: 300 });
  }).toPass();

  await page.getByRole('searchbox').fill('action 3');
  await expect(lane(page, 'Not started')).toContainText(/^Not started\s2₹2,000/);
  await expect(page.getByRole('article')).toHaveText([/Action 3\./, /Action 30\./]);

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export what is shown')]);
  expect((await readFile(await download.path(), 'utf8')).trim().split('\r\n')).toHaveLength(3);
});
