import { sql, type Compilable, type SelectQueryBuilder } from 'kysely';
import type { QueryOf } from '../../core/api/call';
import type { calls } from '../../core/api/calls';
import type { Instant } from '../../core/time/instants';
import type { Reading } from '../../core/vitals/schema';
import { METRICS, type Metric } from '../../core/vitals/units';
import { isPostgres, prepared } from '../database/queries';
import type { Database, Tables } from '../database/schema';
import { boundOf, cursorOf, newestFirst, type Bound } from '../http/paging';
import { readingsOf } from './queries';
import { readingTables } from './tables';

const PAGE_SIZE = 1000;
const pages = newestFirst('takenAt', PAGE_SIZE);

type JsonRows = SelectQueryBuilder<Tables, 'reading', { takenAt: string; id: string; json: string }>;
type Joined = { rows: Buffer | null; count: number };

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

type Span = [patientId: string, from: Instant, ...Bound];

const dialectOf = (db: Database): typeof SQLITE => (isPostgres(db) ? POSTGRES : SQLITE);

const rowsOf = (db: Database, metric: Metric, ...[patientId, from, ...bound]: Span): JsonRows =>
  pages
    .select(readingsOf(db, patientId, metric).where('takenAt', '>=', from), bound)
    .clearSelect()
    .select(['takenAt', 'id', dialectOf(db).row]);

const joined = (db: Database, rows: JsonRows): Compilable<Joined> =>
  db.selectFrom(rows.as('page')).select([dialectOf(db).rows, COUNT]);

const pageOfOne = prepared((db, metric: Metric, ...span: Span) => joined(db, rowsOf(db, metric, ...span)));

// One query per metric follows the index, where one over all three would sort the patient's whole history.
const pageOfAll = prepared((db, ...span: Span) => {
  const each = METRICS.map((metric) => db.selectFrom(rowsOf(db, metric, ...span).as('reading')).selectAll());
  const all = each.reduce((earlier, next) => earlier.unionAll(next));
  return joined(db, pages.select(db.selectFrom(all.as('reading')).selectAll()) as JsonRows);
});

/** A page as JSON. The database writes its bytes, which takes half the time of passing each row through JavaScript. */
export async function readingsPageJson(
  db: Database,
  patientId: string,
  { metric, from = '', to, after }: QueryOf<typeof calls.listReadings>,
): Promise<Buffer> {
  const span: Span = [patientId, from, ...boundOf(after, to)];
  const [page] = await (metric ? pageOfOne(db, metric, ...span) : pageOfAll(db, ...span));
  const { rows, count } = page as Joined;
  let items = rows ?? Buffer.alloc(0);
  let next: string | null = null;
  if (count > PAGE_SIZE) {
    items = items.subarray(0, items.lastIndexOf(`,${ROW_START}`));
    next = cursorOf<'takenAt'>(JSON.parse(items.subarray(items.lastIndexOf(ROW_START)).toString()), 'takenAt');
  }
  return Buffer.concat([Buffer.from('{"items":['), items, Buffer.from(`],"next":${JSON.stringify(next)}}`)]);
}
