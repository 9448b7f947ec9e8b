import type { DeviceActivity } from '../../core/devices/schema';
import {
  createTable,
  FACILITY,
  INTEGER,
  INTEGER_OR_NULL,
  KEY,
  PATIENT,
  TEXT,
  TEXT_OR_NULL,
  type TableSet,
} from '../database/columns';

export interface ActivityRow extends DeviceActivity {
  deviceId: string;
  /** The calls in this report that no alert has covered yet. */
  unalertedCalls: number;
}

/** The tables beside the records' own. */
export interface DeviceTables {
  deviceActivity: ActivityRow;
}

export const deviceTables: TableSet = {
  booleans: ['batteryLow', 'silent'],
  json: ['checkpoint', 'facts'],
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
        name: TEXT,
        advertisedName: TEXT_OR_NULL,
        batteryPct: INTEGER_OR_NULL,
        batteryLow: INTEGER,
        lastSync: TEXT_OR_NULL,
        callCount: INTEGER_OR_NULL,
        silent: INTEGER,
        checkpoint: TEXT_OR_NULL,
        caughtUpAt: TEXT_OR_NULL,
        pairedAt: TEXT,
        unpairedAt: TEXT_OR_NULL,
      },
      [{ on: ['patientId'] }, { on: ['facilityId', 'hwId'], unique: true, where: '"unpairedAt" is null' }],
    );
    await createTable(
      db,
      'deviceActivity',
      { deviceId: 'text not null references device (id)', id: TEXT, at: TEXT, facts: TEXT, unalertedCalls: INTEGER },
      [{ on: ['deviceId', 'id'], unique: true }, { on: ['deviceId', 'at'] }],
    );
  },
};
