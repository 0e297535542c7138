import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Config } from '../config';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

interface Rows<Row> {
  rows: Row[];
}

/** What both drivers give for raw SQL. */
interface RawResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** The database or a transaction on it. Inside a transaction use only that one: the embedded database has one connection. */
export type Db = PgDatabase<RawResult>;

export interface Database {
  db: Db;
  close(): Promise<void>;
}

/** Opens the configured database as it stands, without migrating it. */
export function openDatabase(config: Config): Promise<Database> {
  return config.DATABASE_URL ? openPostgres(config.DATABASE_URL) : openEmbedded(config.DATA_DIR);
}
