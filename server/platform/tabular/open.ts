/** Opens a file as sheets. Its content says what it is; its name is not asked. */
import { createUnpacker, isWorkbook, listArchive, storeFiles, type Unpack } from './archive';
import { openDelimited } from './delimited';
import type { Layout } from './header';
import type { Sheet } from './sheet';
import { UnreadableFile } from './unreadable';

const ZIP_SIGNATURE = 'PK\x03\x04';
const OLD_OFFICE_SIGNATURE = '\xd0\xcf\x11\xe0';

// Loaded when needed, as it is large and most files are text.
const openWorkbook = async (bytes: Uint8Array): Promise<Sheet[]> => (await import('./workbook')).openWorkbook(bytes);

type Forms = Pick<Layout<string>, 'expected' | 'openPdf'>;
type Opening = Forms & { password?: string; unpack: Unpack };

async function openFile(bytes: Uint8Array, opening: Opening, isArchived = false): Promise<Sheet[]> {
  const { expected, openPdf, password, unpack } = opening;
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start === '%PDF' && openPdf) return [await openPdf(bytes, password)];
  if (start === '%PDF') throw new UnreadableFile(`This is a PDF, which cannot be read. Upload ${expected}.`);
  if (start === OLD_OFFICE_SIGNATURE) return openWorkbook(bytes);
  if (start !== ZIP_SIGNATURE) return openDelimited(bytes, expected);

  const entries = await listArchive(bytes);
  if (isWorkbook(entries)) return openWorkbook(await storeFiles(await unpack(entries)));
  if (isArchived) throw new UnreadableFile('This ZIP has another ZIP inside it. Upload the inner one.');

  const sheets: Sheet[] = [];
  let refusal = new UnreadableFile(`This ZIP is empty. Upload ${expected}.`);
  for (const file of await unpack(entries)) {
    try {
      const opened = await openFile(file.bytes, opening, true);
      sheets.push(...opened.map((sheet) => ({ ...sheet, name: [file.name, sheet.name].filter(Boolean).join(': ') })));
    } catch (error) {
      // A covering letter may travel with the table.
      if (!(error instanceof UnreadableFile) || !/\.(pdf|html?)$/i.test(file.name)) throw error;
      refusal = error;
    }
  }
  if (sheets.length === 0) throw refusal;
  return sheets;
}

export const openSheets = (bytes: Uint8Array, forms: Forms, password?: string): Promise<Sheet[]> =>
  openFile(bytes, { ...forms, password, unpack: createUnpacker(password) });
