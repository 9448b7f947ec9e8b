import type { Wording } from '../languages/wording';
import type { Patient } from '../patients/schema';
import { after, DAY, type Instant } from '../time/instants';
import { listDoses, type DoseRecords } from './doses';
import type { FacilityZones } from './dueTimes';

/** iOS keeps 64 pending notifications; the rest are left for shifts and rechecks. */
export const MAX_REMINDERS = 50;
const DAYS_AHEAD = 14;
const ROOMS_NAMED = 6;

/** One time slot. It holds no name, since a lock screen shows it. */
export interface Reminder {
  dueAt: Instant;
  doses: number;
  rooms: string[];
  /** No reminder follows until the app has run again. */
  isLast: boolean;
}

export interface ReminderRecords extends DoseRecords {
  patients: readonly Pick<Patient, 'id' | 'absences' | 'room'>[];
}

/** The next time slots after `now` that still have an unmarked dose. */
export function planReminders(records: ReminderRecords, facility: FacilityZones, now: Instant): Reminder[] {
  const rooms = new Map(records.patients.map((patient) => [patient.id, patient.room]));
  const upcoming = { ...records, marks: records.marks.filter((mark) => mark.dueAt > now) };
  const slots = new Map<Instant, string[]>();
  for (let day = 0; day < DAYS_AHEAD && slots.size < MAX_REMINDERS; day += 1) {
    const period = { from: after(now, day * DAY + 1), to: after(now, (day + 1) * DAY + 1) };
    for (const { order, dueAt, status } of listDoses(upcoming, period, facility, now)) {
      if (status !== 'due') continue;
      const slot = slots.get(dueAt) ?? [];
      slot.push(rooms.get(order.patientId) ?? '');
      slots.set(dueAt, slot);
    }
  }
  const kept = [...slots].slice(0, MAX_REMINDERS);
  return kept.map(([dueAt, doseRooms], index) => ({
    dueAt,
    doses: doseRooms.length,
    rooms: [...new Set(doseRooms)].sort((a, b) => a.length - b.length || (a < b ? -1 : 1)),
    isLast: index === kept.length - 1,
  }));
}

export function describeReminder(
  { dueAt, doses, rooms, isLast }: Reminder,
  { t, time }: Wording,
): { title: string; body: string } {
  const named = rooms.slice(0, ROOMS_NAMED).join(', ');
  const where =
    rooms.length > ROOMS_NAMED
      ? t('medicines.reminders.roomsAndMore', { rooms: named, more: rooms.length - ROOMS_NAMED })
      : t('medicines.reminders.rooms', { rooms: named, count: rooms.length });
  return {
    title: t('medicines.reminders.title', { count: doses, time: time(dueAt) }),
    body: isLast ? `${where}. ${t('medicines.reminders.openForMore')}` : where,
  };
}
