import type { Config } from '../config';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';
import type { Database } from './types';

export type { Database, Db } from './types';

/** Opens the configured database as it stands, without migrating it. */
export function openDatabase(config: Config): Promise<Database> {
  return config.DATABASE_URL ? openPostgres(config.DATABASE_URL) : openEmbedded(config.DATA_DIR);
}
