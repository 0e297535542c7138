import { describe, expect, test } from 'vitest';
import { toDayNumber } from '@shared/dates';
import { describeRedemption, listCapitalGains, replayFunds } from '.';
import { buy, dividend, fund, merger, sell } from './testing/ledgers';

const ofClass = (taxClass, more = {}) => ({ schemeCode: '1', holderId: 'me', taxClass, ...more });
const gainsOf = (funds, query = {}) =>
  listCapitalGains(replayFunds(funds), { holderId: 'me', today: '2026-12-31', ...query });
const lotsOf = (rows, navs = {}, taxClass: string | null = 'equity') =>
  gainsOf([fund(rows, navs, ofClass(taxClass))]).lots;

test.each([
  ['equity', '2023-01-10', '2024-01-10', 'short'],
  ['equity', '2023-01-10', '2024-01-11', 'long'],
  ['equity', '2024-02-29', '2025-02-28', 'short'],
  ['equity', '2024-02-29', '2025-03-01', 'long'],
  ['other', '2021-07-22', '2024-07-22', 'short'],
  ['other', '2021-07-21', '2024-07-22', 'long'],
  ['other', '2022-07-23', '2024-07-23', 'short'],
  ['other', '2022-07-22', '2024-07-23', 'long'],
  ['other', '2023-04-01', '2025-04-02', 'long'],
  ['debt', '2023-03-31', '2025-04-01', 'long'],
  ['debt', '2023-04-01', '2026-12-01', 'short'],
])('%s bought on %s and sold on %s is %s term', (taxClass, bought, sold, term) => {
  expect(lotsOf([buy(bought, 10, 10), sell(sold, 10, 12)], {}, taxClass)).toMatchObject([{ term, gainInr: '20.00' }]);
});

describe('units bought up to 31 January 2018', () => {
  test.each([
    [200, 250, '200.00', '50.00'],
    [200, 150, '150.00', '0.00'],
    [50, 150, '100.00', '50.00'],
    [200, 50, '100.00', '-50.00'],
  ])(
    'cost 100, were worth %d and sold for %d, as in the tax department’s example',
    (value, sale, taxCostInr, gainInr) => {
      const lots = lotsOf([buy('2017-01-02', 1, 100), sell('2018-04-02', 1, sale)], {
        '2018-01-31': value,
        '2018-02-01': value,
      });
      expect(lots).toMatchObject([{ costInr: '100.00', taxCostInr, gainInr, term: 'long' }]);
    },
  );

  test('keep their cost if bought later, sold sooner, still short term or not equity', () => {
    const navs = { '2018-01-31': 130 };
    const taxCostOf = (bought, sold, taxClass?) =>
      lotsOf([buy(bought, 1, 100), sell(sold, 1, 150)], navs, taxClass)[0].taxCostInr;
    expect(taxCostOf('2018-01-31', '2019-06-03')).toBe('130.00');
    expect(taxCostOf('2018-02-01', '2019-06-03')).toBe('100.00');
    expect(taxCostOf('2016-01-04', '2018-03-31')).toBe('100.00');
    expect(taxCostOf('2018-01-02', '2018-06-01')).toBe('100.00');
    expect(taxCostOf('2016-01-04', '2020-06-01', 'debt')).toBe('100.00');
  });

  test('take no other day’s NAV, and need none for a loss', () => {
    const soldAt = (nav) => lotsOf([buy('2017-01-02', 1, 100), sell('2020-06-01', 1, nav)], { '2018-01-30': 130 });
    expect(soldAt(150)).toMatchObject([{ term: null, reason: 'no_2018_nav', gainInr: '50.00' }]);
    expect(soldAt(90)).toMatchObject([{ term: 'long', gainInr: '-10.00' }]);
  });

  test('ask for the NAV of the fund that they were in before a merger', () => {
    const rows = [buy('2017-01-02', 100, 10), sell('2019-06-03', 100, 15, merger('m'))];
    const merged = fund(
      [buy('2019-06-03', 30, 50, merger('m')), sell('2020-06-01', 15, 60)],
      { '2018-01-31': 45 },
      ofClass('equity'),
    );
    const after = (navs) => gainsOf([fund(rows, navs, ofClass('equity', { id: 'old' })), merged]);
    expect(after({}).unclassified).toMatchObject([{ holdingId: 'fund', lacking: { holdingId: 'old' } }]);
    expect(after({ '2018-01-31': 13 }).lots).toMatchObject([{ costInr: '500.00', taxCostInr: '650.00' }]);
  });

  test('are restated where an opening balance counts them after a change of face value', () => {
    const opening = buy('2021-01-04', 1000, 1, { origin: 'transfer', cause: 'opening', boughtOn: '2016-01-04' });
    const navs = { '2018-01-31': 15, '2019-06-03': 20, '2019-06-04': 2, '2021-01-04': 2.5 };
    expect(lotsOf([opening, sell('2022-01-03', 1000, 3)], navs)).toMatchObject([{ taxCostInr: '1500.00' }]);
  });
});

test('what cannot be known stands apart with its reason, and counts in the total', () => {
  const sale = sell('2025-06-02', 10, 12);
  const reasonsOf = (rows, more) => {
    const gains = gainsOf([fund([...rows, sale], {}, more)]);
    expect(gains).toMatchObject({
      shortTermInr: '0.00',
      longTermInr: '0.00',
      totalGainInr: gains.unclassifiedInr,
      groups: [],
    });
    return gains.unclassified.map(({ reason, gainInr }) => [reason, gainInr]);
  };
  const bought = (more = {}) => [buy('2022-01-03', 10, 10, more)];
  expect(reasonsOf(bought(), ofClass(null))).toEqual([['no_tax_class', '20.00']]);
  expect(reasonsOf(bought(), ofClass(null, { schemeCode: null }))).toEqual([['no_scheme', '20.00']]);
  expect(reasonsOf(bought({ origin: 'transfer', cause: 'opening' }), ofClass('equity'))).toEqual([
    ['no_purchase_date', '20.00'],
  ]);
  expect(reasonsOf(bought({ origin: 'transfer', cause: 'gift' }), ofClass('equity'))).toEqual([
    ['no_purchase_date', '20.00'],
  ]);
  expect(reasonsOf(bought({ cause: 'segregation', amountInr: '0' }), ofClass('debt'))).toEqual([
    ['segregated', '120.00'],
  ]);
  expect(reasonsOf([], ofClass('equity'))).toEqual([['oversold', '120.00']]);
});

test('STT and TDS go back into a sale’s value, and TDS into a dividend', () => {
  const rows = [
    buy('2023-01-10', 10, 100),
    buy('2025-01-10', 30, 100),
    dividend('2025-05-05', 90, { withheldInr: '10' }),
    sell('2025-06-02', 40, 120, { amountInr: '4700', withheldInr: '100' }),
  ];
  expect(gainsOf([fund(rows, {}, ofClass('equity'))])).toMatchObject({
    financialYear: '2025-26',
    financialYears: ['2026-27', '2025-26'],
    lots: [{ saleInr: '1200.00' }, { saleInr: '3600.00' }],
    groups: [{ group: 'equity', shortTermInr: '600.00', longTermInr: '200.00' }],
    dividends: [{ amountInr: '100.00', tdsInr: '10.00' }],
  });
});

test('an estimate says when waiting turns gain long term, which it never does for new debt units', () => {
  const rows = [buy('2024-01-10', 10, 10), buy('2026-03-13', 10, 12), buy('2026-05-04', 10, 14)];
  const turningOf = (taxClass) => {
    const all = replayFunds([fund(rows, { '2026-06-01': 15 }, ofClass(taxClass))]);
    return describeRedemption(all[0], all, { day: toDayNumber('2026-06-05'), size: undefined }).turningLongTerm;
  };
  expect(turningOf('equity')).toEqual([
    { date: '2027-03-14', boughtOn: '2026-03-13', months: 12, gainInr: '30.00' },
    { date: '2027-05-05', boughtOn: '2026-05-04', months: 12, gainInr: '40.00' },
  ]);
  expect(turningOf('debt')).toEqual([]);
});
