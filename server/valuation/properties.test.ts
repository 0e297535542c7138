import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_SERIES_POINTS, NAMED_RANGES } from '@shared/contracts/portfolio';
import { amountOf, fromPaise, fromPrice, fromUnits, sum, toPaise } from '@shared/decimal';
import { compareWithBenchmark, fundPerformance, selectLinkedFunds, listRealizedGains, replayFunds } from '.';
import { ALL_EVENTS, CASH_EVENTS, fundsOf, histories, INSIDE_EVENTS } from './testing/histories';
import { asked, buy, fund, historyOf, valueFund, valuePortfolio } from './testing/ledgers';
import { dailyCloses, nextDay, presentValue } from './testing/reference';

const SEEDED = { seed: 20260331, numRuns: 60 };

function forAnyQuery(arbitrary, check) {
  const property = fc.property(
    arbitrary,
    fc.constantFrom(...NAMED_RANGES),
    fc.nat(1100),
    (history: any, range, days) => {
      check(history, { range, asOf: nextDay(history.rows[0].date, days) });
    },
  );
  fc.assert(property, SEEDED);
}

test('the figures are those of a slow day-by-day calculation', () => {
  forAnyQuery(histories(ALL_EVENTS), (history, query) => {
    const answer = valuePortfolio(fundsOf(history), query);
    const { closes, flows } = dailyCloses(history, query.asOf);
    const last = closes.at(-1)!;
    expect(answer).toMatchObject({
      currentValueInr: last.value.toFixed(2),
      costInr: last.cost.toFixed(2),
      realizedGainInr: last.realized.toFixed(2),
      dividendsInr: last.dividends.toFixed(2),
      totalGainInr: last.gain.toFixed(2),
      totalInvestedInr: last.invested.toFixed(2),
    });

    const growth = closes.filter(({ date }) => date > answer.start!).reduce((all, day) => all * +day.growth, 1);
    expect(Math.abs(Number(answer.twrPct) - (growth - 1) * 100)).toBeLessThan(0.00501);
    if (answer.start! > closes[0].date) {
      const opening = closes.find(({ date }) => date === answer.start)!;
      expect(answer.rangeGainInr).toBe(last.earned.minus(opening.earned).toFixed(2));
    }
    if (answer.xirrPct !== null && Number(answer.xirrPct) > -99) {
      const worthAt = (shift) => presentValue([...flows, [query.asOf, last.value]], (+answer.xirrPct! + shift) / 100);
      expect(worthAt(-0.0051) * worthAt(0.0051)).toBeLessThanOrEqual(0);
    }
  });
});

test('a fund is booked the same among only the funds around it as among all', () => {
  const booked = (funds, id) => replayFunds(funds).find((fundHistory) => fundHistory.fund.id === id)!.bookedRows;
  forAnyQuery(histories(ALL_EVENTS), (history) => {
    const funds = fundsOf(history);
    for (const { id } of funds) expect(booked(selectLinkedFunds(funds, id), id)).toEqual(booked(funds, id));
  });
});

test('a series has true closing figures, in order, with its first, last, highest and lowest days', () => {
  forAnyQuery(histories(ALL_EVENTS), (history, query) => {
    const { series, start } = valuePortfolio(fundsOf(history), query);
    const closes = dailyCloses(history, query.asOf).closes.filter(({ date }) => date >= start!);
    const shown = new Set(series.map(({ date }) => date));
    expect(series).toEqual(
      closes
        .filter(({ date }) => shown.has(date))
        .map(({ date, value, gain }) => ({
          date,
          valueInr: value.toFixed(2),
          netInvestedInr: value.minus(gain).toFixed(2),
          gainInr: gain.toFixed(2),
        })),
    );
    expect(series.length).toBeLessThanOrEqual(MAX_SERIES_POINTS);
    expect([series[0].date, series.at(-1)!.date]).toEqual([start, query.asOf]);
    for (const extreme of [Math.max, Math.min]) {
      expect(extreme(...series.map(({ valueInr }) => +valueInr))).toBe(extreme(...closes.map(({ value }) => +value)));
    }
  });
});

test('the bridge adds up, for the portfolio and for each fund, and the funds add up to the portfolio', () => {
  forAnyQuery(histories(ALL_EVENTS), (history, query) => {
    const portfolio = valuePortfolio(fundsOf(history), query);
    const funds = replayFunds(fundsOf(history)).map((fundHistory) => fundPerformance(fundHistory, asked(query)));
    for (const { bridge, rangeGainInr, currentValueInr } of [portfolio, ...funds]) {
      const parts = [bridge.openingInr, bridge.moneyInInr, bridge.gainInr].map(toPaise);
      expect(fromPaise(sum(parts) - toPaise(bridge.moneyOutInr))).toBe(currentValueInr);
      expect(bridge).toMatchObject({ gainInr: rangeGainInr, closingInr: currentValueInr });
    }
    for (const figure of ['currentValueInr', 'fifoCostInr', 'totalGainInr', 'rangeGainInr']) {
      expect(fromPaise(sum(portfolio.funds.map((one) => toPaise(one[figure]))))).toBe(portfolio[figure]);
    }
  });
});

test('total gain is the same under FIFO and average cost', () => {
  forAnyQuery(histories(INSIDE_EVENTS), (history, query) => {
    const { currentValueInr, fifoCostInr, totalGainInr, realizedGainInr } = valuePortfolio(fundsOf(history), query);
    const booked = listRealizedGains(replayFunds(fundsOf(history)), asked(query));
    const byFifo = sum([currentValueInr, booked.fifoGainInr, booked.dividendsInr].map(toPaise)) - toPaise(fifoCostInr);
    expect(fromPaise(byFifo)).toBe(totalGainInr);
    expect(booked.realizedGainInr).toBe(realizedGainInr);
    for (const { lots, fifoGainInr } of booked.years.flatMap(({ sales }) => sales)) {
      expect(fromPaise(sum(lots.map(({ gainInr }) => toPaise(gainInr))))).toBe(fifoGainInr);
    }
  });
});

test('a portfolio holding only the benchmark matches it, but for the rounding of each amount to the paisa', () => {
  const ofOneFund = histories(CASH_EVENTS, 7)
    .map(({ navs, rows }) => ({ navs: [navs[rows[0].fund]], rows: rows.filter((row) => row.fund === rows[0].fund) }))
    .map(({ navs, rows }) => ({ navs, rows: rows.map((row) => ({ ...row, fund: 0 })) }));
  let compared = 0;
  forAnyQuery(ofOneFund, (history, query) => {
    const scheme = { schemeCode: '1', name: 'Neem Index Fund' };
    const asOf = [query.asOf, Object.keys(history.navs[0]).at(-1)].sort()[0];
    const fundHistories = replayFunds(fundsOf(history));
    const result = compareWithBenchmark(
      fundHistories,
      scheme,
      { navs: historyOf(history.navs[0]) },
      asked({ ...query, asOf }),
    );
    expect(result.status).not.toBe('not_covered');
    if (result.status !== 'ready') return;
    compared++;
    expect(Number(result.benchmarkTwrPct)).toBeCloseTo(Number(result.twrPct), 1);
    const widest = Math.max(...result.series.map(({ differenceInr }) => Math.abs(Number(differenceInr))));
    expect(widest).toBeLessThanOrEqual(0.02 * (history.rows.length + 1));
  });
  expect(compared).toBeGreaterThan(SEEDED.numRuns / 2);
});

test('a charted value is exact at any size, and at exactly half a paisa', () => {
  const sizes = fc.oneof(fc.bigInt(1n, 10n ** 9n), fc.bigInt(1n, 10n ** 16n - 1n), fc.constant(5000n));
  const prices = fc.oneof(
    fc.bigInt(1n, 10n ** 15n - 1n),
    fc.bigInt(1n, 10n ** 6n).map((paise) => paise * 10n ** 6n),
  );
  const property = fc.property(sizes, prices, (units, price) => {
    const rows = [buy('2026-01-05', fromUnits(units), 0, { amountInr: '1' })];
    const { series } = valueFund(fund(rows, { '2026-01-05': fromPrice(price) }));
    expect(series[0].valueInr).toBe(fromPaise(amountOf(units, price)));
  });
  fc.assert(property, { ...SEEDED, numRuns: 1000 });
});
