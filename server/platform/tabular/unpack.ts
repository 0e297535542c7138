import { setImmediate } from 'node:timers/promises';
import { MEGABYTE } from '@shared/contracts/fields';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { HEADER_SEARCH_ROWS } from './header';
import { tooManyRows, UnreadableFile } from './unreadable';

const MAX_UNPACKED_MB = 80;
const MAX_CELLS = 4_000_000;
const LAST_SHEET_ROW = 1_048_576;
// Deflate expands at most about a thousandfold, so one slice overshoots the limit by 8 MB at most.
const SLICE_BYTES = 8 * 1024;

const tooLarge = (): UnreadableFile =>
  new UnreadableFile(
    `This workbook unpacks to more than ${MAX_UNPACKED_MB} MB, or has cells far outside its table. ` +
      'Copy the table into a new workbook, or save it as CSV.',
  );

/** Counts bytes as they come out, because the sizes that an archive declares need not be true. */
async function xmlPartsOf(archive: Uint8Array): Promise<Record<string, Buffer>> {
  const parts = new Map<string, Buffer>();
  let unpacked = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const pieces: Uint8Array[] = [];
    entry.ondata = (error, piece, isLast) => {
      if (error) throw error;
      unpacked += piece.length;
      pieces.push(piece);
      if (isLast) parts.set(entry.name, Buffer.concat(pieces));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += SLICE_BYTES) {
    unzip.push(archive.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= archive.length);
    if (unpacked > MAX_UNPACKED_MB * MEGABYTE) throw tooLarge();
    await setImmediate();
  }
  return Object.fromEntries(parts);
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills in every cell up to the farthest one with a value, so one stray cell can mean billions. */
function cellsSpannedBy(xml: string, maxRows: number): number {
  let rows = 0;
  let widest = '';
  for (const [, letters = '', row, isEmpty] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["'][^<>]{0,400}?(\/?)>/g)) {
    if (Number(row) > LAST_SHEET_ROW || letters.length > 3) throw tooLarge();
    if (isEmpty || !letters) continue;
    rows = Math.max(rows, Number(row));
    if (rows > maxRows + HEADER_SEARCH_ROWS) throw tooManyRows(maxRows);
    if (letters.length > widest.length || (letters.length === widest.length && letters > widest)) widest = letters;
  }
  return rows * columnNumber(widest);
}

/** The same workbook, uncompressed, once it is known to be of a size that is safe to read. */
export async function boundedWorkbook(archive: Uint8Array, maxRows: number): Promise<Uint8Array> {
  const parts = await xmlPartsOf(archive);
  const cells = Object.values(parts)
    .filter((part) => part.includes('sheetData'))
    .reduce((total, part) => total + cellsSpannedBy(part.toString('latin1'), maxRows), 0);
  if (cells > MAX_CELLS) throw tooLarge();
  return zipSync(parts, { level: 0 });
}
