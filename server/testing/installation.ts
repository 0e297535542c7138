import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { type LoopbackInbox, startLoopbackInbox } from '../platform/mail/loopback-inbox';
import { ADMIN_EMAIL, PASSWORD } from './firm';

/** An empty installation: the settings that start a server on it, and the inbox that its mail reaches. */
export interface Installation {
  settings: Record<string, string>;
  inbox: LoopbackInbox;
  remove(): Promise<void>;
}

async function runOn(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Embedded, or in a new database on the PostgreSQL server at `postgresUrl`. */
export async function createInstallation(
  postgresUrl: string | null = process.env.TEST_DATABASE_URL ?? null,
): Promise<Installation> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'pfd-test-'));
  const inbox = await startLoopbackInbox();
  const database = `pfd_test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await runOn(postgresUrl, `create database ${database}`);

  return {
    inbox,
    settings: {
      PORT: '0',
      HOST: '127.0.0.1',
      DATA_DIR,
      DATABASE_URL: postgresUrl ? Object.assign(new URL(postgresUrl), { pathname: database }).href : '',
      ADMIN_EMAIL,
      ADMIN_PASSWORD: PASSWORD,
      SMTP_URL: inbox.smtpUrl,
      MAIL_RETRY_BASE_MS: '50',
      LOG_LEVEL: 'error',
    },
    async remove() {
      await inbox.close();
      await rm(DATA_DIR, { recursive: true });
      if (postgresUrl) await runOn(postgresUrl, `drop database ${database} with (force)`);
    },
  };
}
