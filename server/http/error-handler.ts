import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorBody } from '@shared/contracts/route';
import { HttpError, TryLater } from './errors';

/** A failed query's message quotes its values, so only the kind of error and where it arose are logged. */
function withoutValues(error: Error): object {
  const { code, constraint } = (error.cause ?? error) as { code?: string; constraint?: string };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim();
  return { kind: error.constructor.name, code, constraint, frames };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): ErrorBody {
  if (error instanceof TryLater) reply.header('retry-after', error.seconds);
  if (error instanceof HttpError) {
    reply.status(error.status);
    return { message: error.message, fields: error.fields };
  }
  if (error.statusCode && error.statusCode < 500) {
    reply.status(error.statusCode);
    return { message: error.message };
  }
  request.log.error(withoutValues(error), 'A request failed');
  reply.status(500);
  return { message: 'Something went wrong on the server. Please try again.' };
}
