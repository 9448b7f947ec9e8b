import type { Instant } from '../../core/time/instants';
import { createTable, KEY, TEXT, TEXT_OR_NULL, type TableSet } from '../database/columns';

export interface AuditRow {
  at: Instant;
  /** A member of staff, a station or a wearable; null for the server's own timers. */
  actorId: string | null;
  action: string;
  recordType: string;
  recordId: string;
  /** The old and new values of a change. A created record is its own evidence. */
  changes: { from: object; to: object } | null;
}

export interface WriteTables {
  audit: AuditRow;
  onceOnly: { key: string };
}

export const writeTables: TableSet = {
  json: ['changes'],
  async create(db) {
    await createTable(db, 'audit', {
      at: TEXT,
      actorId: TEXT_OR_NULL,
      action: TEXT,
      recordType: TEXT,
      recordId: TEXT,
      changes: TEXT_OR_NULL,
    });
    await createTable(db, 'onceOnly', { key: KEY });
  },
};
