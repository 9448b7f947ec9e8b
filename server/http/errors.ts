import type { TFunction } from 'i18next';
import { describeProblem, Refusal, type ApiError } from '../../core/api/refusal';
import { storageRefusal } from '../database/failures';
import { logFailure } from '../log';

export function toApiError(refusal: Refusal, t: TFunction): ApiError {
  const { code, field, values } = refusal;
  return { code, message: describeProblem(refusal, t), field, values };
}

export function refusalFor(error: unknown, what: string): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) return new Refusal('request_too_large', { status: statusCode });
  if (statusCode < 500) return new Refusal('malformed_request', { status: 400 });
  logFailure(what, error);
  return storageRefusal(error) ?? new Refusal('server_error', { status: 500 });
}
