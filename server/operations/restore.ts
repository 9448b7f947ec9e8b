import Sqlite from 'better-sqlite3';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { codeOf } from '../database/failures';
import { connect, sqliteFileIn, type Storage } from '../database/open';
import { CareSqliteDialect } from '../database/sqlite';
import { OperatorError } from '../log';
import { refusePostgres, snapshot } from './snapshot';

const DAMAGED = /^SQLITE_(CORRUPT|NOTADB)/;
/** Past any revision that a phone may hold from after the backup, so that it fetches every chart again. */
const REVISION_LEAP = 1_000_000;
const ALL_PAGES = 0x7fffffff;

function refuseUnusable(file: string): void {
  if (!existsSync(file)) throw new OperatorError(`${file} does not exist.`);
  const backup = new Sqlite(file, { readonly: true });
  try {
    backup.prepare('select 1 from facility, patient, kysely_migration');
    const verdict = backup.pragma('integrity_check', { simple: true });
    if (verdict !== 'ok') throw new Error(String(verdict));
  } catch (error) {
    throw new OperatorError(`${file} is not a whole Diabetes Care backup: ${(error as Error).message}`);
  } finally {
    backup.close();
  }
}

async function makeReadyToServe(file: string): Promise<void> {
  const db = await connect(new CareSqliteDialect(file));
  // The backup holds tokens that have been ended since, such as that of a lost phone.
  await db.deleteFrom('token').where('kind', 'in', ['code', 'password']).execute();
  await db
    .updateTable('patient')
    .set((row) => ({ revision: row('revision', '+', REVISION_LEAP) }))
    .execute();
  await db.destroy();
}

function setAside(live: string, aside: string): void {
  try {
    snapshot(live, aside);
  } catch (error) {
    if (!DAMAGED.test(codeOf(error))) throw error;
    for (const part of ['', '-wal', '-shm']) if (existsSync(live + part)) renameSync(live + part, aside + part);
    console.log('The database was damaged. If the server is running, restart it.');
  }
  console.log(`What was there is kept in ${aside}`);
}

/** SQLite's backup API replaces the pages in one transaction, so a running server sees the old data or the new. */
export async function restore(storage: Storage, file: string): Promise<void> {
  refusePostgres(storage);
  refuseUnusable(file);
  const { dataDir } = storage;
  const live = sqliteFileIn(dataDir);
  const staged = join(dataDir, `restoring-${process.pid}.sqlite`);
  mkdirSync(dataDir, { recursive: true });
  try {
    snapshot(file, staged);
    await makeReadyToServe(staged);
    if (existsSync(live)) setAside(live, join(dataDir, `before-restore-${Date.now()}.sqlite`));
    const source = new Sqlite(staged);
    await source.backup(live, { progress: () => ALL_PAGES }).finally(() => source.close());
  } finally {
    rmSync(staged, { force: true });
  }
  console.log(`Restored ${file}. Staff must sign in again; entries waiting on their phones are kept.`);
}
