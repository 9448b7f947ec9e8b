import { listDoses, type Dose } from '../medicines/doses';
import { instantAt } from '../time/zones';
import type { Report } from './schema';

/** Leaves out the days whose marks the phone does not hold, since their doses would all look missed. */
export function dosesOf({ patient, records, period, facility, now, fromPhone }: Report): Dose[] {
  const from = fromPhone?.careFrom ? instantAt(fromPhone.careFrom, '00:00', facility.timeZone) : period.from;
  if (from >= period.to) return [];
  const doseRecords = { patients: [patient], orders: records.medication, marks: records.doseMark };
  return listDoses(doseRecords, { from, to: period.to }, facility, now);
}
