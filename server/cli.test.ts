import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig, settings as declared } from './platform/config';
import { startServer } from './start';
import { ApiClient, ok } from './testing/api-client';
import { pfd } from './testing/command';
import { installationForTest } from './testing/empty-database';
import { ADMIN_EMAIL, createFirm, PASSWORD, signIn } from './testing/firm';
import { spawnServer } from './testing/server-process';

async function serve(settings) {
  const server = await spawnServer(settings);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('the help names every command and setting', async () => {
  const { output } = await pfd({}, '--help');
  for (const name of ['serve', 'demo', 'backup', 'restore', 'reset-admin', ...Object.keys(declared.shape)]) {
    expect(output).toMatch(new RegExp(`^  ${name} `, 'm'));
  }
  expect(output).not.toContain('undefined');
});

test('wrong settings stop the start, each by name, with no stack and no secret', async () => {
  expect(await pfd({ PORT: 'eighty', SMTP_URL: 'user:secret@mail', TRUST_PROXY: 'yes' }, 'serve')).toEqual({
    code: 1,
    output: expect.stringMatching(/^PORT: .*\nTRUST_PROXY: .*\nSMTP_URL: Give an address such as \S+\n$/),
  });
});

test('half an admin, a taken port and an unusable folder are named too', async () => {
  const { settings, inbox } = await installationForTest();
  const start = (changes) => startServer(readConfig({ ...settings, ...changes }));
  await expect(start({ ADMIN_PASSWORD: '' })).rejects.toThrow(/^ADMIN_PASSWORD: /);
  await expect(start({ PORT: new URL(inbox.smtpUrl).port })).rejects.toThrow(/^PORT: another program/);
  await expect(start({ DATABASE_URL: '', DATA_DIR: 'package.json' })).rejects.toThrow(/^DATA_DIR: /);
});

test(
  'backup works beside a running server; restore waits for it to stop, and for --force',
  { timeout: 180_000 },
  async () => {
    const settings = { ...(await installationForTest()).settings, BACKUP_PASSPHRASE: 'a few unrelated words' };
    const file = join(settings.DATA_DIR, 'firm.pfd');
    expect(await pfd(settings, 'backup', file)).toMatchObject({
      code: 1,
      output: expect.stringMatching(/no installation|no database/),
    });

    const server = await serve(settings);
    const { advisor, client } = await createFirm(server.url);
    await ok(advisor.post('/todos', { clientId: client.id, text: 'Before' }));
    expect(await pfd(settings, 'backup', file)).toMatchObject({ code: 0 });
    expect(await readFile(file, 'latin1')).toMatch(/^age-encryption\.org\/v1\n-> scrypt /);
    await ok(advisor.post('/todos', { clientId: client.id, text: 'After' }));
    expect(await pfd(settings, 'restore', file, '--force')).toMatchObject({
      code: 1,
      output: expect.stringContaining('Stop'),
    });
    await server.stop();

    expect(await pfd(settings, 'restore', file)).toMatchObject({ code: 1, output: expect.stringContaining('--force') });
    expect(await pfd(settings, 'restore', file, '--force')).toMatchObject({
      code: 0,
      output: expect.stringMatching(/kept in .*before-restore-.*\.pfd/),
    });
    const { output } = await pfd(settings, 'reset-admin', ADMIN_EMAIL);

    const { url } = await serve(settings);
    expect((await ok((await signIn(url, client.email)).get('/todos'))).items).toMatchObject([{ text: 'Before' }]);
    await signIn(url, ADMIN_EMAIL, / is (\S+)/.exec(output)[1]);
    await expect(signIn(url, ADMIN_EMAIL)).rejects.toThrow('401');
  },
);

test('SIGTERM finishes a request in flight, and a restart signs nobody out', async () => {
  const { settings } = await installationForTest();
  const server = await serve(settings);
  const { advisor, client } = await createFirm(server.url);
  const headers = {
    authorization: `Bearer ${advisor.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/api/todos`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = server.stop();
  await sleep(500);
  const [response] = await once(slow.end(JSON.stringify({ clientId: client.id, text: 'In flight' })), 'response');
  await stopped;
  expect([response.statusCode, server.child.exitCode]).toEqual([201, 0]);

  const again = new ApiClient((await serve(settings)).url, client.token);
  expect((await ok(again.get('/todos'))).items).toMatchObject([{ text: 'In flight' }]);
});

test('the log holds no token, password, code, amount or search text', async () => {
  const { settings, inbox } = await installationForTest();
  const server = await serve({ ...settings, LOG_LEVEL: 'info' });
  const { advisor, client } = await createFirm(server.url);
  await ok(
    advisor.post('/holdings', {
      clientId: client.id,
      type: 'real_estate',
      name: 'Plot',
      currentValueInr: '7654321.09',
    }),
  );
  await ok(advisor.get('/clients?q=Kadamba'));
  await advisor.get('/nowhere?q=Kadamba');
  await ok(client.post('/auth/otp/request', { email: client.email }));
  await expect.poll(() => inbox.received.at(-1)?.text).toMatch(/code is \d{6}/);
  await server.stop();

  const code = /code is (\d{6})/.exec(inbox.received.at(-1).text)[1];
  expect(server.output()).toContain('"route":"/api/clients"');
  for (const secret of [PASSWORD, client.token, client.refreshToken, client.email, '7654321.09', 'Kadamba']) {
    expect(server.output()).not.toContain(secret);
  }
  expect(server.output()).not.toMatch(new RegExp(`\\b${code}\\b`));
});
