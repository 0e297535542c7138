/** The PDFs that this device keeps. They are in the cache folder, which no phone backs up to a cloud. */
import { Directory, File, Paths } from 'expo-file-system';

export interface PdfFile {
  uri: string;
  arrayBuffer: () => Promise<ArrayBuffer>;
}

const folder = (): Directory => new Directory(Paths.cache, 'reports');

export async function findCachedPdf(name: string): Promise<PdfFile | undefined> {
  const file = new File(folder(), name);
  return file.exists ? file : undefined;
}

/** A phone can show a PDF only from a file, so one that is not for keeping stays until the next launch erases it. */
export async function cachePdf(name: string, bytes: ArrayBuffer, _isKept: boolean): Promise<PdfFile> {
  folder().create({ idempotent: true });
  // Written under another name first, so that a crash or a full disk never leaves half a report.
  const partial = new File(folder(), `${name}.part`);
  partial.write(new Uint8Array(bytes));
  partial.rename(name);
  return new File(folder(), name);
}

export async function prunePdfCache(isUnwanted: (name: string) => boolean): Promise<void> {
  if (!folder().exists) return;
  for (const file of folder().list()) if (isUnwanted(file.name)) file.delete();
}
