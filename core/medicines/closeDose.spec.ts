import { expect, it } from 'vitest';
import { aMark, anOrder, inMay } from '../../tests/support/medicines';
import { closeDose } from './closeDose';

const isClose = (order, dueAt, orders, marks) => closeDose({ order, dueAt, at: dueAt }, { orders, marks }) !== null;

it('finds a late dose under half the usual gap before this one', () => {
  const order = anOrder({ times: ['08:00', '18:00', '21:00'] });
  const afterMorningDose = (fields) =>
    isClose(order, inMay(6, '18:00'), [order], [aMark(order, inMay(6, '08:00'), fields)]);
  expect(afterMorningDose({ at: inMay(6, '13:01') })).toBe(true);
  expect(afterMorningDose({ at: inMay(6, '13:00') })).toBe(false);
  expect(afterMorningDose({ at: inMay(6, '17:00'), status: 'refused' })).toBe(false);
  expect(afterMorningDose({ at: inMay(6, '17:00'), retractedAt: inMay(6, '17:05') })).toBe(false);
});

it('finds an owed dose just before the next, and a weekly one given days late', () => {
  const order = anOrder({ times: ['08:00', '12:00'], owedAt: inMay(6, '11:30') });
  expect(isClose(order, inMay(6, '12:00'), [order], [aMark(order, inMay(6, '11:30'))])).toBe(true);
  const weekly = anOrder({ weekdays: [2] });
  const late = aMark(weekly, inMay(6, '08:00'), { at: inMay(11, '08:00') });
  expect(isClose(weekly, inMay(13, '08:00'), [weekly], [late])).toBe(true);
});

it('stays quiet while every dose is given on time', () => {
  const order = anOrder({ times: ['07:00', '08:00', '18:00', '21:00'] });
  const marks = [5, 6, 7].flatMap((day) => order.times.map((time) => aMark(order, inMay(day, time))));
  expect(marks.filter(({ dueAt }) => isClose(order, dueAt, [order], marks))).toEqual([]);
});

it('looks across a medicine that was stopped and ordered again, under any name', () => {
  const stopped = anOrder({ name: 'Lantus', stoppedAt: inMay(6, '09:00') });
  const marks = [aMark(stopped, inMay(6, '08:00'))];
  const [again, other] = ['insulin glargine', 'insulin lispro'].map((name) => anOrder({ name }));
  expect(isClose(again, inMay(6, '15:00'), [stopped, again], marks)).toBe(true);
  expect(isClose(other, inMay(6, '08:10'), [stopped, other], marks)).toBe(false);
});

it('asks about a second running order only within the hour', () => {
  const [morning, twin, evening] = ['08:00', '08:00', '18:00'].map((time) => anOrder({ times: [time] }));
  const marks = [aMark(morning, inMay(6, '08:00'))];
  expect(isClose(twin, inMay(6, '08:00'), [morning, twin], marks)).toBe(true);
  expect(isClose(evening, inMay(6, '18:00'), [morning, evening], marks)).toBe(false);
});
