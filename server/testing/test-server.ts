import { afterAll } from 'vitest';
import { readConfig } from '../platform/config';
import type { Db } from '../platform/db';
import type { LoopbackInbox } from '../platform/mail/loopback-inbox';
import { startServer } from '../start';
import { ApiClient } from './api-client';
import { copyEmptyDatabase } from './empty-database';
import { createFirm, type Firm } from './firm';
import { createInstallation } from './installation';

interface TestServer {
  url: string;
  db: Db;
  inbox: LoopbackInbox;
  /** A caller with no token. */
  stranger: ApiClient;
  newFirm(): Promise<Firm>;
}

/** The real server on an empty installation, for one test file. Await it at the top of the file. */
export async function startTestServer(settings: Record<string, string> = {}): Promise<TestServer> {
  const installation = await createInstallation();
  if (!installation.settings.DATABASE_URL) await copyEmptyDatabase(installation.settings.DATA_DIR);
  const { url, db, stop } = await startServer(readConfig({ ...installation.settings, ...settings }));
  afterAll(async () => {
    await stop();
    await installation.remove();
  });
  return { url, db, inbox: installation.inbox, stranger: new ApiClient(url), newFirm: () => createFirm(url) };
}
