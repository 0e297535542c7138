/**
 * Fills release 0.1.0, then opens its data folder, its PostgreSQL database and its backup with this build. Every record,
 * PDF and figure must be the same, and its import must still undo. Needs `npm run build:server` and the git history.
 *
 *   scripts/with-postgres.sh npx tsx scripts/check-upgrade.ts FOLDER
 *
 * FOLDER has data/amfi, data/nav and cases/household/statement.csv.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ok, type Upload } from '../server/testing/api-client';
import { createInstallation } from '../server/testing/installation';
import { FROM_BUILD, spawnServer } from '../server/testing/server-process';
import { compareRecords, readRecords, type Records, signInAs } from './upgrade/records';
import { buildRelease } from './upgrade/release';

type Settings = Record<string, string>;

const RELEASE = { commit: '49fc5f1', demo: 'server/features/backups/fixtures/0.1.0.pfd' };
const AS_OF = '2026-09-08';
/** The demo has a gift in the year before, which 0.1.0 wrongly counted at cost in that year's gain. */
const CORRECTED = [/ ranges 1Y gainInr$/];
/** As CHANGELOG.md says. */
const REMOVED = [/ navTrend$/];

const [folder, postgresUrl] = [process.argv[2], process.env.TEST_DATABASE_URL];
if (!folder || !postgresUrl) {
  console.error('Usage: scripts/with-postgres.sh npx tsx scripts/check-upgrade.ts FOLDER');
  process.exit(2);
}
const file = (path: string): Upload => ({ name: basename(path), content: readFileSync(join(folder, path)) });
const released = [buildRelease(RELEASE.commit)];

const runCommand = (pfd: string[], settings: Settings, ...command: string[]): unknown =>
  execFileSync(process.execPath, [...pfd, ...command], { env: { ...process.env, ...settings } });

async function withServer<Result>(
  pfd: string[],
  settings: Settings,
  work: (url: string) => Promise<Result>,
): Promise<Result> {
  const server = await spawnServer(settings, [...pfd, 'serve']);
  return work(server.url).finally(() => server.stop());
}

async function withInstallation(url: string | null, work: (settings: Settings) => Promise<void>): Promise<void> {
  const { settings, remove } = await createInstallation(url);
  await work(settings).finally(remove);
}

interface Filled {
  records: Records;
  clientId: string;
  importId: string;
}

/** Adds real NAVs to the demo, and ten years of a household to its client who has no funds. */
async function fill(url: string): Promise<Filled> {
  const [advisor, { id: clientId }] = [await signInAs(url, 'advisor'), await signInAs(url, 'client-f')];
  await ok(advisor.upload('/navs/import', file('data/amfi/NAVAll_2026-08-19_six-col.txt')));
  for (const name of readdirSync(join(folder!, 'data/nav')).filter((it) => /^\d/.test(it))) {
    await ok(advisor.upload(`/navs/import?schemeCode=${basename(name, '.csv')}`, file(`data/nav/${name}`)));
  }
  const { importId } = await ok(
    advisor.upload(`/statements/import?clientId=${clientId}&commit=true`, file('cases/household/statement.csv')),
  );
  return { records: await readRecords(url, AS_OF), clientId, importId };
}

function checkUpgrade(name: string, settings: Settings, { records, clientId, importId }: Filled): Promise<void> {
  return withServer(FROM_BUILD, settings, async (url) => {
    const { values, differences } = compareRecords(records, await readRecords(url, AS_OF), [...CORRECTED, ...REMOVED]);
    console.log(`0.1.0's ${name}: ${values - differences.length} of ${values} values are the same`);
    for (const difference of differences) console.log(`  ${difference}`);
    if (differences.length > 0) process.exitCode = 1;

    const advisor = await signInAs(url, 'advisor');
    await ok(advisor.delete(`/statements/imports/${importId}`));
    assert.deepEqual((await ok(advisor.get(`/holdings?clientId=${clientId}`))).items, []);
  });
}

for (const [name, url] of [
  ['PostgreSQL database', postgresUrl],
  ['data folder', null],
] as const) {
  await withInstallation(url, async (settings) => {
    runCommand(released, settings, 'restore', RELEASE.demo);
    const filled = await withServer(released, settings, fill);
    const backup = join(settings.DATA_DIR!, 'released.pfd');
    runCommand(released, settings, 'backup', backup);
    await checkUpgrade(name, settings, filled);

    // Into the other kind of database, as a firm that moves does.
    await withInstallation(url ? null : postgresUrl, async (other) => {
      runCommand(FROM_BUILD, other, 'restore', backup);
      await checkUpgrade(`backup of that ${name}`, other, filled);
    });
  });
}
