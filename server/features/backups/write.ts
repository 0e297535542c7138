import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { getTableName } from 'drizzle-orm';
import { idempotencyKeys } from '../../http/tables';
import type { Db } from '../../platform/db';
import { schemaVersion } from '../../platform/db/migrations';
import { writeWhole } from '../../platform/files';
import { attemptCounts, familiarNetworks, secrets, signInCodes, signIns } from '../auth/tables';
import { bookClients, bookRevisions } from '../book/tables';
import { listSequences, listTables } from './catalog';
import { encrypt } from './encryption';
import { COMPRESSION, FORMAT, markerLine } from './format';
import { slicesOf } from './rows';
import { type Snapshot, withSnapshot } from './snapshot';

/** Not records, and whoever held the signing key from a backup could sign in as anyone. */
export const LEFT_OUT: string[] = [
  secrets,
  signIns,
  signInCodes,
  attemptCounts,
  familiarNetworks,
  idempotencyKeys,
  bookClients,
  bookRevisions,
].map((table) => getTableName(table));

/** A backup's text, a marker or a slice of rows at a time. */
export async function* backupText(snapshot: Snapshot): AsyncGenerator<string> {
  const { db } = snapshot;
  let rows = 0;
  yield markerLine([FORMAT, { schemaVersion: await schemaVersion(db), createdAt: new Date().toISOString() }]);
  for (const table of await listTables(db)) {
    if (LEFT_OUT.includes(table.name)) continue;
    yield markerLine(['table', table.name]);
    for await (const lines of slicesOf(snapshot, table)) {
      rows += lines.length;
      yield `${lines.join('\n')}\n`;
    }
  }
  for (const { name, value } of await listSequences(db)) yield markerLine(['sequence', name, value]);
  yield markerLine(['end', { rows }]);
}

/** A new backup, made as fast as it is read. It ends only once the snapshot is released. */
export function streamBackup(db: Db): Readable {
  const gzip = createGzip(COMPRESSION);
  withSnapshot(db, (snapshot) => pipeline(backupText(snapshot), gzip, { end: false })).then(
    () => gzip.end(),
    (error: Error) => gzip.destroy(error),
  );
  return gzip;
}

export function saveBackup(path: string, open: () => Readable, passphrase?: string): Promise<void> {
  return writeWhole(path, async (draft) =>
    pipeline(passphrase ? await encrypt(open, passphrase) : open(), createWriteStream(draft, { mode: 0o600 })),
  );
}

export const writeBackup = (db: Db, path: string, passphrase?: string): Promise<void> =>
  saveBackup(path, () => streamBackup(db), passphrase);
