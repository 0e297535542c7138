import type { Readable } from 'node:stream';
import { join } from 'node:path';
import { backupRoutes, type DownloadRequest, encryptedName } from '@shared/contracts/backups';
import type { Caller } from '../../http/caller';
import { endpoint, type FileResponse, stagedEndpoint } from '../../http/endpoint';
import { found, invalid } from '../../http/errors';
import { wholeList } from '../../http/paging';
import type { Db } from '../../platform/db';
import { recordBackupDownload } from '../audit/service';
import { tryPassword } from '../auth/credentials';
import { getUser } from '../auth/queries';
import { encrypt } from './encryption';
import { backupName, backupsFolder, listKeptBackups } from './kept';
import { openStored } from './read';
import { streamBackup } from './write';

interface Download {
  db: Db;
  caller: Caller;
  ip: string;
  body: DownloadRequest;
}

/** Straight from its source to the response, so that no copy is ever on the disk. */
async function sendEncrypted(
  { db, caller, ip, body }: Download,
  name: string,
  open: () => Readable,
): Promise<FileResponse> {
  const { email } = await getUser(db, caller.id);
  // A 422, since a 401 would sign the app out.
  if (!(await tryPassword(db, { email, ip }, body.password))) throw invalid({ password: 'This is not your password.' });
  await recordBackupDownload(db, caller, name);
  return { name: encryptedName(name), content: await encrypt(open, body.passphrase) };
}

export const backupEndpoints = [
  endpoint(backupRoutes.list, async ({ config }) => ({
    ...wholeList(await listKeptBackups(config.DATA_DIR)),
    isAutomatic: !config.DATABASE_URL,
  })),
  stagedEndpoint(backupRoutes.current, (call) =>
    sendEncrypted(call, backupName('portal', Date.now()), () => streamBackup(call.db)),
  ),
  stagedEndpoint(backupRoutes.download, async (call) => {
    const { DATA_DIR } = call.config;
    const { name } = found((await listKeptBackups(DATA_DIR)).filter((backup) => backup.name === call.params.name));
    return sendEncrypted(call, name, () => openStored(join(backupsFolder(DATA_DIR), name)));
  }),
];
