import { expect, it } from 'vitest';
import { START, stored } from '../../tests/support/vitals';
import { HOUR } from '../time/instants';
import { DEFAULT_LIMITS } from '../vitals/limits';
import { alertsForReadings } from './fromReadings';

/** One sync of glucose values, each with its age in hours. */
function alertsOf(tests: [number, number][], clock = {}) {
  const readings = tests.map(([mgdl, age]) => stored('glucose', mgdl, -age * HOUR, { deviceId: 'meter', ...clock }));
  return alertsForReadings(readings, DEFAULT_LIMITS, [], START).map(({ facts, urgent, stale }) => ({
    about: facts!.about,
    urgent,
    stale,
  }));
}

const LOW_THEN_RECHECK: [number, number][] = [
  [45, 0.5],
  [90, 0.1],
];

it('escalates a recent low from a meter whose clock’s error is known', () => {
  expect(alertsOf(LOW_THEN_RECHECK, { timeUncertain: true, timeCorrected: true })).toEqual([
    { about: 'reading', urgent: true, stale: false },
  ]);
});

it('sums up an earlier low whose time is a guess', () => {
  expect(alertsOf(LOW_THEN_RECHECK, { timeUncertain: true })).toEqual([
    { about: 'backlog', urgent: true, stale: true },
  ]);
});

it.each([true, false])('takes the newest record of a wrong clock for fresh (corrected: %s)', (timeCorrected) => {
  expect(alertsOf([[45, 400]], { timeUncertain: true, timeCorrected })).toEqual([
    { about: 'reading', urgent: true, stale: false },
  ]);
});

it('sums up readings past a day old, and not those of exactly a day', () => {
  const tests = [26, 25, 24].map((age): [number, number] => [45, age]);
  expect(alertsOf(tests)).toEqual([
    { about: 'backlog', urgent: false, stale: true },
    { about: 'reading', urgent: true, stale: true },
  ]);
});
