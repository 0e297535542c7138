import { addDays, today } from '../shared/dates';
import { expect, ok, screenOf, signIn, test } from './support';

test('Acceptance check 7: meeting request', async ({ page, firm, server }) => {
  await ok(
    firm.advisor.post('/sessions', {
      clientId: firm.client.id,
      date: addDays(today(), -30),
      time: '10:00',
      mode: 'phone',
    }),
  );
  await signIn(page, firm.client, '/sessions');
  const screen = screenOf(page);
  await screen.getByRole('button', { name: 'Request meeting' }).click();

  await screen.getByLabel('Preferred date').fill(today());
  await screen.getByRole('button', { name: 'Send request' }).click();
  await expect(screen.getByText('Choose tomorrow or a later day.')).toBeVisible();

  await screen.getByLabel('Preferred date').fill(addDays(today(), 1));
  await screen.getByLabel('Time slot').fill('16:30');
  await screen.getByRole('radio', { name: 'Video' }).click();
  await screen.getByRole('button', { name: 'Send request' }).dblclick();

  await expect(screen.getByRole('button', { name: /Session 2 · Video.*4:30 pm IST.*Requested/ })).toBeVisible();
  expect((await ok(firm.client.get('/sessions'))).items).toHaveLength(2);
  await expect.poll(() => server.inbox.received.flatMap(({ to }) => to)).toContain(firm.schedulingTeamEmail);
});

test('scheduling reschedules and confirms a request, and the client cancels it', async ({ page, firm }) => {
  await ok(firm.client.post('/sessions/request', { date: addDays(today(), 2), time: '11:00', mode: 'video' }));
  const screen = screenOf(page);
  const sheet = page.getByRole('dialog');

  await signIn(page, firm.scheduling);
  await screen.getByRole('button', { name: firm.client.name }).click();
  await screen.getByRole('button', { name: 'Reschedule' }).click();
  await sheet.getByLabel('Time').fill('15:00');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await screen.getByRole('button', { name: 'Confirm session' }).click();
  await expect(screen.getByText('Scheduled', { exact: true })).toBeVisible();

  await signIn(page, firm.client, '/sessions');
  await screen.getByRole('button', { name: /3:00 pm IST.*Scheduled/ }).click();
  await expect(screen.getByRole('button', { name: 'Reschedule' })).toBeHidden();
  await screen.getByRole('button', { name: 'Cancel session' }).click();
  await sheet.getByRole('button', { name: 'Cancel session' }).click();
  await expect(screen.getByText('Cancelled')).toBeVisible();
});

test('an advisor schedules a session, and is asked before deleting it', async ({ page, firm }) => {
  const screen = screenOf(page);
  await signIn(page, firm.advisor, `/clients/${firm.client.id}/sessions`);
  await screen.getByRole('button', { name: 'New session' }).click();
  await screen.getByLabel('Date').fill(addDays(today(), 7));
  await screen.getByRole('button', { name: 'Schedule' }).click();

  await screen.getByRole('button', { name: /Session 1.*Scheduled/ }).click();
  await screen.getByRole('button', { name: 'Delete session' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(screen.getByText('No sessions yet')).toBeVisible();
});

test('scheduling is warned of a clash, and resends a confirmation that failed', async ({ page, firm, server }) => {
  const screen = screenOf(page);
  const slot = { date: addDays(today(), 3), time: '11:00', mode: 'video' };
  const booked = await ok(
    firm.advisor.post('/sessions', { clientId: (await firm.addClient({ name: 'Other' })).id, ...slot }),
  );
  const { id } = await ok(firm.client.post('/sessions/request', { ...slot, time: '11:30' }));
  const emailStatusOf = (session) => async () => (await ok(firm.advisor.get(`/sessions/${session}`))).emailStatus;
  await expect.poll(emailStatusOf(booked.id)).toBe('sent');

  await signIn(page, firm.scheduling);
  await screen.getByRole('button', { name: new RegExp(`With ${firm.advisor.name}.*Clash`) }).click();
  server.inbox.refusing = true;
  await screen.getByRole('button', { name: 'Confirm session' }).click();
  await expect(page.getByRole('dialog')).toContainText('has another session at 11:00 am IST');
  await page.getByRole('button', { name: 'Confirm anyway' }).click();
  await expect.poll(emailStatusOf(id), { timeout: 15_000 }).toBe('failed');
  server.inbox.refusing = false;

  await page.goto('/sessions');
  await expect(screen.getByText(`${firm.client.name} has not been told`)).toBeVisible();
  await screen.getByRole('button', { name: 'Resend' }).click();
  await expect.poll(emailStatusOf(id)).toBe('sent');
});

test('completing a session asks for notes', async ({ page, firm }) => {
  const held = { clientId: firm.client.id, date: addDays(today(), -1), time: '11:00', mode: 'video' };
  const { id } = await ok(firm.advisor.post('/sessions', held));
  await signIn(page, firm.advisor, `/sessions/${id}`);
  await screenOf(page).getByRole('button', { name: 'Mark completed' }).click();
  await page.getByLabel('Advisor’s notes').fill('Agreed to raise the SIP.');
  await page.getByRole('dialog').getByRole('button', { name: 'Mark completed' }).click();
  await expect(screenOf(page).getByText('Completed', { exact: true })).toBeVisible();
  await expect(screenOf(page).getByText('Agreed to raise the SIP.')).toBeVisible();
});
