import { expect, test } from 'vitest';
import { rankSchemes } from './suggestions';

const NAMES = ['Kadamba', 'Palash'].flatMap((house) =>
  ['Flexi Cap', 'Healthcare Opportunities', 'Liquid'].flatMap((fund) =>
    ['Direct', 'Regular'].flatMap((plan) =>
      ['Growth', 'IDCW'].map((option) => `${house} ${fund} Fund - ${plan} Plan - ${option}`),
    ),
  ),
);
const SCHEMES = NAMES.map((name) => ({ code: name, name }));
const suggest = (name, pricedAlike = [], held = []) => rankSchemes(SCHEMES, new Set(held), [{ name, pricedAlike }])[0];

test.each([
  ['PALASH FLEXICAP Growth Direct Plan', 'Palash Flexi Cap Fund - Direct Plan - Growth'],
  ['Palash Hlthcr Dir-G', 'Palash Healthcare Opportunities Fund - Direct Plan - Growth'],
  ['Kadamba Liquid - Reg - Div', 'Kadamba Liquid Fund - Regular Plan - IDCW'],
  ['Kadamba Healthcare Oppor (G)', 'Kadamba Healthcare Opportunities Fund - Regular Plan - Growth'],
])('%s suggests its scheme first, and no other fund house', (name, scheme) => {
  expect(suggest(name)[0]).toBe(scheme);
  expect(new Set(suggest(name).map((it) => it.split(' ')[0])).size).toBe(1);
});

test('a name like no other suggests nothing', () => expect(suggest('Banyan Gold Savings - Growth')).toEqual([]));

test('a scheme that the client holds wins where the name does not say', () => {
  const held = 'Kadamba Liquid Fund - Direct Plan - IDCW';
  expect(suggest('Kadamba Liquid Fu', [], [held])[0]).toBe(held);
});

test("prices come before names, but one price alone does not bring in another house's scheme", () => {
  const [ours, theirs] = ['Kadamba', 'Palash'].map((house) => `${house} Liquid Fund - Direct Plan - IDCW`);
  expect(suggest('Kadamba Flexi Cap - Growth', [[theirs, ours]])[0]).toBe(ours);
  expect(suggest('Kadamba Flexi Cap - Growth', [[theirs]])).not.toContain(theirs);
  expect(suggest('Kadamba Flexi Cap - Growth', [[theirs, ours], [theirs]])[0]).toBe(theirs);
});
