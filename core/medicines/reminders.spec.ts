import { describe, expect, it } from 'vitest';
import { aMark, anOrder, inMay } from '../../tests/support/medicines';
import { wordingFor } from '../languages/wording';
import { describeReminder, MAX_REMINDERS, planReminders } from './reminders';

const facility = { timeZone: 'UTC', glucoseUnit: 'mg/dL', weightUnit: 'kg' } as const;
const patients = ['12', '3'].map((room) => ({ id: room, room, absences: [] }));
const orders = patients.map(({ id }) => anOrder({ patientId: id, times: ['08:00', '12:00', '16:00', '20:00'] }));
const plan = (marks: any[] = []) => planReminders({ patients, orders, marks }, facility, inMay(6, '08:00'));

describe('reminders', () => {
  it('come one per time slot, soonest first, up to the limit', () => {
    expect(plan()).toHaveLength(MAX_REMINDERS);
    expect(plan()[0]).toEqual({ dueAt: inMay(6, '12:00'), doses: 2, rooms: ['3', '12'], isLast: false });
  });

  it('go once every dose of the slot is marked', () => {
    const marks = orders.map((order) => aMark(order, inMay(6, '12:00'), { status: 'skipped' }));
    expect(plan(marks.slice(1))[0]).toMatchObject({ dueAt: inMay(6, '12:00'), rooms: ['12'] });
    expect(plan(marks)[0]!.dueAt).toBe(inMay(6, '16:00'));
  });

  it('name only rooms, and the last asks for the app to be opened', () => {
    const wording = wordingFor('en', facility);
    expect(describeReminder(plan()[0]!, wording)).toEqual({ title: '2 doses due at 12:00', body: 'Rooms 3, 12' });
    expect(describeReminder(plan().at(-1)!, wording).body).toContain('Open the app');
  });
});
