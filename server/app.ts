import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import { MEGABYTE } from '@shared/contracts/fields';
import { allEndpoints } from './features';
import { loadSigningKey } from './features/auth/access-tokens';
import { identifyCaller } from './features/auth/sign-ins';
import { handleError } from './http/error-handler';
import { mount, type Services } from './http/mount';
import { serveWebApp } from './http/web-app';
import type { Config } from './platform/config';
import type { Db } from './platform/db';

/** Room for the largest batch of transactions or NAVs. */
const MAX_JSON_BYTES = 2 * MEGABYTE;

export async function buildApp(db: Db, config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL },
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: config.TRUST_PROXY,
  });
  app.setErrorHandler(handleError);
  await app.register(multipart);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  const key = await loadSigningKey(db);
  const services: Services = { db, config, identify: (authorization) => identifyCaller(db, key, authorization) };
  for (const endpoint of allEndpoints(key)) mount(app, endpoint, services);
  await serveWebApp(app);
  return app;
}
