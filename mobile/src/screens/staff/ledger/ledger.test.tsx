import { addFund } from '../../../../../server/testing/holdings';
import { fill, pickMoment, press, screen, server, signIn } from '../../../testing';

test('an advisor types two figures of a purchase, and the fund shows it', async () => {
  const firm = await server.newFirm();
  const fund = await addFund(firm);
  await signIn(firm.advisor, `/clients/${firm.client.id}`);
  await press(/Kadamba Flexi Cap Fund/);
  await press('Add transaction');
  await pickMoment('Date', '2026-01-05');
  await fill('Amount', '5,000');
  await fill('NAV', '50');
  expect(screen.getByLabelText('Units')).toHaveDisplayValue('100.000');
  await press('Save transaction');

  expect(await screen.findByText('100.000 units at ₹50.0000')).toBeOnTheScreen();
  const { body } = await firm.client.get(`/funds/${fund}/transactions`);
  expect(body.items).toMatchObject([{ date: '2026-01-05', units: '100.000', amountInr: '5000.00' }]);
});
