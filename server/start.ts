import { buildApp } from './app';
import { ensureFirstAdmin } from './features/users/service';
import type { Config } from './platform/config';
import { type Db, openDatabase } from './platform/db';
import { startMailWorker } from './platform/mail/worker';

export interface RunningServer {
  url: string;
  db: Db;
  /** Finishes the requests and mail in flight, then closes the database. */
  stop(): Promise<void>;
}

/** Starts the whole server. `prepare` runs on the database before the first request or mail. */
export async function startServer(config: Config, prepare?: (db: Db) => Promise<void>): Promise<RunningServer> {
  const database = await openDatabase(config);
  const { db } = database;
  await prepare?.(db);
  const app = await buildApp(db, config);
  if (!(await ensureFirstAdmin(db, config))) {
    app.log.warn('There is no account yet. Set ADMIN_EMAIL and ADMIN_PASSWORD, and start again.');
  }
  await app.listen({ port: config.PORT, host: config.HOST });
  const stopMail = startMailWorker(db, config, app.log);

  return {
    url: app.listeningOrigin,
    db,
    async stop() {
      await app.close();
      await stopMail();
      await database.close();
    },
  };
}
