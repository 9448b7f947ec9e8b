import type { TFunction } from 'i18next';
import type { z } from 'zod';
import type { Texts } from '../languages/en';

export type RefusalCode = keyof Texts['errors'];

/** Why something was not accepted, in a form that either side can put into words. */
export interface Problem {
  code: RefusalCode;
  field?: string;
  values?: Record<string, string | number>;
}

/** The `error` of an API answer. */
export interface ApiError extends Problem {
  message: string;
}

export class Refusal extends Error implements Problem {
  readonly code: RefusalCode;
  readonly field?: string;
  readonly values?: Problem['values'];
  readonly status: number;

  constructor(code: RefusalCode, { field, values, status = 422 }: Omit<Problem, 'code'> & { status?: number } = {}) {
    super(code);
    this.code = code;
    this.field = field;
    this.values = values;
    this.status = status;
  }
}

export const describeProblem = ({ code, values }: Problem, t: TFunction): string =>
  t(`errors.${code}`, { replace: values });

/** The argument that makes a zod `refine` or `addIssue` report this problem. */
export function reporting(
  code: RefusalCode,
  field?: string,
  values?: Problem['values'],
): { code: 'custom'; path: string[]; params: Problem } {
  return { code: 'custom', path: field ? field.split('.') : [], params: { code, values } };
}

function problemOf(issue: z.core.$ZodIssue): Problem {
  const field = issue.path.join('.') || undefined;
  switch (issue.code) {
    case 'custom':
      return { code: 'invalid', ...issue.params, field };
    case 'too_big': {
      const code = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_high';
      return { code, field, values: { max: Number(issue.maximum) } };
    }
    case 'too_small':
      if (issue.origin === 'number') return { code: 'too_low', field, values: { min: Number(issue.minimum) } };
      return issue.minimum === 1
        ? { code: 'required', field }
        : { code: 'too_short', field, values: { min: Number(issue.minimum) } };
    case 'invalid_format':
      return { code: FORMAT_CODES[issue.format] ?? 'invalid', field };
    default:
      return { code: issue.message.endsWith('received undefined') ? 'required' : 'invalid', field };
  }
}

const FORMAT_CODES: Record<string, RefusalCode> = {
  email: 'invalid_email',
  date: 'invalid_date',
  datetime: 'invalid_instant',
  time: 'invalid_time',
};

export const problemsOf = (error: z.ZodError): Problem[] => error.issues.map(problemOf);

/** Parses, or throws the first problem as a `Refusal`. `field` names an input that is a single value. */
export function accept<Schema extends z.ZodType>(schema: Schema, input: unknown, field?: string): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [problem] = problemsOf(result.error);
  throw new Refusal(problem?.code ?? 'invalid', { ...problem, field: field ?? problem?.field });
}
