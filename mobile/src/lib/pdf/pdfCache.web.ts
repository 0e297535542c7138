/** In IndexedDB, which unlike the Cache API also works over plain HTTP. */
import type { PdfFile } from './pdfCache';

const STORE = 'pdfs';
const opened = new Map<string, PdfFile>();
let database: Promise<IDBDatabase> | undefined;

const resultOf = <T>(request: IDBRequest<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open('reports');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  return resultOf(request);
}

/** Requests run in the order of their calls, so a wipe always follows a save that began before it. */
async function inStore<T>(request: (store: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  database ??= openDatabase();
  return resultOf(request((await database).transaction(STORE, 'readwrite').objectStore(STORE)));
}

function open(name: string, bytes: ArrayBuffer): PdfFile {
  const blob = new Blob([bytes], { type: 'application/pdf' });
  const file = { uri: URL.createObjectURL(blob), arrayBuffer: () => blob.arrayBuffer() };
  opened.set(name, file);
  return file;
}

// A browser with its storage full or turned off can still show a report; it just won't have it offline.
const unstored = (): undefined => undefined;

export async function findCachedPdf(name: string): Promise<PdfFile | undefined> {
  if (opened.has(name)) return opened.get(name);
  const bytes = await inStore<ArrayBuffer | undefined>((store) => store.get(name)).catch(unstored);
  return bytes && open(name, bytes);
}

export async function cachePdf(name: string, bytes: ArrayBuffer): Promise<PdfFile> {
  const file = open(name, bytes);
  await inStore((store) => store.put(bytes, name)).catch(unstored);
  return file;
}

export async function prunePdfCache(names: readonly string[]): Promise<void> {
  const isUnwanted = (name: IDBValidKey): boolean => !names.includes(String(name));
  const stored = await inStore((store) => store.getAllKeys()).catch(unstored);
  for (const [name, { uri }] of [...opened].filter(([key]) => isUnwanted(key))) {
    URL.revokeObjectURL(uri);
    opened.delete(name);
  }
  await Promise.all((stored ?? []).filter(isUnwanted).map((name) => inStore((store) => store.delete(name))));
}
