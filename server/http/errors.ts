import type { FastifyReply, FastifyRequest } from 'fastify';
import type { TFunction } from 'i18next';
import { describeProblem, Refusal, type ApiError } from '../../core/api/refusal';
import { storageRefusal } from '../database/failures';
import { logFailure } from '../log';
import { readerOf } from './reader';

export function toApiError(refusal: Refusal, t: TFunction): ApiError {
  const { code, field, values } = refusal;
  return { code, message: describeProblem(refusal, t), field, values };
}

function refusalFor(error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) return new Refusal('request_too_large', { status: statusCode });
  if (statusCode < 500) return new Refusal('malformed_request', { status: 400 });
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  return storageRefusal(error) ?? new Refusal('server_error', { status: 500 });
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request);
  void reply.status(refusal.status).send({ error: toApiError(refusal, readerOf(request).t) });
}
