import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backupRoutes, type KeptBackup } from '@shared/contracts/backups';
import { endpoint, type FileResponse } from '../../http/endpoint';
import { found } from '../../http/errors';
import { wholeList } from '../../http/paging';
import type { Config } from '../../platform/config';
import { backupName, backupsFolder, listKeptBackups } from './kept';
import { writeBackup } from './write';

const keptBy = async (config: Config): Promise<KeptBackup[]> =>
  config.DATABASE_URL ? [] : listKeptBackups(config.DATA_DIR);

async function fileIn(folder: string, name: string): Promise<FileResponse> {
  return { name, content: (await open(join(folder, name))).createReadStream() };
}

export const backupEndpoints = [
  endpoint(backupRoutes.list, async ({ config }) => ({
    ...wholeList(await keptBy(config)),
    isAutomatic: !config.DATABASE_URL,
  })),
  // Through a file, so that a slow download does not hold the database.
  endpoint(backupRoutes.current, async ({ db }) => {
    const folder = await mkdtemp(join(tmpdir(), 'pfd-backup-'));
    const name = backupName('portal', Date.now());
    try {
      await writeBackup(db, join(folder, name));
      return await fileIn(folder, name);
    } finally {
      await rm(folder, { recursive: true });
    }
  }),
  endpoint(backupRoutes.download, async ({ config, params }) => {
    const { name } = found((await keptBy(config)).filter((backup) => backup.name === params.name));
    return fileIn(backupsFolder(config.DATA_DIR), name);
  }),
];
