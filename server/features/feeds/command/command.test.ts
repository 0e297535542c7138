import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ok } from '../../../testing/api-client';
import { pfd } from '../../../testing/command';
import { feedFilesOf, inventFirm } from '../../../testing/feeds';
import { ADMIN_EMAIL, signIn } from '../../../testing/firm';
import { createInstallation } from '../../../testing/installation';
import { spawnServer } from '../../../testing/server-process';
import { zipOf } from '../../../testing/zip';

test('pfd import loads NAVs and feeds beside a running server and without one, with a line for each file', async () => {
  const { settings, remove } = await createInstallation();
  const server = await spawnServer(settings);
  onTestFinished(() => server.stop().then(remove));
  const { navs, cams } = feedFilesOf(inventFirm({ investors: 4, months: 2, through: '2026-03-31' }));
  const [navsPath, zipPath, missing] = ['navs.txt', 'day.zip', 'missing.csv'].map((name) =>
    join(settings.DATA_DIR, name),
  );
  await writeFile(navsPath, navs.content);
  await writeFile(zipPath, await zipOf({ [cams.name]: cams.content }, { password: 'secret' }));

  const beside = await pfd({ ...settings, FEED_PASSWORD: 'secret' }, 'import', navsPath, zipPath);
  expect(beside).toEqual({
    code: 0,
    output: expect.stringMatching(/navs.txt: [\d,]+ NAVs stored.*\n.*day.zip: WBR2 to .* waiting.*\n$/),
  });
  const { items } = await ok((await signIn(server.url, ADMIN_EMAIL)).get('/feeds/imports'));
  expect(items).toMatchObject([{ fileName: 'day.zip', uploadedBy: null, waiting: items[0].rows }]);
  expect(await readdir(join(settings.DATA_DIR, 'imports')).catch(() => [])).toEqual([]);

  await server.stop();
  const alone = await pfd(settings, 'import', zipPath, missing, navsPath);
  expect(alone).toEqual({
    code: 1,
    output: expect.stringMatching(/refused.*FEED_PASSWORD.*\n.*refused.*no such file.*\n.*NAVs stored/),
  });
}, 120_000);
