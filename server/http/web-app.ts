import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_DIR } from '../platform/paths';
import { notFound } from './errors';

const HASHED_FOLDERS = ['_expo', 'assets'].map((folder) => `${WEB_DIR}${sep}${folder}${sep}`);

/** Serves the app's web build. A path that is not a file or the API is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_DIR,
    suppressWarning: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const hashed = HASHED_FOLDERS.some((folder) => path.startsWith(folder));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || /^\/api(\/|$)|^[^?]*\.\w+(\?|$)/.test(request.url)) throw notFound();
    void reply.sendFile('index.html');
  });
}
