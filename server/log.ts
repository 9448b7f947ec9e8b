/** A problem that whoever runs the server can put right. The command prints its message alone. */
export class OperatorError extends Error {}

/** PostgreSQL's data exceptions quote the value, and patients' data stays out of logs. */
const QUOTES_A_VALUE = /^22...$/;

export function logFailure(what: string, error: unknown): void {
  const { code = '', stack = String(error) } = error as { code?: string; stack?: string };
  console.error(`${what} failed: ${code} ${QUOTES_A_VALUE.test(code) ? '' : stack}`);
}
