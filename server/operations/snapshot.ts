import Sqlite from 'better-sqlite3';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { sqliteFileIn, type Storage } from '../database/open';
import { OperatorError } from '../log';

export function existingSqliteFile(dataDir: string): string {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file)) throw new OperatorError(`There is no database in DATA_DIR (${dataDir}).`);
  return file;
}

export function refusePostgres({ databaseUrl }: Storage): void {
  if (databaseUrl) throw new OperatorError('DATABASE_URL is set. Use pg_dump and pg_restore for PostgreSQL.');
}

/** One consistent moment of a database that may be in use. `to` appears only once it is whole and on disk. */
export function snapshot(from: string, to: string): void {
  const partial = `${to}.partial-${process.pid}`;
  const source = new Sqlite(from, { readonly: true, fileMustExist: true });
  try {
    source.prepare('vacuum into ?').run(partial);
    const descriptor = openSync(partial, 'r+');
    fsyncSync(descriptor);
    closeSync(descriptor);
    renameSync(partial, to);
  } finally {
    source.close();
    rmSync(partial, { force: true });
  }
}
