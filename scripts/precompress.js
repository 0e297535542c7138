// Compresses the web build once, so that the server need not for each visitor. Browsers ask for Brotli only over HTTPS.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const WEB_DIR = 'dist/web';
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 8 } };

for (const name of readdirSync(WEB_DIR, { recursive: true })) {
  if (!/\.(m?js|css|html|json|svg|ttf|wasm)$/.test(name)) continue;
  const path = join(WEB_DIR, name);
  const content = readFileSync(path);
  writeFileSync(`${path}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
  writeFileSync(`${path}.br`, brotliCompressSync(content, BROTLI));
}
