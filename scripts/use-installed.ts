/** Uses an installed `pfd` as a firm would. Its path is the argument. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { DEMO_PASSWORD } from '../server/demo/people';
import { ok } from '../server/testing/api-client';
import { ADMIN_EMAIL, signIn } from '../server/testing/firm';
import { createInstallation } from '../server/testing/installation';
import { spawnServer } from '../server/testing/server-process';

const [pfd = ''] = process.argv.slice(2);
process.chdir(dirname(pfd));

async function loadApp(url: string): Promise<void> {
  const script = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(`${url}/portfolio`)).text())?.[1];
  assert.ok(script, 'The page names no script');
  const { headers } = await fetch(new URL(script, url), { method: 'HEAD', headers: { 'accept-encoding': 'br' } });
  assert.match(headers.get('content-type') ?? '', /javascript/);
  assert.equal(headers.get('content-encoding'), 'br');
}

const demo = await spawnServer({ PORT: '0' }, [pfd, 'demo']);
try {
  await loadApp(demo.url);
  const client = await signIn(demo.url, 'client@demo.example', DEMO_PASSWORD);
  assert.ok(Number((await ok(client.get('/me/dashboard'))).mutualFundValueInr) > 0);
  assert.ok((await ok(client.get('/portfolio/review.pdf'))).includes('Inter'), 'The review lacks its font');
} finally {
  await demo.stop();
}

const { settings, remove } = await createInstallation(null);
const server = await spawnServer(settings, [pfd, 'serve']);
try {
  await loadApp(server.url);
  await signIn(server.url, ADMIN_EMAIL);
  execFileSync(pfd, ['backup', join(settings.DATA_DIR ?? '', 'firm.pfd')], { env: { ...process.env, ...settings } });
} finally {
  await server.stop();
  await remove();
}
