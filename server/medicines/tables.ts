import type { Instant } from '../../core/time/instants';
import {
  createTable,
  INTEGER,
  KEY,
  PATIENT,
  REAL_OR_NULL,
  TEXT,
  TEXT_OR_NULL,
  type TableSet,
} from '../database/columns';

/** When to look next for a patient's missed doses. */
export interface DoseWatch {
  patientId: string;
  /** Doses due before this have been looked at. */
  uncheckedFrom: Instant;
  checkAt: Instant;
  /** Rises with each change, so that a sweep cannot overwrite one that it has not seen. */
  version: number;
}

export interface MedicineTables {
  doseWatch: DoseWatch;
}

export const medicineTables: TableSet = {
  json: ['times', 'weekdays', 'asNeeded', 'conflictIds', 'overriddenIds'],
  async create(db) {
    await createTable(
      db,
      'medication',
      {
        id: KEY,
        patientId: PATIENT,
        seriesId: TEXT,
        rxcui: TEXT_OR_NULL,
        name: TEXT,
        dose: TEXT,
        times: TEXT,
        weekdays: TEXT_OR_NULL,
        asNeeded: TEXT_OR_NULL,
        startDate: TEXT,
        endDate: TEXT_OR_NULL,
        dueFrom: TEXT,
        owedAt: TEXT_OR_NULL,
        precautions: TEXT,
        replacesId: TEXT_OR_NULL,
        allergyVerdict: TEXT,
        conflictIds: TEXT,
        overriddenIds: TEXT,
        overrideReason: TEXT_OR_NULL,
        overriddenBy: TEXT_OR_NULL,
        overriddenAt: TEXT_OR_NULL,
        enteredBy: TEXT,
        enteredAt: TEXT,
        stoppedAt: TEXT_OR_NULL,
        stoppedBy: TEXT_OR_NULL,
        stopReason: TEXT_OR_NULL,
      },
      [{ on: ['patientId'] }],
    );
    await createTable(
      db,
      'doseMark',
      {
        id: KEY,
        patientId: PATIENT,
        medicationId: TEXT,
        seriesId: TEXT,
        dueAt: TEXT,
        status: TEXT,
        at: TEXT,
        byStaff: TEXT,
        amount: REAL_OR_NULL,
        note: TEXT_OR_NULL,
        limitReason: TEXT_OR_NULL,
        retractedAt: TEXT_OR_NULL,
        retractedBy: TEXT_OR_NULL,
        retractionReason: TEXT_OR_NULL,
      },
      [{ on: ['patientId', 'dueAt'] }],
    );
    await createTable(
      db,
      'doseWatch',
      { patientId: `${KEY} references patient (id)`, uncheckedFrom: TEXT, checkAt: TEXT, version: INTEGER },
      [{ on: ['checkAt'] }],
    );
  },
};
