import { formatRupees } from '@shared/format';
import { describeAuditRecord } from './describeAuditRecord';

const wording = { rupees: formatRupees };
const row = { id: 'a', holding_id: 'b', seq: '4', date: '2026-01-05', units: '100.0000', amount_inr: '5000.00' };
const describeChange = (operation, before, after) =>
  describeAuditRecord(
    { record: 'fund_transactions', holdingName: 'Kadamba Flexi Cap Fund', operation, before, after },
    wording,
  );

test('a deleted row is told by its figures', () => {
  expect(describeChange('delete', row, null)).toEqual({
    title: 'Transaction deleted',
    lines: ['Kadamba Flexi Cap Fund', 'Date 5 Jan 2026 · Units 100.000 · Amount ₹5,000.00'],
  });
});

test('a change gives the old and the new value of what changed', () => {
  expect(describeChange('update', row, { ...row, seq: '5', amount_inr: '150000.00' }).lines).toEqual([
    'Kadamba Flexi Cap Fund',
    'Date 5 Jan 2026 · Units 100.000',
    'Amount: ₹5,000.00 → ₹1,50,000.00',
  ]);
});

test("an account's change names the person, and says that a password was set", () => {
  const before = { id: 'a', name: 'Demo Dealer', role: 'execution', disabled: false };
  const after = { ...before, disabled: true, password_set: true };
  expect(describeAuditRecord({ record: 'users', operation: 'update', before, after }, wording)).toEqual({
    title: 'Account changed',
    lines: ['Demo Dealer', 'Role execution', 'Disabled: no → yes', 'Password set'],
  });
});
