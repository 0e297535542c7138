import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { getTableName } from 'drizzle-orm';
import { idempotencyKeys } from '../../http/tables';
import type { Db } from '../../platform/db';
import { schemaVersion } from '../../platform/db/migrations';
import { writeWhole } from '../../platform/files';
import { attemptCounts, familiarNetworks, secrets, signInCodes, signIns } from '../auth/tables';
import { listSequences, listTables } from './catalog';
import { FORMAT, markerLine } from './format';
import { eachVersion, slicesOf, versionsIn } from './rows';

/** Not records, and whoever held the signing key from a backup could sign in as anyone. */
export const LEFT_OUT: string[] = [secrets, signIns, signInCodes, attemptCounts, familiarNetworks, idempotencyKeys].map(
  (table) => getTableName(table),
);

const COMPRESSION = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };
const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** What a draft holds so far. */
interface Written {
  schemaVersion: number;
  rows: number;
  /** The versions of the rows with files, by table. */
  files: Map<string, Set<string>>;
}

async function* tableLines(name: string, slices: AsyncIterable<string[]>, written: Written): AsyncGenerator<string> {
  yield markerLine(['table', name]);
  for await (const lines of slices) {
    written.rows += lines.length;
    if (lines.length > 0) yield `${lines.join('\n')}\n`;
  }
}

async function* unwrittenFiles(db: Db, written: Written): AsyncGenerator<string> {
  for (const { name, holdsFiles } of await listTables(db)) {
    if (!holdsFiles) continue;
    const versions = await versionsIn(db, name);
    const unwritten = versions.filter((version) => !written.files.get(name)?.has(version));
    written.files.set(name, new Set(versions));
    yield* tableLines(name, eachVersion(db, name, unwritten), written);
  }
}

async function* remainder(tx: Db, written: Written): AsyncGenerator<string> {
  yield* unwrittenFiles(tx, written);
  for (const { name, holdsFiles } of await listTables(tx)) {
    if (!holdsFiles && !LEFT_OUT.includes(name)) yield* tableLines(name, slicesOf(tx, name), written);
  }
  for (const { name, value } of await listSequences(tx)) yield markerLine(['sequence', name, value]);
  yield markerLine(['end', { rows: written.rows }]);
}

async function stillHolds(tx: Db, written: Written): Promise<boolean> {
  if ((await schemaVersion(tx)) !== written.schemaVersion) return false;
  for (const [name, versions] of written.files) {
    const standing = (await versionsIn(tx, name)).filter((version) => versions.has(version));
    if (standing.length < versions.size) return false;
  }
  return true;
}

/** False if something that was written ahead of the snapshot is not in it. */
async function writeDraft(db: Db, draft: string, filesAhead: boolean): Promise<boolean> {
  const write = (content: Iterable<string> | AsyncIterable<string>, flags: 'w' | 'a'): Promise<void> =>
    pipeline(content, createGzip(COMPRESSION), createWriteStream(draft, { flags, mode: 0o600 }));
  const written: Written = { schemaVersion: await schemaVersion(db), rows: 0, files: new Map() };

  await write(
    [markerLine([FORMAT, { schemaVersion: written.schemaVersion, createdAt: new Date().toISOString() }])],
    'w',
  );
  if (filesAhead) await write(unwrittenFiles(db, written), 'a');
  return db.transaction(async (tx) => {
    if (!(await stillHolds(tx, written))) return false;
    await write(remainder(tx, written), 'a');
    return true;
  }, SNAPSHOT);
}

/**
 * Writes the database as it stands at one moment. Every request to the embedded database waits while the snapshot is
 * read, so files, which are most of the bytes and seldom change, are copied ahead of it unless one changes meanwhile.
 */
export function writeBackup(db: Db, path: string): Promise<void> {
  return writeWhole(path, async (draft) => {
    let isWhole = await writeDraft(db, draft, true);
    while (!isWhole) isWhole = await writeDraft(db, draft, false);
  });
}
