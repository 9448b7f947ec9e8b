import { sql, type Kysely } from 'kysely';

/** A migration sees the database as it was then, not as today's types describe it. */
export type UntypedDatabase = Kysely<unknown>;

/** A subject's tables. Instants are ISO text, booleans 0 or 1 and JSON text, on both databases. */
export interface TableSet {
  /** The subject's first migration. Once released it never changes; later ones join the list in `migrations.ts`. */
  create: (db: UntypedDatabase) => Promise<void>;
  /** Results are decoded by column name, so a name has one kind in every table. */
  booleans?: string[];
  json?: string[];
}

export const KEY = 'text primary key';
export const TEXT = 'text not null';
export const TEXT_OR_NULL = 'text';
export const INTEGER = 'integer not null';
export const INTEGER_OR_NULL = 'integer';
export const REAL = 'double precision not null';
export const REAL_OR_NULL = 'double precision';
export const FACILITY = 'text not null references facility (id)';
export const PATIENT = 'text not null references patient (id)';

interface Index {
  on: string[];
  unique?: boolean;
  /** SQL that limits the index to some rows. */
  where?: string;
}

export async function createTable(
  db: UntypedDatabase,
  table: string,
  columns: Record<string, string>,
  indexes: Index[] = [],
): Promise<void> {
  const definitions = Object.entries(columns).map(([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`);
  await sql`create table ${sql.id(table)} (${sql.join(definitions)})`.execute(db);
  for (const { on, unique, where } of indexes) {
    const index = db.schema
      .createIndex([table, ...on].join('_'))
      .on(table)
      .columns(on);
    const kind = unique ? index.unique() : index;
    await (where ? kind.where(sql.raw<boolean>(where)) : kind).execute();
  }
}
