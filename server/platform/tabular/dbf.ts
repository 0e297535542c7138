/**
 * dBase and FoxPro tables, read as a stream and as text, so that figures stay exact.
 *
 *   bytes 4, 8, 10   the number of records, the header's length and a record's length
 *   from byte 32     32 bytes for each field, with its title (0), type (11) and width (16), and then 0x0D
 *   each record      a byte that is * if it was deleted, and then the fields side by side
 */
import { fromScaled } from '@shared/decimal';
import { fromDayNumber } from '@shared/dates';
import { type Content, inBlocks } from './content';
import { HEADER_SEARCH_ROWS, type Sheet } from './sheet';
import { UnreadableFile } from './unreadable';

const VERSIONS = [0x03, 0x30, 0x31, 0x32, 0x83, 0x8b, 0xf5];
const ENTRY_BYTES = 32;
const END_OF_FIELDS = 0x0d;
const DELETED = 0x2a;
const BLOCK_BYTES = 256 * 1024;
const JULIAN_DAY_OF_1970 = 2_440_588;
const DAYS_IN_REACH = 100_000;

interface Field {
  title: string;
  type: string;
  offset: number;
  width: number;
}

function readMoment(record: Buffer, offset: number): string {
  const day = record.readInt32LE(offset) - JULIAN_DAY_OF_1970;
  return Math.abs(day) < DAYS_IN_REACH ? fromDayNumber(day) : '';
}

/** FoxPro's binary fields, by type and width. */
const BINARY: Record<string, ((record: Buffer, offset: number) => string) | undefined> = {
  I4: (record, offset) => String(record.readInt32LE(offset)),
  B8: (record, offset) => String(record.readDoubleLE(offset)),
  Y8: (record, offset) => fromScaled(record.readBigInt64LE(offset), 4),
  T8: readMoment,
};

/** After the version comes the day of the last change, whose month no text has as its third byte. */
export const isDbf = (start: Uint8Array): boolean =>
  start.length > ENTRY_BYTES && VERSIONS.includes(start[0]!) && start[2]! <= 12 && start[7] === 0;

function readFields(header: Buffer): Field[] {
  const fields: Field[] = [];
  let offset = 1;
  for (let at = ENTRY_BYTES; at + ENTRY_BYTES <= header.length && header[at] !== END_OF_FIELDS; at += ENTRY_BYTES) {
    const [title = ''] = header.toString('latin1', at, at + 11).split('\0');
    const width = header.readUInt8(at + 16);
    fields.push({ title, type: header.toString('latin1', at + 11, at + 12), offset, width });
    offset += width;
  }
  return fields;
}

export function openDbf(content: Content): Sheet[] {
  const start = Buffer.from(content.start);
  const [count, headerLength, recordLength] = [start.readUInt32LE(4), start.readUInt16LE(8), start.readUInt16LE(10)];
  if (content.size < headerLength + count * recordLength) {
    throw new UnreadableFile('This DBF is shorter than its header says, so it was cut short. Download it again.');
  }
  const fields = readFields(start.subarray(0, headerLength));
  if (fields.reduce((total, { width }) => total + width, 1) !== recordLength) {
    throw new UnreadableFile('This is a damaged DBF. Download it again.');
  }
  const titles = fields.map(({ title }) => title);
  const binary = fields.map(({ type, width }) => BINARY[`${type}${width}`]);

  /** Hands over the whole records in `block`, of which the first is on line `line`, and gives the next line. */
  function takeRecords(block: Buffer, line: number, take: (cells: string[], line: number) => void): number {
    for (let at = 0; at + recordLength <= block.length && line <= count + 1; at += recordLength, line++) {
      if (block[at] === DELETED) continue;
      const text = block.toString('latin1', at, at + recordLength);
      take(
        fields.map(
          ({ offset, width }, field) =>
            binary[field]?.(block, at + offset) ??
            text
              .slice(offset, offset + width)
              .trim()
              .replace(/\0+$/, ''),
        ),
        line,
      );
    }
    return line;
  }

  async function* recordBytes(): AsyncGenerator<Uint8Array> {
    let unskipped = headerLength;
    for await (const piece of content.pieces()) {
      yield piece.subarray(unskipped);
      unskipped = Math.max(0, unskipped - piece.length);
    }
  }

  const firstRecords = [titles];
  const first = start.subarray(headerLength, headerLength + HEADER_SEARCH_ROWS * recordLength);
  takeRecords(first, 2, (cells) => firstRecords.push(cells));
  async function eachRecord(take: (cells: string[], line: number) => void): Promise<void> {
    take(titles, 1);
    let line = 2;
    for await (const block of inBlocks(recordBytes(), BLOCK_BYTES, ({ length }) => length - (length % recordLength))) {
      line = takeRecords(block, line, take);
    }
  }
  return [{ name: '', firstRecords, cellsCanShift: false, eachRecord }];
}
