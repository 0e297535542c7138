import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Route } from '@shared/contracts/route';
import { transactionBy } from './actor';
import type { Caller } from './caller';
import type { Config } from '../platform/config';
import type { Db } from '../platform/db';
import { type Endpoint, type FileResponse, ReadyJson } from './endpoint';
import { forbidden } from './errors';
import { writeOncePerKey } from './idempotency';
import { readInput } from './input';

export interface Services {
  db: Db;
  config: Config;
  appUrl(): string;
  /** Finds who holds a bearer token, as they are now, or throws a 401. */
  identify(authorization: string | undefined): Promise<Caller>;
}

/** Only the fields that the contract names leave the server. */
const toJson = (route: Route, response: unknown): string =>
  response instanceof ReadyJson ? response.text : JSON.stringify((route.response as z.ZodType).parse(response));

/** Gives an endpoint what every route needs: sign-in, its role check, checked input and one transaction for a write. */
export function mount(
  app: FastifyInstance,
  { route, handle }: Endpoint,
  { db, config, appUrl, identify }: Services,
): void {
  const callers = new WeakMap<FastifyRequest, Caller>();

  function commit(request: FastifyRequest, write: (db: Db) => Promise<unknown>): Promise<ReadyJson> {
    const caller = callers.get(request);
    const key = request.headers['idempotency-key'];
    return transactionBy(db, caller, async (tx) => {
      const run = async (): Promise<string> => toJson(route, await write(tx));
      return new ReadyJson(
        await (caller && key
          ? writeOncePerKey(tx, { userId: caller.id, method: route.method, url: request.url, key: String(key) }, run)
          : run()),
      );
    });
  }

  app.route({
    method: route.method,
    url: `/api${route.path}`,
    // Before the body is read, so that a stranger cannot make the server take in a large one.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (route.roles === 'public') return;
      const caller = await identify(request.headers.authorization);
      if (!route.roles.includes(caller.role)) throw forbidden();
      callers.set(request, caller);
    },
    async handler(request, reply) {
      const call = {
        ...(await readInput(route, request)),
        db,
        config,
        appUrl: appUrl(),
        caller: callers.get(request),
        ip: request.ip,
      };
      const response = await handle(call as never, ((write: never) => commit(request, write)) as never);

      if (typeof route.response !== 'string') {
        return reply
          .status(route.status ?? 200)
          .type('application/json; charset=utf-8')
          .send(toJson(route, response));
      }
      const { name, content } = response as FileResponse;
      return reply
        .type(route.response)
        .header('content-disposition', `attachment; filename="${name.replace(/[^\w .-]+/g, '_')}"`)
        .send(content);
    },
  });
}
