import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SpooledFile } from './endpoint';

/** Writes an upload to a file that has no name, so that nothing of it outlasts the process. */
export async function spool(upload: AsyncIterable<Buffer>): Promise<Omit<SpooledFile, 'name'>> {
  const path = join(tmpdir(), `pfd-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await rm(path);
    for await (const piece of upload) await file.appendFile(piece);
    return { content: { descriptor: file.fd, size: (await file.stat()).size }, close: () => file.close() };
  } catch (error) {
    await file.close();
    throw error;
  }
}
