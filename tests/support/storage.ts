import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export async function queryPostgres(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** A temporary data folder and, given a PostgreSQL server, a database of its own there. */
export async function temporaryStorage(postgres = process.env.DATABASE_URL) {
  const dataDir = mkdtempSync(join(tmpdir(), 'diabetes-care-test-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgres) await queryPostgres(postgres, `create database ${name}`);
  return {
    dataDir,
    databaseUrl: postgres ? Object.assign(new URL(postgres), { pathname: `/${name}` }).href : undefined,
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (postgres) await queryPostgres(postgres, `drop database ${name} with (force)`);
    },
  };
}
