import { sql, type SelectQueryBuilder } from 'kysely';
import type { QueryOf } from '../../core/api/call';
import type { calls } from '../../core/api/calls';
import type { Reading } from '../../core/vitals/schema';
import { METRICS, type Metric } from '../../core/vitals/units';
import { isPostgres } from '../database/queries';
import type { Database, Tables } from '../database/schema';
import { cursorOf, newestFirst } from '../http/paging';
import { readingsOf } from './queries';
import { readingTables } from './tables';

const PAGE_SIZE = 1000;
const pages = newestFirst('takenAt', PAGE_SIZE);

type JsonRows = SelectQueryBuilder<Tables, 'reading', { takenAt: string; id: string; json: string }>;

const FIELDS = Object.keys({
  takenAt: true,
  id: true,
  patientId: true,
  metric: true,
  value1: true,
  value2: true,
  unit: true,
  beyondRange: true,
  context: true,
  timeUncertain: true,
  timeCorrected: true,
  source: true,
  deviceId: true,
  seqKey: true,
  note: true,
  enteredBy: true,
  retractedAt: true,
  retractedBy: true,
  retractionReason: true,
} satisfies Record<keyof Reading, true>);

const pairs = (asBoolean: (column: string) => string): string =>
  FIELDS.map(
    (field) => `'${field}', ${readingTables.booleans?.includes(field) ? asBoolean(`"${field}"`) : `"${field}"`}`,
  ).join();
const POSTGRES = {
  row: sql.raw<string>(`json_build_object(${pairs((flag) => `${flag} = 1`)})::text`).as('json'),
  rows: sql<Buffer | null>`convert_to(string_agg("json", ','), 'UTF8')`.as('rows'),
};
const SQLITE = {
  row: sql.raw<string>(`json_object(${pairs((flag) => `iif(${flag}, json('true'), json('false'))`)})`).as('json'),
  rows: sql<Buffer | null>`cast(string_agg("json", ',') as blob)`.as('rows'),
};
const COUNT = sql<number>`cast(count(*) as integer)`.as('count');

/** Quotes inside a value are escaped, so this stands only where a row begins. */
const ROW_START = `{"${FIELDS[0]}"`;

/** A page as JSON. The database writes its bytes, which takes half the time of passing each row through JavaScript. */
export async function readingsPageJson(
  db: Database,
  patientId: string,
  { metric, from, to, after }: QueryOf<typeof calls.listReadings>,
): Promise<Buffer> {
  const dialect = isPostgres(db) ? POSTGRES : SQLITE;

  function pageOf(each: Metric): JsonRows {
    let query = readingsOf(db, patientId, each).clearSelect().select(['takenAt', 'id', dialect.row]);
    if (from) query = query.where('takenAt', '>=', from);
    if (to) query = query.where('takenAt', '<', to);
    return pages.select(query, after);
  }

  // One query per metric follows the index, where one over all three would sort the patient's whole history.
  function pageOfAll(): JsonRows {
    const each = METRICS.map((name) => db.selectFrom(pageOf(name).as('reading')).selectAll());
    const all = each.reduce((earlier, next) => earlier.unionAll(next));
    return pages.select(db.selectFrom(all.as('reading')).selectAll(), undefined) as JsonRows;
  }

  const page = metric ? pageOf(metric) : pageOfAll();
  const { rows, count } = await db.selectFrom(page.as('page')).select([dialect.rows, COUNT]).executeTakeFirstOrThrow();
  let items = rows ?? Buffer.alloc(0);
  let next: string | null = null;
  if (count > PAGE_SIZE) {
    items = items.subarray(0, items.lastIndexOf(`,${ROW_START}`));
    next = cursorOf<'takenAt'>(JSON.parse(items.subarray(items.lastIndexOf(ROW_START)).toString()), 'takenAt');
  }
  return Buffer.concat([Buffer.from('{"items":['), items, Buffer.from(`],"next":${JSON.stringify(next)}}`)]);
}
