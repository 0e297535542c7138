import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { StatementImporter, listSchemes, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const firm = await server.newFirm();
await listSchemes(firm.admin);

const FILE = statementOf('2025-01-06 A Purchase,100,50,5000', '2025-01-06 C IDCW Reinvest,5,10,50');
const importsOf = async ({ advisor, client }) =>
  (await ok(advisor.get(`/statements/imports?clientId=${client.id}`))).items;

test('a preview stores nothing, and a commit is listed and undone as a whole', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  await desk.preview(FILE);
  expect([await desk.ledger(), await importsOf(desk)]).toEqual([[], []]);

  const { importId } = await desk.commit(FILE);
  expect(await importsOf(desk)).toMatchObject([{ id: importId, fileName: 'statement.csv', added: 2, funds: 2 }]);
  await ok(desk.undo(importId));
  expect([(await ok(desk.client.get('/holdings'))).items, await importsOf(desk)]).toEqual([[], []]);
  expect((await desk.undo(importId)).status).toBe(404);
});

test('undoing keeps what staff added since, and is refused where a later sale needs the units', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  const { importId } = await desk.commit(FILE);
  const [{ id }] = (await ok(desk.client.get('/holdings'))).items;
  const add = (entry) => ok(firm.advisor.post(`/holdings/${id}/transactions`, { transactions: [entry] }));

  await add(row('2025-03-06', 'sell', 10, 50));
  const refusal = await desk.undo(importId);
  expect([refusal.status, refusal.body.message]).toEqual([422, expect.stringContaining('2025-03-06')]);

  await add(row('2025-02-06', 'buy', 10, 50));
  await ok(desk.undo(importId));
  expect(await desk.ledger()).toEqual(['2025-02-06 buy cash 10.000 500.00', '2025-03-06 sell cash 10.000 500.00']);
});

test("only the client's own advisor imports, lists and undoes", async () => {
  const [desk, neighbour] = [await StatementImporter.forNewClient(firm), await server.newFirm()];
  const { importId, funds } = await desk.commit(FILE);
  const outsider = new StatementImporter(neighbour.advisor, desk.client);
  expect((await outsider.send(FILE, false)).status).toBe(404);
  expect((await outsider.undo(importId)).status).toBe(404);
  expect((await neighbour.advisor.get(`/statements/imports?clientId=${desk.client.id}`)).status).toBe(404);
  expect(
    (await desk.send(FILE, true, { funds: { [funds[0].key]: { holdingId: await addFund(neighbour) } } })).status,
  ).toBe(404);
  for (const other of [firm.admin, desk.client])
    expect((await new StatementImporter(other, desk.client).send(FILE, false)).status).toBe(403);
});

test('no PAN is kept, from the rows or from the name of the file', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  const file = statementOf('2025-01-06 A SIP,1,10,10,ABCDE1234F').replace('Amount', 'Amount,PAN');
  await ok(desk.send(file, true, undefined, 'CAS_ABCDE1234F_2025.csv'));

  const { rows: tables } = await server.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of tables) {
    const query = sql`select from ${sql.identifier(tablename)} as stored where stored::text ilike '%ABCDE1234F%'`;
    expect((await server.db.execute(query)).rows).toEqual([]);
  }
});

test('any history gives the same ledger whether it comes whole or in overlapping files, and undoes to nothing', async () => {
  const month = fc.record({
    units: fc.integer({ min: 1, max: 3 }),
    event: fc.constantFrom('sip', 'twice', 'bounce', 'payout'),
  });
  const history = fc.array(month, { minLength: 2, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(history, fc.nat(), fc.nat(), async (months, cutAt, overlap) => {
      const days = months.flatMap(({ units, event }, at) => {
        const [date, later] = [addDays('2025-01-06', 30 * at), addDays('2025-01-09', 30 * at)];
        const sip = [
          `${date} A SIP,${units},999.95,${(units * 999.95).toFixed(2)}`,
          `${date} A Stamp Duty,,,${(units * 0.05).toFixed(2)}`,
        ];
        if (event === 'payout') return [[`${date} A IDCW Paid,,,${units}`], [`${later} A IDCW Paid,,,-${units}`]];
        return event === 'bounce'
          ? [sip, [`${later} A Reversal,-${units},,`]]
          : [event === 'twice' ? [...sip, ...sip] : sip];
      });
      const cut = 1 + (cutAt % (days.length - 1));
      const [whole, parts] = [await StatementImporter.forNewClient(firm), await StatementImporter.forNewClient(firm)];
      await whole.commit(statementOf(...days.flat()));
      const first = await parts.commit(statementOf(...days.slice(0, cut).flat()));
      const second = await parts.commit(statementOf(...days.slice(overlap % (cut + 1)).flat()));
      expect((await parts.ledger()).sort()).toEqual((await whole.ledger()).sort());

      for (const { importId } of [second, first]) await ok(parts.undo(importId));
      expect(await parts.ledger()).toEqual([]);
    }),
    { seed: 4, numRuns: 12 },
  );
});
