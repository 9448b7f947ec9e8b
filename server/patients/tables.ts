import { createTable, FACILITY, INTEGER, KEY, TEXT, TEXT_OR_NULL, type TableSet } from '../database/columns';

export const patientTables: TableSet = {
  booleans: ['noKnownAllergies', 'away', 'archived'],
  json: ['limits', 'caretakerIds', 'unassignedAt', 'absences'],
  create: (db) =>
    createTable(
      db,
      'patient',
      {
        id: KEY,
        facilityId: FACILITY,
        name: TEXT,
        dob: TEXT,
        room: TEXT,
        diabetesType: TEXT,
        guardianName: TEXT_OR_NULL,
        guardianPhone: TEXT_OR_NULL,
        limits: TEXT,
        noKnownAllergies: INTEGER,
        caretakerIds: TEXT,
        unassignedAt: TEXT,
        away: INTEGER,
        archived: INTEGER,
        absences: TEXT,
        revision: INTEGER,
        createdBy: TEXT,
        createdAt: TEXT,
      },
      [{ on: ['facilityId'] }],
    ),
};
