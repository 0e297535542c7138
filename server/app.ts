import { constants } from 'node:zlib';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { MEGABYTE } from '@shared/contracts/fields';
import { allEndpoints } from './features';
import { loadSigningKey } from './features/auth/access-tokens';
import { createCallerLookup } from './features/auth/sign-ins';
import { openApiEndpoint } from './features/system/routes';
import { drainOnClose } from './http/draining';
import { guardEdits } from './http/edits';
import { handleError } from './http/error-handler';
import { mount, type Services } from './http/mount';
import { SECURITY_HEADERS } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { appUrlOf } from './platform/app-url';
import type { Config } from './platform/config';
import type { Db } from './platform/db';
import { logRequest } from './platform/logging';

/** Room for the largest batch of transactions or NAVs. */
const MAX_JSON_BYTES = 2 * MEGABYTE;
/** Room for the largest upload on a slow line. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

/** Quick, and in one step for responses the size of a portfolio. The web app's files are compressed when they are built. */
const API_COMPRESSION: FastifyCompressOptions = {
  encodings: ['gzip'],
  zlibOptions: { level: constants.Z_BEST_SPEED },
  syncThreshold: 128 * 1024,
  globalDecompression: false,
};

/** Many HTTP clients send a JSON content type on every call, with a body or without. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parse(request, body, done),
  );
}

export async function buildApp(db: Db, config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
  });
  app.setErrorHandler(handleError);
  app.addHook('onResponse', logRequest);
  acceptEmptyJson(app);
  drainOnClose(app);
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(multipart);

  // Noted once, because the server has no address while it finishes its last requests.
  let origin = '';
  app.server.once('listening', () => (origin = app.listeningOrigin));
  const key = await loadSigningKey(db);
  const services: Services = {
    db,
    config,
    appUrl: () => appUrlOf(config, origin),
    identify: createCallerLookup(db, key),
  };
  const endpoints = guardEdits(allEndpoints(key));
  await app.register(async (api) => {
    await api.register(compress, API_COMPRESSION);
    for (const endpoint of [...endpoints, openApiEndpoint(endpoints)]) mount(api, endpoint, services);
  });
  await serveWebApp(app);
  return app;
}
