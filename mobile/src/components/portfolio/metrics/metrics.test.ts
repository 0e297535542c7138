import type { Figures } from '@shared/contracts/portfolio';
import { formatRupees, formatShortRupees, formatUnits } from '@shared/format';
import { benchmarkDifference, type ReadyComparison } from './range';
import { netInvestedNote, buildReturnMetrics, xirr } from './returns';

const money = { isHidden: false, rupees: formatRupees, short: formatShortRupees, units: formatUnits };
const explain = (figures: object) =>
  Object.fromEntries(
    buildReturnMetrics(figures as Figures, money).map(({ label, explanation }) => [label, explanation]),
  );

const IN_LOSS = {
  firstDate: '2025-01-06',
  totalInvestedInr: '5000.00',
  redeemedInr: '1800.00',
  costInr: '3000.00',
  currentValueInr: '2400.00',
  realizedGainInr: '-200.00',
  unrealizedGainInr: '-600.00',
  dividendsInr: '300.00',
  reinvestedDividendsInr: '100.00',
  totalGainInr: '-500.00',
  absoluteReturnPct: '-10.00',
  xirrPct: '-7.50',
};

it('calls a loss a loss', () => {
  expect(explain(IN_LOSS)).toMatchObject({
    'Unrealized gain': expect.stringContaining('worth ₹2,400.00 and cost ₹3,000.00, which is a loss of ₹600.00'),
    'Realized gain': expect.stringContaining('₹200.00 less than their average cost'),
    Dividends: expect.stringContaining('₹300.00, of which ₹100.00 bought more units'),
    'Absolute return': expect.stringContaining('a loss of ₹500.00 on ₹5,000.00 invested, which is −10.00%'),
  });
  expect(xirr(IN_LOSS as Figures).explanation).toContain('shrunk by 7.50%');
});

it('speaks of no units, and of net invested below zero, once everything is sold', () => {
  const soldOut = { ...IN_LOSS, costInr: '0.00', currentValueInr: '0.00', netInvestedInr: '-800.00' };
  expect(explain(soldOut)['Unrealized gain']).toMatch(/^You hold no units/);
  expect(explain(soldOut)['Total invested']).not.toContain('still hold');
  expect(netInvestedNote(soldOut as Figures)).toContain('taken out more than you put in');
});

it.each([
  ['0.02', 'Level with the benchmark'],
  ['-85261.14', 'Behind the benchmark'],
  ['288000.00', 'Ahead of the benchmark'],
])('words a difference of %s from the benchmark', (differenceInr, label) => {
  const comparison = {
    differenceInr,
    scheme: { name: 'Neem' },
    start: '2026-01-05',
    valueInr: '0',
    benchmarkValueInr: '0',
  };
  expect(benchmarkDifference(comparison as ReadyComparison, money).label).toBe(label);
});
