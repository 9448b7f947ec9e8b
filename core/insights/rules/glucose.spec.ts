import { describe, expect, it } from 'vitest';
import { check, on, range, reading, weight } from '../../../tests/support/insights';
import { DEFAULT_LIMITS } from '../../vitals/limits';
import { highAverage, noRecentReading, sustainedHigh, variability, veryHigh } from './glucose';

const readings = (...rows) => ({ reading: rows.map(([day, hour, value]) => reading(on(day, hour), value)) });
const comfortCare = { limits: { ...DEFAULT_LIMITS, glucose: { low: 100, high: 350 } } };

describe('no recent reading', () => {
  it('starts at 48 hours, whatever else was measured', () => {
    expect(check(noRecentReading, readings([-2, 14.1, 120]))).toBeNull();
    expect(check(noRecentReading, { reading: [reading(on(-2, 14), 120), weight(0, 70)] })).not.toBeNull();
  });

  it('names a last reading of any age, or that there is none', () => {
    expect(check(noRecentReading, readings([-40, 14, 120])).sentence).toContain('for 40 days');
    expect(check(noRecentReading, {}).sentence).toBe('No glucose reading has been recorded yet.');
  });

  it('rests while the patient is away', () => {
    expect(check(noRecentReading, { patient: { away: true } })).toBeNull();
  });
});

it("finds an average above the patient's limit, and not on it", () => {
  expect(check(highAverage, readings([-1, 8, 170], [-2, 8, 190]))).toBeNull();
  expect(check(highAverage, readings([-1, 8, 172], [-2, 8, 190])).sentence).toBe(
    'The average of 2 readings is 181 mg/dL. The limit is 180 mg/dL.',
  );
  expect(check(highAverage, { ...readings([-1, 8, 300]), patient: comfortCare })).toBeNull();
});

describe('two highs in a day', () => {
  it('are above 250 and at most 24 hours apart', () => {
    expect(check(sustainedHigh, readings([-1, 8, 251], [0, 8, 251])).urgency).toBe('today');
    expect(check(sustainedHigh, readings([-1, 8, 251], [0, 8.1, 251]))).toBeNull();
    expect(check(sustainedHigh, readings([-1, 8, 250], [0, 8, 251]))).toBeNull();
  });

  it('are not a reading and its retest', () => {
    expect(check(sustainedHigh, readings([0, 8, 280], [0, 8.1, 275]))).toBeNull();
  });

  it("wait for the review once two days old, and give way to the patient's own limit", () => {
    const pair = readings([-5, 8, 280], [-5, 16, 275]);
    expect(check(sustainedHigh, pair).urgency).toBe('review');
    expect(check(sustainedHigh, { ...pair, patient: comfortCare })).toBeNull();
  });
});

describe('very high on two days running', () => {
  it('is above 300 on neighbouring dates', () => {
    expect(check(veryHigh, readings([-2, 1, 301], [-1, 23, 301]))).not.toBeNull();
    expect(check(veryHigh, readings([-2, 1, 300], [-1, 23, 301]))).toBeNull();
    expect(check(veryHigh, readings([-3, 23, 320], [-1, 1, 320]))).toBeNull();
  });

  it("goes by the facility's dates", () => {
    const oneEvening = readings([-2, 23, 320], [-1, 3, 320]);
    expect(check(veryHigh, { ...oneEvening, facility: { timeZone: 'America/Chicago' } })).toBeNull();
  });
});

it('finds variability above 36% from 30 readings', () => {
  const swinging = (count, swing) =>
    readings(...range(1, count).map((n) => [0, -6 * n, 150 + (n % 2 ? swing : -swing)]));
  expect(check(variability, swinging(30, 54)).sentence).toContain('36.6%');
  expect(check(variability, swinging(30, 53))).toBeNull();
  expect(check(variability, swinging(29, 80))).toBeNull();
});
