import { errorStatuses } from '@expat/contract/api';
import type { ErrorReply } from '@expat/contract/core/errors';
import type { FastifyError } from 'fastify';
import type { Context } from '../context.ts';
import { recordFault } from '../faults.ts';
import { Refusal } from '../refusal.ts';
import type { Exchange } from './route.ts';

// Lost or refused connections (driver, socket, SQLSTATE classes 08, 53 and 57P) and deadlocks (40P01).
const transientErrorCodes = /^(CONNECT|QUEUE_TIMEOUT|ECONN|EPIPE|08...$|53...$|57P|40P01$)/;
const foreignKeyViolation = '23503';

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal('invalid_input', { reason: error.code });
  }
  // The input named a row that is not there, or that went while the request ran.
  if (error.code === foreignKeyViolation) return new Refusal('not_found');
  return new Refusal(transientErrorCodes.test(error.code) ? 'unavailable' : 'internal');
}

export function sendError(ctx: Context, error: FastifyError | Refusal, { request, reply }: Exchange): void {
  const { code, details } = toRefusal(error);
  const status = errorStatuses[code];
  if (status >= 500 && !(error instanceof Refusal)) {
    recordFault(ctx, error, `${request.method} ${request.routeOptions.url}`);
  }
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply
    .status(status)
    .type('application/json')
    .send({ error: { code, details } } satisfies ErrorReply);
}
