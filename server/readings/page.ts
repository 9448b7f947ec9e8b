import { sql } from 'kysely';
import type { QueryOf } from '../../core/api/call';
import type { calls } from '../../core/api/calls';
import type { Reading } from '../../core/vitals/schema';
import { METRICS } from '../../core/vitals/units';
import { isPostgres } from '../database/queries';
import type { Database } from '../database/schema';
import { cursorOf, newestFirst } from '../http/paging';
import { readingsOf } from './queries';

const PAGE_SIZE = 1000;
const pages = newestFirst('takenAt', PAGE_SIZE);

/** The time and the id come first, so that rows sort as text. */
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
  source: true,
  deviceId: true,
  seqKey: true,
  note: true,
  enteredBy: true,
  retractedAt: true,
  retractedBy: true,
  retractionReason: true,
} satisfies Record<keyof Reading, true>);

const pairs = (flag: string): string =>
  FIELDS.map((field) => `'${field}', ${field === 'timeUncertain' ? flag : `"${field}"`}`).join();
const POSTGRES_ROW = sql.raw<string>(`json_build_object(${pairs('"timeUncertain" = 1')})::text`).as('json');
const SQLITE_ROW = sql.raw<string>(`json_object(${pairs(`json(iif("timeUncertain", 'true', 'false'))`)})`).as('json');

/** A page as JSON text. The database writes each row, which is faster than building objects and serialising them. */
export async function readingsPageJson(
  db: Database,
  patientId: string,
  { metric, from, to, after }: QueryOf<typeof calls.listReadings>,
): Promise<string> {
  const rows: string[] = [];
  // One query per metric follows the index, where one over all three would sort the patient's whole history.
  for (const each of metric ? [metric] : METRICS) {
    let query = readingsOf(db, patientId, each)
      .clearSelect()
      .select(isPostgres(db) ? POSTGRES_ROW : SQLITE_ROW);
    if (from) query = query.where('takenAt', '>=', from);
    if (to) query = query.where('takenAt', '<', to);
    for (const { json } of await pages.select(query, after).execute()) rows.push(json);
  }
  if (!metric) rows.sort().reverse();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const next = last ? cursorOf<'takenAt'>(JSON.parse(last), 'takenAt') : null;
  return `{"items":[${rows.slice(0, PAGE_SIZE).join()}],"next":${JSON.stringify(next)}}`;
}
