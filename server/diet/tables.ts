import { createTable, FACILITY, INTEGER, KEY, PATIENT, TEXT, TEXT_OR_NULL, type TableSet } from '../database/columns';

export const dietTables: TableSet = {
  json: ['meals'],
  async create(db) {
    await createTable(
      db,
      'dietPlan',
      {
        id: KEY,
        facilityId: FACILITY,
        name: TEXT,
        period: TEXT,
        meals: TEXT,
        removedAt: TEXT_OR_NULL,
      },
      [{ on: ['facilityId'] }],
    );
    await createTable(
      db,
      'dietAssignment',
      {
        id: KEY,
        planId: TEXT,
        patientId: PATIENT,
        startDate: TEXT,
        endDate: TEXT_OR_NULL,
        enteredAt: TEXT,
      },
      [{ on: ['patientId'] }],
    );
    await createTable(
      db,
      'mealRecord',
      {
        id: KEY,
        patientId: PATIENT,
        date: TEXT,
        slot: TEXT,
        items: TEXT,
        carbsG: INTEGER,
        eatenPct: INTEGER,
        at: TEXT,
        byStaff: TEXT,
      },
      [{ on: ['patientId', 'date'] }],
    );
  },
};
