import { addDays, today } from '../shared/dates';
import { addPerson } from '../server/testing/firm';
import { expect, ok, screenOf, signIn, test } from './support';

const press = (within, name) => within.getByRole('button', { name }).click();

test('saving a phone number leaves a client who was moved meanwhile with their new advisor', async ({ page, firm }) => {
  const path = `/users/${firm.client.id}`;
  await signIn(page, firm.admin, `/clients/${firm.client.id}/account`);
  await page.getByLabel('Phone').fill('+91 98765 43210');
  const next = await addPerson(firm.admin, 'advisor', { name: 'Next' });
  await ok(firm.admin.patch(path, { advisorId: next.id }));

  await press(page, 'Save');
  await expect(page.getByText('Account saved')).toBeVisible();
  expect(await ok(firm.admin.get(path))).toMatchObject({ advisorId: next.id, phone: '+91 98765 43210' });
});

test('a conflict shows by its field, and saving again replaces that field alone', async ({ page, firm }) => {
  const flat = { type: 'real_estate', name: 'Flat', currentValueInr: '100', meta: { address: 'Old Road' } };
  const { id } = await ok(firm.advisor.post('/holdings', { clientId: firm.client.id, ...flat }));
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/holdings/${id}`);
  const value = page.getByLabel(/value/i);
  await value.fill('300');
  await page.getByLabel('Notes').fill('Let out');
  await ok(firm.advisor.patch(`/holdings/${id}`, { currentValueInr: '200', meta: { address: 'New Road' } }));

  await press(page, 'Save');
  await expect(value).toHaveAccessibleDescription(/^Someone changed this to ₹200\.00 while you were editing/);
  await expect(page.getByLabel('Address')).toHaveValue('New Road');
  await expect(value).toHaveValue('300');
  await press(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await ok(firm.advisor.get(`/holdings/${id}`))).toMatchObject({
    currentValueInr: '300.00',
    meta: { address: 'New Road', notes: 'Let out' },
  });
});

test('a session’s note does not undo a reschedule', async ({ page, firm }) => {
  const slot = { date: addDays(today(), 7), time: '11:00', mode: 'video' };
  const { id } = await ok(firm.advisor.post('/sessions', { clientId: firm.client.id, ...slot }));
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/sessions/${id}`);
  await press(page, 'Reschedule');
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel(/note/i).fill('Bring the policy');
  const { startsAt } = await ok(firm.scheduling.patch(`/sessions/${id}`, { time: '15:00' }));

  await press(sheet, 'Save');
  await expect(sheet).toBeHidden();
  expect(await ok(firm.advisor.get(`/sessions/${id}`))).toMatchObject({ startsAt, advisorNote: 'Bring the policy' });
});

test('a sheet guards typed text from Back and reload, and names the fault in a date', async ({ page, firm }) => {
  await signIn(page, firm.advisor, `/clients/${firm.client.id}`);
  await press(screenOf(page), 'To-dos');
  await press(page, 'New to-do');
  await page.getByLabel('What to do').fill('Sign the mandate');

  await page.goBack();
  await press(page, 'Keep editing');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await page.getByLabel('Due date').fill('31/2/2027');
  await press(page, 'Save');
  await expect(page.getByText('Feb 2027 has 28 days.')).toBeVisible();
  await page.getByLabel('Due date').fill('12/1/27');
  await press(page, 'Save');
  await expect(screenOf(page).getByRole('button', { name: /Sign the mandate.*12 Jan 2027/ })).toBeVisible();
});
