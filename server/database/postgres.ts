import { PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';
import pg from 'pg';
import { logFailure } from '../log';
import { encodeValue } from './encoding';

export const POSTGRES_CONNECTIONS = 12;
const CONNECT_TIMEOUT_MS = 5000;

// Counts are the only 64-bit integers that queries return.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

class EncodingCompiler extends PostgresQueryCompiler {
  protected override addParameter(value: unknown): void {
    super.addParameter(encodeValue(value));
  }
}

export const connectionSettings = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
});

export class CarePostgresDialect extends PostgresDialect {
  constructor(url: string) {
    const pool = new pg.Pool({ ...connectionSettings(url), max: POSTGRES_CONNECTIONS });
    // Without both listeners a dropped connection, idle or busy, ends the process. The pool replaces it.
    pool.on('error', () => undefined);
    pool.on('connect', (client) => client.on('error', (error) => logFailure('A database connection', error)));
    super({ pool });
  }

  override createQueryCompiler(): QueryCompiler {
    return new EncodingCompiler();
  }
}
