import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

test('a scheme is listed while its NAVs have a hole on days when it was held', async () => {
  const [{ admin, advisor, client }, neighbour] = [await server.newFirm(), await server.newFirm()];
  const scheme = { code: '1', name: 'Kadamba Flexi Cap Fund' };
  await uploadNavs(advisor, [{ ...scheme, date: today() }]);
  const gaps = async (caller, query = '') => (await ok(caller.get(`/navs/gaps${query}`))).items;

  const fund = { clientId: client.id, type: 'mutual_fund', name: scheme.name, schemeCode: '1' };
  const { id } = await ok(advisor.post('/holdings', fund));
  expect(await gaps(advisor)).toEqual([]);

  const buy = { date: '2020-01-06', kind: 'buy', units: '100', nav: '10', amountInr: '1000' };
  await ok(advisor.post(`/holdings/${id}/transactions`, { transactions: [buy] }));
  const gap = { schemeCode: '1', name: scheme.name, neededFrom: '2020-01-06', neededTo: addDays(today(), -1) };
  expect(await gaps(advisor, `?clientId=${client.id}`)).toEqual([gap]);
  expect([await gaps(neighbour.advisor), (await admin.get('/navs/gaps')).status]).toEqual([[], 403]);

  await uploadNavs(advisor, [{ ...scheme, date: '2020-01-20' }]);
  expect(await gaps(advisor)).toEqual([{ ...gap, neededFrom: '2020-01-21' }]);

  await ok(
    advisor.post(`/holdings/${id}/transactions`, { transactions: [{ ...buy, date: '2020-02-03', kind: 'sell' }] }),
  );
  expect(await gaps(advisor)).toEqual([{ ...gap, neededFrom: '2020-01-21', neededTo: '2020-02-03' }]);
  await uploadNavs(advisor, [{ ...scheme, date: '2020-01-27' }]);
  expect(await gaps(advisor)).toEqual([]);
});
