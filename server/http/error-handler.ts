import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorBody } from '@shared/contracts/route';
import { outageBehind } from '../platform/db/outage';
import { withoutValues } from '../platform/logging';
import { UnreadableFile } from '../platform/tabular';
import { HttpError, invalid, StaleEdit, TryLater } from './errors';

const OUTAGES = {
  'disk full': new TryLater(507, "The server's disk is full. Tell the firm, and try again later.", 60),
  unavailable: new TryLater(503, 'The server cannot reach its records just now. Please try again in a moment.', 5),
};
const UNEXPECTED = new HttpError(500, 'Something went wrong on the server. Please try again.');

function toRefusal(error: Error & { statusCode?: number }, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof UnreadableFile) return invalid({ [error.field]: error.message });
  if (error.statusCode && error.statusCode < 500) return new HttpError(error.statusCode, error.message);
  const outage = outageBehind(error);
  request.log.error({ ...withoutValues(error), outage }, 'A request failed');
  return outage ? OUTAGES[outage] : UNEXPECTED;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): ErrorBody {
  const refusal = toRefusal(error, request);
  if (refusal instanceof TryLater) reply.header('retry-after', refusal.seconds);
  reply.status(refusal.status);
  return {
    message: refusal.message,
    fields: refusal.fields,
    ...(refusal instanceof StaleEdit && { stored: refusal.stored }),
  };
}
