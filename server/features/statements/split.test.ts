import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { listSchemes, StatementImporter, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const firm = await (await startTestServer()).newFirm();
const { advisor } = firm;
await listSchemes(firm.admin);

let desk, spouse, child;
beforeEach(async () => {
  desk = new StatementImporter(advisor, await firm.addClient({ name: 'Vikram Rao' }));
  const add = async (name) => (await ok(advisor.post('/holders', { clientId: desk.client.id, name }))).id;
  [spouse, child] = [await add('Meera Rao'), await add('Anya Rao')];
});

const named = (...rows) => statementOf(...rows).replace('Amount', 'Amount,Investor Name');
const sip = (fund, investor = '', date = '2025-01-06') =>
  `${date} ${fund} SIP,100,50,5000${investor && `,${investor}`}`;
const commitFor = (holderId, content) =>
  advisor.upload(
    `/statements/import?clientId=${desk.client.id}&holderId=${holderId}&commit=true`,
    { name: 'statement.csv', content },
    { settlements: JSON.stringify({ sharedFolios: 'import' }) },
  );

/** The units of each fund of the client, the spouse and the child. */
async function unitsHeld() {
  const { funds } = await desk.portfolio();
  return [desk.client.id, spouse, child].map((id) => funds.flatMap((it) => (it.holderId === id ? +it.units : [])));
}

test('investors go to the holders of their names, and staff are asked once about any other', async () => {
  const file = named(sip('A:1', 'VIKRAM RAO'), sip('A:2', 'Mrs Meera V Rao'), sip('A:3', 'Baby Anya'));
  const { problems, reading, funds } = await desk.preview(file);
  expect(problems).toMatchObject([{ settleWith: 'investor', message: expect.stringContaining('which holder') }]);
  expect(funds.slice(0, 2)).toMatchObject([{ holderId: desk.client.id }, { holderId: spouse }]);

  await desk.commit(file, { investors: { [reading.investors[2].key]: { holderId: child } } });
  await desk.commit(named(sip('B:4', 'Baby Anya')));
  expect(await desk.commit(file)).toMatchObject({ added: 0, duplicates: 3 });
  expect(await unitsHeld()).toEqual([[100], [100], [100, 100]]);
});

test("a couple's equal SIPs stay apart in files that give no folio", async () => {
  const file = named(sip('A:', 'Vikram Rao'), sip('A:', 'Meera Rao'));
  expect(await desk.commit(file)).toMatchObject({ added: 2 });
  await desk.commit(named(sip('A:', 'Meera Rao'), sip('A:', 'Meera Rao', '2025-02-06')));
  const { body } = await commitFor(child, statementOf(sip('A:')));
  expect(body.funds[0].warnings).toEqual([expect.stringContaining('has some of the same trades')]);
  expect(await unitsHeld()).toEqual([[100], [200], [100]]);
});

test('a file that names nobody follows its folios, or trades that are on record, and is else the client’s', async () => {
  await ok(commitFor(spouse, statementOf(sip('A:2'))));
  await desk.commit(statementOf(sip('A:2', '', '2025-02-06'), sip('B:5')));
  expect(await desk.commit(statementOf(sip('A:')))).toMatchObject({ added: 0, duplicates: 1 });
  await desk.commit(statementOf(sip('C:9')));
  expect(await unitsHeld()).toEqual([[100], [200, 100], []]);
});

test('a folio that is on record under another holder waits until it is moved or kept', async () => {
  await desk.commit(statementOf(sip('A:2')));
  const file = named(sip('A:2', 'Meera Rao', '2025-02-06'));
  const { problems, funds } = await desk.preview(file);
  expect(problems).toMatchObject([
    { settleWith: 'holder', message: expect.stringMatching(/Meera Rao’s.*Vikram Rao’s/) },
  ]);
  expect((await desk.send(file, true)).status).toBe(422);

  const [{ key, holdingId }] = funds;
  expect((await desk.preview(file, { funds: { [key]: { holdingId } } })).problems).toEqual([]);
  await ok(advisor.patch(`/holdings/${holdingId}`, { holderId: spouse }));
  await desk.commit(file);
  expect(await unitsHeld()).toEqual([[], [200], []]);
});

test("a gift between two investors carries its cost, and another account's holder is not found", async () => {
  await desk.commit(
    named(
      sip('A:1', 'Vikram Rao'),
      '2025-06-02 A:1 Gift Out,40,60,2400,Vikram Rao',
      '2025-06-02 A:3 Gift In,40,60,2400,Anya Rao',
    ),
  );
  expect((await ok(desk.client.get(`/portfolio/performance?holderId=${child}`))).costInr).toBe('2000.00');
  expect((await desk.send(statementOf(sip('A:1')), false, { holderId: firm.client.id })).status).toBe(404);
});
