import { expect, test } from 'vitest';
import { eventKindOf } from '@shared/ledger';
import { meaningOf } from './wording';

const eventIn = (type, description?) => {
  const { trade } = meaningOf(type, description);
  return trade && eventKindOf({ ...trade, amountInr: '1' });
};

const WORDINGS = {
  purchase: [
    'Purchase',
    'Purchase Online',
    'Additional Purchase',
    'buy',
    'PURCHASE',
    'Purchase (incl. stamp duty)',
    'Investment in fund',
    'New Investment',
    'Dividend Sweep In',
  ],
  sip: [
    'SIP',
    'SIP Purchase',
    'PURCHASE_SIP',
    'Purchase - Systematic Instalment No - 1',
    'Systematic Investment',
    'Sys. Investment',
  ],
  redemption: ['Redemption Of Units', 'Systematic Withdrawal', 'REDEEM', 'sell', 'Redemption less TDS, STT'],
  switch_in: [
    'Switch In',
    'SWITCH_IN',
    'Lateral Shift In',
    'S T P In',
    'Switch-In - From Kadamba Dividend Yield Fund',
    'Systematic Transfer From Palash',
  ],
  switch_out: [
    'Switch Out',
    'Switch Over Out',
    'SWITCH_OUT',
    'STP Out',
    'Switch Out - To Kadamba IDCW Reinvestment',
    'Switch to Kadamba',
  ],
  merger_in: ['Switch In - Merger', 'SWITCH_IN_MERGER'],
  merger_out: ['SWITCH_OUT_MERGER', 'Merged into Kadamba Flexi Cap Fund'],
  gift_in: ['GIFT_IN'],
  gift_out: ['GIFT_OUT'],
  dividend_payout: [
    'Dividend Payout',
    'DIVIDEND_PAYOUT',
    'IDCW Paid @ Rs.1.00 per unit',
    'Income Distribution cum Capital Withdrawal',
  ],
  dividend_reinvest: [
    'Dividend Reinvest',
    'DIVIDEND_REINVEST',
    'IDCW Reinvestment @ Rs.0.50 per unit',
    'Div. Reinvested',
  ],
  bonus: ['Bonus Units'],
  segregation: ['SEGREGATION'],
};

test.each(Object.entries(WORDINGS))('the wordings of %s', (event, wordings) => {
  expect(wordings.filter((wording) => eventIn(wording) !== event)).toEqual([]);
});

test.each(['MISC', 'UNKNOWN', 'Transfer', 'Pledge Invocation', 'Dividend Sweep Out', 'Investment in PPF', 'Equity'])(
  '%s is not guessed at',
  (wording) => {
    expect(eventIn(wording)).toBeNull();
  },
);

test('a description is used where it says more than a coarse type', () => {
  expect(eventIn('PURCHASE', 'Bonus Units')).toBe('bonus');
  expect(eventIn('REDEMPTION', 'Lateral Shift Out (To Palash)')).toBe('switch_out');
  expect(eventIn('PURCHASE_SIP', 'Systematic Transfer In')).toBe('switch_in');
  expect(eventIn('PURCHASE', 'Consolidation')).toBe('transfer_in');
  expect(eventIn('MISC', 'Sys. Investment')).toBe('sip');
  expect(eventIn('REDEMPTION', 'SIP Insufficient Balance')).toBe('sip');
  expect(eventIn('REDEMPTION', 'Purchase')).toBe('redemption');
});
