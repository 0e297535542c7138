/** Opens a file as sheets. Its content says what it is; its name is not asked. */
import type { FileEntry } from '@zip.js/zip.js';
import { MEGABYTE } from '@shared/contracts/fields';
import { isWorkbook, listArchive, openEntry, refuseIfLarger, storeEntries } from './archive';
import { type Content, contentOf, type FileBytes, readWhole } from './content';
import { isDbf, openDbf } from './dbf';
import { openDelimited } from './delimited';
import type { Layout } from './header';
import type { Sheet } from './sheet';
import { UnreadableFile } from './unreadable';

const ZIP_SIGNATURE = 'PK\x03\x04';
const OLD_OFFICE_SIGNATURE = '\xd0\xcf\x11\xe0';
/** Text and DBF are read as a stream. A workbook is held whole, and one upload's workbooks share this. */
const MAX_HELD_MB = 80;

type Forms = Pick<Layout<string>, 'expected' | 'openPdf' | 'maxUnpackedMb'>;

interface Opening extends Forms {
  password: string | undefined;
  heldBytes: number;
}

const signatureOf = ({ start }: Content): string => String.fromCharCode(...start.subarray(0, 4));

// Loaded when needed, as it is large and most files are text.
const openWorkbook = async (bytes: Uint8Array): Promise<Sheet[]> => (await import('./workbook')).openWorkbook(bytes);

function hold(opening: Opening, bytes: number): void {
  if ((opening.heldBytes += bytes) <= MAX_HELD_MB * MEGABYTE) return;
  throw new UnreadableFile(
    `This workbook unpacks to more than ${MAX_HELD_MB} MB. Save it as CSV, or upload a shorter period.`,
  );
}

async function openZippedWorkbook(entries: readonly FileEntry[], opening: Opening): Promise<Sheet[]> {
  for (const { uncompressedSize } of entries) hold(opening, uncompressedSize);
  return openWorkbook(await storeEntries(entries, opening.password));
}

/** Anything but the upload's own ZIP. */
async function openFile(content: Content, opening: Opening): Promise<Sheet[]> {
  const signature = signatureOf(content);
  if (signature === '%PDF' && opening.openPdf) {
    return [await opening.openPdf(await readWhole(content.pieces()), opening.password)];
  }
  if (signature === '%PDF')
    throw new UnreadableFile(`This is a PDF, which cannot be read. Upload ${opening.expected}.`);
  if (signature === OLD_OFFICE_SIGNATURE) {
    hold(opening, content.size);
    return openWorkbook(await readWhole(content.pieces()));
  }
  if (signature === ZIP_SIGNATURE) {
    const entries = content.size > MAX_HELD_MB * MEGABYTE ? [] : await listArchive(await readWhole(content.pieces()));
    if (isWorkbook(entries)) return openZippedWorkbook(entries, opening);
    throw new UnreadableFile('This ZIP has another ZIP inside it. Upload the inner one.');
  }
  return isDbf(content.start) ? openDbf(content) : openDelimited(content, opening.expected);
}

async function openArchive(file: FileBytes, opening: Opening): Promise<Sheet[]> {
  const entries = await listArchive(file);
  if (isWorkbook(entries)) return openZippedWorkbook(entries, opening);
  refuseIfLarger(entries, opening.maxUnpackedMb ?? MAX_HELD_MB);

  const sheets: Sheet[] = [];
  let refusal = new UnreadableFile(`This ZIP is empty. Upload ${opening.expected}.`);
  for (const entry of entries) {
    const content = await openEntry(entry, opening.password);
    try {
      const opened = await openFile(content, opening);
      sheets.push(
        ...opened.map((sheet) => ({ ...sheet, name: [entry.filename, sheet.name].filter(Boolean).join(': ') })),
      );
    } catch (error) {
      // A covering letter may travel with the table.
      if (!(error instanceof UnreadableFile) || !/\.(pdf|html?)$/i.test(entry.filename)) throw error;
      refusal = error;
    }
  }
  if (sheets.length === 0) throw refusal;
  return sheets;
}

export async function openSheets(file: FileBytes, forms: Forms, password?: string): Promise<Sheet[]> {
  const [content, opening] = [await contentOf(file), { ...forms, password, heldBytes: 0 }];
  return signatureOf(content) === ZIP_SIGNATURE ? openArchive(file, opening) : openFile(content, opening);
}
