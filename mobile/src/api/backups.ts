import { backupRoutes } from '@shared/contracts/backups';
import { download, query } from './core';

export const useBackups = query(backupRoutes.list);
export const useSaveNewBackup = download(backupRoutes.current);
export const useSaveKeptBackup = download(backupRoutes.download);
