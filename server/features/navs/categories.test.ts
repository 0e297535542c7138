import { expect, test } from 'vitest';
import { categoryWordsOf, classifyScheme, fundHouseOf } from './categories';

test.each([
  ['Equity Scheme - ELSS', 'Equity', 'ELSS'],
  ['Equity Schemes - ELSS- Tax Saver Fund', 'Equity', 'ELSS'],
  ['Equity Scheme - Sectoral/ Thematic', 'Equity', 'Sectoral and Thematic'],
  ['Equity Schemes - Thematic Fund', 'Equity', 'Sectoral and Thematic'],
  ['Equity Schemes - Large & Mid Cap Fund', 'Equity', 'Large & Mid Cap'],
  ['Debt Scheme - Short Duration Fund', 'Debt', 'Short Duration'],
  ['Income/Debt Oriented Schemes - Short Term Fund', 'Debt', 'Short Duration'],
  ['Income/Debt Oriented Schemes - Ultra Short to Short Term Fund', 'Debt', 'Low Duration'],
  ['Hybrid Scheme - Equity Savings', 'Hybrid', 'Equity Savings'],
  ['Hybrid Scheme - Dynamic Asset Allocation or Balanced Advantage', 'Hybrid', 'Balanced Advantage'],
  ['Hybrid Schemes - Balanced Advantage Fund/ Dynamic Asset Allocation', 'Hybrid', 'Balanced Advantage'],
  ['Exchange Traded Funds (ETFs) - Gold ETF', 'Gold and silver', 'ETF'],
  ['Other Scheme - FoF Overseas', 'International', 'Overseas'],
  [' Liquid ', 'Debt', 'Liquid'],
  ['New Schemes - Moonshot Fund', 'Other', 'Moonshot'],
])('%s', (words, assetClass, category) => {
  expect(classifyScheme(categoryWordsOf(`Open Ended Schemes (${words})`), 'Kadamba Fund')).toEqual({
    assetClass,
    category,
  });
});

test.each([
  ['Kadamba Nifty 50 Index Fund - Income Distribution cum Capital Withdrawal', 'Equity'],
  ['Kadamba Nifty SDL 2030 Index Fund', 'Debt'],
  ['Kadamba Gold Fund', 'Gold and silver'],
  ['Kadamba Nasdaq 100 Index Fund', 'International'],
])('where the heading does not say what %s holds, its name does', (name, assetClass) => {
  expect(classifyScheme('Other Scheme - Index Funds', name)).toEqual({ assetClass, category: 'Index' });
});

test('a fund house is named without “Mutual Fund”', () => {
  expect(['360 Kadamba Mutual Fund (IDF)', 'Total'].map(fundHouseOf)).toEqual(['360 Kadamba', null]);
});
