import Sqlite from 'better-sqlite3';
import { SqliteDialect, SqliteQueryCompiler, type QueryCompiler, type SqliteStatement } from 'kysely';
import { encodeValue } from './encoding';

const MAX_CACHED_STATEMENTS = 500;

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'temp_store = MEMORY',
  // Random ids dirty a page per row, so at the default of 1,000 pages nearly every batch would wait for a checkpoint.
  'wal_autocheckpoint = 8000',
];

class EncodingCompiler extends SqliteQueryCompiler {
  protected override addParameter(value: unknown): void {
    super.addParameter(encodeValue(value));
  }
}

/** Builds rows in JavaScript, which is faster than the driver building them through V8's API. */
function withFastRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const columns = statement.columns().map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(columns.map((name) => [name, null]));
  const rowOf = (values: unknown): unknown => {
    const row = { ...blank };
    for (let index = 0; index < columns.length; index += 1) {
      const value = (values as unknown[])[index];
      if (value !== null) row[columns[index] as string] = value;
    }
    return row;
  };
  statement.raw();
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(rowOf),
    iterate: (parameters) => statement.all(parameters).map(rowOf).values(),
  };
}

export class CareSqliteDialect extends SqliteDialect {
  constructor(file: string) {
    const sqlite = new Sqlite(file);
    const statements = new Map<string, SqliteStatement>();
    super({
      database: {
        close: () => sqlite.close(),
        get inTransaction() {
          return sqlite.inTransaction;
        },
        prepare(text) {
          let statement = statements.get(text);
          if (!statement) {
            if (statements.size === MAX_CACHED_STATEMENTS) statements.clear();
            statements.set(text, (statement = withFastRows(sqlite.prepare(text))));
          }
          return statement;
        },
      },
    });
    for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  }

  override createQueryCompiler(): QueryCompiler {
    return new EncodingCompiler();
  }
}
