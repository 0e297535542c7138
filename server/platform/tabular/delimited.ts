import { Readable } from 'node:stream';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { HEADER_SEARCH_ROWS, type Sheet } from './sheet';
import { UnreadableFile } from './unreadable';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_LENGTH = 32 * 1024;
const MAX_LINE_LENGTH = 4 * SLICE_LENGTH;

/** The text is parsed in slices, so that a long file's records are never all in memory. */
function* slicesOf(text: string): Generator<string> {
  for (let start = 0; start < text.length; start += SLICE_LENGTH) yield text.slice(start, start + SLICE_LENGTH);
}

const lineBreaksIn = (cells: readonly string[]): number =>
  cells.reduce((count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count), 0);

function eachRecord(text: string, delimiter: string, take: (cells: string[], line: number) => void): Promise<void> {
  const slices = Readable.from(slicesOf(text), { highWaterMark: 1 });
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
export function openDelimited(bytes: Uint8Array, expected: string): Sheet[] {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  if (!/\S/.test(text)) throw new UnreadableFile(`This file is empty. Download it again, or upload ${expected}.`);
  if (/^\s*<[!?a-z]/i.test(text)) {
    throw new UnreadableFile(
      `This is an HTML web page, such as a failed download leaves. Download it again, or upload ${expected}.`,
    );
  }

  const start = text.slice(0, SLICE_LENGTH);
  return DELIMITERS.map((delimiter) => ({
    name: '',
    firstRecords: Papa.parse<string[]>(start, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS + 1 }).data,
    cellsCanShift: true,
    eachRecord: (take) => eachRecord(text, delimiter, take),
  }));
}
