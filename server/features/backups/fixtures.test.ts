import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../commands';
import { DEMO_PASSWORD } from '../../demo/people';
import { readConfig } from '../../platform/config';
import { startServer } from '../../start';
import { ok } from '../../testing/api-client';
import { installationForTest } from '../../testing/empty-database';
import { signIn } from '../../testing/firm';
import { knownFigures } from '../../testing/known-figures';

const FOLDER = join(import.meta.dirname, 'fixtures');
const releases = readdirSync(FOLDER).flatMap((name) => /^(.+)\.pfd$/.exec(name)?.[1] ?? []);

test.each(releases)('a backup made by release %s restores to the figures that it had', async (release) => {
  const figures = JSON.parse(readFileSync(join(FOLDER, `${release}.json`), 'utf8'));
  const config = readConfig((await installationForTest()).settings);
  await restore(config, join(FOLDER, `${release}.pfd`), false);

  const server = await startServer(config);
  onTestFinished(server.stop);
  expect(await knownFigures(server.url, figures.asOf)).toEqual(figures);

  // No backup holds the book, so it is made from the records.
  const advisor = await signIn(server.url, 'advisor@demo.example', DEMO_PASSWORD);
  const { items } = await ok(advisor.get('/book'));
  expect(items).toHaveLength((await ok(advisor.get('/clients'))).items.length);
  for (const { clientId, currentValueInr, xirrPct } of items)
    expect(await ok(advisor.get(`/portfolio/performance?range=All&clientId=${clientId}`))).toMatchObject({
      currentValueInr,
      xirrPct,
    });
});
