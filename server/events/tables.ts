import { createTable, FACILITY, KEY, TEXT, TEXT_OR_NULL, type TableSet } from '../database/columns';

export const eventTables: TableSet = {
  json: ['patientIds'],
  async create(db) {
    await createTable(
      db,
      'event',
      {
        id: KEY,
        facilityId: FACILITY,
        type: TEXT,
        title: TEXT,
        start: TEXT,
        end: TEXT,
        repeat: TEXT,
        patientIds: TEXT,
        removedAt: TEXT_OR_NULL,
      },
      [{ on: ['facilityId'] }],
    );
  },
};
