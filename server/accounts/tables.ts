import type { Instant } from '../../core/time/instants';
import type { Token } from '../access/tokens';
import { createTable, FACILITY, INTEGER, KEY, TEXT, TEXT_OR_NULL, type TableSet } from '../database/columns';

export interface AccountTables {
  token: Token;
  password: { email: string; hash: string };
  signInCode: { email: string; hash: string; expiresAt: Instant; tries: number };
}

export const accountTables: TableSet = {
  booleans: ['active'],
  json: ['defaultLimits', 'formerZones'],
  async create(db) {
    await createTable(db, 'facility', {
      id: KEY,
      name: TEXT,
      timeZone: TEXT,
      formerZones: TEXT,
      glucoseUnit: TEXT,
      weightUnit: TEXT,
      defaultLimits: TEXT,
      lowProtocol: TEXT,
      createdAt: TEXT,
    });
    await createTable(
      db,
      'staff',
      {
        id: KEY,
        facilityId: FACILITY,
        authSubject: TEXT,
        name: TEXT,
        role: TEXT,
        active: INTEGER,
        shiftEndsAt: TEXT_OR_NULL,
      },
      [{ on: ['authSubject'], unique: true }, { on: ['facilityId'] }],
    );
    await createTable(
      db,
      'token',
      { hash: KEY, kind: TEXT, holder: TEXT, facilityId: TEXT_OR_NULL, createdAt: TEXT, lastUsedAt: TEXT },
      [{ on: ['holder'] }],
    );
    await createTable(db, 'password', { email: KEY, hash: TEXT });
    await createTable(db, 'signInCode', { email: KEY, hash: TEXT, expiresAt: TEXT, tries: INTEGER });
  },
};
