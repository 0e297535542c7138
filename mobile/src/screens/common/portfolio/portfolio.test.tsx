import { fireEvent, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { addFund, row } from '../../../../../server/testing/holdings';
import { press, screen, server, signIn, waitFor } from '../../../testing';

async function measureChart() {
  const chart = await screen.findByTestId('chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326 } } });
  return within(chart).getByRole('adjustable');
}

it('leads from the dashboard through the portfolio and a fund to the booked gains', async () => {
  const firm = await server.newFirm();
  await addFund(firm, {
    transactions: [row('2026-01-05', 'buy', 100, 50), row('2026-02-02', 'sell', 40, 55)],
    navs: { '2026-01-05': 50, '2026-03-02': 60 },
  });
  await signIn(firm.client);

  await press(/^Mutual funds/);
  await press('Total invested');
  expect(await screen.findByText(/The ₹2,200.00 that you took out doesn’t reduce it/)).toBeOnTheScreen();
  await press('Close');

  const chart = await measureChart();
  expect(chart).toHaveAccessibilityValue({ text: /^2 Mar 2026. Value ₹3,600.00. Net invested ₹2,800.00/ });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: /Feb 2026. Value ₹3,300.00. Net invested ₹2,800.00/ });

  await press(/^Kadamba Flexi Cap Fund/);
  expect(await screen.findByRole('button', { name: 'Units held' })).toHaveTextContent('Units held60.000');
  expect(await screen.findByText('40.000 units at ₹55.0000')).toBeOnTheScreen();
  await press('Back to Portfolio');

  await press(/^Capital gains/);
  await press('Download');
  await press(/^Workbook for your accountant/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining('capital-gains-2025-26.xlsx'), expect.anything()),
  );
});
