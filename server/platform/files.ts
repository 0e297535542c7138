import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { open, readdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

export const DRAFT_SUFFIX = '.part';
const DRAFT_NAME = /^(.+)\.[\da-f-]{36}\.part$/;
// Windows cannot sync a folder, nor a file that is open only for reading.
const onWindows = process.platform === 'win32';

/** Waits until a file's content, or a folder's list of names, is on the disk. */
export function syncPath(path: string): void {
  if (onWindows && fs.statSync(path).isDirectory()) return;
  const descriptor = fs.openSync(path, onWindows ? 'r+' : 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** As `syncPath`, while the thread does other work. */
export async function flushPath(path: string): Promise<void> {
  if (onWindows && fs.statSync(path).isDirectory()) return;
  const file = await open(path, onWindows ? 'r+' : 'r');
  await file.sync().finally(() => file.close());
}

/** Gives a finished file or folder its real name, so that after a crash it is there whole or not at all. */
export async function moveIntoPlace(draft: string, path: string): Promise<void> {
  await rename(draft, path);
  await flushPath(dirname(path));
}

/** Those that a kill left, which gives a process no time to remove its own. */
async function removeEarlierDrafts(path: string): Promise<void> {
  for (const name of await readdir(dirname(path))) {
    if (DRAFT_NAME.exec(name)?.[1] === basename(path)) await rm(join(dirname(path), name), { force: true });
  }
}

/** Has `write` fill a draft, so that a file already at `path` is replaced only by a whole new one. */
export async function writeWhole(path: string, write: (draft: string) => Promise<void>): Promise<void> {
  await removeEarlierDrafts(path);
  const draft = `${path}.${randomUUID()}${DRAFT_SUFFIX}`;
  const removeDraft = (): void => fs.rmSync(draft, { force: true });
  process.once('exit', removeDraft);
  try {
    await write(draft);
    await flushPath(draft);
    await moveIntoPlace(draft, path);
  } finally {
    process.off('exit', removeDraft);
    await rm(draft, { force: true });
  }
}
