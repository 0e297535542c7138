import { expect, test } from 'vitest';
import { today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

test('a scheme that was bought long before its first stored NAV is listed until its history is uploaded', async () => {
  const [{ admin, advisor, client }, neighbour] = [await server.newFirm(), await server.newFirm()];
  const scheme = { code: '1', name: 'Kadamba Flexi Cap Fund' };
  await uploadNavs(advisor, [{ ...scheme, date: today() }]);
  const gaps = async (caller, query = '') => (await ok(caller.get(`/navs/gaps${query}`))).items;

  const fund = { clientId: client.id, type: 'mutual_fund', name: scheme.name, schemeCode: '1' };
  const { id } = await ok(advisor.post('/holdings', fund));
  expect(await gaps(advisor)).toEqual([]);

  const buy = { date: '2020-01-06', kind: 'buy', units: '100', nav: '10', amountInr: '1000' };
  await ok(advisor.post(`/holdings/${id}/transactions`, { transactions: [buy] }));
  const gap = { schemeCode: '1', name: scheme.name, neededFrom: '2020-01-06' };
  expect(await gaps(advisor, `?clientId=${client.id}`)).toEqual([gap]);
  expect([await gaps(neighbour.advisor), (await admin.get('/navs/gaps')).status]).toEqual([[], 403]);

  await uploadNavs(advisor, [{ ...scheme, date: '2020-01-20' }]);
  expect(await gaps(advisor)).toEqual([]);
});
