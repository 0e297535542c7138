import { expect, test } from 'vitest';
import { buy, dividend, fund, sell, valueFund } from './testing/ledgers';

const paid = (amountInr) => ({ amountInr });

// The ledgers and answers are from the tests of Portfolio Performance (the first two) and Ghostfolio, without fees.
test.each([
  {
    name: 'a buy after a sale is averaged with what is left',
    rows: [
      buy('2010-01-01', 109, 0, paid('3149.20')),
      sell('2010-02-01', 15, 0, paid('531.50')),
      buy('2010-03-01', 52, 0, paid('1684.92')),
      buy('2010-03-01', 32, 0, paid('959.30')),
    ],
    nav: 100,
    expected: { costInr: '5360.04', realizedGainInr: '98.12', unrealizedGainInr: '12439.96', fifoCostInr: '5360.04' },
  },
  {
    name: 'average cost and FIFO differ after a part sale',
    rows: [
      buy('2010-01-01', 109, 0, paid('3149.20')),
      buy('2010-02-01', 52, 0, paid('1684.92')),
      sell('2010-03-01', 15, 0, paid('531.50')),
    ],
    nav: 100,
    expected: { costInr: '4383.74', realizedGainInr: '81.12', unrealizedGainInr: '10216.26', fifoCostInr: '4400.74' },
  },
  {
    name: 'two buys',
    rows: [buy('2021-11-22', 2, 0, paid('285.80')), buy('2021-11-30', 2, 0, paid('273.20'))],
    nav: 148.9,
    expected: {
      units: '4.000',
      averageCost: '139.75',
      costInr: '559.00',
      currentValueInr: '595.60',
      totalGainInr: '36.60',
    },
  },
  {
    name: 'sold in two parts on one day',
    rows: [
      buy('2021-11-22', 2, 0, paid('285.80')),
      sell('2021-11-30', 1, 0, paid('136.60')),
      sell('2021-11-30', 1, 0, paid('136.60')),
    ],
    nav: 148.9,
    expected: { units: '0.000', costInr: '0.00', currentValueInr: '0.00', totalGainInr: '-12.60' },
  },
  {
    name: 'sold in part',
    rows: [buy('2022-03-07', 2, 0, paid('151.60')), sell('2022-04-08', 1, 0, paid('85.73'))],
    nav: 87.8,
    expected: {
      units: '1.000',
      averageCost: '75.80',
      costInr: '75.80',
      currentValueInr: '87.80',
      totalGainInr: '21.93',
    },
  },
  {
    name: 'with a dividend',
    rows: [buy('2021-09-16', 1, 0, paid('298.58')), dividend('2021-11-16', 0.62)],
    nav: 331.83,
    expected: { units: '1.000', costInr: '298.58', dividendsInr: '0.62', unrealizedGainInr: '33.25' },
  },
])('$name', ({ rows, nav, expected }) => {
  expect(valueFund(fund(rows, { '2023-01-02': nav }))).toMatchObject(expected);
});
