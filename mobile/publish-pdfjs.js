// The PDF renderer is served as its own files, so only someone with a report to read ever downloads it.
const fs = require('node:fs');
const path = require('node:path');

const source = path.dirname(require.resolve('pdfjs-dist/package.json'));
const { version } = require('pdfjs-dist/package.json');
const served = path.join(__dirname, `../dist/web/_expo/pdfjs-${version}`);

const PARTS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'standard_fonts',
  'wasm',
  'LICENSE',
];
for (const part of PARTS) {
  fs.cpSync(path.join(source, part), path.join(served, path.basename(part)), { recursive: true });
}
