/** What `pfd import` does with one file: a feed or a NAV file, known by its columns. */
import { randomUUID } from 'node:crypto';
import { access, constants, type FileHandle, open, stat } from 'node:fs/promises';
import { type FeedImport, MAX_FEED_MB } from '@shared/contracts/feeds';
import { MEGABYTE } from '@shared/contracts/fields';
import { navRoutes } from '@shared/contracts/navs';
import { formatCount, formatDate, groupDigits } from '@shared/format';
import { HttpError } from '../../../http/errors';
import type { Db } from '../../../platform/db';
import { UnreadableFile } from '../../../platform/tabular';
import { importNavFile } from '../../navs/service';
import { findImport, importFeed } from '../imports';
import { storeWhere, waitsFor } from '../storing';
import { runTask } from '../tasks';

const PROGRESS_MS = 500;

export interface FileToImport {
  name: string;
  password: string | undefined;
  onProgress(text: string): void;
}

export interface FileOutcome {
  line: string;
  isRefused: boolean;
}

const refused = (why: string): FileOutcome => ({ line: `refused. ${why}`, isRefused: true });

/** A fault that shows without reading the file. */
export async function findFileFault(path: string): Promise<FileOutcome | undefined> {
  const facts = await access(path, constants.R_OK).then(
    () => stat(path),
    () => undefined,
  );
  if (!facts?.isFile()) return refused('There is no such file, or it cannot be read.');
  return facts.size > MAX_FEED_MB * MEGABYTE ? refused(`The file is over the limit of ${MAX_FEED_MB} MB.`) : undefined;
}

function describeFeed({ reports, rows, added, duplicates, waiting, skipped }: FeedImport): string {
  const names = reports.map(({ name, date }) => (date ? `${name} to ${formatDate(date)}` : name)).join(' and ');
  if (rows === 0) return `${names ? `${names}, ` : ''}no data`;
  const [stored, known, held, left] = [added, duplicates, waiting, skipped].map(groupDigits);
  return `${names}, ${formatCount(rows, 'row')}: ${stored} stored, ${known} already there, ${held} waiting, ${left} skipped`;
}

const describeProgress = ({ status, rows, pending }: FeedImport): string =>
  status === 'reading' ? 'reading' : `${groupDigits(rows - pending)} of ${formatCount(rows, 'row')}`;

async function loadFile(db: Db, handle: FileHandle, { name, password, onProgress }: FileToImport): Promise<string> {
  const content = { descriptor: handle.fd, size: (await handle.stat()).size };
  onProgress('reading');
  if (await runTask('isFeed', content, password)) {
    const importId = randomUUID();
    // A look that fails, as before the upload is recorded, only skips one line of progress.
    const look = (): unknown => findImport(db, importId).then((now) => onProgress(describeProgress(now)), String);
    const timer = setInterval(look, PROGRESS_MS);
    const upload = { file: { name, content }, password, caller: null, importId };
    return describeFeed(await importFeed(db, upload).finally(() => clearInterval(timer)));
  }

  if (content.size > navRoutes.import.upload.maxBytes)
    throw new UnreadableFile('It is no feed, and too large for a NAV file.');
  const file = { name, content: await handle.readFile() };
  const { stored, skipped } = await importNavFile(db, { file, uploadedBy: null }, (publish) => db.transaction(publish));
  await storeWhere(db, null, waitsFor('client', 'scheme'));
  return `${formatCount(stored, 'NAV')} stored, ${groupDigits(skipped)} skipped`;
}

/** `onOpen` is called once the file no longer needs its path. */
export async function importFileAt(
  db: Db,
  path: string,
  file: FileToImport,
  onOpen?: () => Promise<void>,
): Promise<FileOutcome> {
  const handle = await open(path);
  try {
    await onOpen?.();
    return { line: await loadFile(db, handle, file), isRefused: false };
  } catch (error) {
    if (!(error instanceof UnreadableFile || error instanceof HttpError)) throw error;
    const needsPassword = error instanceof UnreadableFile && error.field === 'password';
    return refused(needsPassword ? `${error.message} Give it in FEED_PASSWORD.` : error.message);
  } finally {
    await handle.close();
  }
}
