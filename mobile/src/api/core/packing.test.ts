import { addDays } from '@shared/dates';
import fc from 'fast-check';
import { pack, unpack } from './packing';

test('any answer comes back from the device as it was', () => {
  const leaf = fc.constantFrom('', ',', '1,2', '10.50', 'कदंब "फंड"', '0', 0, 1.5, true, null);
  const { answer } = fc.letrec((tie) => ({
    answer: fc.oneof(
      { maxDepth: 3 },
      leaf,
      fc.array(tie('answer'), { maxLength: 3 }),
      fc.array(fc.record({ a: fc.constantFrom('1', '2'), b: leaf, c: tie('answer') }), { maxLength: 4 }),
      fc.array(fc.dictionary(fc.constantFrom('a', 'b'), tie('answer')), { maxLength: 3 }),
    ),
  }));
  fc.assert(
    fc.property(answer, (value) => {
      expect(unpack(JSON.parse(JSON.stringify(pack(value))))).toEqual(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a chart’s points take well under half the room', () => {
  const series = Array.from({ length: 366 }, (_, day) => ({
    date: addDays('2025-01-01', day),
    valueInr: `${150_000 + day}.25`,
    netInvestedInr: `${100_000 + 5000 * Math.floor(day / 30)}.00`,
    nav: `84.${1000 + day}`,
  }));
  expect(JSON.stringify(pack({ series })).length).toBeLessThan(JSON.stringify({ series }).length / 2.5);
});
