import { expect, test } from 'vitest';
import { createSchemeSuggester } from './suggestions';

const NAMES = ['Kadamba', 'Palash'].flatMap((house) =>
  ['Flexi Cap', 'Healthcare Opportunities', 'Liquid'].flatMap((fund) =>
    ['Direct', 'Regular'].flatMap((plan) =>
      ['Growth', 'IDCW'].map((option) => `${house} ${fund} Fund - ${plan} Plan - ${option}`),
    ),
  ),
);
const SCHEMES = NAMES.map((name) => ({ code: name, name }));
const suggest = createSchemeSuggester(SCHEMES, new Set());

test.each([
  ['PALASH FLEXICAP Growth Direct Plan', 'Palash Flexi Cap Fund - Direct Plan - Growth'],
  ['Kadamba Liquid - Reg - Div', 'Kadamba Liquid Fund - Regular Plan - IDCW'],
  ['Kadamba Healthcare Oppor (G)', 'Kadamba Healthcare Opportunities Fund - Regular Plan - Growth'],
])('%s suggests its scheme first, and no other fund house', (name, scheme) => {
  expect(suggest(name)[0]).toBe(scheme);
  expect(new Set(suggest(name).map((it) => it.split(' ')[0])).size).toBe(1);
});

test('a name like no other suggests nothing', () => expect(suggest('Banyan Gold Savings - Growth')).toEqual([]));

test('a scheme that the client holds wins where the name does not say', () => {
  const held = 'Kadamba Liquid Fund - Direct Plan - IDCW';
  expect(createSchemeSuggester(SCHEMES, new Set([held]))('Kadamba Liquid Fu')[0]).toBe(held);
});
