/** Finishes a web export: tells the service worker which files there are, and puts it all where the server looks. */
import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

// Expo exports only inside its own project.
const exported = fileURLToPath(new URL('dist/web', import.meta.url));
const served = fileURLToPath(new URL('../dist/web', import.meta.url));
const WORKER = 'service-worker.js';

rmSync(served, { recursive: true, force: true });
cpSync(exported, served, { recursive: true });
rmSync(join(served, 'metadata.json'));

const files = readdirSync(served, { recursive: true }).filter(
  (file) => file !== WORKER && statSync(join(served, file)).isFile(),
);
const version = files.reduce((hash, file) => hash.update(readFileSync(join(served, file))), createHash('sha256'));
const build = { version: version.digest('hex'), files: files.map((file) => `/${file.replaceAll(sep, '/')}`) };

writeFileSync(join(served, WORKER), `self.build = ${JSON.stringify(build)};\n${readFileSync(join(exported, WORKER))}`);

// After the list is made, so that the service worker does not fetch it for everyone.
await import('./publish-pdfjs.mjs');
