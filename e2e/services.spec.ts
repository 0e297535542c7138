import { expect, ok, screenOf, signIn, test } from './support';

test('Acceptance check 10: service request flow', async ({ page, firm }) => {
  const screen = screenOf(page);
  const row = screen.getByRole('button', { name: 'Update my address' });

  await signIn(page, firm.client, '/requests');
  await expect(screen.getByText('No requests yet')).toBeVisible();
  await screen.getByRole('button', { name: 'New request' }).click();
  await screen.getByRole('radio', { name: 'KYC' }).click();
  await screen.getByLabel('Subject').fill('Update my address');
  await screen.getByLabel('Description').fill('We have moved house.');
  await screen.getByRole('button', { name: 'Send request' }).click();
  await expect(row).toContainText('Open');

  await signIn(page, firm.execution, '/requests');
  await row.click();
  await screen.getByRole('button', { name: 'Mark resolved' }).click();
  await page.getByLabel('What was done').fill('Changed with both registrars.');
  await page.getByRole('dialog').getByRole('button', { name: 'Mark resolved' }).click();
  await expect(screen.getByText('The client can reopen this until')).toBeVisible();

  await signIn(page, firm.client, '/requests');
  await expect(row).toContainText('Resolved');
  await row.click();
  await expect(screen.getByText('Changed with both registrars.')).toBeVisible();
  await screen.getByRole('button', { name: 'Close request' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close request' }).click();
  await expect(screen.getByText('Closed', { exact: true })).toBeVisible();
  await screen.getByRole('button', { name: 'Back' }).click();
  await expect(row).toContainText('Closed');
});

test('a client says why they reopen a request', async ({ page, firm }) => {
  const { id } = await ok(
    firm.client.post('/service-requests', { category: 'kyc', subject: 'Address', description: 'Moved.' }),
  );
  await ok(firm.execution.patch(`/service-requests/${id}`, { status: 'resolved', note: 'Changed with CAMS.' }));
  await signIn(page, firm.client, `/requests/${id}`);
  await screenOf(page).getByRole('button', { name: 'Reopen request' }).click();
  await page.getByLabel('What is still needed').fill('KFintech has the old one.');
  await page.getByRole('dialog').getByRole('button', { name: 'Reopen request' }).click();
  await expect(screenOf(page).getByText(`Reopened by ${firm.client.name}`)).toBeVisible();
});

test('an advisor assigns a to-do, and the client ticks it off', async ({ page, firm }) => {
  const screen = screenOf(page);
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/todos`);
  await screen.getByRole('button', { name: 'New to-do' }).click();
  await page.getByLabel('What to do').fill('Sign the mandate');
  await page.getByLabel('What to do').press('Enter');
  await expect(screen.getByRole('button', { name: 'Sign the mandate' })).toBeVisible();

  await signIn(page, firm.client, '/todos');
  await screen.getByRole('checkbox', { name: 'Sign the mandate' }).press('Space');
  await expect(screen.getByRole('checkbox', { name: 'Sign the mandate' })).toBeChecked();
  await expect.poll(async () => (await ok(firm.client.get('/todos'))).items).toMatchObject([{ done: true }]);
});

test('an article is drafted, published, and read by a client with that interest', async ({ page, firm }) => {
  const screen = screenOf(page);
  const row = screen.getByRole('button', { name: 'Saving for college' });
  await ok(firm.advisor.post('/articles', { title: 'On gold', body: 'Gold.', tags: ['gold'], published: true }));

  await signIn(page, firm.advisor, '/articles');
  await screen.getByRole('button', { name: 'New article' }).click();
  await screen.getByLabel('Title').fill('Saving for college');
  await screen.getByLabel('Body').fill('Start <b>early</b>.\n\nKeep going.');
  await screen.getByLabel('Tags').fill('Education');
  await screen.getByRole('button', { name: 'Save draft' }).click();
  await expect(row).toContainText('Draft');

  await row.click();
  await screen.getByRole('switch', { name: 'Visible to clients' }).click();
  await screen.getByRole('button', { name: 'Publish' }).click();
  await expect(row).not.toContainText('Draft');

  await page.goto(`/clients/${firm.client.id}/interests`);
  await screen.getByRole('button', { name: 'Add education' }).click();
  await screen.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Interests saved')).toBeVisible();

  await signIn(page, firm.client, '/articles');
  await expect(row).toBeVisible();
  await expect(screen.getByText('On gold')).toBeHidden();
  await row.click();
  await expect(screen.getByText('Start <b>early</b>.', { exact: true })).toBeVisible();
});
