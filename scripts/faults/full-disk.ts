/** Fills the embedded store's disk under load, then frees it. The argument is a small disk made for the purpose. */
import assert from 'node:assert/strict';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MEGABYTE } from '@shared/contracts/fields';
import { createInstallation } from '../../server/testing/installation';
import { FROM_BUILD, spawnServer } from '../../server/testing/server-process';
import { createLoad } from './load';

const ROUNDS = 3;
const RECOVERY_LIMIT_MS = 30_000;

const [disk = ''] = process.argv.slice(2);
const { blocks, bsize } = await statfs(disk);
assert.ok(blocks * bsize <= 256 * MEGABYTE, 'This would fill a real disk');
const filler = join(disk, 'filler');

const { settings, remove } = await createInstallation(null);
const server = await spawnServer({ ...settings, DATA_DIR: join(disk, 'data') }, [...FROM_BUILD, 'serve']);
try {
  const load = await createLoad(server.url);
  for (let round = 0; round < ROUNDS; round++) {
    const running = load.run(server.url);
    await assert.rejects(writeFile(filler, Buffer.alloc(blocks * bsize)), { code: 'ENOSPC' });
    assert.deepEqual(new Set((await running).map(({ status }) => status)), new Set([507]));

    await rm(filler);
    const freedAt = Date.now();
    while ((await load.write(server.url)).status >= 300) {
      assert.ok(Date.now() - freedAt < RECOVERY_LIMIT_MS, 'The server did not recover');
      await sleep(200);
    }
  }
  const writes = await load.verify(server.url);
  console.log(
    `Embedded: ${ROUNDS} full disks answered with 507 and recovered from, ${writes} acknowledged writes, none lost.`,
  );
} finally {
  await server.stop();
  await remove();
}
