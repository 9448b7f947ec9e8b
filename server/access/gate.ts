import type { SelectQueryBuilder } from 'kysely';
import type { Records, RecordType } from '../../core/api/records';
import { Refusal } from '../../core/api/refusal';
import type { Patient } from '../../core/patients/schema';
import { DAY, elapsed } from '../../core/time/instants';
import { anyTable, findRecord, findRecords } from '../database/queries';
import type { Database, Tables } from '../database/schema';
import type { Write } from '../writes/write';
import type { Viewer } from './actors';
import { isFacilityWide, patientIdsOf, viewOf, type PatientScope } from './visibility';

export type Selection<Type extends RecordType> = SelectQueryBuilder<Tables, Type, Records[Type]>;

const LATE_ENTRY_GRACE = DAY;

export const notFound = (): Refusal => new Refusal('not_found', { status: 404 });

function authorOf(type: RecordType, record: Records[RecordType]): string | undefined {
  if (type === 'reading') return (record as Records['reading']).enteredBy;
  return 'byStaff' in record ? record.byStaff : undefined;
}

/** The second half of the gate: which records may this caller reach? Inside a write it also takes their locks. */
export class Gate {
  readonly #opened = new Map<string, Records[RecordType]>();

  constructor(
    private readonly viewer: Viewer,
    private readonly db: Database,
    private readonly write?: Write,
    private readonly acceptsLateEntries = false,
  ) {}

  /** The whole record, or 404 when the caller may see none of it. Answer with `view` of it. */
  async open<Type extends RecordType>(type: Type, id: string): Promise<Records[Type]> {
    const record = await this.#load(type, id);
    if (!record || !(await this.view(type, record))) throw notFound();
    this.#opened.set(`${type} ${id}`, record);
    return record;
  }

  /** A record that the request named, and that `open` has therefore passed. */
  linked = <Type extends RecordType>(type: Type, id: string): Records[Type] => {
    const record = this.#opened.get(`${type} ${id}`);
    if (!record) throw notFound();
    return record as Records[Type];
  };

  async view<Type extends RecordType>(type: Type, record: Records[Type]): Promise<Records[Type] | undefined> {
    const patients = type === 'patient' ? [record as Patient] : await this.#patients(patientIdsOf(type, record));
    const scopes = patients.map((patient) => this.#scopeOf(patient, authorOf(type, record)));
    return viewOf(this.viewer, type, record, scopes);
  }

  /** The caller's view of the records that `refine` selects. Those of archived patients come only on request. */
  async list<Type extends RecordType>(
    type: Type,
    refine: (query: Selection<Type>) => Selection<Type> = (query) => query,
    { archivedToo = false } = {},
  ): Promise<Records[Type][]> {
    const records = (await refine(this.#candidates(type, archivedToo)).execute()) as Records[Type][];
    const patients = type === 'patient' ? (records as Patient[]) : await this.#scopesOfFacility();
    const byId = new Map(patients.map((patient) => [patient.id, patient]));
    return records.flatMap((record) => {
      const scopes = patientIdsOf(type, record).flatMap((id) => byId.get(id) ?? []);
      return viewOf(this.viewer, type, record, scopes) ?? [];
    });
  }

  #scopesOfFacility(): Promise<PatientScope[]> {
    const patients = this.db.selectFrom('patient').where('facilityId', '=', this.viewer.facility.id);
    return patients.select(['id', 'facilityId', 'caretakerIds']).execute();
  }

  /** Narrows in SQL so that pages are full; `viewOf` still decides. */
  #candidates<Type extends RecordType>(type: Type, archivedToo: boolean): Selection<Type> {
    const { viewer } = this;
    const caretakerId = viewer.kind === 'staff' && viewer.staff.role === 'caretaker' && viewer.staff.id;
    const namesCaretaker = `%"${caretakerId}"%`;
    let patients = anyTable(this.db).selectFrom('patient').where('facilityId', '=', viewer.facility.id);
    if (caretakerId) patients = patients.where('caretakerIds', 'like', namesCaretaker);
    if (!archivedToo) patients = patients.where('archived', '=', false);
    const patientIds = patients.select('id');

    let query = anyTable(this.db).selectFrom<string>(type);
    if (type === 'patient') query = patients;
    else if (type !== 'alert' && !isFacilityWide(type)) query = query.where('patientId', 'in', patientIds);
    else query = query.where('facilityId', '=', viewer.facility.id);
    if (type === 'alert' && caretakerId) {
      query = query.where((row) =>
        row.or([
          row('patientId', 'in', patientIds),
          row('recipientIds', 'like', namesCaretaker).and(row('urgent', '=', true).or('authorId', '=', caretakerId)),
        ]),
      );
    }
    return query.selectAll() as unknown as Selection<Type>;
  }

  async #load<Type extends RecordType>(type: Type, id: string): Promise<Records[Type] | undefined> {
    if (type === 'patient') return (await this.#patients([id]))[0] as Records[Type] | undefined;
    const record = await findRecord(this.db, type, id);
    if (!record || !this.write) return record;
    await this.#patients(patientIdsOf(type, record));
    // Another process may have changed it while this one waited for the lock.
    return findRecord(this.db, type, id);
  }

  async #patients(ids: string[]): Promise<Patient[]> {
    if (!this.write) return findRecords(this.db, 'patient', ids);
    const patients: Patient[] = [];
    for (const id of ids) {
      const patient = await this.write.lockPatient(id);
      if (patient) patients.push(patient);
    }
    return patients;
  }

  /** A former caretaker's grace covers their own entries, not a colleague's. */
  #scopeOf(patient: Patient, authorId: string | undefined): PatientScope {
    const { viewer, write } = this;
    if (!this.acceptsLateEntries || !write || viewer.kind !== 'staff') return patient;
    if (authorId && authorId !== viewer.staff.id) return patient;
    const unassignedAt = patient.unassignedAt[viewer.staff.id];
    const inGrace = unassignedAt !== undefined && elapsed(unassignedAt, write.now) < LATE_ENTRY_GRACE;
    return inGrace ? { ...patient, caretakerIds: [viewer.staff.id] } : patient;
  }
}
