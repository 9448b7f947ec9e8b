import type { Records, RecordType } from '../../core/api/records';
import { CHART_READING_DAYS, type Chart } from '../../core/patients/chart';
import { before, DAY, type Instant } from '../../core/time/instants';

const CHART_TYPES = ['reading', 'doseMark', 'mealRecord', 'insightMark'] as const;
export type ChartType = (typeof CHART_TYPES)[number];
export type ListType = Exclude<RecordType, ChartType>;

export const isChartType = (type: RecordType): type is ChartType => CHART_TYPES.includes(type as ChartType);

export const HISTORY_DAYS = 90;
/** A history holds what is older than a chart, and overlaps it by more than the time between two fetches. */
export const historyEnd = (now: Instant): Instant => before(now, (CHART_READING_DAYS - 2) * DAY);

/** The unit that is fetched, cached and stored: one query. */
export type Slice = `list/${ListType}` | `chart/${string}` | `history/${string}`;
export type SliceKind = 'list' | 'chart' | 'history';

export const partsOf = (slice: Slice): [kind: SliceKind, name: string] => slice.split('/') as [SliceKind, string];

export type AnyRecord = Records[RecordType];
export type Contents = AnyRecord[] | Chart;

/** News of one record, from the socket, an answer or a waiting entry. */
export interface Update {
  type: RecordType;
  record: AnyRecord;
  /** Makes `record` a stand-in: where the record is already there, only these fields are laid over it. */
  fields?: object;
  /** The reader may no longer see it. */
  gone?: boolean;
}

export const EMPTY_CHART: Chart = {
  revision: -1,
  reading: [],
  doseMark: [],
  mealRecord: [],
  insightMark: [],
  falls: [],
};
const EMPTY_LIST: AnyRecord[] = [];

export const emptyContents = (slice: Slice): Contents => (slice.startsWith('chart/') ? EMPTY_CHART : EMPTY_LIST);

export function patientIdsOf(record: AnyRecord): string[] {
  if ('patientIds' in record) return record.patientIds;
  return 'patientId' in record && record.patientId ? [record.patientId] : [];
}

function slicesOf({ type, record }: Update, now: Instant): Slice[] {
  const [patientId] = patientIdsOf(record);
  const slices: Slice[] = isChartType(type) ? [] : [`list/${type}`];
  if (patientId && (isChartType(type) || fallTime(record))) slices.push(`chart/${patientId}`);
  if ('takenAt' in record && record.takenAt < historyEnd(now)) slices.push(`history/${patientId}`);
  return slices;
}

export function bySlice(updates: Update[], now: Instant): Map<Slice, Update[]> {
  const grouped = new Map<Slice, Update[]>();
  for (const update of updates) {
    for (const slice of slicesOf(update, now)) {
      if (!grouped.get(slice)?.push(update)) grouped.set(slice, [update]);
    }
  }
  return grouped;
}

const fallTime = (record: AnyRecord): Instant | null =>
  'facts' in record && record.facts?.about === 'fall' ? record.facts.at : null;

/** A meter's record is one reading, whatever id each sync gave it. */
const identityOf = (record: AnyRecord): string =>
  'seqKey' in record && record.seqKey ? `${record.deviceId} ${record.seqKey}` : record.id;

function upsert<Kept extends AnyRecord>(records: Kept[], updates: Update[]): Kept[] {
  if (updates.length === 0) return records;
  const merged = new Map(records.map((record) => [identityOf(record), record]));
  for (const { record, fields, gone } of updates) {
    const known = merged.get(identityOf(record));
    if (gone) merged.delete(identityOf(record));
    else merged.set(identityOf(record), (known ? { ...known, ...(fields ?? record) } : record) as Kept);
  }
  return [...merged.values()];
}

/** Lays updates over a slice's contents. Whatever they do not touch keeps its identity. */
export function fold(contents: Contents, updates: Update[]): Contents {
  if (updates.length === 0) return contents;
  if (Array.isArray(contents)) return upsert(contents, updates);
  const of = (type: RecordType): Update[] => updates.filter((update) => update.type === type);
  const falls = of('alert').flatMap(({ record }) => fallTime(record) ?? []);
  return {
    ...contents,
    ...Object.fromEntries(CHART_TYPES.map((type) => [type, upsert<AnyRecord>(contents[type], of(type))])),
    ...(falls.length > 0 && { falls: [...new Set([...contents.falls, ...falls])] }),
  };
}
