import type { TFunction } from 'i18next';
import { ZodError } from 'zod';
import { describeProblem, problemsOf, Refusal, type Problem } from '../core/api/refusal';

const UNEXPECTED: Problem = { code: 'unexpected' };

export const isRefusal = (error: unknown): error is Refusal | ZodError =>
  error instanceof Refusal || error instanceof ZodError;

export function problemsIn(error: unknown): Problem[] {
  if (!isRefusal(error)) return [UNEXPECTED];
  return error instanceof Refusal ? [error] : problemsOf(error);
}

/** Anything thrown, in words fit to show. */
export const describeError = (error: unknown, t: TFunction): string =>
  describeProblem(problemsIn(error)[0] ?? UNEXPECTED, t);
