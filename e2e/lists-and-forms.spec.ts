import { expect, ok, screenOf, signIn, test } from './support';

test('a long list loads its next page on the way down', async ({ page, firm }) => {
  const { advisor, admin, executionTeamEmail, schedulingTeamEmail } = firm;
  const assignment = { role: 'client', advisorId: advisor.id, executionTeamEmail, schedulingTeamEmail };
  for (let number = 100; number < 160; number++) {
    await ok(admin.post('/users', { ...assignment, name: `Zed ${number}`, email: `${number}-${advisor.email}` }));
  }
  await signIn(page, advisor, '/clients');
  await screenOf(page).getByText('Zed 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(screenOf(page).getByText('Zed 159')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('a record that changes under an open form updates only the untouched fields', async ({ page, firm }) => {
  await signIn(page, firm.admin, `/clients/${firm.client.id}/account`);
  const name = page.getByRole('textbox', { name: /name/i });
  await name.fill('Typed here');
  await ok(firm.admin.patch(`/users/${firm.client.id}`, { name: 'Changed elsewhere', phone: '+91 00000 12345' }));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByRole('textbox', { name: /phone/i })).toHaveValue('+91 00000 12345');
  await expect(name).toHaveValue('Typed here');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});
