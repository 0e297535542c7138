import type { FastifyReply, FastifyRequest } from 'fastify';

/** A failed query's message quotes its values, so only the kind of error and where it arose are logged. */
export function withoutValues(error: Error): { type: string; code?: string; constraint?: string; stack: string } {
  const { code, constraint } = (error.cause ?? error) as { code?: string; constraint?: string };
  const stack = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim() ?? '';
  return { type: error.constructor.name, code, constraint, stack };
}

/** One line a request. It names the route and not the address, which can hold search text. */
export function logRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const { method, routeOptions, ip } = request;
  request.log.info({
    method,
    route: routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
    ip,
  });
  done();
}
