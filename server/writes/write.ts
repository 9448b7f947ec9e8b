import type { Records, RecordType } from '../../core/api/records';
import type { Patient } from '../../core/patients/schema';
import type { Instant } from '../../core/time/instants';
import { patientIdsOf, type PatientScope } from '../access/visibility';
import { anyTable, insertRows, prepared } from '../database/queries';
import type { Database } from '../database/schema';
import type { Notice } from '../realtime/notices';
import type { AuditRow } from './tables';

const raiseRevision = prepared((db, id: string) =>
  db
    .updateTable('patient')
    .set((row) => ({ revision: row('revision', '+', 1) }))
    .where('id', '=', id)
    .returningAll(),
);

/** One write inside its transaction. Each record stored through it gets an audit row and a realtime event. */
export class Write {
  readonly notices: Notice[] = [];
  readonly auditRows: AuditRow[] = [];
  readonly #patients = new Map<string, Patient | undefined>();

  constructor(
    readonly db: Database,
    readonly now: Instant,
    readonly actorId: string | null,
  ) {}

  /**
   * Loads the patient and holds their row until the commit. Writes about one patient therefore run one
   * after another, across processes too, and a rule may read and then decide. Call it before that read.
   */
  async lockPatient(id: string): Promise<Patient | undefined> {
    if (!this.#patients.has(id)) this.#patients.set(id, (await raiseRevision(this.db, id))[0]);
    return this.#patients.get(id);
  }

  /** The same for what belongs to a whole facility. It is taken before any patient. */
  async lockFacility(id: string): Promise<void> {
    await this.db
      .updateTable('facility')
      .set((row) => ({ name: row.ref('name') }))
      .where('id', '=', id)
      .execute();
  }

  async insert<Type extends RecordType>(type: Type, records: readonly Records[Type][]): Promise<void> {
    await insertRows<RecordType>(this.db, type, records);
    for (const record of records) {
      this.audit('create', type, record.id);
      await this.#announce(type, record);
    }
  }

  /** Stores the fields that differ, and gives the record as it now is. */
  async update<Type extends RecordType>(
    type: Type,
    current: Records[Type],
    fields: Partial<Records[Type]>,
  ): Promise<Records[Type]> {
    const old = (field: string): unknown => current[field as keyof Records[Type]];
    const changed = Object.entries(fields).filter(
      ([field, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(old(field)),
    );
    if (!changed.length) return current;
    const to = Object.fromEntries(changed);
    const updated = { ...current, ...to };
    await anyTable(this.db).updateTable<string>(type).set(to).where('id', '=', current.id).execute();
    if (type === 'patient') this.#patients.set(current.id, updated as Patient);
    const from = Object.fromEntries(changed.map(([field]) => [field, old(field)]));
    this.audit('update', type, current.id, { from, to });
    await this.#announce(type, updated);
    return updated;
  }

  audit(action: string, recordType: string, recordId: string, changes: AuditRow['changes'] = null): void {
    this.auditRows.push({ at: this.now, actorId: this.actorId, action, recordType, recordId, changes });
  }

  async #announce<Type extends RecordType>(type: Type, record: Records[Type]): Promise<void> {
    const patients: PatientScope[] = [];
    for (const id of patientIdsOf(type, record)) {
      const patient = await this.lockPatient(id);
      if (patient) patients.push({ id, facilityId: patient.facilityId, caretakerIds: patient.caretakerIds });
    }
    this.notices.push({ about: 'record', type, record, patients });
  }
}
