import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { feedFilesOf, inventFirm, lineOf, navOf, writeFeed } from '../../testing/feeds';
import { addFund, row } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';
import { storeBalances } from './store';

const { db, newFirm } = await startTestServer();
const { admin, advisor, addClient } = await newFirm();
const invented = inventFirm({ investors: 1, months: 6, through: '2026-03-31' });
await ok(admin.upload('/navs/import', feedFilesOf(invented).navs));
await ok(admin.upload('/feeds/import', feedFilesOf(invented).products));
const [CAMS, CAMS_2, CLOSED] = invented.schemes;

let client;
let folio = '1000';
beforeEach(async () => {
  [client, folio] = [await addClient(), String(Number(folio) + 1)];
});

const line = (...said) => ({ ...lineOf(...said), folio });
const balance = (date, units, scheme = CAMS) => line(scheme, date, '', units);
const send = (report, lines) => ok(admin.upload('/feeds/import', writeFeed(report, lines)));
const hold = ({ code }) => addFund({ advisor, client }, { schemeCode: code, meta: { folio } });
const holdings = async () => (await ok(client.get('/holdings'))).items;
const differences = async () => (await ok(advisor.get(`/balances?clientId=${client.id}`))).items;

test('balances are compared on their day, follow the ledger, and go back on an undo', async () => {
  const id = await hold(CAMS);
  await send('WBR2', [
    line(CAMS, '2026-01-05', 'Fresh Purchase Systematic', '10'),
    line(CAMS, '2026-03-25', 'Fresh Purchase', '3'),
  ]);
  await send('WBR22', [balance('2026-01-31', '10')]);
  const later = await send('WBR9', [balance('2026-02-28', '20.3')]);
  await send('WBR9', [balance('2026-01-10', '99')]);
  expect(await holdings()).toMatchObject([{ registrar: { date: '2026-02-28', units: '20.300', agrees: false } }]);
  expect(await differences()).toMatchObject([
    { ourUnits: '10.000', excessUnits: '-10.300', cause: 'missing_instalment' },
  ]);

  await ok(
    advisor.post(`/holdings/${id}/transactions`, {
      transactions: [row('2026-02-05', 'buy', 10.3, +navOf(CAMS, '2026-02-05'))],
    }),
  );
  expect([await differences(), await holdings()]).toMatchObject([[], [{ registrar: { agrees: true } }]]);
  await ok(admin.delete(`/feeds/imports/${later.importId}`));
  expect(await holdings()).toMatchObject([{ registrar: { date: '2026-01-31', agrees: true } }]);
});

test('units in a fund that we lack show as a difference, and a closed one is skipped', async () => {
  await hold(CAMS);
  const upload = await send('WBR9', [balance('2026-01-31', '5', CAMS_2), balance('2026-01-31', '0', CLOSED)]);
  expect([upload, await differences()]).toMatchObject([{ added: 1, skipped: 1 }, [{ cause: 'no_history' }]]);
  await ok(admin.delete(`/feeds/imports/${upload.importId}`));
  expect(await holdings()).toHaveLength(1);
});

test('balances agree across a change of face value that only the NAVs show', async () => {
  const navs = { '2026-01-05': 10, '2026-01-06': 10, '2026-01-07': 1000, '2026-01-08': 1000 };
  const holdingId = await addFund({ advisor, client }, { transactions: [row('2026-01-05', 'buy', 1000, 10)], navs });
  await storeBalances(db, [{ holdingId, date: '2026-01-31', units: 10_0000n, importId: null }]);
  expect(await holdings()).toMatchObject([{ fund: { units: '10.000' }, registrar: { agrees: true } }]);
});
