import { createTable, KEY, PATIENT, TEXT, TEXT_OR_NULL, type TableSet } from '../database/columns';

export const allergyTables: TableSet = {
  async create(db) {
    await createTable(
      db,
      'allergy',
      {
        id: KEY,
        patientId: PATIENT,
        allergen: TEXT,
        rxcui: TEXT_OR_NULL,
        reaction: TEXT,
        severity: TEXT,
        enteredBy: TEXT,
        enteredAt: TEXT,
        removedAt: TEXT_OR_NULL,
        removedBy: TEXT_OR_NULL,
        removalReason: TEXT_OR_NULL,
      },
      [{ on: ['patientId'] }],
    );
  },
};
