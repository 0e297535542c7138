import { addDays } from '@shared/dates';
import fc from 'fast-check';
import { bridgeSpans } from './bridge';
import { dateTicks, LABEL_CHARACTER_WIDTH } from '@shared/charts/date-axis';
import { HEADROOM, layOutChart, nearestIndex, snapIndex } from './layout';
import { placeMarks } from './marks';
import { outline } from './outline';
import { trendPoints } from './trend';
import { valueTicks } from '@shared/charts/value-axis';

const SEEDED = { seed: 7, numRuns: 200 };
const SHAPE = { width: 326, height: 224, unit: 'rupees', motion: 'flows' } as const;
const labels = (ticks: { label: string }[]) => ticks.map((tick) => tick.label);
const days = (...pairs: [number, number | null][]) =>
  pairs.map(([line, base], index) => ({ date: addDays('1970-01-01', index * 10), line, base }));

describe('the value axis', () => {
  it.each([
    ['lakhs', 28_20_000, 44_00_000, ['₹25L', '₹30L', '₹35L', '₹40L', '₹45L']],
    ['lakhs into crores', 60_00_000, 1_19_00_000, ['₹60L', '₹80L', '₹1Cr', '₹1.2Cr']],
    ['a flat line', 5000, 5000, ['₹4,960', '₹4,980', '₹5,000', '₹5,020', '₹5,040']],
    ['nothing', 0, 0, ['₹0', '₹1', '₹2']],
    ['more taken out than put in', -40_000, 1_20_000, ['−₹50,000', '₹0', '₹50,000', '₹1L', '₹1.5L']],
  ])('has round labels for %s', (_, low, high, expected) => {
    expect(labels(valueTicks(low, high, 5, 'rupees'))).toEqual(expected);
  });

  it('shows paise for a NAV that moves little', () => {
    expect(labels(valueTicks(10.02, 10.31, 5, 'price'))).toEqual(['₹10.00', '₹10.10', '₹10.20', '₹10.30', '₹10.40']);
  });

  it('always encloses the values, with no two labels alike', () => {
    const amount = fc.integer({ min: -1e9, max: 2e9 });
    fc.assert(
      fc.property(amount, fc.nat(9), fc.nat(999), (low, digits, lead) => {
        const high = low + (lead * 10 ** digits) / 1000;
        const ticks = valueTicks(low, high, 3, 'rupees');
        expect(ticks[0]?.value).toBeLessThanOrEqual(low);
        expect(ticks.at(-1)?.value).toBeGreaterThanOrEqual(high);
        expect(new Set(labels(ticks)).size).toBe(ticks.length);
      }),
      SEEDED,
    );
  });
});

describe('the date axis', () => {
  it.each([
    ['a day', '2027-01-05', ['5 Jan 2027']],
    ['a month', '2026-12-05', ['5 Dec', '12 Dec', '19 Dec', '26 Dec', '5 Jan']],
    ['a year', '2026-01-05', ['Jan ’26', 'Apr', 'Jul', 'Oct', 'Jan ’27']],
    ['fifteen years', '2012-01-05', ['Jan ’12', '2016', '2018', '2020', '2022', 'Jan ’27']],
  ])('labels %s', (_, first, expected) => {
    expect(labels(dateTicks(first, '2027-01-05', 286))).toEqual(expected);
  });

  it('never lets two labels touch', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9000 }), fc.integer({ min: 150, max: 900 }), (span, width) => {
        const edges = dateTicks(addDays('2027-01-05', -span), '2027-01-05', width).flatMap(({ x, label, anchor }) => {
          const size = label.length * LABEL_CHARACTER_WIDTH;
          const left = x - size * { start: 0, middle: 0.5, end: 1 }[anchor];
          return [left, left + size];
        });
        expect(edges).toEqual([...edges].sort((a, b) => a - b));
      }),
      SEEDED,
    );
  });
});

describe('the outline', () => {
  it('lifts both lines together on a deposit, so that it never looks like gain', () => {
    expect(outline(days([100, 100], [610, 600]), 'flows')).toEqual([
      { day: 0, line: 100, base: 100 },
      { day: 10, line: 110, base: 100 },
      { day: 10, line: 610, base: 600 },
    ]);
  });

  it('has a corner where a gain turns into a loss', () => {
    expect(outline(days([130, 100], [90, 100]), 'flows')[1]).toEqual({ day: 7.5, line: 100, base: 100 });
  });

  it('carries the average cost up to the day of a full exit', () => {
    expect(outline(days([12, 10], [14, null]), 'steps').slice(1)).toEqual([
      { day: 10, line: 14, base: 10 },
      { day: 10, line: 14, base: null },
    ]);
  });
});

describe('the layout', () => {
  it.each([
    ['one point', days([5000, 5000])],
    ['a flat line', days([5000, 5000], [5000, 5000])],
    ['a loss', days([5000, 5000], [3100, 5000])],
    ['negative net invested', days([5000, 5000], [0, -2500])],
  ])('keeps %s inside the plot', (_, points) => {
    const { vertices, scale, plotWidth, plotBottom } = layOutChart(points, SHAPE);
    for (const { day, line, base } of vertices) {
      expect(scale.x(day) >= 0 && scale.x(day) <= plotWidth).toBe(true);
      for (const y of [scale.y(line), scale.y(base ?? line)]) expect(y >= HEADROOM && y <= plotBottom).toBe(true);
    }
  });

  it('goes below zero only for a difference', () => {
    const lowest = (shape) => layOutChart(days([5000, 5000], [0, -2500]), shape).valueTicks[0].value;
    expect(lowest(SHAPE)).toBe(0);
    expect(lowest({ ...SHAPE, isSigned: true })).toBeLessThanOrEqual(-2500);
  });

  it('finds the nearest day, also beyond either end', () => {
    expect([-5, 4, 6, 24, 99].map((x) => nearestIndex([0, 10, 40], x))).toEqual([0, 0, 1, 1, 2]);
  });

  it('prefers a marked day that is within reach', () => {
    const xs = [0, 1, 2, 3, 4, 20];
    expect([snapIndex(xs, [1], 4, 3), snapIndex(xs, [1], 19, 3), snapIndex(xs, [], 4, 3)]).toEqual([1, 5, 4]);
  });
});

it('draws a single value as a level trend across the middle', () => {
  expect(trendPoints([7], 60, 20, 0)).toEqual([
    { x: 0, y: 10 },
    { x: 60, y: 10 },
  ]);
});

it('gives a mark a disc only where it has room, and leaves out dots that would merge', () => {
  const scale = { x: (day: number) => day, y: (value: number) => value };
  const buys = [0, 2, 10, 60].map((day) => ({
    date: addDays('1970-01-01', day),
    line: 9,
    base: 5,
    kind: 'buy' as const,
  }));
  expect(placeMarks(buys, { scale }).map(({ x, isLarge }) => [x, isLarge])).toEqual([
    [0, false],
    [10, false],
    [60, true],
  ]);
});

it('keeps a waterfall on its track when more was taken out than put in', () => {
  const spans = bridgeSpans({ openingInr: '0', moneyInInr: '75', moneyOutInr: '100', gainInr: '25', closingInr: '0' });
  expect(spans.moneyInInr).toEqual({ from: 0.25, size: 0.75 });
  expect(spans.moneyOutInr).toEqual({ from: 0, size: 1 });
  expect(spans.gainInr).toEqual({ from: 0, size: 0.25 });
});
