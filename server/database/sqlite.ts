import Sqlite from 'better-sqlite3';
import { SqliteDialect, SqliteQueryCompiler, type QueryCompiler } from 'kysely';
import { encodeValue } from './encoding';

const MAX_CACHED_STATEMENTS = 500;

class EncodingCompiler extends SqliteQueryCompiler {
  protected override addParameter(value: unknown): void {
    super.addParameter(encodeValue(value));
  }
}

export class CareSqliteDialect extends SqliteDialect {
  constructor(file: string) {
    const sqlite = new Sqlite(file);
    const statements = new Map<string, Sqlite.Statement>();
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
            statements.set(text, (statement = sqlite.prepare(text)));
          }
          return statement;
        },
      },
    });
    for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'temp_store = MEMORY']) {
      sqlite.pragma(pragma);
    }
  }

  override createQueryCompiler(): QueryCompiler {
    return new EncodingCompiler();
  }
}
