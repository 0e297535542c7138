import { describe, expect, test } from 'vitest';
import { toDayNumber } from '@shared/dates';
import { toPaise, toUnits } from '@shared/decimal';
import { countFreeUnits, estimateSale, replayFunds } from '.';
import { buy, fund, merger, sell } from './testing/ledgers';

const equity = { schemeCode: '1', taxClass: 'equity' };
const rows = [buy('2023-01-10', 100, 10), buy('2024-02-20', 50, 20), buy('2024-02-20', 25, 20)];
const navs = { '2023-01-10': 10, '2024-02-20': 20, '2024-06-03': 30 };

function estimate(funds, date, size, soldFirst?) {
  const all = replayFunds(funds);
  return estimateSale(all.at(-1)!, all, { day: toDayNumber(date), size, soldFirst });
}

describe('a sale that is only thought of', () => {
  const funds = [fund(rows, navs, equity)];

  test('takes the oldest units first, and splits their gain by term', () => {
    expect(estimate(funds, '2024-06-03', { amount: toPaise('3600') })).toMatchObject({
      units: toUnits('120'),
      longTerm: toPaise('2000'),
      shortTerm: toPaise('200'),
      unclassified: 0n,
    });
    expect(estimate(funds, '2025-02-21', 'all')).toMatchObject({ longTerm: toPaise('2750'), shortTerm: 0n });
  });

  test('follows the steps of a plan that sell before it', () => {
    expect(estimate(funds, '2024-06-03', 'all', toUnits('100'))).toMatchObject({
      units: toUnits('75'),
      longTerm: 0n,
      shortTerm: toPaise('750'),
    });
  });

  test('takes the whole value, and not a paisa more', () => {
    expect(estimate(funds, '2024-06-03', { amount: toPaise('5250') })).toMatchObject({ units: toUnits('175') });
    expect(estimate(funds, '2024-06-03', { amount: toPaise('5250.01') })).toMatchObject({
      refusal: 'not_held',
      message: expect.stringContaining('175.000 units, worth ₹5,250.00'),
    });
  });

  test('finds the lots that came through a merger, as they stood on the day', () => {
    const old = fund([buy('2023-01-10', 100, 10), sell('2024-02-20', 100, 20, merger('m'))], navs, { id: 'old' });
    const merged = fund([buy('2024-02-20', 40, 50, merger('m')), sell('2024-09-02', 40, 50)], {}, equity);
    expect(estimate([old, merged], '2024-06-03', 'all')).toMatchObject({ longTerm: toPaise('1000'), shortTerm: 0n });
  });
});

describe('an ELSS fund', () => {
  const elss = { ...equity, category: 'ELSS' };
  const freeOn = (date, one = fund(rows, navs, elss)) => countFreeUnits(replayFunds([one])[0]!, toDayNumber(date));

  test('frees each lot three years after its allotment', () => {
    expect(freeOn('2026-01-09').free).toBe(0n);
    expect(freeOn('2026-01-10')).toEqual({
      held: toUnits('175'),
      free: toUnits('100'),
      locked: toUnits('75'),
      releases: [{ day: toDayNumber('2027-02-20'), units: toUnits('75'), isExact: true }],
    });
    expect(freeOn('2026-01-09', fund(rows, navs, equity)).locked).toBe(0n);
  });

  test('refuses to sell locked units', () => {
    expect(estimate([fund(rows, navs, elss)], '2026-01-10', 'all')).toMatchObject({ refusal: 'locked' });
  });

  test('does not take an opening balance to be free until it must be, or its purchase date says so', () => {
    const opening = { origin: 'transfer', cause: 'opening' };
    const undated = fund([buy('2024-02-20', 50, 20, opening)], navs, elss);
    expect(freeOn('2026-01-10', undated).releases).toMatchObject([{ isExact: false }]);
    const dated = fund([buy('2024-02-20', 50, 20, { ...opening, boughtOn: '2021-05-03' })], navs, elss);
    expect(freeOn('2026-01-10', dated).locked).toBe(0n);
  });
});
