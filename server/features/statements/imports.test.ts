import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { StatementImporter, listSchemes, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';
import { prepareImport } from './service';
import { settleStatement } from './settle';
import { prepareUndo } from './undo';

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

test('a repeat of an undo under its key gets the first answer', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  const { importId } = await desk.commit(FILE);
  const undo = () =>
    firm.advisor.send('DELETE', `/statements/imports/${importId}`, undefined, { 'idempotency-key': 'a' });
  expect([(await undo()).status, (await undo()).status]).toEqual([200, 200]);
});

/** Plans an import, which the result stores later. */
async function planImportOf({ client }, content) {
  const upload = {
    clientId: client.id,
    advisorId: firm.advisor.id,
    fileName: 'late.csv',
    content: Buffer.from(content),
    settlements: { funds: {}, sharedFolios: 'import' },
  };
  const store = await prepareImport(server.db, upload, await settleStatement(server.db, upload));
  return () => server.db.transaction(store);
}

test('an import that another overtakes between its plan and its store finds that one’s rows', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  const store = await planImportOf(desk, FILE);
  await desk.commit(FILE);
  const ledger = await desk.ledger();
  expect(await store()).toMatchObject({ added: 0, duplicates: 2, importId: null });
  expect(await desk.ledger()).toEqual(ledger);
});

test('an import that was refused when planned is stored if the missing history has come since', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  const store = await planImportOf(desk, statementOf('2025-02-06 A Redemption,40,50,2000'));
  await expect(store()).rejects.toThrow('Nothing was stored');
  await desk.commit(FILE);
  expect(await store()).toMatchObject({ added: 1 });
});

test('an undo keeps the rows that another file repeats between its plan and its store', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  const { importId } = await desk.commit(FILE);
  const undo = await prepareUndo(server.db, { id: firm.advisor.id, role: 'advisor' }, importId);
  // It changes no row, only what is said of one.
  await desk.commit(statementOf('2025-01-06 A Purchase,100,50,5000'));
  await server.db.transaction(undo);
  expect(await desk.ledger()).toEqual(['2025-01-06 buy cash 100.000 5000.00']);
});
