/**
 * A backup that shares its bytes with the other days'. Each slice is gzipped into `parts/`, named by its hash, and the
 * backup is an index: each part's name and size, one a line. The parts joined in that order are an ordinary backup.
 */
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Db } from '../../platform/db';
import { flushPath, writeWhole } from '../../platform/files';
import { COMPRESSION } from './format';
import { withSnapshot } from './snapshot';
import { backupText } from './write';

export const INDEX_SUFFIX = '.index';

interface Part {
  name: string;
  bytes: number;
}

const partsIn = (folder: string): string => join(folder, 'parts');

async function readIndex(index: string): Promise<Part[]> {
  const lines = (await readFile(index, 'utf8')).matchAll(/^([\da-f]{64}) (\d+)$/gm);
  return Array.from(lines, ([, name = '', bytes]) => ({ name, bytes: Number(bytes) }));
}

/** A part that is already there is read back, or damage to it would pass into every later backup. */
async function storePart(folder: string, text: string): Promise<Part> {
  const content = Buffer.from(text);
  const name = createHash('sha256').update(content).digest('hex');
  const path = join(folder, name);
  const stored = await readFile(path).catch(() => undefined);
  const unzipped = stored && (await promisify(gunzip)(stored, COMPRESSION).catch(() => undefined));
  if (stored && unzipped?.equals(content)) return { name, bytes: stored.length };

  const zipped = await promisify(gzip)(content, COMPRESSION);
  await writeFile(path, zipped, { mode: 0o600, flush: true });
  return { name, bytes: zipped.length };
}

export async function writeIndexedBackup(db: Db, index: string): Promise<void> {
  const folder = partsIn(dirname(index));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  let lines = '';
  await withSnapshot(db, async (snapshot) => {
    for await (const text of backupText(snapshot)) {
      const { name, bytes } = await storePart(folder, text);
      lines += `${name} ${bytes}\n`;
    }
  });
  await flushPath(folder);
  await writeWhole(index, (draft) => writeFile(draft, lines, { mode: 0o600 }));
}

export async function* readParts(index: string): AsyncGenerator<Buffer> {
  for (const { name } of await readIndex(index)) yield await readFile(join(partsIn(dirname(index)), name));
}

/** The size of the backup as one file. */
export async function sizeOfParts(index: string): Promise<number> {
  return (await readIndex(index)).reduce((total, { bytes }) => total + bytes, 0);
}

/** Not to be run while a backup is being written to this folder, since its parts are in no index yet. */
export async function removeUnlistedParts(folder: string): Promise<void> {
  const unlisted = new Set(await readdir(partsIn(folder)).catch(() => []));
  for (const index of (await readdir(folder)).filter((name) => name.endsWith(INDEX_SUFFIX))) {
    for (const { name } of await readIndex(join(folder, index))) unlisted.delete(name);
  }
  for (const name of unlisted) await rm(join(partsIn(folder), name));
}
