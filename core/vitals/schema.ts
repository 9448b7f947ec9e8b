import { z } from 'zod';
import * as field from '../api/fields';
import { reporting } from '../api/refusal';
import type { Instant } from '../time/instants';
import { metricOf, METRICS, shownBounds, STORED_UNIT, toStored, UNITS, type Metric, type Unit } from './units';

export const CONTEXTS = ['fasting', 'pre-meal', 'post-meal', 'random'] as const;
export type ReadingContext = (typeof CONTEXTS)[number];

export type Direction = 'low' | 'high';

export interface Range {
  low: number;
  high: number;
}

/** What an instrument can plausibly show, in stored units. */
export const MEASURABLE = {
  glucose: { low: 20, high: 600 },
  systolic: { low: 60, high: 260 },
  diastolic: { low: 30, high: 160 },
  weight: { low: 20, high: 300 },
} as const satisfies Record<string, Range>;

export type Measure = keyof typeof MEASURABLE;
export const MEASURES = Object.keys(MEASURABLE) as Measure[];

export const metricOfMeasure = (measure: Measure): Metric =>
  measure === 'systolic' || measure === 'diastolic' ? 'bp' : measure;

export interface Reading {
  id: string;
  patientId: string;
  metric: Metric;
  value1: number;
  /** The diastolic pressure. */
  value2: number | null;
  unit: Unit;
  /** A meter's HI or LO, stored as 600 or 20. */
  beyondRange: Direction | null;
  context: ReadingContext | null;
  takenAt: Instant;
  /** The meter's clock could not be trusted. */
  timeUncertain: boolean;
  /** An uncertain time that was put right by the clock's measured error, well enough for rules to use it. */
  timeCorrected: boolean;
  source: 'manual' | 'device' | 'voice';
  deviceId: string | null;
  seqKey: string | null;
  note: string | null;
  enteredBy: string;
  retractedAt: Instant | null;
  retractedBy: string | null;
  retractionReason: string | null;
}

export const counts = (record: { retractedAt: Instant | null }): boolean => record.retractedAt === null;

/** Its time is little more than a guess. */
export const isUntimed = ({ timeUncertain, timeCorrected }: Reading): boolean => timeUncertain && !timeCorrected;

/** Converts to stored units, once, before the values are judged. */
export const readingInput = z
  .object({
    id: field.id,
    patientId: field.id,
    metric: z.enum(METRICS),
    value1: z.number(),
    value2: z.number().nullable().default(null),
    unit: z.enum(UNITS),
    beyondRange: z.enum(['low', 'high']).nullable().default(null),
    context: z.enum(CONTEXTS).nullable().default(null),
    takenAt: field.instant,
    timeUncertain: z.boolean().default(false),
    timeCorrected: z.boolean().default(false),
    source: z.enum(['manual', 'device']).default('manual'),
    deviceId: field.id.nullable().default(null),
    seqKey: field.name.nullable().default(null),
    note: field.noteOrBlank.nullable().default(null),
  })
  .transform((input, context) => {
    const { metric, unit, beyondRange } = input;
    const measured = (measure: Measure, path: string, typed: number): number => {
      const value = toStored(typed, unit);
      const { low, high } = MEASURABLE[measure];
      if (value < low || value > high) {
        const values = { ...shownBounds({ low, high }, unit), unit };
        context.addIssue(reporting('out_of_range', path, values));
      }
      return value;
    };
    const refuse = (...problem: Parameters<typeof reporting>): never => {
      context.addIssue(reporting(...problem));
      return z.NEVER;
    };

    if (metricOf(unit) !== metric) return refuse('wrong_unit', 'unit', { unit });
    if (beyondRange && metric !== 'glucose') return refuse('invalid', 'beyondRange');
    if (Boolean(input.deviceId) !== Boolean(input.seqKey))
      return refuse('required', input.seqKey ? 'deviceId' : 'seqKey');
    // A cuff or a scale is read without pairing. A meter is not, and needs its key to be counted once.
    if (metric === 'glucose' && input.source === 'device' && !input.deviceId) return refuse('required', 'deviceId');
    const stored = {
      ...input,
      source: input.deviceId ? ('device' as const) : input.source,
      unit: STORED_UNIT[metric] as Unit,
      value2: null as number | null,
      note: input.note || null,
    };
    if (metric !== 'bp') {
      stored.value1 = beyondRange ? MEASURABLE.glucose[beyondRange] : measured(metric, 'value1', input.value1);
      return stored;
    }
    if (input.value2 === null) return refuse('required', 'value2');
    stored.value1 = measured('systolic', 'value1', input.value1);
    stored.value2 = measured('diastolic', 'value2', input.value2);
    return stored.value1 > stored.value2 ? stored : refuse('systolic_not_above_diastolic', 'value1');
  });

export type ReadingInput = z.input<typeof readingInput>;
