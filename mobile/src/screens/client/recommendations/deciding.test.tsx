import { RECOMMENDATION, newAction, recommend } from '../../../../../server/testing/recommendations';
import { fill, press, screen, server, setOnline, signIn, waitFor } from '../../../testing';

const stored = async (reader, id) => (await reader.get(`/recommendations/${id}`)).body;

test('approving asks first, is off while offline, and leads to Actions', async () => {
  const firm = await server.newFirm();
  const { id } = await recommend(firm);
  await signIn(firm.client, '/advice');
  await press(new RegExp(RECOMMENDATION.title));

  await screen.findByText('Pending your decision');
  setOnline(false);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  setOnline(true);
  await screen.findByRole('button', { name: 'Approve', disabled: false });

  await press('Approve');
  await screen.findByText('Approve this recommendation?');
  expect((await stored(firm.client, id)).status).toBe('pending');
  await press('Approve');
  expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
  expect(screen.getByText('Not started')).toBeOnTheScreen();
  await waitFor(() => expect(server.inbox.received.some(({ text }) => text.includes(id))).toBe(true));
});

test('rejecting needs a reason', async () => {
  const firm = await server.newFirm();
  const { id } = await recommend(firm);
  await signIn(firm.client, `/advice/${id}`);
  await press('Reject');
  await screen.findByText('Reject this recommendation?');
  await press('Reject');
  expect(await screen.findByText('Enter at least 5 characters.')).toBeOnTheScreen();
  expect((await stored(firm.client, id)).status).toBe('pending');

  await fill('Reason', 'Let me think');
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Reject this recommendation?')).toBeNull());

  await press('Reject');
  await fill('Reason', 'Not this year');
  await press('Reject');
  await screen.findByRole('tab', { name: 'Decided', selected: true });
  expect(await stored(firm.advisor, id)).toMatchObject({ status: 'rejected', rejectReason: 'Not this year' });
});

test('one tap on the board makes the next move, and takes the card', async () => {
  const firm = await server.newFirm();
  const { id } = await newAction(firm);
  await signIn(firm.execution, '/board');
  await press('Start');
  await press('In progress', 'tab');
  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  expect(await stored(firm.client, id)).toMatchObject({
    actionStatus: 'in_progress',
    owner: { id: firm.execution.id },
  });
});
