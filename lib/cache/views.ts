import type { Alert } from '../../core/alerts/schema';
import type { Records, RecordType } from '../../core/api/records';
import type { Chart } from '../../core/patients/chart';
import type { PatientRow } from '../../core/patients/schema';
import { compareInstants, type Instant } from '../../core/time/instants';
import { counts, type Reading } from '../../core/vitals/schema';
import type { Entry } from '../outbox/entry';
import type { Cache } from './cache';
import { Memo } from './memo';
import {
  bySlice,
  emptyContents,
  fold,
  isChartType,
  patientIdsOf,
  type AnyRecord,
  type Contents,
  type ListType,
  type Slice,
  type Update,
} from './slices';

export type LoadStatus = 'loading' | 'failed' | 'ready';

export type Row<Type extends RecordType> = Type extends 'patient' ? PatientRow : Records[Type];

const updates = new WeakMap<Entry, Update>();

export function previewOf(entry: Entry): Update {
  const update = updates.get(entry) ?? { type: entry.type, record: entry.record, fields: entry.change ?? {} };
  updates.set(entry, update);
  return update;
}

function isCurrent(type: ListType, record: AnyRecord): boolean {
  if (type === 'alert') return (record as Alert).status !== 'resolved';
  if ('archived' in record) return !record.archived;
  return !('removedAt' in record && record.removedAt) && !('unpairedAt' in record && record.unpairedAt);
}

function latestGlucose(readings: Reading[], listed: Reading | null): Reading | null {
  let latest = listed && !readings.some(({ id }) => id === listed.id) ? listed : null;
  for (const reading of readings) {
    if (reading.metric === 'glucose' && counts(reading) && reading.takenAt >= (latest?.takenAt ?? '')) latest = reading;
  }
  return latest;
}

/** The cache as the screens see it, with waiting entries laid over. What has not changed keeps its identity. */
export class Views {
  /** Rises whenever the cache or the outbox changes. */
  version = 0;
  private readonly memo = new Memo();

  constructor(
    private readonly cache: Cache,
    private readonly waiting: () => Entry[],
    private readonly now: () => Instant,
  ) {}

  status(slice: Slice): LoadStatus {
    if (this.cache.get(slice)?.fetchedAt || this.isOfUnsentPatient(slice)) return 'ready';
    return this.cache.hasFailed(slice) ? 'failed' : 'loading';
  }

  isOfUnsentPatient(slice: Slice): boolean {
    const waiting = this.waiting();
    return this.memo
      .of('unsent', [waiting], () => {
        const added = waiting.filter(({ type, change }) => type === 'patient' && !change);
        return new Set(added.flatMap(({ record }) => [`chart/${record.id}`, `history/${record.id}`]));
      })
      .has(slice);
  }

  /** Without archived patients, their records other than alerts, and records that were removed or resolved. */
  list<Type extends ListType>(type: Type): Row<Type>[] {
    const all = type === 'patient' ? this.patientRows() : this.records(type);
    // An alert can come before its patient is listed, or after the patient was archived, and must still be seen.
    const visible = type === 'patient' || type === 'alert' ? null : this.visiblePatients();
    return this.memo.list(`current/${type}`, [all, visible], () =>
      all.filter((record) => {
        const patients = patientIdsOf(record);
        return isCurrent(type, record) && (!visible || patients.length === 0 || patients.some((id) => visible.has(id)));
      }),
    ) as Row<Type>[];
  }

  listOf<Type extends ListType>(type: Type, patientId: string): Row<Type>[] {
    const all = this.list(type);
    return this.memo.list(`of/${type}/${patientId}`, [all], () =>
      all.filter((record) => patientIdsOf(record).includes(patientId)),
    );
  }

  record<Type extends RecordType>(type: Type, id: string): Row<Type> | undefined {
    if (isChartType(type))
      return this.memo.of(`charted`, [this.version, id], () => this.charted(type, id)) as Row<Type>;
    const all = type === 'patient' ? this.patientRows() : this.records(type as ListType);
    const byId = this.memo.of(`byId/${type}`, [all], () => new Map(all.map((record) => [record.id, record])));
    return byId.get(id) as Row<Type> | undefined;
  }

  chart(patientId: string): Chart {
    return this.contents(`chart/${patientId}`) as Chart;
  }

  /** The loaded charts of the visible patients. */
  charts(): ReadonlyMap<string, Chart> {
    const ids = this.memo.list('loaded', [this.version], () =>
      [...(this.visiblePatients() ?? [])].filter((id) => this.status(`chart/${id}`) === 'ready'),
    );
    const charts = this.memo.list('charts', [this.version], () => ids.map((id) => this.chart(id)));
    return this.memo.of('chartsById', [ids, charts], () => new Map(ids.map((id) => [id, this.chart(id)])));
  }

  /** Newest first. */
  history(patientId: string): Reading[] {
    const older = this.contents(`history/${patientId}`) as Reading[];
    const recent = this.chart(patientId).reading;
    return this.memo.of(`merged/${patientId}`, [older, recent], () => {
      const byId = new Map([...older, ...recent].map((reading) => [reading.id, reading]));
      return [...byId.values()].sort((a, b) => compareInstants(b.takenAt, a.takenAt));
    });
  }

  forget(): void {
    this.memo.clear();
    this.version += 1;
  }

  private contents(slice: Slice): Contents {
    const waiting = this.waiting();
    const overlays = this.memo.of('overlays', [waiting], () => bySlice(waiting.map(previewOf), this.now()));
    const overlay = this.memo.list(`overlay/${slice}`, [overlays], () => overlays.get(slice) ?? []);
    const cached = this.cache.get(slice)?.contents ?? emptyContents(slice);
    return this.memo.of(slice, [cached, overlay], () => fold(cached, overlay));
  }

  private records(type: ListType): AnyRecord[] {
    return this.contents(`list/${type}`) as AnyRecord[];
  }

  /** Null until the patients are known, and always at a station. */
  private visiblePatients(): Set<string> | null {
    if (this.status('list/patient') !== 'ready') return null;
    const patients = this.records('patient');
    const ids = this.memo.list('visibleIds', [patients], () =>
      patients.filter((patient) => isCurrent('patient', patient)).map(({ id }) => id),
    );
    return this.memo.of('visible', [ids], () => new Set(ids));
  }

  private patientRows(): AnyRecord[] {
    return this.memo.list('rows', [this.version], () => {
      const open = new Map<string | null, number>();
      for (const { patientId, status } of this.records('alert') as Alert[]) {
        if (status === 'open') open.set(patientId, (open.get(patientId) ?? 0) + 1);
      }
      const alertsKnown = this.status('list/alert') === 'ready';
      return (this.records('patient') as PatientRow[]).map((patient) => {
        const readings = this.chart(patient.id).reading;
        const listed = patient.latestGlucose ?? null;
        const latest = this.memo.of(`latest/${patient.id}`, [readings, listed], () => latestGlucose(readings, listed));
        const openAlerts = alertsKnown ? (open.get(patient.id) ?? 0) : (patient.openAlerts ?? 0);
        const facts = [patient, latest?.id, latest?.takenAt, latest?.value1, openAlerts];
        return this.memo.of(`row/${patient.id}`, facts, () => ({ ...patient, latestGlucose: latest, openAlerts }));
      });
    });
  }

  private charted(type: RecordType, id: string): AnyRecord | undefined {
    if (!isChartType(type)) return undefined;
    for (const { id: patientId } of this.records('patient')) {
      const older = type === 'reading' ? (this.contents(`history/${patientId}`) as AnyRecord[]) : [];
      const isSought = (record: AnyRecord): boolean => record.id === id;
      const found = this.chart(patientId)[type].find(isSought) ?? older.find(isSought);
      if (found) return found;
    }
    return undefined;
  }
}
