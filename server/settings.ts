import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import type { Storage } from './database/open';
import { OperatorError } from './log';

export interface Settings extends Storage {
  port: number;
  host: string;
  smtpUrl?: string;
  mailFrom: string;
  tls?: { cert: Buffer; key: Buffer };
  webRoot: string;
}

const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const file = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue(`names a file that cannot be read: ${path}`);
    return z.NEVER;
  }
});

const environment = z.object({
  PORT: z.coerce.number('must be a whole number from 0 to 65535').int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().includes('@', 'must be an email address').default('diabetes-care@localhost'),
  TLS_CERT: file.optional(),
  TLS_KEY: file.optional(),
});

function tlsOf(cert: Buffer | undefined, key: Buffer | undefined): Settings['tls'] {
  if (!cert && !key) return undefined;
  if (!cert || !key) throw new OperatorError('TLS_CERT and TLS_KEY must be set together.');
  try {
    createSecureContext({ cert, key });
  } catch (error) {
    throw new OperatorError(`TLS_CERT and TLS_KEY are not a certificate and its key: ${(error as Error).message}`);
  }
  return { cert, key };
}

/** A blank variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>, webRoot: string): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    tls: tlsOf(data.TLS_CERT, data.TLS_KEY),
    webRoot,
  };
}
