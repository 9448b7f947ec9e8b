import { Kysely, type Dialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { rowDecoding } from './encoding';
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
  const dialect = await dialectFor(storage);
  const db = new Kysely<Tables>({ dialect, plugins: [rowDecoding(Object.values(TABLE_SETS))] });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
