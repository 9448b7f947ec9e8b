import { expect, it } from 'vitest';
import { check, dateOn, on, order, pressure, range, reading, routine } from '../../../tests/support/insights';
import { glucoseShift, pressureShift } from './shifts';

const started = (day) => [order('Prednisone', ['08:00'], { startDate: dateOn(day) })];
const rising = (after, by) => routine((day) => 130 + (day % 2 ? 4 : -4) + (day > after ? by : 0), 27);

it('finds a shift of 30 mg/dL since a medicine started, without naming a cause', () => {
  expect(check(glucoseShift, { medications: started(-7), reading: rising(-7, 29) })).toBeNull();
  expect(check(glucoseShift, { medications: started(-7), reading: rising(-7, 30) }).sentence).toBe(
    'Prednisone started on 22 Feb. Glucose averaged 130 mg/dL before and 160 mg/dL since.',
  );
});

it('finds one since a medicine was stopped, ran out or was changed', () => {
  const sentenceFor = (...medications) => check(glucoseShift, { medications, reading: rising(-7, 60) }).sentence;
  const former = order('Metformin', ['08:00'], { stoppedAt: on(-7, 10) });
  const next = order('Metformin', ['08:00'], { replacesId: former.id, enteredAt: on(-7, 10) });
  expect(sentenceFor(former)).toMatch(/^Metformin stopped on 22 Feb/);
  expect(sentenceFor(order('Metformin', ['08:00'], { endDate: dateOn(-8) }))).toMatch(/^Metformin stopped on 22 Feb/);
  expect(sentenceFor(former, next)).toMatch(/^Metformin changed on 22 Feb/);
});

it('needs three days since the change, and a change within 14 days', () => {
  expect(check(glucoseShift, { medications: started(-4), reading: rising(-4, 60) })).not.toBeNull();
  expect(check(glucoseShift, { medications: started(-3), reading: rising(-3, 60) })).toBeNull();
  expect(check(glucoseShift, { medications: started(-15), reading: rising(-15, 60) })).toBeNull();
});

it('is not misled by days that vary as much, or by testing after meals since the change', () => {
  const erratic = routine((day) => (day % 2 ? 100 : 220) + (day > -7 ? 35 : 0), 27);
  expect(check(glucoseShift, { medications: started(-7), reading: erratic })).toBeNull();
  const fasting = range(-27, -1).map((day) => reading(on(day, 7), 120 + (day % 3)));
  const afterLunch = range(-6, -1).map((day) => reading(on(day, 14), 230));
  expect(check(glucoseShift, { medications: started(-7), reading: [...fasting, ...afterLunch] })).toBeNull();
});

it('finds a shift of 15 mmHg in systolic pressure', () => {
  const falling = (by) => range(-21, -1).map((day) => pressure(on(day, 9), 135 + (day % 2) - (day > -7 ? by : 0), 70));
  expect(check(pressureShift, { medications: started(-7), reading: falling(14) })).toBeNull();
  expect(check(pressureShift, { medications: started(-7), reading: falling(15) })).not.toBeNull();
});
