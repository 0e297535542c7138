/** Kills the server under load, over and over, and checks that nothing it acknowledged is lost. */
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createInstallation } from '../../server/testing/installation';
import { FROM_BUILD, spawnServer } from '../../server/testing/server-process';
import { createLoad } from './load';

const KILLS = Number(process.env.KILLS ?? 50);
const VERIFY_EVERY = 10;

const onPostgres = process.argv[2] === 'postgres';
const { settings, remove } = await createInstallation(onPostgres ? process.env.TEST_DATABASE_URL : null);
let server = await spawnServer(settings, [...FROM_BUILD, 'serve']);
try {
  const load = await createLoad(server.url);
  let writes = 0;
  for (let kill = 1; kill <= KILLS; kill++) {
    const running = load.run(server.url);
    await sleep(randomInt(300, 1500));
    await server.stop('SIGKILL');
    assert.deepEqual(await running, [], 'A write was refused');
    server = await spawnServer(settings, [...FROM_BUILD, 'serve']);
    if (kill % VERIFY_EVERY === 0 || kill === KILLS) writes = await load.verify(server.url);
  }
  console.log(
    `${onPostgres ? 'PostgreSQL' : 'Embedded'}: ${KILLS} kills, ${writes} acknowledged writes, none lost or in part.`,
  );
} finally {
  await server.stop();
  await remove();
}
