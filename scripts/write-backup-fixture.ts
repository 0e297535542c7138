/** Keeps a backup of the demo from this release, with its figures, for the tests of later releases to restore. */
import { writeFile } from 'node:fs/promises';
import { addMonths, today } from '@shared/dates';
import { seedDemo } from '../server/demo';
import { writeBackup } from '../server/features/backups/write';
import { readConfig } from '../server/platform/config';
import { VERSION } from '../server/platform/paths';
import { startServer } from '../server/start';
import { createInstallation } from '../server/testing/installation';
import { knownFigures } from '../server/testing/known-figures';

const fixture = `server/features/backups/fixtures/${VERSION}`;
// Well in the past, so that the test also passes where the clock is behind this one.
const asOf = addMonths(today(), -18);

const installation = await createInstallation(null);
const server = await startServer(readConfig(installation.settings), (db) => db.transaction(seedDemo));
await writeBackup(server.db, `${fixture}.pfd`);
await writeFile(`${fixture}.json`, `${JSON.stringify(await knownFigures(server.url, asOf), null, 2)}\n`);
await server.stop();
await installation.remove();
console.log(`Wrote ${fixture}.pfd and ${fixture}.json`);
