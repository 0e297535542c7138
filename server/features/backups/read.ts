import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../platform/operator-error';
import { FORMAT, type Marker, marker } from './format';

const BATCH_CHARACTERS = 1_000_000;

/** A marker, or a run of rows as the text of a JSON array. */
export type BackupLine = Marker | ['rows', string];

// Not readline, which reads a thousand lines ahead, and one line here can be a whole PDF.
async function* linesOf(path: string): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of pipeline(createReadStream(path), createGunzip(), () => {}).setEncoding('utf8')) {
    const [first = '', ...others] = (chunk as string).split('\n');
    rest += first;
    for (const line of others) {
      yield rest;
      rest = line;
    }
  }
}

async function* parse(path: string): AsyncGenerator<BackupLine> {
  let batch: string[] = [];
  let characters = 0;
  let rows = 0;
  let last: Marker | undefined;
  for await (const line of linesOf(path)) {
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
export async function* readBackup(path: string): AsyncGenerator<BackupLine> {
  try {
    yield* parse(path);
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    const fault = syscall ? `cannot be read (${message})` : 'is cut short, damaged or not a backup';
    throw new OperatorError(`${path} ${fault}. Nothing was changed.`);
  }
}

/** Reads the file to its end, and gives the number of migrations that its database had. */
export async function checkBackup(path: string): Promise<number> {
  let version = 0;
  for await (const backupLine of readBackup(path)) if (backupLine[0] === FORMAT) version = backupLine[1].schemaVersion;
  return version;
}
