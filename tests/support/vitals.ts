import { wordingFor } from '../../core/languages/wording';
import { after } from '../../core/time/instants';
import { DEFAULT_LIMITS } from '../../core/vitals/limits';
import { STORED_UNIT, type Metric } from '../../core/vitals/units';

export const START = '2026-03-02T08:00:00.000Z';
export const METRIC_UNITS = { glucoseUnit: 'mg/dL', weightUnit: 'kg' } as const;
export const OTHER_UNITS = { glucoseUnit: 'mmol/L', weightUnit: 'lb' } as const;

export const wordingIn = (units, language: 'en' | 'es' = 'en') => wordingFor(language, { timeZone: 'UTC', ...units });

let serial = 0;

/** A stored reading, taken `offset` milliseconds after `START`. */
export const stored = (metric: Metric, value1: number, offset = 0, fields = {}): any => ({
  id: `reading-${(serial += 1)}`,
  metric,
  value1,
  value2: null,
  unit: STORED_UNIT[metric],
  beyondRange: null,
  context: null,
  takenAt: after(START, offset),
  retractedAt: null,
  ...fields,
});

export const patientRow = (name: string, room = '1', fields = {}): any => ({
  id: name,
  name,
  room,
  away: false,
  caretakerIds: ['me'],
  limits: DEFAULT_LIMITS,
  latestGlucose: null,
  openAlerts: 0,
  ...fields,
});
