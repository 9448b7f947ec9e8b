import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../log';
import type { UntypedDatabase } from './columns';
import { isPostgres } from './queries';
import { TABLE_SETS, type Database } from './schema';

/** Run in the order of their names. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-first-release': {
    async up(db: UntypedDatabase) {
      for (const tableSet of Object.values(TABLE_SETS)) await tableSet.create(db);
    },
  },
};

function refuseNewerRelease(applied: string[]): void {
  if (applied.some((name) => !(name in MIGRATIONS))) {
    throw new OperatorError('This database was written by a newer release. Upgrade diabetes-care to open it.');
  }
}

async function appliedMigrations(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{ name: string }>`select name from ${sql.id(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  return rows.map(({ name }) => name);
}

/** After a failure the caller closes the database, which undoes what was begun. */
export async function migrate(db: Database): Promise<void> {
  refuseNewerRelease(await appliedMigrations(db));
  // Kysely wraps migrations in a transaction only on PostgreSQL. SQLite has one connection, so this one holds them all.
  const wrap = !isPostgres(db);
  if (wrap) await sql`begin immediate`.execute(db);
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
  if (wrap) await sql`commit`.execute(db);
}
