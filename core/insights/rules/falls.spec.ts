import { expect, it } from 'vitest';
import { check, on, pressure, reading } from '../../../tests/support/insights';
import { fallNearLow, fallNearLowPressure } from './falls';

const falls = [on(-3, 10)];

it('finds a low glucose within two hours of a fall, before or after', () => {
  expect(check(fallNearLow, { falls, reading: [reading(on(-3, 8), 69)] })).not.toBeNull();
  expect(check(fallNearLow, { falls, reading: [reading(on(-3, 10.25), 61)] }).sentence).toBe(
    'A fall was reported on 26 Feb at 10:00, within 15 min of a reading of 61 mg/dL.',
  );
  expect(check(fallNearLow, { falls, reading: [reading(on(-3, 12.1), 61), reading(on(-3, 10), 70)] })).toBeNull();
});

it('does not trust the time of a reading from a wrong clock', () => {
  expect(check(fallNearLow, { falls, reading: [reading(on(-3, 10), 61, { timeUncertain: true })] })).toBeNull();
});

it('finds a low pressure near a fall', () => {
  expect(check(fallNearLowPressure, { falls, reading: [pressure(on(-3, 11), 89, 60)] })).not.toBeNull();
  expect(check(fallNearLowPressure, { falls, reading: [pressure(on(-3, 11), 90, 60)] })).toBeNull();
});
