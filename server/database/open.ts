import { Kysely, type Dialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../log';
import { rowDecoding } from './encoding';
import { codeOf } from './failures';
import { migrate } from './migrations';
import { TABLE_SETS, type Database, type Tables } from './schema';

export interface Storage {
  dataDir: string;
  databaseUrl?: string;
}

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'diabetes-care.sqlite');

// Each driver is loaded only when used, which keeps an idle server small.
async function dialectFor({ dataDir, databaseUrl }: Storage): Promise<Dialect> {
  if (databaseUrl) return new (await import('./postgres')).CarePostgresDialect(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return new (await import('./sqlite')).CareSqliteDialect(sqliteFileIn(dataDir));
}

export async function openDatabase(storage: Storage): Promise<Database> {
  try {
    return await connect(await dialectFor(storage));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const setting = storage.databaseUrl ? 'DATABASE_URL' : `DATA_DIR (${storage.dataDir})`;
    const cause = (error as Error).message || codeOf(error);
    throw new OperatorError(`Cannot open the database at ${setting}: ${cause}`, { cause: error });
  }
}

/** Brings the database up to this release. */
export async function connect(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Tables>({ dialect, plugins: [rowDecoding(Object.values(TABLE_SETS))] });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
