/** Random but possible histories of a few funds. */
import fc from 'fast-check';
import { amountOf, fromPaise, fromUnits, toPrice } from '@shared/decimal';
import { buy, dividend, fund, merger, type Row, sell } from './ledgers';
import { type History, nextDay } from './reference';

const START = '2023-01-31';
const FUNDS = 3;

export const CASH_EVENTS = ['buy', 'sip', 'sell', 'exit'] as const;
export const INSIDE_EVENTS = [...CASH_EVENTS, 'dividend', 'reinvest', 'switch', 'merge'] as const;
export const ALL_EVENTS = [...INSIDE_EVENTS, 'gift in', 'gift out'] as const;

const navWalk = (longestGap: number) =>
  fc
    .array(fc.tuple(fc.integer({ min: 1, max: longestGap }), fc.integer({ min: -300, max: 320 })), {
      minLength: 150,
      maxLength: 150,
    })
    .map((moves) => {
      let [date, nav] = [START, 50];
      const navs: Record<string, string> = { [date]: '50' };
      for (const [gap, move] of moves) navs[(date = nextDay(date, gap))] = (nav *= 1 + move / 10_000).toFixed(4);
      return navs;
    });

export function histories(kinds: readonly (typeof ALL_EVENTS)[number][], longestGap = 12): fc.Arbitrary<History> {
  const event = fc.record({
    kind: fc.constantFrom(...kinds),
    fund: fc.nat(FUNDS - 1),
    gap: fc.oneof(fc.constant(0), fc.nat(60)),
    size: fc.bigInt(10_000n, 90_000_000n),
  });
  const walks = fc.array(navWalk(longestGap), { minLength: FUNDS, maxLength: FUNDS });

  return fc.tuple(walks, fc.array(event, { minLength: 1, maxLength: 30, size: 'max' })).map(([navs, events]) => {
    const rows: History['rows'] = [];
    const held = navs.map(() => 0n);
    let date = START;
    const navOf = (at: number) => Object.entries(navs[at]!).findLast(([day]) => day <= date)![1];
    const move = (at: number, units: bigint, more: Partial<Row> = {}) => {
      const size = units < 0n ? -units : units;
      const amountInr = fromPaise(amountOf(size, toPrice(navOf(at))) || 1n);
      held[at]! += units;
      rows.push({ ...(units < 0n ? sell : buy)(date, fromUnits(size), navOf(at), { amountInr, ...more }), fund: at });
      return rows.at(-1)!;
    };

    events.forEach(({ kind, fund: at, gap, size }, index) => {
      date = nextDay(date, gap);
      const part = -(size < held[at]! ? size : held[at]!);
      const other = (at + 1) % FUNDS;
      if (part === 0n || kind === 'buy' || kind === 'sip') move(at, size, { origin: kind === 'sip' ? 'sip' : 'cash' });
      else if (kind === 'sell' || kind === 'exit') move(at, kind === 'sell' ? part : -held[at]!);
      else if (kind === 'gift in' || kind === 'gift out') {
        move(at, kind === 'gift in' ? size : part, { origin: 'transfer', cause: 'gift' });
      } else if (kind === 'dividend') rows.push({ ...dividend(date, fromPaise(size / 1000n)), fund: at });
      else if (kind === 'reinvest') {
        const { amountInr } = move(at, size / 100n, { origin: 'reinvest' });
        rows.push({ ...dividend(date, amountInr, { origin: 'reinvest' }), fund: at });
      } else {
        const link = kind === 'merge' ? merger(`link-${index}`) : { origin: 'switch' as const };
        const { amountInr } = move(at, part, link);
        move(other, (-part * toPrice(navOf(at))) / toPrice(navOf(other)) + 1n, { ...link, amountInr });
      }
    });
    return { navs, rows };
  });
}

export const fundsOf = ({ navs, rows }: History) =>
  navs.map((points, index) =>
    fund(
      rows.filter((row) => row.fund === index),
      points,
      { id: `fund ${index}` },
    ),
  );
