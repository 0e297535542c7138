import { createHash } from 'node:crypto';
import { DEMO_PASSWORD } from '../demo/people';
import { ok } from './api-client';
import { signIn } from './firm';

/** What the demo's first client sees as of one day, which a restore must not change. */
export async function knownFigures(url: string, asOf: string): Promise<Record<string, unknown>> {
  const client = await signIn(url, 'client@demo.example', DEMO_PASSWORD);
  const { totalInvestedInr, currentValueInr, realizedGainInr, totalGainInr, xirrPct } = await ok(
    client.get(`/portfolio/performance?range=All&asOf=${asOf}`),
  );
  const [report] = (await ok(client.get('/reports'))).items;
  const pdf = await ok(client.get(`/reports/${report.id}/file`));
  return {
    asOf,
    ...{ totalInvestedInr, currentValueInr, realizedGainInr, totalGainInr, xirrPct },
    holdings: (await ok(client.get('/holdings'))).items.length,
    actions: (await ok(client.get('/actions'))).items.length,
    latestReportSha256: createHash('sha256').update(pdf).digest('hex'),
  };
}
