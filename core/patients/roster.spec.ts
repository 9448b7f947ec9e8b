import { expect, it } from 'vitest';
import { patientRow, stored } from '../../tests/support/vitals';
import { byAttention, byName, byRoom, lookAlikes, searchPatients, withoutRoomWord } from './roster';

const names = (patients) => patients.map(({ name }) => name);

it('orders rooms as people count them', () => {
  const patients = ['B1', '10', '2b', 'a12', '2A', 'A2', '9'].map((room) => patientRow(room, room));
  expect(names(patients.sort(byRoom))).toEqual(['2A', '2b', '9', '10', 'A2', 'a12', 'B1']);
});

it('orders names without regard to case or accents', () => {
  expect(names(['Zed', 'émile', 'Ana'].map((name) => patientRow(name)).sort(byName))).toEqual(['Ana', 'émile', 'Zed']);
});

it.each(['jose', ' JOSÉ  ', 'o’prueba jose', 'oprueba', '14b', 'jose 14'])('finds a patient by "%s"', (typed) => {
  const patients = [patientRow("José O'Prueba", '14B'), patientRow('Test Patient', '2')];
  expect(names(searchPatients(patients, typed))).toEqual(["José O'Prueba"]);
});

it.each([
  ['Ann Sample', 'Bob Sample', true],
  ['Ann Sample', 'SAMPLÉ, Bob', true],
  ['Ann Sample', 'Amy Samples', true],
  ['Ann Sample', 'Amy Simple', true],
  ['Ann Sample', 'Bob Simple', false],
  ['Ann Sample', 'Ann Tester', false],
])('takes %s and %s for look-alikes: %s', (first, second, alike) => {
  expect([...lookAlikes([patientRow(first), patientRow(second), patientRow('Zed Other')])]).toEqual(
    alike ? [first, second] : [],
  );
});

it('puts a recheck first, then the most pressing step, then open alerts', () => {
  const patients = [
    patientRow('Well'),
    patientRow('Alerts', '2', { openAlerts: 3 }),
    patientRow('Review', '3'),
    patientRow('Pressing', '4'),
    patientRow('Low', '5', { latestGlucose: stored('glucose', 60) }),
  ];
  const steps = new Map(Object.entries({ Review: { rank: 1 }, Pressing: { rank: 9 } }));
  expect(names(patients.sort(byAttention(steps)))).toEqual(['Low', 'Pressing', 'Review', 'Alerts', 'Well']);
});

it('drops the word "room" before a number, and nothing of a name', () => {
  const typed = ['Room 12b', ' rm.4', 'Hab. A-3', 'habitación #7', 'Roombay', 'Habib 2', 'Room Rose'];
  expect(typed.map(withoutRoomWord)).toEqual(['12b', '4', 'A-3', '7', 'Roombay', 'Habib 2', 'Room Rose']);
  expect(names(searchPatients([patientRow('Test Patient', '12')], 'Room 12'))).toEqual(['Test Patient']);
});
