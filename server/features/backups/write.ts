import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { getTableName, sql } from 'drizzle-orm';
import { idempotencyKeys } from '../../http/tables';
import type { Db } from '../../platform/db';
import { schemaVersion } from '../../platform/db/migrations';
import { writeWhole } from '../../platform/files';
import { attemptCounts, familiarNetworks, secrets, signInCodes, signIns } from '../auth/tables';
import { listSequences, listTables, type TableInfo } from './catalog';
import { FORMAT, markerLine } from './format';

const ROWS_AT_ONCE = 2000;

/** Not records, and whoever held the signing key from a backup could sign in as anyone. */
export const LEFT_OUT: string[] = [secrets, signIns, signInCodes, attemptCounts, familiarNetworks, idempotencyKeys].map(
  (table) => getTableName(table),
);

async function* rowsOf(tx: Db, { name, holdsFiles }: TableInfo): AsyncGenerator<string[]> {
  await tx.execute(
    sql`declare backup no scroll cursor for select row_to_json(t.*)::text as line from ${sql.identifier(name)} t`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ line: string }>(sql.raw(`fetch ${holdsFiles ? 1 : ROWS_AT_ONCE} from backup`));
    if (rows.length === 0) break;
    // A line break can only be spacing within a `json` column, since one inside a string is escaped.
    yield rows.map(({ line }) => line.replaceAll('\n', ' '));
  }
  await tx.execute(sql`close backup`);
}

async function* contentOf(tx: Db): AsyncGenerator<string> {
  yield markerLine([FORMAT, { schemaVersion: await schemaVersion(tx), createdAt: new Date().toISOString() }]);
  let rows = 0;
  for (const table of await listTables(tx)) {
    if (LEFT_OUT.includes(table.name)) continue;
    yield markerLine(['table', table.name]);
    for await (const lines of rowsOf(tx, table)) {
      rows += lines.length;
      yield `${lines.join('\n')}\n`;
    }
  }
  for (const { name, value } of await listSequences(tx)) yield markerLine(['sequence', name, value]);
  yield markerLine(['end', { rows }]);
}

/** Writes the database as it stands at one moment. */
export function writeBackup(db: Db, path: string): Promise<void> {
  const compression = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };
  return writeWhole(path, (draft) =>
    db.transaction(
      (tx) => pipeline(contentOf(tx), createGzip(compression), createWriteStream(draft, { mode: 0o600 })),
      {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      },
    ),
  );
}
