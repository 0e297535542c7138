/** The PDFs that this browser keeps, in IndexedDB, which unlike the Cache API also works over plain HTTP. */
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { PdfFile } from './pdfCache';

// Browsers already hold PDFs under these names, and a sign-out must find them to erase them.
// IndexedDB runs requests in the order of their calls, so a wipe always follows a save that began before it.
const store = createStore('reports', 'pdfs');
const opened = new Map<string, PdfFile>();

function openPdf(name: string, bytes: ArrayBuffer): PdfFile {
  const blob = new Blob([bytes], { type: 'application/pdf' });
  const file = { uri: URL.createObjectURL(blob), arrayBuffer: () => blob.arrayBuffer() };
  opened.set(name, file);
  return file;
}

// A browser with its storage full or turned off can still show a report; it just won't have it offline.
const ignoreStorageError = (): undefined => undefined;

export async function findCachedPdf(name: string): Promise<PdfFile | undefined> {
  if (opened.has(name)) return opened.get(name);
  const bytes = await get<ArrayBuffer>(name, store).catch(ignoreStorageError);
  return bytes && openPdf(name, bytes);
}

export async function cachePdf(name: string, bytes: ArrayBuffer, isKept: boolean): Promise<PdfFile> {
  const file = openPdf(name, bytes);
  if (isKept) await set(name, bytes, store).catch(ignoreStorageError);
  return file;
}

export async function prunePdfCache(isUnwanted: (name: string) => boolean): Promise<void> {
  const stored = await keys<string>(store).catch(ignoreStorageError);
  for (const [name, { uri }] of [...opened].filter(([key]) => isUnwanted(key))) {
    URL.revokeObjectURL(uri);
    opened.delete(name);
  }
  if (stored) await delMany(stored.filter(isUnwanted), store);
}
