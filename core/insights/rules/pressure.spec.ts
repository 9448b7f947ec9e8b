import { expect, it } from 'vitest';
import { check, on, pressure, range } from '../../../tests/support/insights';
import { pressureAverage, pressureLows } from './pressure';

const daily = (days, systolic, diastolic) => ({
  reading: range(-days, -1).map((day) => pressure(on(day, 9), systolic, diastolic)),
});

it('finds an average of three readings outside any limit', () => {
  expect(check(pressureAverage, daily(3, 141, 80)).sentence).toBe(
    'The average of 3 readings is 141/80 mmHg. The limits are 90/60 to 140/90.',
  );
  expect(check(pressureAverage, daily(3, 120, 59))).not.toBeNull();
  expect(check(pressureAverage, daily(3, 140, 60))).toBeNull();
  expect(check(pressureAverage, daily(2, 170, 80))).toBeNull();
});

it('finds low pressures on two occasions', () => {
  expect(check(pressureLows, daily(2, 89, 60))).not.toBeNull();
  expect(check(pressureLows, daily(2, 90, 60))).toBeNull();
  expect(check(pressureLows, { reading: [pressure(on(0, 9), 85, 55), pressure(on(0, 9.1), 86, 55)] })).toBeNull();
});
