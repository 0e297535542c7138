import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, toDayNumber } from '@shared/dates';
import { sum, toPaise, toUnits } from '@shared/decimal';
import { estimateSale, listCapitalGains, listRealizedGains, replayFunds } from '.';
import { buy, fund, sell } from './testing/ledgers';

const SEEDED = { seed: 20180131, numRuns: 150 };
const TODAY = '2030-01-01';
const HOLDERS = ['me', 'me', 'spouse'];

const events = fc.array(
  fc.record({
    kind: fc.constantFrom('buy', 'buy', 'sell', 'sell', 'exit', 'bonus', 'transfer', 'face value'),
    at: fc.nat(2),
    gap: fc.integer({ min: 46, max: 150 }),
    share: fc.integer({ min: 5, max: 95 }),
    move: fc.integer({ min: -8, max: 12 }),
  }),
  { minLength: 5, maxLength: 30, size: 'max' },
);

/** Enters the events as rows, and follows the lots beside them in plain floats, sharing no code with the product. */
function actOut(story) {
  const funds = HOLDERS.map((_, at) => ({ rows: [], navs: {}, nav: 40 + 15 * at, lots: [], units: 0 }));
  const sold = [];
  const round = (figure, places = 3) => Number(figure.toFixed(places));
  const scale = (lot, by) => ({ ...lot, units: lot.units * by, cost: lot.cost * by, value2018: lot.value2018 * by });
  function take(from, units) {
    const taken = [];
    for (let left = units; left > 1e-6 && from.lots.length > 0; left -= taken.at(-1).units) {
      const part = Math.min(1, left / from.lots[0].units);
      taken.push(scale(from.lots[0], part));
      if (part > 1 - 1e-9) from.lots.shift();
      else from.lots[0] = scale(from.lots[0], 1 - part);
    }
    from.units = round(from.units - units);
    return taken;
  }
  function give(to, units, lots) {
    const before = lots.reduce((total, lot) => total + lot.units, 0);
    to.lots.push(...lots.map((lot) => ({ ...lot, units: (lot.units * units) / before })));
    to.lots.sort((a, b) => a.date.localeCompare(b.date));
    to.units = round(to.units + units);
  }

  let date = '2016-01-04';
  story.forEach(({ kind, at, gap, share, move }, index) => {
    const next = addDays(date, gap);
    for (const each of funds) {
      if (date <= '2018-01-31' && next > '2018-01-31') {
        each.navs['2018-01-31'] = each.nav;
        for (const lot of each.lots) lot.value2018 = lot.units * each.nav;
      }
      each.navs[next] = each.nav = round(each.nav * (1 + move / 100), 4);
    }
    date = next;
    const [one, other] = [funds[at], funds[(at + 1) % 3]];
    const part = kind === 'exit' ? one.units : round((one.units * share) / 100);
    const link = (cause) => ({ origin: 'transfer', cause, linkId: `link ${index}` });
    if (one.units < 10 || kind === 'buy' || kind === 'bonus') {
      const isBonus = kind === 'bonus' && one.units >= 10;
      const cost = isBonus ? 0 : round(share * 37.123 * one.nav, 2);
      const units = round(share * 37.123);
      one.rows.push(
        buy(date, units, isBonus ? 0 : one.nav, { amountInr: cost.toFixed(2), cause: isBonus ? 'bonus' : null }),
      );
      give(one, units, [{ date, units, cost, value2018: 0 }]);
    } else if (kind === 'transfer') {
      const cause = HOLDERS[at] === HOLDERS[(at + 1) % 3] ? 'merger' : 'gift';
      const units = round((part * one.nav) / other.nav);
      one.rows.push(sell(date, part, one.nav, link(cause)));
      other.rows.push(buy(date, units, other.nav, link(cause)));
      give(other, units, take(one, part));
    } else if (kind === 'face value') {
      const [before, factor] = [one.units, one.nav > 100 ? 0.1 : 10];
      one.rows.push(sell(date, before, one.nav, link('face_value')));
      one.navs[date] = one.nav = round(one.nav * factor, 4);
      one.rows.push(buy(date, round(before / factor), one.nav, link('face_value')));
      give(one, round(before / factor), take(one, before));
    } else {
      const amount = round(part * one.nav, 2);
      one.rows.push(sell(date, part, one.nav, { amountInr: amount.toFixed(2), withheldInr: `0.${share}0` }));
      for (const lot of take(one, part)) {
        const sale = ((amount + Number(`0.${share}`)) * lot.units) / part;
        const isLong = date > `${Number(lot.date.slice(0, 4)) + 1}${lot.date.slice(4)}`;
        const taxCost = isLong && date >= '2018-04-01' ? Math.max(lot.cost, Math.min(lot.value2018, sale)) : lot.cost;
        sold.push({ holderId: HOLDERS[at], term: isLong ? 'long' : 'short', gain: sale - taxCost, sale });
      }
    }
  });
  const histories = replayFunds(
    funds.map(({ rows, navs }, at) =>
      fund(rows, navs, { id: `fund ${at}`, schemeCode: `${at}`, taxClass: 'equity', holderId: HOLDERS[at] }),
    ),
  );
  return { histories, sold, lastDate: date };
}

function everyYearOf(histories, holderId) {
  const { financialYears } = listCapitalGains(histories, { holderId, today: TODAY });
  return financialYears.map((financialYear) => listCapitalGains(histories, { holderId, financialYear, today: TODAY }));
}

const total = (items, field) => sum(items.map((item) => toPaise(item[field])));

test('every holder’s lots add up to the FIFO gains, to the paisa', () => {
  const property = fc.property(events, (story) => {
    const { histories } = actOut(story);
    const years = ['me', 'spouse'].flatMap((holderId) => everyYearOf(histories, holderId));
    const [lots, sales] = [years.flatMap((year) => year.lots), years.flatMap((year) => year.sales)];
    const { fifoGainInr } = listRealizedGains(histories, { today: TODAY });
    expect(total(lots, 'saleInr') - total(lots, 'costInr') - total(sales, 'withheldInr')).toBe(toPaise(fifoGainInr));
    expect(sum(lots.map(({ units }) => toUnits(units)))).toBe(sum(sales.map(({ units }) => toUnits(units))));
    for (const year of years) {
      const gain = total(year.lots, 'saleInr') - total(year.lots, 'taxCostInr');
      expect([toPaise(year.totalGainInr), total(year.sales, 'gainInr')]).toEqual([gain, gain]);
      expect(toPaise(year.shortTermInr) + toPaise(year.longTermInr)).toBe(gain);
    }
  });
  fc.assert(property, SEEDED);
});

test('terms and the values of 31 January 2018 follow lots through mergers, gifts, bonuses and changes of face value', () => {
  let grandfathered = 0;
  const property = fc.property(events, (story) => {
    const { histories, sold } = actOut(story);
    for (const holderId of ['me', 'spouse']) {
      const years = everyYearOf(histories, holderId);
      grandfathered += years.flatMap(({ lots }) => lots).filter((lot) => lot.taxCostInr !== lot.costInr).length;
      for (const term of ['short', 'long']) {
        const expected = sold.filter((lot) => lot.holderId === holderId && lot.term === term);
        const gap = Number(total(years, `${term}TermInr`)) / 100 - expected.reduce((gain, lot) => gain + lot.gain, 0);
        // Each lot's units are rounded to four decimals, at NAVs of up to a thousand or so.
        expect(Math.abs(gap)).toBeLessThan(0.1 * (expected.length + 1));
      }
    }
  });
  fc.assert(property, SEEDED);
  expect(grandfathered).toBeGreaterThan(100);
});

test('an estimate is what recording the sale then gives', () => {
  const property = fc.property(events, fc.nat(2), (story, at) => {
    const { histories, lastDate } = actOut(story);
    const estimate = estimateSale(histories[at], histories, { day: toDayNumber(lastDate), size: 'all' });
    fc.pre(estimate.refusal === null);
    const { units, nav, amount } = estimate;
    const row = { ...fund([sell(lastDate, 1, 1)]).rows[0], id: 'sale', seq: 1000, units, nav, amount };
    const funds = histories.map(({ fund: each }, index) =>
      index === at ? { ...each, rows: [...each.rows, row] } : each,
    );
    const { lots } = listCapitalGains(replayFunds(funds), { holderId: HOLDERS[at], today: TODAY });
    const recorded = lots.filter(({ saleId }) => saleId === 'sale').map((lot) => [lot.term, toPaise(lot.gainInr)]);
    expect(recorded).toEqual(estimate.lots.map(({ term, gain }) => [term, gain]));
  });
  fc.assert(property, { ...SEEDED, numRuns: 50 });
});
