import { z } from 'zod';
import { answers, defineCall, defineChange, defineCreate, type Page } from '../api/call';
import * as field from '../api/fields';
import type { ApiError } from '../api/refusal';
import { readingInput, type Reading } from './schema';
import type { GlucoseSummary } from './statistics';
import { METRICS } from './units';

export interface BatchOutcome {
  id: string | null;
  outcome: 'stored' | 'repeated' | 'ignored' | 'refused';
  error?: ApiError;
}

export const vitalCalls = {
  addReading: defineCreate({
    creates: 'reading',
    path: '/readings',
    summary: 'Record a reading and raise its alerts',
    acceptedLate: true,
    body: readingInput,
    build(input, { staffId, now }) {
      field.refuseFuture(input.takenAt, now, 'takenAt');
      // With the spread first, V8 takes several times as long over a batch.
      return { enteredBy: staffId, retractedAt: null, retractedBy: null, retractionReason: null, ...input };
    },
  }),
  addReadings: defineCall({
    method: 'POST',
    path: '/readings/batch',
    summary: 'Record up to 1,000 readings, each with its own outcome',
    access: 'staff',
    acceptedLate: true,
    body: z.object({ items: z.array(z.unknown()).max(field.MAX_BATCH) }),
    answer: answers<{ items: BatchOutcome[] }>(),
  }),
  retractReading: defineChange({
    subject: 'reading',
    method: 'POST',
    path: '/readings/:id/retraction',
    summary: 'Mark a reading as entered in error and resolve its alerts',
    acceptedLate: true,
    body: z.object({ reason: field.note }),
    apply: ({ reason }, reading, { staffId, at }) =>
      reading.retractedAt ? {} : { retractedAt: at, retractedBy: staffId, retractionReason: reason },
  }),
  listReadings: defineCall({
    method: 'GET',
    path: '/patients/:id/readings',
    summary: "A patient's readings, newest first",
    access: 'staff',
    subject: 'patient',
    query: z.object({
      metric: z.enum(METRICS).optional(),
      from: field.instant.optional(),
      to: field.instant.optional(),
      after: field.cursor,
    }),
    answer: answers<Page<Reading>>(),
  }),
  summarise: defineCall({
    method: 'GET',
    path: '/patients/:id/summary',
    summary: 'Glucose statistics for a period',
    access: 'staff',
    subject: 'patient',
    query: field.period,
    answer: answers<{ glucose: GlucoseSummary }>(),
  }),
};
