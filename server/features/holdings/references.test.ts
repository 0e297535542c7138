/** Holdings and rows that other records point at. */
import { expect, test } from 'vitest';
import { today } from '@shared/dates';
import { move, newAction } from '../../testing/recommendations';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { StatementImporter, listSchemes, SCHEMES, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const firm = await server.newFirm();
const { advisor } = firm;
await listSchemes(firm.admin);

test('an action stays done when the holding that it bought into is deleted', async () => {
  const transaction = { kind: 'buy', date: today(), units: '100', nav: '50', amountInr: '5000' };
  const action = await newAction(firm, { schemeCode: SCHEMES.A.code, amountInr: '5000' });
  const { executed } = await ok(move(firm.execution, action, 'done', { transaction }));
  await ok(advisor.delete(`/holdings/${executed.holdingId}`));
  expect(await ok(advisor.get(`/recommendations/${action.id}`))).toMatchObject({
    actionStatus: 'done',
    executed: null,
  });
});

test('an imported holding that was deleted comes back with the same file, and the imports still undo', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  const file = statementOf('2025-01-06 A Purchase,100,50,5000', '2025-01-06 C Purchase,5,10,50');
  const first = await desk.commit(file);
  const imported = await desk.ledger();
  await ok(advisor.delete(`/holdings/${(await ok(desk.client.get('/holdings'))).items[0].id}`));

  const second = await desk.commit(file);
  expect([second.added, await desk.ledger()]).toEqual([1, imported]);
  for (const { importId } of [first, second]) await ok(desk.undo(importId));
  expect(await desk.ledger()).toEqual([]);
});

test('an instalment recorded with one tap is not doubled by the statement, which shows its stamp duty', async () => {
  const desk = await StatementImporter.forNewClient(firm);
  const content = 'date,nav\n2025-01-06,50';
  await ok(advisor.upload(`/navs/import?schemeCode=${SCHEMES.B.code}`, { name: 'navs.csv', content }));
  const holdingId = await addFund(desk, { schemeCode: SCHEMES.B.code, meta: { folio: '11/1' } });
  const sip = await ok(
    advisor.post('/sips', { holdingId, amountInr: '5000', frequency: 'monthly', nextDate: '2025-01-05' }),
  );
  await ok(advisor.post(`/sips/${sip.id}/instalments`, { date: '2025-01-05' }));

  await desk.commit(statementOf('2025-01-06 B SIP,99.995,50,4999.75', '2025-01-06 B Stamp Duty,,,0.25'));
  expect(await desk.ledger()).toEqual(['2025-01-06 buy sip 99.995 5000.00']);
});

test('transfers that came as plain rows are one event, and keep their cost when a fund goes', async () => {
  const pair = async (date: string) => [
    await addFund(firm, {
      transactions: [row('2024-01-08', 'buy', 100, 10), row(date, 'sell', 100, 15, { origin: 'transfer' })],
    }),
    await addFund(firm, { transactions: [row(date, 'buy', 50, 30, { origin: 'transfer' })] }),
  ];
  const figuresOf = (fund?: string) => ok(advisor.get(`/funds/${fund}/performance`));

  const [deleted, kept] = await pair('2025-03-03');
  await ok(advisor.delete(`/holdings/${deleted}`));
  expect((await figuresOf(kept)).costInr).toBe('1000.00');

  const [from, into] = await pair('2025-06-02');
  await ok(advisor.delete(`/transactions/${(await ok(advisor.get(`/funds/${into}/transactions`))).items[0].id}`));
  expect((await figuresOf(from)).units).toBe('100.000');
});
