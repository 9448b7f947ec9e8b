import { createTable, FACILITY, INTEGER, KEY, PATIENT, TEXT, TEXT_OR_NULL, type TableSet } from '../database/columns';

/** The tables beside the records' own. */
export type AlertTables = object;

export const alertTables: TableSet = {
  booleans: ['urgent'],
  json: ['facts', 'recipientIds'],
  async create(db) {
    await createTable(
      db,
      'alert',
      {
        id: KEY,
        facilityId: FACILITY,
        patientId: PATIENT,
        room: TEXT,
        kind: TEXT,
        urgent: INTEGER,
        detail: TEXT,
        facts: TEXT,
        sourceId: TEXT_OR_NULL,
        authorId: TEXT_OR_NULL,
        status: TEXT,
        createdAt: TEXT,
        recipientIds: TEXT,
        sentAt: TEXT,
        escalatesAt: TEXT_OR_NULL,
        acknowledgedAt: TEXT_OR_NULL,
        acknowledgedBy: TEXT_OR_NULL,
        resolvedAt: TEXT_OR_NULL,
        handledBy: TEXT_OR_NULL,
        note: TEXT_OR_NULL,
        resolution: TEXT_OR_NULL,
      },
      [
        { on: ['facilityId', 'status', 'createdAt'] },
        { on: ['patientId', 'createdAt'] },
        { on: ['escalatesAt'], where: '"escalatesAt" is not null' },
      ],
    );
  },
};
