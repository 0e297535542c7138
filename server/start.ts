import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { addLetterhead } from './features/firm/letterhead';
import { mailRevisers } from './features/mail-revisers';
import { ensureFirstAdmin } from './features/users/service';
import { listJobs } from './jobs';
import { appUrlOf } from './platform/app-url';
import type { Config } from './platform/config';
import type { Db } from './platform/db';
import { startMailWorker } from './platform/mail/worker';
import { OperatorError } from './platform/operator-error';
import { startJobs } from './platform/schedule';
import { openUpgraded } from './upgrade';

interface RunningServer {
  url: string;
  db: Db;
  /** Finishes the requests, mail and jobs in flight, then closes the database. */
  stop(): Promise<void>;
}

async function listen(app: FastifyInstance, { PORT, HOST }: Config): Promise<void> {
  await app.ready();
  await app.listen({ port: PORT, host: HOST }).catch(({ code, message }: NodeJS.ErrnoException) => {
    if (code === 'EADDRINUSE') throw new OperatorError(`PORT: another program is listening on ${HOST}:${PORT}.`);
    throw new OperatorError(`${code === 'EACCES' ? 'PORT' : 'HOST'}: cannot listen on ${HOST}:${PORT} (${message}).`);
  });
}

function reportNoUser(app: FastifyInstance, { ADMIN_EMAIL, ADMIN_PASSWORD }: Config): void {
  if (ADMIN_EMAIL) throw new OperatorError('ADMIN_PASSWORD: the first admin needs one.');
  if (ADMIN_PASSWORD) throw new OperatorError('ADMIN_EMAIL: the first admin needs one.');
  app.log.warn('There is no account yet. Set ADMIN_EMAIL and ADMIN_PASSWORD, and start again.');
}

/** Starts the whole server. `prepare` runs on the database before the first request or mail. */
export async function startServer(config: Config, prepare?: (db: Db) => Promise<unknown>): Promise<RunningServer> {
  const { db, close } = await openUpgraded(config);
  try {
    await prepare?.(db);
    const app = await buildApp(db, config);
    if (!(await ensureFirstAdmin(db, config))) reportNoUser(app, config);
    if (!config.SMTP_URL) app.log.warn('SMTP_URL is not set, so no email or sign-in code can be sent.');
    await listen(app, config);
    const appUrl = appUrlOf(config, app.listeningOrigin);
    const stopMail = startMailWorker(
      db,
      config,
      mailRevisers(appUrl),
      (body) => addLetterhead(db, body, appUrl),
      app.log,
    );
    const stopJobs = startJobs(listJobs(db, config, appUrl), app.log);

    async function stop(): Promise<void> {
      await app.close();
      await Promise.all([stopMail(), stopJobs()]);
      await close();
    }
    return { url: app.listeningOrigin, db, stop };
  } catch (error) {
    await close();
    throw error;
  }
}
