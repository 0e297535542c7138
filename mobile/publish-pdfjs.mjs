/** Serves the PDF renderer as files of its own, so that only someone with a report to read ever downloads it. */
import { cpSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

const manifest = new URL(import.meta.resolve('pdfjs-dist/package.json'));
const { version } = JSON.parse(readFileSync(manifest, 'utf8'));
const served = new URL(`../dist/web/_expo/pdfjs-${version}/`, import.meta.url);

const PARTS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'standard_fonts',
  'wasm',
  'LICENSE',
];
for (const part of PARTS) cpSync(new URL(part, manifest), new URL(basename(part), served), { recursive: true });
