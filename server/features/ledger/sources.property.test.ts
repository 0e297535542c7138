import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { move, newAction } from '../../testing/recommendations';
import { registrarsStatementOf, SCHEMES, StatementImporter, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const firm = await (await startTestServer()).newFirm();
const { advisor } = firm;

const NAV = 47.3119;
const EVENTS = ['purchase', 'instalment', 'twins', 'bounce', 'redemption', 'switch', 'reinvest', 'payout'];
const ONLY_IN_WHOLE = `2024-06-03 A Purchase,10,${NAV},473.12`;
const dayOf = (at: number): string => addDays('2025-01-06', 31 * at);
await uploadNavs(
  firm.admin,
  [0, 1, 2, 3, 4, 5, 6].flatMap((at) =>
    [SCHEMES.A, SCHEMES.C].map((it) => ({ ...it, date: dayOf(at), nav: String(NAV) })),
  ),
);

/** One event as a registrar prints it, as a platform rounds it, and as staff type it from the order. */
function describeEvent(event: string, date: string, rupees: number, daysOff: number) {
  const duty = rupees / 20_000;
  const net = rupees - duty;
  const exact = (fund, wording) => [
    `${date} ${fund} ${wording},${(net / NAV).toFixed(3)},${NAV},${net.toFixed(2)}`,
    `${date} ${fund} Stamp Duty,,,${duty.toFixed(2)}`,
  ];
  const rough = (fund, wording, amount = net) =>
    `${date} ${fund}: ${wording},${Number((amount / NAV).toFixed(3)).toFixed(2)},47.31,${Math.floor(amount)}`;
  const sold = (wording) => `${date} A ${wording},${(rupees / NAV).toFixed(3)},${NAV},${rupees}`;
  const order = { date: addDays(date, -daysOff), units: (rupees / NAV).toFixed(3), nav: NAV, amountInr: rupees };
  const bounced = `${addDays(date, 3)} A Reversal,-${(net / NAV).toFixed(3)},,`;
  const [registrar, platform, typed] = {
    purchase: [exact('A', 'Purchase'), [rough('A', 'buy')], 'purchase'],
    instalment: [exact('A', 'SIP'), [rough('A', 'buy')], 'sip'],
    twins: [[...exact('A', 'SIP'), ...exact('A', 'SIP')], [rough('A', 'buy'), rough('A', 'buy')], 'sip'],
    bounce: [[...exact('A', 'SIP'), bounced], [], 'sip'],
    redemption: [[sold('Redemption')], [rough('A', 'sell', rupees)], 'redemption'],
    switch: [
      [sold('Switch Out'), ...exact('C', 'Switch In')],
      [rough('A', 'Switch Out', rupees), rough('C', 'Switch In')],
      'switch_out',
    ],
    reinvest: [exact('A', 'IDCW Reinvest'), [rough('A', 'IDCW Reinvest')], 'dividend_reinvest'],
    payout: [[`${date} A IDCW Paid,,,${rupees}`], [`${date} A: IDCW Paid,,,${rupees}`], 'dividend_payout'],
  }[event];
  // A bounce is over on its own day as far as typing goes: days later, the same figures are a second attempt.
  return { event, registrar, platform, entry: { ...order, event: typed, ...(event === 'bounce' && { date }) } };
}

async function newDesk() {
  const desk = await StatementImporter.forNewClient(firm);
  const open = (scheme) => addFund(desk, { schemeCode: scheme.code, meta: { folio: '11/1' } });
  const [a, c] = [await open(SCHEMES.A), await open(SCHEMES.C)];
  await ok(
    advisor.post(`/holdings/${a}/entries`, { event: 'opening', date: '2024-01-01', units: 9000, amountInr: 300000 }),
  );
  async function snapshot() {
    const { items } = await ok(advisor.get(`/funds/${c}/transactions`));
    return { rows: (await desk.ledger()).sort(), linked: items.map(({ counterpart }) => counterpart?.id === a) };
  }
  return { desk, a, c, snapshot };
}

const history = fc.array(
  fc.record({ event: fc.constantFrom(...EVENTS), thousands: fc.integer({ min: 1, max: 20 }), daysOff: fc.nat(2) }),
  { minLength: 3, maxLength: 6 },
);
const step = fc.record({
  source: fc.constantFrom('form', 'form', 'batch', 'sip', 'action', 'platform', 'registrar', 'undo'),
  from: fc.nat(6),
  length: fc.integer({ min: 1, max: 4 }),
});

test(
  'one history through every source, in any order, with overlaps and undos, is one ledger',
  { timeout: 120_000 },
  async () => {
    const property = fc.asyncProperty(
      history,
      fc.array(step, { minLength: 6, maxLength: 10 }),
      fc.nat(),
      async (drawn, steps, wholeAt) => {
        const events = [
          ...drawn.map(({ event, thousands, daysOff }, at) =>
            describeEvent(event, dayOf(at), thousands * 1000, daysOff),
          ),
          describeEvent('purchase', today(), 7000, 0),
        ];
        const whole = registrarsStatementOf(ONLY_IN_WHOLE, ...events.flatMap(({ registrar }) => registrar));
        const reference = await newDesk();
        await reference.desk.commit(whole);

        const { desk, a, c, snapshot } = await newDesk();
        const typed = new Set();
        const imports: string[] = [];
        async function type(source: string, described): Promise<void> {
          const { event, entry } = described;
          const isPlain = ['purchase', 'instalment', 'redemption'].includes(event);
          if (source === 'action') {
            const action = await newAction(
              { ...firm, client: desk.client },
              { schemeCode: SCHEMES.A.code, amountInr: '7000' },
            );
            await ok(move(advisor, action, 'done', { transaction: { ...entry, kind: 'buy' } }));
          } else if (source === 'sip' && event === 'instalment') {
            const nextDate = described.registrar[0].slice(0, 10);
            const sip = await ok(
              advisor.post('/sips', { holdingId: a, amountInr: entry.amountInr, frequency: 'monthly', nextDate }),
            );
            expect([200, 409]).toContain(
              (await advisor.post(`/sips/${sip.id}/instalments`, { date: nextDate })).status,
            );
            await ok(advisor.delete(`/sips/${sip.id}`));
          } else if (source === 'batch' && isPlain && !typed.has(described)) {
            const date = described.registrar[0].slice(0, 10);
            const row = { ...entry, date, kind: event === 'redemption' ? 'sell' : 'buy' };
            await ok(advisor.post(`/holdings/${a}/transactions`, { transactions: [row] }));
          } else if (event !== 'bounce' || imports.length === 0) {
            const other = {
              otherHoldingId: c,
              otherUnits: entry.units,
              otherNav: NAV,
              otherAmountInr: entry.amountInr,
            };
            expect([201, 409]).toContain(
              (await advisor.post(`/holdings/${a}/entries`, { ...entry, ...(event === 'switch' && other) })).status,
            );
          }
          typed.add(described);
        }

        let hasAction = false;
        let wholeId = '';
        for (const [at, { source, from, length }] of steps.entries()) {
          if (at === wholeAt % steps.length) wholeId = (await desk.commit(whole)).importId;
          const part = events.slice(from % events.length, (from % events.length) + length);
          if (source === 'undo') {
            for (const id of imports.splice(from % (imports.length || 1), 1)) await ok(desk.undo(id));
          } else if (source === 'platform' || source === 'registrar') {
            const lines = part.flatMap((described) => described[source]);
            const toFile = source === 'platform' ? statementOf : registrarsStatementOf;
            const importId = lines.length > 0 && (await desk.commit(toFile(...lines))).importId;
            if (importId) imports.push(importId);
          } else if (source === 'action') {
            if (!hasAction) await type(source, events.at(-1));
            hasAction = true;
          } else
            for (const described of part) if (described.event !== 'bounce' || !wholeId) await type(source, described);
        }
        const expected = await reference.snapshot();
        expect(await snapshot()).toEqual(expected);

        for (const id of imports) await ok(desk.undo(id));
        expect(await snapshot()).toEqual(expected);
        await ok(desk.undo(wholeId));
        await desk.commit(whole);
        expect(await snapshot()).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 13, numRuns: 15, endOnFailure: true });
  },
);
