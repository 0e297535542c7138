import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../commands';
import { readConfig } from '../../platform/config';
import { startServer } from '../../start';
import { installationForTest } from '../../testing/empty-database';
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
});
