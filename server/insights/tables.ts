import { createTable, KEY, PATIENT, TEXT, type TableSet } from '../database/columns';

export const insightTables: TableSet = {
  json: ['mergedKinds', 'seen'],
  async create(db) {
    await createTable(
      db,
      'insightMark',
      {
        id: KEY,
        patientId: PATIENT,
        kind: TEXT,
        mergedKinds: TEXT,
        seen: TEXT,
        note: TEXT,
        at: TEXT,
        byStaff: TEXT,
      },
      [{ on: ['patientId', 'at'] }],
    );
  },
};
