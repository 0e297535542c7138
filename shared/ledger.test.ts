import { expect, test } from 'vitest';
import { eventKindOf, EVENTS, LEDGER_EVENT_KINDS, transactionName } from './ledger';

test.each(LEDGER_EVENT_KINDS)('the row that stores a %s is read back as one', (event) => {
  expect(eventKindOf({ ...EVENTS[event].row, amountInr: '100.00' })).toBe(event);
});

test('units that cost nothing are a bonus, and a cancelled row says so', () => {
  const purchase = { ...EVENTS.purchase.row, amountInr: '0.00' };
  expect(transactionName(purchase)).toBe('Bonus units');
  expect(transactionName({ ...purchase, amountInr: '1', reversedOn: '2026-01-05' })).toBe('Purchase, reversed');
});
