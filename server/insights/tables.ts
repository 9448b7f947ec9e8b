import { createTable, KEY, PATIENT, TEXT, type TableSet } from '../database/columns';

export const insightTables: TableSet = {
  async create(db) {
    await createTable(
      db,
      'insightMark',
      {
        id: KEY,
        patientId: PATIENT,
        kind: TEXT,
        note: TEXT,
        at: TEXT,
        byStaff: TEXT,
      },
      [{ on: ['patientId', 'at'] }],
    );
  },
};
