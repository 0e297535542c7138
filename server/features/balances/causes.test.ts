import { expect, test } from 'vitest';
import { toUnits } from '@shared/decimal';
import { toLedgerRow } from '../../valuation';
import { findLikelyCause } from './causes';

const row = (date, kind, units, more = {}) =>
  toLedgerRow({
    id: date,
    seq: 1,
    date,
    kind,
    units,
    origin: 'cash',
    cause: null,
    nav: '10',
    amountInr: '1',
    reversedOn: null,
    ...more,
  });
const ROWS = [
  row('2026-01-05', 'buy', '100'),
  row('2026-02-05', 'buy', '20', { origin: 'sip' }),
  row('2026-03-05', 'buy', '19', { origin: 'sip', reversedOn: '2026-03-05' }),
  row('2026-03-30', 'sell', '7'),
  row('2026-04-02', 'buy', '3'),
];

test.each([
  ['132', 'reversed_trade'],
  ['120', 'timing'],
  ['116', 'timing'],
  ['93', 'extra_trade'],
  ['1.13', 'face_value'],
  ['113.004', 'rounding'],
  ['134', 'missing_instalment'],
  ['500', 'missing_purchase'],
  ['60', 'missing_sale'],
])("with 113 units of ours, the registrar's %s point to %s", (theirs, cause) => {
  const comparison = { rows: ROWS, date: '2026-03-31', ours: toUnits('113'), theirs: toUnits(theirs) };
  expect(findLikelyCause({ ...comparison, hasWaitingRows: false })[0]).toBe(cause);
  expect(findLikelyCause({ ...comparison, hasWaitingRows: true })[0]).toBe('waiting_rows');
});
