import Sqlite from 'better-sqlite3';
import { codeOf } from '../database/failures';
import { openDatabase, type Storage } from '../database/open';
import { insertRows } from '../database/queries';
import type { Database, Tables } from '../database/schema';
import { OperatorError } from '../log';
import { existingSqliteFile } from './snapshot';

const ROWS_PER_STEP = 20_000;

/** Whatever a running server stored after the copy would be left behind. */
function openAlone(file: string): Sqlite.Database {
  const source = new Sqlite(file, { timeout: 0 });
  try {
    source.pragma('locking_mode = exclusive');
    return source.exec('begin exclusive');
  } catch (error) {
    source.close();
    throw codeOf(error) === 'SQLITE_BUSY' ? new OperatorError('Stop the server before moving its database.') : error;
  }
}

async function copyTable(source: Sqlite.Database, target: Database, table: keyof Tables): Promise<void> {
  const total = source.prepare(`select count(*) from "${table}"`).pluck().get() as number;
  let copied = 0;
  let rows: Tables[keyof Tables][] = [];
  for (const row of source.prepare(`select * from "${table}"`).iterate()) {
    if (rows.push(row as Tables[keyof Tables]) < ROWS_PER_STEP && copied + rows.length < total) continue;
    await insertRows(target, table, rows);
    console.log(`${table}: ${(copied += rows.length)} of ${total} rows`);
    rows = [];
  }
}

/** All in one transaction, so a failure leaves PostgreSQL empty. The SQLite file stays as it was. */
export async function moveToPostgres({ dataDir, databaseUrl }: Storage): Promise<void> {
  if (!databaseUrl) throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  const file = existingSqliteFile(dataDir);
  await (await openDatabase({ dataDir })).destroy();
  const source = openAlone(file);
  const target = await openDatabase({ dataDir, databaseUrl });
  try {
    if (await target.selectFrom('facility').select('id').executeTakeFirst()) {
      throw new OperatorError('The database at DATABASE_URL already holds a facility. Use an empty one.');
    }
    // In the order of their creation, which puts a table after those that it refers to.
    const tables = source
      .prepare(
        "select name from sqlite_master where type = 'table' and name not glob 'kysely_*' and name not glob 'sqlite_*' order by rowid",
      )
      .pluck()
      .all() as (keyof Tables)[];
    await target.transaction().execute(async (transaction) => {
      for (const table of tables) await copyTable(source, transaction, table);
    });
    console.log('Moved. Start the server with this DATABASE_URL.');
  } finally {
    source.close();
    await target.destroy();
  }
}
