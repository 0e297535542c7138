import { describe, expect, test } from 'vitest';
import { addDays, addMonths, toDayNumber, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { listSchemes, StatementImporter, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';
import { findRhythms } from './rhythms';

describe('a rhythm', () => {
  const paid = (rupees, days, origin = 'sip') =>
    days.split(' ').map((day) => {
      const date = `2025-${day}`;
      return { date, day: toDayNumber(date), kind: 'buy', origin, amount: BigInt(Math.round(rupees * 100)) };
    });

  test.each([
    ['is on its earliest day', paid(5000, '08-05 09-08 10-07'), ['5000 monthly 2025-11-05']],
    ['may slip into the next month', paid(5000, '07-30 09-01 09-30'), ['5000 monthly 2025-10-30']],
    ['has its duty put back', paid(49_997.5, '08-05 09-05 10-05'), ['50000 monthly 2025-11-05']],
    ['may be quarterly', paid(9000, '02-10 05-12 08-11'), ['9000 quarterly 2025-11-10']],
    [
      'may have a twin',
      paid(1000, '08-05 08-20 09-05 09-20 10-05 10-20'),
      ['1000 monthly 2025-11-20', '1000 monthly 2025-11-05'],
    ],
    ['is not two instalments', paid(5000, '09-05 10-05'), []],
    ['is not three plain purchases', paid(5000, '08-05 09-05 10-05', 'cash'), []],
    ['is not a weekly SIP', paid(500, '08-04 08-11 08-18 08-25 09-01 09-08 09-15 09-22 09-29 10-06 10-13 10-20'), []],
    ['is not one that ended', paid(5000, '06-05 07-05 08-05'), []],
    ['is not every third of a monthly SIP', paid(5000, '04-05 05-05 06-05 07-05 08-05 10-05'), []],
    ['is not an amount that was stepped up', [...paid(5000, '07-15 08-15 09-15'), ...paid(5500, '10-15')], []],
  ])('%s', (_, purchases, expected) => {
    const found = findRhythms(purchases, '2025-10-25');
    expect(found.map((it) => `${Number(it.amount) / 100} ${it.frequency} ${it.nextDate}`)).toEqual(expected);
  });
});

const firm = await (await startTestServer()).newFirm();
await listSchemes(firm.advisor);

const monthsAgo = (months) => addMonths(addDays(today(), -3), -months);
const instalments = (fund, ...months) => months.map((ago) => `${monthsAgo(ago)} ${fund} SIP,100,50,5000`);
const suggestionsFor = ({ client }) => ok(firm.advisor.get(`/sips/suggestions?clientId=${client.id}`));

test('imported instalments are offered as a SIP, which is added once and leaves nothing due', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  await desk.commit(statementOf(...instalments('A', 2, 1, 0), ...instalments('B', 7, 6, 5)));
  const { offered } = await suggestionsFor(desk);
  expect(offered).toMatchObject([{ amountInr: '5000.00', frequency: 'monthly', lastPaidOn: monthsAgo(0) }]);
  expect((await ok(firm.advisor.get('/sips/suggestions'))).offered).toEqual(offered);

  const accept = () => ok(firm.advisor.post('/sips/suggestions', { holdingIds: [offered[0].holdingId] }));
  expect((await Promise.all([accept(), accept()])).map(({ added }) => added).sort()).toEqual([0, 1]);
  const { items } = await ok(firm.advisor.get(`/sips?clientId=${desk.client.id}`));
  expect(items).toMatchObject([{ status: 'active', instalments: 3, due: [], nextDate: offered[0].nextDate }]);
  expect(await suggestionsFor(desk)).toEqual({ offered: [], lapsed: [] });
});

test('a SIP has lapsed only once later records show it, and ending it clears what was due', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  await desk.commit(statementOf(...instalments('A', 5, 4)));
  const [{ id: holdingId }] = (await ok(desk.client.get('/holdings'))).items;
  const terms = { holdingId, amountInr: '5000', frequency: 'monthly', nextDate: monthsAgo(5) };
  const { id } = await ok(firm.advisor.post('/sips', terms));
  expect((await suggestionsFor(desk)).lapsed).toEqual([]);

  await desk.commit(statementOf(`${monthsAgo(0)} B Purchase,10,50,500`));
  expect((await suggestionsFor(desk)).lapsed).toMatchObject([
    { id, lastPaidOn: monthsAgo(4), recordsTo: monthsAgo(0) },
  ]);

  await ok(firm.advisor.post(`/sips/${id}/end`));
  expect(await ok(firm.advisor.get(`/sips/${id}`))).toMatchObject({ status: 'stopped', instalments: 2, due: [] });
  expect((await suggestionsFor(desk)).lapsed).toEqual([]);
});
