import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, toDayNumber } from '@shared/dates';
import { buy, fund, historyOf, sell, valuePortfolio } from '../../valuation/testing/ledgers';
import { replayFigures, repriceFigures } from './figures';
import { priceScheme } from './prices';

const dayOf = (at: number): string => addDays('2026-01-01', at);
const rarely = (odd, usual) => fc.oneof({ weight: 1, arbitrary: odd }, { weight: 12, arbitrary: usual });

const price = fc.integer({ min: 90_000, max: 110_000 }).map((it) => it / 1000);
const factor = rarely(fc.constantFrom(0.1, 0.4, 3, 10), fc.constant(1));
const anyPrice = fc.tuple(price, factor).map(([it, times]) => (it * times).toFixed(4));
const day = fc.integer({ min: 0, max: 70 });

const navs = fc
  .array(fc.tuple(rarely(fc.integer({ min: 8, max: 14 }), fc.integer({ min: 1, max: 5 })), anyPrice), {
    minLength: 8,
    maxLength: 20,
  })
  .map((steps) => {
    let at = 8;
    return Object.fromEntries(steps.map(([gap, nav]) => [dayOf((at += gap)), nav]));
  });

const change = (at, newUnits) => {
  const leg = { origin: 'transfer', cause: 'face_value', linkId: `change-${at}` };
  return [sell(dayOf(at), 10, 100, leg), buy(dayOf(at), newUnits, 1000 / newUnits, leg)];
};
const event = rarely(
  fc.tuple(day, fc.constantFrom(1, 8, 100)).map(([at, units]) => change(at, units)),
  fc.tuple(day, anyPrice, fc.boolean()).map(([at, nav, isSale]) => [(isSale ? sell : buy)(dayOf(at), 3.333, nav)]),
);

const upload = fc.record({
  added: fc.array(fc.tuple(fc.integer({ min: 0, max: 85 }), anyPrice), { maxLength: 3 }),
  undone: fc.nat(2),
  daysLater: fc.nat(3),
});

test('a kept fund that takes new NAVs has the value and the doubts of a replay', () => {
  let repriced = 0;
  fc.assert(
    fc.property(
      navs,
      fc.array(event, { maxLength: 3 }),
      fc.array(upload, { maxLength: 5 }),
      (points, events, uploads) => {
        const held = fund([buy(dayOf(0), 100.123, 100), ...events.flat()], points, { schemeCode: '900001' });
        let today = dayOf(70);
        let kept = replayFigures([held], [], today);
        for (const { added, undone, daysLater } of uploads) {
          const standing = Object.entries(points).sort();
          points = Object.fromEntries([
            ...standing.slice(0, Math.max(standing.length - undone, 0)),
            ...added.map(([at, nav]) => [dayOf(at), nav]),
          ]);
          today = addDays(today, daysLater);
          const now = { ...held, navs: historyOf(points) };
          const replayed = replayFigures([now], [], today);
          const quick = repriceFigures(kept, new Map([['900001', priceScheme(now, toDayNumber(today))]]));
          if (quick && quick.valueInr !== kept.valueInr) repriced++;
          kept = quick ?? replayed;
          expect([kept.valueInr, kept.doubtedFunds]).toEqual([
            valuePortfolio([now], { today }).currentValueInr,
            replayed.doubtedFunds,
          ]);
        }
      },
    ),
    { seed: 19, numRuns: 3000 },
  );
  expect(repriced).toBeGreaterThan(200);
});
