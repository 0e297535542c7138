import { uniqueEmail } from '../server/testing/firm';
import { DESK, expect, ok, screenOf, signIn, test } from './support';

test.use({ viewport: DESK });

test('an admin creates a client, who is emailed an invitation', async ({ page, firm, server }) => {
  const screen = screenOf(page);
  const email = uniqueEmail('new-client');
  await ok(firm.admin.patch(`/users/${firm.advisor.id}`, { name: `Advisor ${firm.advisor.email}` }));
  await signIn(page, firm.admin, '/clients/new');

  await screen.getByLabel('Name').fill('New Client');
  await screen.getByLabel('Email', { exact: true }).fill(firm.client.email);
  await screen.getByRole('button', { name: /^Advisor/ }).click();
  await page.getByRole('dialog').getByText(`Advisor ${firm.advisor.email}`).click();
  await screen.getByLabel('Execution team email', { exact: true }).fill('mistyped@firm.example');
  await expect(screen.getByText('No team has this address yet')).toBeVisible();
  await screen.getByRole('button', { name: `Use ${firm.executionTeamEmail}` }).click();
  await screen.getByLabel('Scheduling team email', { exact: true }).fill(firm.schedulingTeamEmail);
  await screen.getByRole('button', { name: 'Create account' }).click();
  await expect(screen.getByText('This address already has an account.')).toBeVisible();

  await screen.getByLabel('Email', { exact: true }).fill(email);
  await screen.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText(`An invitation is on its way to ${email}`)).toBeVisible();

  const { executionTeamEmail, schedulingTeamEmail } = firm;
  expect((await ok(firm.advisor.get('/clients?q=New'))).items).toMatchObject([
    { email, executionTeamEmail, schedulingTeamEmail },
  ]);
  await expect.poll(() => server.inbox.received.find(({ to }) => to.includes(email))?.text).toContain('/sign-in/code');
});

test('an admin adds a team member and disables them, but not an advisor with clients', async ({ page, firm }) => {
  const screen = screenOf(page);
  const email = uniqueEmail('dealer');
  const disable = async () => {
    await screen.getByRole('button', { name: 'Disable account' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Disable' }).click();
  };
  await signIn(page, firm.admin, '/directory');
  await screen.getByRole('button', { name: 'Add staff' }).click();
  await screen.getByRole('radio', { name: 'Execution team' }).click();
  await screen.getByLabel('Name').fill('New Dealer');
  await screen.getByLabel('Email', { exact: true }).fill(email);
  await screen.getByLabel('Team email', { exact: true }).fill(firm.executionTeamEmail);
  await screen.getByRole('button', { name: 'Create account' }).click();

  await screen.getByRole('button', { name: email }).click();
  await disable();
  await expect(screen.getByRole('button', { name: 'Enable account' })).toBeVisible();

  await page.goto(`/directory/${firm.advisor.id}`);
  await disable();
  await expect(page.getByText('still advises 1 client')).toBeVisible();
});

test("an admin is warned before a team's last member is moved or disabled, and finds it in the log", async ({
  page,
  firm,
}) => {
  const screen = screenOf(page);
  const warning = `is the last member of ${firm.executionTeamEmail}, which serves 1 client`;
  await signIn(page, firm.admin, `/directory/${firm.execution.id}`);
  await screen.getByRole('radio', { name: 'Advisor' }).click();
  await expect(screen.getByText(warning)).toBeVisible();
  await screen.getByRole('radio', { name: 'Execution team' }).click();
  await screen.getByRole('button', { name: 'Disable account' }).click();
  await expect(page.getByRole('dialog')).toContainText(warning);
  await page.getByRole('dialog').getByRole('button', { name: 'Disable' }).click();
  await expect(screen.getByRole('button', { name: 'Enable account' })).toBeVisible();

  await page.goto('/audit');
  await expect(screen.getByText('Disabled: no → yes').first()).toBeVisible();
  await screen.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('dialog').getByLabel('To', { exact: true }).fill('1/1/2020');
  await page.getByRole('button', { name: 'Show entries' }).click();
  await expect(screen.getByText('No entry matches')).toBeVisible();
  await screen.getByRole('button', { name: 'Remove filter: To 1 Jan 2020' }).click();
  await expect(screen.getByText('Disabled: no → yes').first()).toBeVisible();
});

test('an admin sees who was not reached and why, and resends', async ({ page, firm, server }) => {
  const screen = screenOf(page);
  const email = uniqueEmail('unreached');
  server.inbox.refusing = true;
  const { id } = await ok(firm.admin.post('/users', { role: 'advisor', name: 'Unreached Advisor', email }));
  const status = async () => (await ok(firm.admin.get(`/users/${id}`))).invitationStatus;
  await expect.poll(status, { timeout: 15_000 }).toBe('failed');
  server.inbox.refusing = false;

  await signIn(page, firm.admin, '/directory');
  await expect(screen.getByText(/did not reach .*450 Try again later/)).toBeVisible();
  await page.goto(`/directory/${id}`);
  await screen.getByRole('button', { name: 'Resend' }).click();
  await expect.poll(status).toBe('sent');
});
