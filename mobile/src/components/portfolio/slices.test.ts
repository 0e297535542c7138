import { colorSlices } from './slices';

const slicesOf = (count) =>
  Array.from({ length: count }, (_, at) => ({
    label: `${at}`,
    valueInr: '10.00',
    sharePct: '5.00',
    fundIds: [`${at}`],
  }));

it.each([0, 1, 8, 9, 20])('gives each of %i slices its own colour, and loses no fund', (count) => {
  const slices = colorSlices(slicesOf(count), 'category');
  expect(new Set(slices.map(({ color }) => color).filter(Boolean)).size).toBe(slices.length);
  expect(slices.flatMap(({ fundIds }) => fundIds)).toHaveLength(count);
});

it('adds up the slices that it merges', () => {
  expect(colorSlices(slicesOf(20), 'fundHouse').at(-1)).toMatchObject({
    label: '13 other fund houses',
    valueInr: '130.00',
    sharePct: '65.00',
  });
});
