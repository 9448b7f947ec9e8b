import { describe, expect, it } from 'vitest';
import { check, doseMark, on, order, range, routine } from '../../../tests/support/insights';
import { dosesMissed, highsAfterMissedDoses } from './doses';

/** A dose at 21:00 each night, given except on `days`, when it has that status or no mark. */
function nightly(name, days, status?) {
  const medication = order(name, ['21:00']);
  const marks = range(-14, -1).flatMap((day) =>
    days.includes(day) && !status ? [] : doseMark(medication, on(day, 21), days.includes(day) ? status : 'given'),
  );
  return { medications: [medication], doseMark: marks };
}

describe('doses often not taken', () => {
  it('are three or more, missed or refused', () => {
    expect(check(dosesMissed, nightly('Lantus', [-1, -4]))).toBeNull();
    expect(check(dosesMissed, nightly('Lantus', [-1, -4, -8]))).toMatchObject({
      urgency: 'today',
      sentence: 'Lantus: 3 of 14 doses missed or refused.',
    });
    expect(check(dosesMissed, nightly('Atorvastatin', [-1, -4, -8], 'refused')).urgency).toBe('review');
  });

  it('are a fifth or more of that medicine’s doses', () => {
    const twiceDaily = order('Metformin', ['15:00', '21:00']);
    const marks = range(-14, -1).flatMap((day) => [15, 21].map((hour) => doseMark(twiceDaily, on(day, hour))));
    expect(check(dosesMissed, { medications: [twiceDaily], doseMark: marks.slice(5) })).toBeNull();
    expect(check(dosesMissed, { medications: [twiceDaily], doseMark: marks.slice(6) })).not.toBeNull();
  });

  it('leave out doses skipped on purpose, and time away', () => {
    expect(check(dosesMissed, nightly('Lantus', [-1, -4, -8], 'skipped'))).toBeNull();
    const patient = { absences: [{ from: on(-5), to: on(-2) }] };
    expect(check(dosesMissed, { ...nightly('Lantus', [-3, -4, -5]), patient })).toBeNull();
  });
});

describe('highs after missed doses', () => {
  const missed = [-3, -7, -10];
  const highMornings = (days) => routine((day, hour) => (hour === 7 && days.includes(day - 1) ? 240 : undefined));

  it('are found on two days or more', () => {
    expect(check(highsAfterMissedDoses, { ...nightly('Lantus', [-3]), reading: highMornings([-3]) })).toBeNull();
    expect(check(highsAfterMissedDoses, { ...nightly('Lantus', missed), reading: highMornings(missed) }).sentence).toBe(
      '3 of 3 checks after a missed or refused diabetes dose were above 180 mg/dL, against 0 of 49 others.',
    );
  });

  it('ignore a medicine that is not for diabetes', () => {
    expect(
      check(highsAfterMissedDoses, { ...nightly('Atorvastatin', missed), reading: highMornings(missed) }),
    ).toBeNull();
  });

  it('are not mornings that are high after given doses too', () => {
    expect(
      check(highsAfterMissedDoses, { ...nightly('Lantus', missed), reading: highMornings(range(-14, 0)) }),
    ).toBeNull();
  });
});
