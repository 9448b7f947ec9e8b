import {
  createTable,
  FACILITY,
  INTEGER_OR_NULL,
  KEY,
  PATIENT,
  TEXT,
  TEXT_OR_NULL,
  type TableSet,
} from '../database/columns';

/** The tables beside the records' own. */
export type DeviceTables = object;

export const deviceTables: TableSet = {
  async create(db) {
    await createTable(
      db,
      'device',
      {
        id: KEY,
        facilityId: FACILITY,
        patientId: PATIENT,
        kind: TEXT,
        hwId: TEXT,
        batteryPct: INTEGER_OR_NULL,
        lastSync: TEXT_OR_NULL,
        callCount: INTEGER_OR_NULL,
        pairedAt: TEXT,
        unpairedAt: TEXT_OR_NULL,
      },
      [{ on: ['patientId'] }, { on: ['facilityId', 'hwId'], unique: true, where: '"unpairedAt" is null' }],
    );
  },
};
