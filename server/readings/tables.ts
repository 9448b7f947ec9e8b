import {
  createTable,
  INTEGER,
  KEY,
  PATIENT,
  REAL,
  REAL_OR_NULL,
  TEXT,
  TEXT_OR_NULL,
  type TableSet,
} from '../database/columns';

export const readingTables: TableSet = {
  booleans: ['timeUncertain', 'timeCorrected'],
  create: (db) =>
    createTable(
      db,
      'reading',
      {
        id: KEY,
        patientId: PATIENT,
        metric: TEXT,
        value1: REAL,
        value2: REAL_OR_NULL,
        unit: TEXT,
        beyondRange: TEXT_OR_NULL,
        context: TEXT_OR_NULL,
        takenAt: TEXT,
        timeUncertain: INTEGER,
        timeCorrected: INTEGER,
        source: TEXT,
        deviceId: TEXT_OR_NULL,
        seqKey: TEXT_OR_NULL,
        note: TEXT_OR_NULL,
        enteredBy: TEXT,
        retractedAt: TEXT_OR_NULL,
        retractedBy: TEXT_OR_NULL,
        retractionReason: TEXT_OR_NULL,
      },
      [{ on: ['patientId', 'metric', 'takenAt', 'id'] }],
    ),
};
