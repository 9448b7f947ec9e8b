import type { Kysely } from 'kysely';
import type { Records } from '../../core/api/records';
import { accountTables, type AccountTables } from '../accounts/tables';
import { alertTables, type AlertTables } from '../alerts/tables';
import { allergyTables } from '../allergies/tables';
import { deviceTables, type DeviceTables } from '../devices/tables';
import { dietTables } from '../diet/tables';
import { eventTables } from '../events/tables';
import { insightTables } from '../insights/tables';
import { medicineTables, type MedicineTables } from '../medicines/tables';
import { patientTables } from '../patients/tables';
import { readingTables } from '../readings/tables';
import { writeTables, type WriteTables } from '../writes/tables';
import type { TableSet } from './columns';

/** A record's table holds exactly its fields. What only the server needs goes in a table beside it. */
export type Tables = Records & AccountTables & WriteTables & AlertTables & MedicineTables & DeviceTables;

export type Database = Kysely<Tables>;

/** A table comes after those that it refers to. */
export const TABLE_SETS: Record<string, TableSet> = {
  accounts: accountTables,
  writes: writeTables,
  patients: patientTables,
  readings: readingTables,
  alerts: alertTables,
  allergies: allergyTables,
  medicines: medicineTables,
  devices: deviceTables,
  diet: dietTables,
  events: eventTables,
  insights: insightTables,
};
