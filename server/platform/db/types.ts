import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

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
