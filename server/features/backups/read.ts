import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { readMigrations } from '../../platform/db/migrations';
import { OperatorError } from '../../platform/operator-error';
import { decrypt, ENCRYPTED_START, isWrongPassphrase } from './encryption';
import { COMPRESSION, FORMAT, type Marker, marker } from './format';
import { INDEX_SUFFIX, readParts } from './parts';

const BATCH_CHARACTERS = 1_000_000;

/** A marker, or a run of rows as the text of a JSON array. */
export type BackupLine = Marker | ['rows', string];

export interface CheckedBackup {
  path: string;
  passphrase?: string;
  /** How many migrations its database had. */
  schemaVersion: number;
}

/** A backup's bytes as one file. */
export const openStored = (path: string): Readable =>
  path.endsWith(INDEX_SUFFIX) ? Readable.from(readParts(path), { objectMode: false }) : createReadStream(path);

async function openDecrypted(path: string, passphrase?: string): Promise<Readable> {
  const start = await text(createReadStream(path, { end: ENCRYPTED_START.length - 1 }));
  if (start !== ENCRYPTED_START) return openStored(path);
  if (!passphrase) throw new OperatorError(`${path} is encrypted. Set BACKUP_PASSPHRASE to its passphrase.`);
  return decrypt(() => openStored(path), passphrase).catch((error: Error) => {
    throw isWrongPassphrase(error) ? new OperatorError(`BACKUP_PASSPHRASE: this does not open ${path}.`) : error;
  });
}

// Not readline, which reads a thousand lines ahead, and one line from release 0.1.0 can be a whole PDF.
async function* linesOf(zipped: Readable): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of pipeline(zipped, createGunzip(COMPRESSION), () => {}).setEncoding('utf8')) {
    const [first = '', ...others] = (chunk as string).split('\n');
    rest += first;
    for (const line of others) {
      yield rest;
      rest = line;
    }
  }
}

async function* parse(zipped: Readable): AsyncGenerator<BackupLine> {
  let batch: string[] = [];
  let characters = 0;
  let rows = 0;
  let last: Marker | undefined;
  for await (const line of linesOf(zipped)) {
    const isRow = last !== undefined && line.startsWith('{');
    if (batch.length > 0 && (!isRow || characters > BATCH_CHARACTERS)) {
      yield ['rows', `[${batch.join()}]`];
      [batch, characters] = [[], 0];
    }
    if (isRow) {
      batch.push(line);
      characters += line.length;
      rows += 1;
      continue;
    }
    const next = marker.parse(JSON.parse(line));
    if ((next[0] === FORMAT) !== (last === undefined)) throw new Error('The header is out of place');
    yield (last = next);
  }
  if (last?.[0] !== 'end' || last[1].rows !== rows || batch.length > 0) throw new Error('Rows are missing');
}

/** Ends without an error only if the file was whole. */
export async function* readBackup(path: string, passphrase?: string): AsyncGenerator<BackupLine> {
  try {
    yield* parse(await openDecrypted(path, passphrase));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { syscall, message } = error as NodeJS.ErrnoException;
    const fault = syscall ? `cannot be read (${message})` : 'is cut short, damaged or not a backup';
    throw new OperatorError(`${path} ${fault}. Nothing was changed.`);
  }
}

/** Reads the file to its end, and refuses one that this release cannot restore. */
export async function checkBackup(path: string, passphrase?: string): Promise<CheckedBackup> {
  let schemaVersion = 0;
  for await (const backupLine of readBackup(path, passphrase)) {
    if (backupLine[0] === FORMAT) ({ schemaVersion } = backupLine[1]);
  }
  if (schemaVersion > readMigrations().length)
    throw new OperatorError(`${path} was made by a newer release. Upgrade, then restore it.`);
  return { path, passphrase, schemaVersion };
}
