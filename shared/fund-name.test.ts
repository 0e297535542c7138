import { expect, test } from 'vitest';
import { splitFundName } from './fund-name';

test.each([
  ['SBI GOLD FUND - Direct Plan - Growth', 'SBI Gold Fund', 'Direct · Growth'],
  ['Nippon India Growth Fund - Growth Option', 'Nippon India Growth Fund', 'Growth'],
  ['HDFC Flexi Cap Fund - Growth Option - Direct Plan', 'HDFC Flexi Cap Fund', 'Direct · Growth'],
  ['ICICI Prudential Regular Savings Fund - Monthly IDCW', 'ICICI Prudential Regular Savings Fund', 'Monthly IDCW'],
  ['UTI Unit Linked Insurance Plan - Direct Plan', 'UTI Unit Linked Insurance Plan', 'Direct'],
  [
    'TATA Ultra Short Term Fund Regular Plan - Monthly Reinvestment of Income Distribution cum capital withdrawal option',
    'TATA Ultra Short Term Fund',
    'Regular · Monthly IDCW reinvestment',
  ],
  [
    'Canara Robeco Savings Fund - Regular Plan - IDCW (Payout/Reinvestment)',
    'Canara Robeco Savings Fund',
    'Regular · IDCW',
  ],
  ['Tata Dividend Yield Fund', 'Tata Dividend Yield Fund', null],
  ['Growth', 'Growth', null],
  ['मेरा फंड', 'मेरा फंड', null],
])('%s is %s, tagged %s', (name, shortName, plan) => {
  expect(splitFundName(name)).toEqual({ shortName, plan });
});
