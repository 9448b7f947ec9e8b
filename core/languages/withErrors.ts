type Subjects = Record<string, { errors: object }>;
type CodeOf<Subject> = Subject extends { errors: infer Errors } ? keyof Errors & string : never;

/** Gathers each subject's `errors` under one key, where a refusal's code finds its message. */
export const withErrors = <All extends Subjects>(
  subjects: All,
): All & { errors: Record<CodeOf<All[keyof All]>, string> } => ({
  ...subjects,
  errors: Object.assign({}, ...Object.values(subjects).map((subject) => subject.errors)),
});
