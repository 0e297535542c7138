/** ZIP archives: those that carry a table, and the ones that a workbook is. */
import { MEGABYTE } from '@shared/contracts/fields';
import {
  configure,
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  type FileEntry,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import { type Content, type FileBytes, openContent, readAt, readWhole, sizeOf } from './content';
import { UnreadableFile } from './unreadable';

configure({ useWebWorkers: false });

const MAX_ENTRIES = 1000;
const WORKBOOK_PARTS = ['[Content_Types].xml', 'xl/workbook.xml', 'mimetype'];
/** What macOS and Windows add to a folder. */
const CLUTTER = /^__MACOSX\/|(^|\/)(\.DS_Store|Thumbs\.db|desktop\.ini)$/;

class ArchiveReader extends Reader<FileBytes> {
  constructor(private readonly file: FileBytes) {
    super(file);
    this.size = sizeOf(file);
  }

  // zip.js views the whole buffer behind what it is given, so that must be a copy.
  override readUint8Array = async (at: number, length: number): Promise<Uint8Array> =>
    new Uint8Array(await readAt(this.file, at, length));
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

export async function listArchive(archive: FileBytes): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  // Some spreadsheet writers give an entry two headers that differ in their flags.
  const zip = new ZipReader(new ArchiveReader(archive), { strictness: 'tolerant' });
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

/** Goes by the sizes that the ZIP declares, and so is quick. An entry that turns out longer is refused as damaged. */
export function refuseIfLarger(entries: readonly FileEntry[], maxMb: number): void {
  if (entries.reduce((total, entry) => total + entry.uncompressedSize, 0) <= maxMb * MEGABYTE) return;
  throw new UnreadableFile(`This file unpacks to more than ${maxMb} MB. Upload a shorter period.`);
}

async function* unpack(entry: FileEntry, password?: string): AsyncGenerator<Uint8Array> {
  let pipe!: TransformStreamDefaultController<Uint8Array>;
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>({ start: (its) => void (pipe = its) });
  const unpacked = entry.getData(writable, { password, checkSignature: true });
  // A wrong password shows before anything is written, which would leave the reader waiting.
  unpacked.catch((error: unknown) => pipe.error(error));
  let size = 0;
  try {
    for await (const piece of readable) {
      if ((size += piece.length) > entry.uncompressedSize) throw new RangeError('The entry is longer than declared');
      yield piece;
    }
    await unpacked;
  } catch (error) {
    throw refusalFor(error, entry);
  }
}

export const openEntry = (entry: FileEntry, password?: string): Promise<Content> =>
  openContent(entry.uncompressedSize, () => unpack(entry, password));

/** The same archive with no compression, for a reader that would unpack any size. */
export async function storeEntries(entries: readonly FileEntry[], password?: string): Promise<Uint8Array> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0, dataDescriptor: false, extendedTimestamp: false });
  for (const [name, entry] of new Map(entries.map((it) => [it.filename, it]))) {
    await zip.add(name, new Uint8ArrayReader(new Uint8Array(await readWhole(unpack(entry, password)))));
  }
  return zip.close();
}
