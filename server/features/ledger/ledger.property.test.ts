import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const firm = await server.newFirm();
const { advisor } = firm;

interface Move {
  id?: string;
  day: number;
  units: number;
}

const closesShort = (moves: Move[]) =>
  moves.some(({ day }) => moves.reduce((held, move) => held + (move.day <= day ? move.units : 0), 0) < 0);

const entryOf = ({ day, units }: Move) => ({
  event: units > 0 ? 'purchase' : 'redemption',
  date: addDays('2025-01-01', day),
  units: Math.abs(units),
  nav: 10,
  amountInr: Math.abs(units) * 10,
});

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'edit', 'delete'),
  target: fc.nat(),
  day: fc.nat(5),
  units: fc.integer({ min: -6, max: 9 }).filter((units) => units !== 0),
});

test('any add, edit or delete is stored exactly when no day would close short', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 12 }), async (steps) => {
    const fund = await addFund(firm);
    let stored: Move[] = [];
    for (const { action, target, ...move } of steps) {
      const old = action === 'add' ? undefined : stored[target % stored.length];
      const isDelete = old && action === 'delete';
      const { status, body } = await (!old
        ? advisor.post(`/holdings/${fund}/entries`, { ...entryOf(move), confirmDuplicate: true })
        : advisor.send(isDelete ? 'DELETE' : 'PATCH', `/transactions/${old.id}`, isDelete ? undefined : entryOf(move)));
      const wanted = [...stored.filter((it) => it !== old), ...(isDelete ? [] : [{ ...move, id: body.id }])];
      expect(status).toBe(closesShort(wanted) ? 422 : old ? 200 : 201);
      if (status < 300) stored = wanted;
    }
    const held = stored.reduce((total, { units }) => total + units, 0);
    expect((await ok(advisor.get(`/holdings/${fund}`))).fund.units).toBe(held.toFixed(3));
  });
  await fc.assert(property, { seed: 7, numRuns: 10 });
});
