import { forgetExpiredSignIns } from './features/auth/housekeeping';
import { serveBackupRequests, HANDOVER_POLL_MS } from './features/backups/handover';
import { keepDailyBackup } from './features/backups/kept';
import { BOOK_POLL_MS, updateBook } from './features/book/upkeep';
import { recheckBalances } from './features/balances/store';
import { IMPORT_POLL_MS, serveImportRequests } from './features/feeds/command/handover';
import { deleteAbandonedImports } from './features/feeds/imports';
import { resumeStoring, retryWaiting } from './features/feeds/storing';
import { mailDueNews, NEWS_POLL_MS } from './features/news/mail';
import { deleteAbandonedFiles } from './features/reports/files';
import { forgetOldKeys } from './http/idempotency';
import type { Config } from './platform/config';
import type { Db } from './platform/db';
import { vacuumAndCheckpoint } from './platform/db/embedded/upkeep';
import { pruneMail } from './platform/mail/outbox';
import type { Job } from './platform/schedule';

const MINUTE_MS = 60_000;

export async function deleteExpiredRecords(db: Db): Promise<void> {
  await forgetOldKeys(db);
  await forgetExpiredSignIns(db);
  await pruneMail(db);
  await deleteAbandonedFiles(db);
  await deleteAbandonedImports(db);
}

/** What a server does by the clock. Each job is safe for several servers to repeat. */
export function listJobs(db: Db, { DATABASE_URL, DATA_DIR, NEWS_DELAY_MS }: Config, appUrl: string): Job[] {
  const housekeeping = { name: 'Housekeeping', everyMs: 10 * MINUTE_MS, run: () => deleteExpiredRecords(db) };
  const news = { name: "Clients' news", everyMs: NEWS_POLL_MS, run: () => mailDueNews(db, NEWS_DELAY_MS, appUrl) };
  const feeds = [
    { name: 'Unfinished feeds', everyMs: MINUTE_MS, run: () => resumeStoring(db) },
    { name: 'Waiting folios', everyMs: 10 * MINUTE_MS, run: () => retryWaiting(db) },
    { name: "Registrars' balances", everyMs: 10 * MINUTE_MS, run: () => recheckBalances(db) },
  ];
  const book: Job = { name: 'The book', everyMs: BOOK_POLL_MS, run: (stopping) => updateBook(db, stopping) };
  if (DATABASE_URL) return [housekeeping, news, book, ...feeds];
  return [
    housekeeping,
    news,
    book,
    ...feeds,
    { name: 'Database upkeep', everyMs: MINUTE_MS, firstAfterMs: 10_000, run: () => vacuumAndCheckpoint(db) },
    {
      name: 'The daily backup',
      everyMs: 15 * MINUTE_MS,
      firstAfterMs: MINUTE_MS,
      run: () => keepDailyBackup(db, DATA_DIR),
    },
    { name: 'A requested import', everyMs: IMPORT_POLL_MS, run: () => serveImportRequests(db, DATA_DIR) },
    { name: 'A requested backup', everyMs: HANDOVER_POLL_MS, run: () => serveBackupRequests(db, DATA_DIR) },
  ];
}
