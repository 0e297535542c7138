import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { dailyNavFile } from '../../testing/nav-files';
import { recommend } from '../../testing/recommendations';
import { startTestServer } from '../../testing/test-server';

const firm = await (await startTestServer()).newFirm();
const { advisor, client } = firm;
const schemeCode = 'SIF-901';

test("a specialised investment fund's code works wherever a scheme code is taken", async () => {
  const daily = dailyNavFile([{ code: schemeCode, name: 'Kadamba Long-Short Fund', nav: '10.5', date: '20-Aug-2026' }]);
  await ok(advisor.upload('/navs/import', { name: 'SIF_NAVAll.txt', content: daily }));
  await ok(advisor.upload('/navs/import?schemeCode=sif-901', { name: 'h.csv', content: 'date,nav\n2026-08-03,10' }));
  expect((await ok(advisor.get('/schemes?q=sif-901'))).items).toMatchObject([{ schemeCode, nav: '10.50' }]);
  expect((await ok(advisor.get(`/schemes/${schemeCode}/navs`))).items).toHaveLength(2);

  await addFund(firm, { schemeCode, transactions: [row('2026-08-03', 'buy', 1000, 10)] });
  expect((await ok(client.get('/portfolio/performance'))).currentValueInr).toBe('10500.00');
  await ok(advisor.put('/benchmark', { schemeCode }));
  expect(await recommend(firm, { schemeCode })).toMatchObject({ schemeCode });
});
