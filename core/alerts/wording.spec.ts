import { expect, it } from 'vitest';
import { wordingFor } from '../languages/wording';
import { describeAlert, headlineOf } from './wording';

const AT = '2031-05-06T13:00:00.000Z';
const english = wordingFor('en', { timeZone: 'America/Chicago', glucoseUnit: 'mg/dL', weightUnit: 'kg' });
const spanish = wordingFor('es', { timeZone: 'UTC', glucoseUnit: 'mmol/L', weightUnit: 'lb' });
const reading = (fields: object, more = {}): any => ({
  about: 'reading',
  reading: { metric: 'glucose', value2: null, beyondRange: null, takenAt: AT, ...fields },
  ...more,
});

it.each([
  ['vital_low', reading({ value1: 20, beyondRange: 'low' }), 'Low glucose: LO'],
  ['vital_high', reading({ metric: 'bp', value1: 150, value2: 55 }), 'High blood pressure: 150/55 mmHg'],
  [
    'vital_low',
    reading({ metric: 'weight', value1: 67.5 }, { change: -2.5 }),
    'Weight loss: 67.5 kg, −2.5 kg in 7 days',
  ],
  [
    'vital_high',
    { about: 'backlog', count: 1, from: AT, to: AT },
    'High glucose: 1 older meter reading, of 6 May 2031',
  ],
  [
    'missed_dose',
    { about: 'dose', medicine: 'Metformin', dueAt: AT },
    'Missed dose: Metformin · due 6 May 2031, 08:00',
  ],
  ['battery_low', { about: 'battery', deviceKind: 'glucometer', batteryPct: null }, 'Low battery: Glucometer'],
  ['vital_low', null, 'Low reading'],
] as const)('describes %s', (kind, facts, words) => expect(describeAlert({ kind, facts }, english)).toBe(words));

it("uses the reader's language and units, and keeps values off a lock screen", () => {
  const alert = { kind: 'vital_low', facts: reading({ value1: 45 }), room: '3', urgent: true } as const;
  expect(describeAlert(alert, spanish)).toBe('Glucosa baja: 2,5 mmol/L');
  expect(headlineOf(alert, english)).toBe('Urgent: Low reading · Room 3');
});
