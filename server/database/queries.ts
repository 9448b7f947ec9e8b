import { PostgresAdapter, type Compilable, type CompiledQuery, type Kysely } from 'kysely';
import type { Records, RecordType } from '../../core/api/records';
import { encodeValue, Slot } from './encoding';
import type { Database, Tables } from './schema';

type Row = Record<string, unknown>;

/** For queries written once for every table, which Kysely's types cannot express. */
export const anyTable = (db: Database): Kysely<Record<string, Row>> => db as unknown as Kysely<Record<string, Row>>;

export const isPostgres = (db: Database): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

type Prepared<Args extends unknown[], Result> = (db: Database, ...args: Args) => Promise<Result[]>;

/**
 * Compiles a query once, since building it costs several times what SQLite takes to run it.
 * `build` gets stand-ins for its arguments, so it may pass them on as values but not look at them.
 */
export function prepared<Args extends unknown[], Result>(
  build: (db: Database, ...args: Args) => Compilable<Result>,
): Prepared<Args, Result> {
  const byDialect = new WeakMap<object, CompiledQuery<Result>>();
  return async (db, ...args) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) byDialect.set(adapter, (query = build(db, ...(args.map((_, n) => new Slot(n)) as Args)).compile()));
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? encodeValue(args[value.index]) : value,
    );
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  };
}

const shapes = new Map<string, Prepared<unknown[], Row>>();

function preparedFor(
  shape: string,
  build: (db: Database, ...args: unknown[]) => Compilable<Row>,
): Prepared<unknown[], Row> {
  let query = shapes.get(shape);
  if (!query) shapes.set(shape, (query = prepared(build)));
  return query;
}

const ROWS_PER_STATEMENT = 50;

async function inChunks<Item>(items: readonly Item[], run: (chunk: Item[]) => Promise<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    rows.push(...(await run(items.slice(start, start + ROWS_PER_STATEMENT))));
  }
  return rows;
}

/** Bypasses the access gate: for the gate itself, timers, and records reached from one that passed it. */
export async function findRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  ids: readonly string[],
): Promise<Records[Type][]> {
  const rows = await inChunks(ids, (chunk) =>
    preparedFor(`find ${type} ${chunk.length}`, (connection, ...slots) =>
      anyTable(connection).selectFrom<string>(type).selectAll().where('id', 'in', slots),
    )(db, ...chunk),
  );
  return rows as unknown as Records[Type][];
}

export const findRecord = async <Type extends RecordType>(
  db: Database,
  type: Type,
  id: string,
): Promise<Records[Type] | undefined> => (await findRecords(db, type, [id]))[0];

/** Every row has the first one's columns. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  await inChunks(rows as unknown as Row[], (chunk) => {
    const insert = preparedFor(`insert ${table} ${chunk.length} ${columns}`, (connection, ...slots) =>
      anyTable(connection)
        .insertInto<string>(table)
        .values(chunk.map(() => Object.fromEntries(columns.map((column) => [column, slots.shift()]))))
        .$castTo<Row>(),
    );
    const values: unknown[] = [];
    for (const row of chunk) for (const column of columns) values.push(row[column]);
    return insert(db, ...values);
  });
}

/** Claims each key for good, and gives those that nobody had claimed. Holds across processes. */
export async function claimKeys(db: Database, keys: readonly string[]): Promise<Set<string>> {
  const claimed = await inChunks([...new Set(keys)], (chunk) =>
    preparedFor(`claim ${chunk.length}`, (connection, ...slots) =>
      connection
        .insertInto('onceOnly')
        .values(slots.map((key) => ({ key: key as string })))
        .onConflict((conflict) => conflict.doNothing())
        .returning('key'),
    )(db, ...chunk),
  );
  return new Set(claimed.map(({ key }) => key as string));
}

export const claimKey = async (db: Database, key: string): Promise<boolean> => (await claimKeys(db, [key])).size > 0;
