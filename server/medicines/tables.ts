import { createTable, KEY, PATIENT, REAL_OR_NULL, TEXT, TEXT_OR_NULL, type TableSet } from '../database/columns';

/** The tables beside the records' own. */
export type MedicineTables = object;

export const medicineTables: TableSet = {
  json: ['times', 'weekdays', 'asNeeded'],
  async create(db) {
    await createTable(
      db,
      'medication',
      {
        id: KEY,
        patientId: PATIENT,
        rxcui: TEXT_OR_NULL,
        name: TEXT,
        dose: TEXT,
        times: TEXT,
        weekdays: TEXT_OR_NULL,
        asNeeded: TEXT_OR_NULL,
        startDate: TEXT,
        endDate: TEXT_OR_NULL,
        precautions: TEXT,
        replacesId: TEXT_OR_NULL,
        allergyVerdict: TEXT,
        overrideReason: TEXT_OR_NULL,
        overriddenBy: TEXT_OR_NULL,
        overriddenAt: TEXT_OR_NULL,
        enteredBy: TEXT,
        enteredAt: TEXT,
        stoppedAt: TEXT_OR_NULL,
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
        dueAt: TEXT,
        status: TEXT,
        at: TEXT,
        byStaff: TEXT,
        amount: REAL_OR_NULL,
        note: TEXT_OR_NULL,
        retractedAt: TEXT_OR_NULL,
        retractedBy: TEXT_OR_NULL,
        retractionReason: TEXT_OR_NULL,
      },
      [{ on: ['patientId', 'dueAt'] }],
    );
  },
};
