/**
 * Only the server can write to an embedded database that it holds, so `pfd import` leaves it a copy of the file and a
 * request in the data folder, and reads the answer there. Access to the folder is the permission.
 */
import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../../../platform/db';
import { isHeld } from '../../../platform/db/embedded/directory';
import { type FileOutcome, type FileToImport, importFileAt } from './import-file';

export const IMPORT_POLL_MS = 250;
/** Whatever is older was left by a command that was killed. */
const LEFT_AFTER_MS = 60 * 60_000;
const UNFINISHED: FileOutcome = {
  line: 'not finished. The server stopped or failed: see its log, and import the file again.',
  isRefused: true,
};

const importsFolder = (dataDir: string): string => join(dataDir, 'imports');

function pathsOf(dataDir: string, id: string): Record<'file' | 'request' | 'progress' | 'outcome' | 'draft', string> {
  const at = (suffix: string): string => join(importsFolder(dataDir), `${id}.${suffix}`);
  return {
    file: at('file'),
    request: at('request'),
    progress: at('progress'),
    outcome: at('outcome'),
    draft: at('draft'),
  };
}

/** The other process sees it whole or not at all. */
async function publish(draft: string, path: string, value: object): Promise<void> {
  await writeFile(draft, JSON.stringify(value), { mode: 0o600 });
  await rename(draft, path);
}

async function serveRequest(db: Db, dataDir: string, id: string): Promise<void> {
  const paths = pathsOf(dataDir, id);
  let outcome = UNFINISHED;
  try {
    // The password and the file's PANs leave the disk at once.
    const request = JSON.parse(await readFile(paths.request, 'utf8').finally(() => rm(paths.request)));
    const onProgress = (text: string): void => writeFileSync(paths.progress, text);
    outcome = await importFileAt(db, paths.file, { ...request, onProgress }, () => rm(paths.file));
  } finally {
    await publish(paths.draft, paths.outcome, outcome);
  }
}

export async function serveImportRequests(db: Db, dataDir: string): Promise<void> {
  for (const name of await readdir(importsFolder(dataDir)).catch(() => [])) {
    const [id = '', suffix] = name.split('.');
    const path = join(importsFolder(dataDir), name);
    const written = await stat(path).catch(() => undefined);
    if (written && suffix === 'request') await serveRequest(db, dataDir, id);
    else if (written && Date.now() - written.ctimeMs > LEFT_AFTER_MS) await rm(path, { force: true });
  }
}

export async function requestImport(
  dataDir: string,
  path: string,
  { onProgress, ...request }: FileToImport,
): Promise<FileOutcome> {
  await mkdir(importsFolder(dataDir), { recursive: true, mode: 0o700 });
  const paths = pathsOf(dataDir, randomUUID());
  try {
    await copyFile(path, paths.file);
    await publish(paths.draft, paths.request, request);
    while (!existsSync(paths.outcome) && (await isHeld(dataDir))) {
      onProgress((await readFile(paths.progress, 'utf8').catch(() => '')) || 'waiting for the server');
      await sleep(IMPORT_POLL_MS);
    }
    return existsSync(paths.outcome) ? JSON.parse(await readFile(paths.outcome, 'utf8')) : UNFINISHED;
  } finally {
    for (const leftover of Object.values(paths)) await rm(leftover, { force: true });
  }
}
