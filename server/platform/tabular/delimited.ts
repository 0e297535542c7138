import { Readable } from 'node:stream';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { type Content, inBlocks } from './content';
import { HEADER_SEARCH_ROWS, MAX_LINE_LENGTH, type Sheet } from './sheet';
import { isSingleQuoted, openSingleQuoted } from './single-quoted';
import { UnreadableFile } from './unreadable';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_LENGTH = 32 * 1024;
const BLOCK_BYTES = 1024 * 1024;
const LINE_FEED = 0x0a;

const decode = (bytes: Uint8Array): string => ensureString(bytes).replace(/\r\n?/g, '\n');

/** The text in slices, so that a long file is never all in memory. Blocks end with a line, and so between characters. */
async function* slicesOf(content: Content): AsyncGenerator<string> {
  const utf16Mark = content.start.subarray(0, content.start[0]! >= 0xfe ? 2 : 0);
  function endOf(block: Buffer): number {
    const end = block.lastIndexOf(LINE_FEED, -2) + 1 || block.length - 1;
    return utf16Mark.length > 0 ? end + (end % 2) : end;
  }
  let mark: Uint8Array = new Uint8Array();
  for await (const block of inBlocks(content.pieces(), BLOCK_BYTES, endOf)) {
    const text = decode(Buffer.concat([mark, block]));
    mark = utf16Mark;
    for (let start = 0; start < text.length; start += SLICE_LENGTH) yield text.slice(start, start + SLICE_LENGTH);
  }
}

const lineBreaksIn = (cells: readonly string[]): number =>
  cells.reduce((count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count), 0);

function eachRecord(content: Content, delimiter: string, take: (cells: string[], line: number) => void): Promise<void> {
  const slices = Readable.from(slicesOf(content), { highWaterMark: 1 });
  let line = 1;
  let unfinishedLength = 0;
  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(slices, {
      delimiter,
      newline: '\n',
      chunk({ data, errors }) {
        unfinishedLength = data.length === 0 ? unfinishedLength + SLICE_LENGTH : 0;
        // An error past the last record is in a line that the slice cut short, and that line is read again.
        const misquoted = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length)?.row;
        for (const cells of data.slice(0, misquoted)) {
          take(cells, line);
          line += 1 + lineBreaksIn(cells);
        }
        if (misquoted !== undefined || unfinishedLength > MAX_LINE_LENGTH) {
          throw new UnreadableFile(`Line ${line} has a quotation mark (") that is not closed, or is far too long.`);
        }
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => slices.destroy());
}

/** A text file, as each separator would divide it. The one that makes a header of some line is its own. */
export async function openDelimited(content: Content, expected: string): Promise<Sheet[]> {
  let text = '';
  for await (const slice of slicesOf(content)) if ((text += slice).length >= SLICE_LENGTH) break;
  if (!/\S/.test(text)) throw new UnreadableFile(`This file is empty. Download it again, or upload ${expected}.`);
  if (/^\s*<[!?a-z]/i.test(text)) {
    throw new UnreadableFile(
      `This is an HTML web page, such as a failed download leaves. Download it again, or upload ${expected}.`,
    );
  }

  if (isSingleQuoted(text)) return [openSingleQuoted(text, () => slicesOf(content))];
  return DELIMITERS.map((delimiter) => ({
    name: '',
    firstRecords: Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS + 1 }).data,
    cellsCanShift: true,
    eachRecord: (take) => eachRecord(content, delimiter, take),
  }));
}
