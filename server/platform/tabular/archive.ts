/** ZIP archives: those that carry a table, and the ones that a workbook is. */
import { MEGABYTE } from '@shared/contracts/fields';
import {
  configure,
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  type FileEntry,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import { UnreadableFile } from './unreadable';

configure({ useWebWorkers: false });

const MAX_UNPACKED_MB = 80;
const MAX_ENTRIES = 1000;
const WORKBOOK_PARTS = ['[Content_Types].xml', 'xl/workbook.xml', 'mimetype'];
/** What macOS and Windows add to a folder. */
const CLUTTER = /^__MACOSX\/|(^|\/)(\.DS_Store|Thumbs\.db|desktop\.ini)$/;

export interface ArchivedFile {
  name: string;
  bytes: Uint8Array;
}

function refusalFor(error: unknown, entry?: FileEntry): UnreadableFile {
  if (error instanceof UnreadableFile) return error;
  const { message } = error as Error;
  if (message === ERR_ENCRYPTED) return new UnreadableFile('This ZIP needs its password.', 'password');
  // The older cipher lets one wrong password in 256 through, which then shows as damage.
  if (message === ERR_INVALID_PASSWORD || entry?.zipCrypto) {
    return new UnreadableFile('This password does not open the ZIP.', 'password');
  }
  return new UnreadableFile('This is a damaged workbook or ZIP. Download it again.');
}

export async function listArchive(archive: Uint8Array): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  // Some spreadsheet writers give an entry two headers that differ in their flags.
  const zip = new ZipReader(new Uint8ArrayReader(archive), { strictness: 'tolerant' });
  try {
    for await (const entry of zip.getEntriesGenerator()) {
      if (!entry.directory && !CLUTTER.test(entry.filename)) entries.push(entry);
      if (entries.length > MAX_ENTRIES) throw new UnreadableFile('This ZIP holds too many files. Upload just one.');
    }
  } catch (error) {
    throw refusalFor(error);
  }
  return entries;
}

export const isWorkbook = (entries: readonly FileEntry[]): boolean =>
  entries.some(({ filename }) => WORKBOOK_PARTS.includes(filename));

export type Unpack = (entries: readonly FileEntry[]) => Promise<ArchivedFile[]>;

/** One upload's limit covers all its archives. Bytes are counted as they come out, as declared sizes need not be true. */
export function createUnpacker(password?: string): Unpack {
  let unpacked = 0;
  async function unpackEntry(entry: FileEntry): Promise<ArchivedFile> {
    const pieces: Uint8Array[] = [];
    const sink = new WritableStream<Uint8Array>({
      write(piece) {
        unpacked += piece.length;
        if (unpacked > MAX_UNPACKED_MB * MEGABYTE) {
          throw new UnreadableFile(`This file unpacks to more than ${MAX_UNPACKED_MB} MB. Upload a shorter period.`);
        }
        pieces.push(piece);
      },
    });
    await entry.getData(sink, { password, checkSignature: true }).catch((error: unknown) => {
      throw refusalFor(error, entry);
    });
    return { name: entry.filename, bytes: Buffer.concat(pieces) };
  }
  return async (entries) => {
    const files: ArchivedFile[] = [];
    for (const entry of entries) files.push(await unpackEntry(entry));
    return files;
  };
}

/** An archive with no compression, for a reader that would unpack any size. */
export async function storeFiles(files: readonly ArchivedFile[]): Promise<Uint8Array> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0, dataDescriptor: false, extendedTimestamp: false });
  for (const [name, bytes] of new Map(files.map((file) => [file.name, file.bytes]))) {
    await zip.add(name, new Uint8ArrayReader(bytes));
  }
  return zip.close();
}
