import { observe } from '../../core/insights/observations';
import { wordingFor } from '../../core/languages/wording';
import { careRecord, on, reading } from '../../scripts/simulation/records';

export * from '../../scripts/simulation/records';

export const CONVENTIONS = { timeZone: 'UTC', glucoseUnit: 'mg/dL', weightUnit: 'kg' } as const;
export const english = wordingFor('en', CONVENTIONS);

/** Runs one rule, and gives its finding with the sentence, or null. */
export function check(rule, contents) {
  const finding = rule(observe(careRecord(contents)));
  return finding && { ...finding, sentence: finding.explain(english) };
}

export const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Four checks on each of the days before today, at 130 unless `valueAt(day, hour)` says otherwise. */
export const routine = (valueAt = (_day, _hour): any => undefined, days = 13) =>
  range(-days, -1).flatMap((day) => [7, 11, 16, 21].map((hour) => reading(on(day, hour), valueAt(day, hour) ?? 130)));

export const pressure = (takenAt, systolic, diastolic) =>
  reading(takenAt, systolic, { metric: 'bp', value2: diastolic });

export const weight = (day, kg) => reading(on(day, 10), kg, { metric: 'weight' });
