import type { Instant } from '../../core/time/instants';
import { createTable, FACILITY, INTEGER, KEY, PATIENT, TEXT, TEXT_OR_NULL, type TableSet } from '../database/columns';

/** The tables beside the records' own. */
export interface AlertTables {
  /** A sending that an escalation has followed. The latest is in the alert itself, so raising one writes one row. */
  earlierSending: { alertId: string; sentAt: Instant; recipientIds: string[] };
  /** The receiver is a member of staff or a station. */
  alertReceipt: { alertId: string; sentAt: Instant; receiverId: string; receivedAt: Instant };
  alertNote: { alertId: string; at: Instant; authorId: string; note: string };
  pushToken: { token: string; staffId: string };
  station: { id: string; facilityId: string; name: string };
}

const ALERT = 'text not null references alert (id)';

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
    await createTable(db, 'earlierSending', { alertId: ALERT, sentAt: TEXT, recipientIds: TEXT }, [
      { on: ['alertId'] },
    ]);
    await createTable(db, 'alertReceipt', { alertId: ALERT, sentAt: TEXT, receiverId: TEXT, receivedAt: TEXT }, [
      { on: ['alertId', 'sentAt', 'receiverId'], unique: true },
    ]);
    await createTable(db, 'alertNote', { alertId: ALERT, at: TEXT, authorId: TEXT, note: TEXT }, [{ on: ['alertId'] }]);
    await createTable(db, 'pushToken', { token: KEY, staffId: TEXT });
    await createTable(db, 'station', { id: KEY, facilityId: FACILITY, name: TEXT });
  },
};
