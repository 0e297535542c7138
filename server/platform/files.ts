import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

export const DRAFT_SUFFIX = '.part';

/** Waits until a file's content, or a folder's list of names, is on the disk. */
export function syncPath(path: string): void {
  // Windows cannot sync a folder, nor a file that is open only for reading.
  const onWindows = process.platform === 'win32';
  if (onWindows && fs.statSync(path).isDirectory()) return;
  const descriptor = fs.openSync(path, onWindows ? 'r+' : 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Gives a finished file or folder its real name, so that after a crash it is there whole or not at all. */
export async function moveIntoPlace(draft: string, path: string): Promise<void> {
  await rename(draft, path);
  syncPath(dirname(path));
}

/** Has `write` fill a draft, so that a file already at `path` is replaced only by a whole new one. */
export async function writeWhole(path: string, write: (draft: string) => Promise<void>): Promise<void> {
  const draft = `${path}.${randomUUID()}${DRAFT_SUFFIX}`;
  try {
    await write(draft);
    syncPath(draft);
    await moveIntoPlace(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}
