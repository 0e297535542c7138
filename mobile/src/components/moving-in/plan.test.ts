import { planMove } from './plan';

const person = (name, email, fields = {}) => ({
  key: name,
  name,
  email,
  phone: null,
  advisorId: null,
  folioIds: [name],
  problem: null,
  doubt: null,
  ...fields,
});
const NOTHING_CHOSEN = { ticks: {}, heads: {} };
const accountsOf = (people, choices = {}) =>
  planMove(people, { ...NOTHING_CHOSEN, ...choices }).accounts.map(({ client }) =>
    [client, ...client.family].map(({ name }) => name).join(' + '),
  );

const RAOS = ['Ravi Rao HUF', 'Asha Rao', 'Kiran Rao (Minor)'].map((name) => person(name, 'rao@example.com'));

test('people who share an email get no account until they are joined, or only one is ticked', () => {
  expect(accountsOf([...RAOS, person('Jai Sen', 'jai@example.com')])).toEqual(['Jai Sen']);
  expect(accountsOf(RAOS, { heads: { 'rao@example.com': 'Asha Rao' } })).toEqual([
    'Asha Rao + Ravi Rao HUF + Kiran Rao (Minor)',
  ]);
  expect(accountsOf(RAOS, { ticks: { 'Ravi Rao HUF': false, 'Kiran Rao (Minor)': false } })).toEqual(['Asha Rao']);
});

test('strangers on one address are no likely family', () => {
  const strangers = ['Jai Sen', 'Mira Das'].map((name) => person(name, 'desk@example.com'));
  const { shared } = planMove([...RAOS, ...strangers], NOTHING_CHOSEN);
  expect(shared.map(({ isLikelyFamily }) => isLikelyFamily)).toEqual([true, false]);
});

test('someone with a problem or no email is left out, and so is one in doubt until ticked', () => {
  const people = [
    person('A', null),
    person('B', 'b@example.com', { problem: 'Taken' }),
    person('C', 'c@example.com', { doubt: 'Known' }),
  ];
  expect(accountsOf(people)).toEqual([]);
  expect(accountsOf(people, { ticks: { A: true, B: true, C: true } })).toEqual(['C']);
});
