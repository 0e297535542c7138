import { accessibilityFaults, DESK, expect, openTab, screenOf, signIn, submitSignIn, test } from './support';

const tabsOf = (page) => page.getByRole('tablist', { name: 'Main' }).getByRole('tab');

test('a wrong password shows an error and stays on the screen', async ({ page, firm }) => {
  await page.goto('/');
  await submitSignIn(page, firm.client.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(page.getByLabel('Email')).toHaveValue(firm.client.email);
});

test('each role gets its own tabs', async ({ page, firm }) => {
  await signIn(page, firm.client);
  await expect(tabsOf(page)).toHaveText(['Dashboard', 'Portfolio', 'Assets', 'Advice', 'More']);
  await page.setViewportSize(DESK);
  await expect(tabsOf(page)).toHaveText(['Dashboard', 'Portfolio', 'Assets', 'Advice', 'Sessions', 'Reports', 'More']);
  await signIn(page, firm.execution);
  await expect(tabsOf(page)).toHaveText(['Action board', 'Requests', 'More']);
  await signIn(page, firm.scheduling);
  await expect(tabsOf(page)).toHaveText(['Sessions', 'More']);
});

test('a link survives sign-in and a reload, and Back retraces the way', async ({ page, firm }) => {
  const title = screenOf(page).getByRole('heading', { level: 1 });
  await signIn(page, firm.client, '/todos');
  await expect(title).toHaveText('To-dos');
  await page.reload();
  await page.getByRole('button', { name: 'Back to More' }).click();
  await expect(page).toHaveURL('/more');
  await page.getByRole('button', { name: 'Sessions' }).click();
  await expect(page).toHaveURL('/sessions');
  await openTab(page, 'Assets');
  await expect(title).toHaveText('Assets');
  await page.goBack();
  await expect(title).toHaveText('Sessions');
  await page.goBack();
  await expect(title).toHaveText('More');
});

test('a form shows the server’s refusal beside its field, and asks before losing typed text', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.advisor, '/more');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill('short');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Use at least 10 characters.');
  await page.getByLabel('New password').fill('a much longer password');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Current password')).toHaveAttribute('aria-invalid', 'true');

  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('New password')).toHaveValue('a much longer password');
  await expect(page).toHaveURL('/more/password');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/more');
});

test('a screen opened from another tab leads back to that tab', async ({ page, firm }) => {
  await signIn(page, firm.client);
  await screenOf(page).getByRole('button', { name: /to-do/i }).click();
  await expect(page).toHaveURL('/todos');
  await page.getByRole('button', { name: 'Back to Dashboard' }).click();
  await expect(page).toHaveURL('/dashboard');
  await openTab(page, 'More');
  await expect(page).toHaveURL('/more');
});

test('the invitation’s link leads through a code to choosing a password', async ({ page, firm, server }) => {
  const email = `invited-${firm.client.email}`;
  const mailWith = (pattern) =>
    server.inbox.received.flatMap(({ to, text }) => (to.includes(email) && text.match(pattern)) || [])[0];
  await firm.admin.post('/users', { role: 'advisor', name: 'Invited Advisor', email });
  await expect.poll(() => mailWith(/\/sign-in\/code/)).toBeDefined();

  await page.goto('/sign-in/code');
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
  await expect.poll(() => mailWith(/(?<=\s)\d{6}\b/)).toBeDefined();
  await page.getByLabel('Code').fill(mailWith(/(?<=\s)\d{6}\b/));
  await page.keyboard.press('Enter');
  await page.getByLabel('New password').fill('my very own password');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/clients');
});

async function reachChoosePassword(page, server, email) {
  const codes = () =>
    server.inbox.received.flatMap(({ to, text }) => (to.includes(email) && text.match(/(?<=code is )\d{6}/)) || []);
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(codes).toHaveLength(1);
  await page.getByLabel('Code').fill(codes()[0]);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('New password')).toBeVisible();
  return codes;
}

test('choosing a password survives a reload, and a reply that is lost', async ({ page, firm, server }) => {
  await reachChoosePassword(page, server, firm.client.email);
  await page.reload();
  await page.route('**/api/auth/password', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByLabel('New password').fill('my very own password');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page).toHaveURL('/dashboard');
});

test('after a long wait, choosing a password asks for a new code and not the old password', async ({
  page,
  firm,
  server,
}) => {
  const codes = await reachChoosePassword(page, server, firm.client.email);
  // The server's clock cannot be moved from here, so this is its refusal once the 30 minutes are over.
  const json = { message: 'Enter your current password.', fields: { currentPassword: 'Enter your current password.' } };
  await page.route('**/api/auth/password', (route) => route.fulfill({ status: 422, json }), { times: 1 });
  await page.getByLabel('New password').fill('my very own password');
  await page.keyboard.press('Enter');
  await expect.poll(codes).toHaveLength(2);
  await page.getByLabel('Code').fill(codes()[1]);
  const saving = page.waitForRequest('**/api/auth/password');
  await page.keyboard.press('Enter');
  expect((await saving).postDataJSON()).toEqual({ newPassword: 'my very own password', code: codes()[1] });
  await expect(page).toHaveURL('/dashboard');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`sign-in and More have no serious accessibility fault in ${colorScheme}`, async ({ page, firm }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/more');
    await expect(page.getByLabel('Email')).toBeVisible();
    expect(await accessibilityFaults(page)).toEqual([]);
    await submitSignIn(page, firm.client.email);
    await page.getByRole('switch', { name: 'Hide amounts' }).press('Space');
    await expect(page.getByRole('switch', { name: 'Hide amounts' })).toBeChecked();
    expect(await accessibilityFaults(page)).toEqual([]);
  });
}
