import { z } from 'zod';
import { answers, defineCall, defineCreate, type Page } from '../api/call';
import * as field from '../api/fields';
import { reporting } from '../api/refusal';
import { LONGEST_REPORT_DAYS, type PeriodRecords } from '../report/schema';
import { DAY, elapsed } from '../time/instants';
import { INSIGHT_KINDS, type InsightKind, type Urgency } from './kinds';

/** An open step in the caller's language and the facility's units. */
export interface WordedInsight {
  kind: InsightKind;
  urgency: Urgency;
  title: string;
  step: string;
  /** One sentence for the finding, then one for each that merged into it. */
  evidence: string[];
  mergedKinds: InsightKind[];
  /** What a mark of this step sends as `seen`. */
  evidenceKeys: string[];
}

const kind = z.enum(INSIGHT_KINDS);

export const insightCalls = {
  listInsights: defineCall({
    method: 'GET',
    path: '/patients/:id/insights',
    summary: "A patient's open steps, most pressing first",
    access: 'staff',
    subject: 'patient',
    answer: answers<Page<WordedInsight>>(),
  }),
  getReportRecords: defineCall({
    method: 'GET',
    path: '/patients/:id/records',
    summary: "A patient's readings, medicines, doses, meals and falls over a period, for a report",
    access: 'staff',
    subject: 'patient',
    // One day more, since a change of the clocks can lengthen a period of whole days.
    query: field.period.refine(
      ({ from, to }) => elapsed(from, to) < (LONGEST_REPORT_DAYS + 1) * DAY,
      reporting('period_too_long', 'to', { days: LONGEST_REPORT_DAYS }),
    ),
    answer: answers<PeriodRecords>(),
  }),
  markInsight: defineCreate({
    creates: 'insightMark',
    path: '/insight-marks',
    summary: 'Mark a step as done, with a note for colleagues',
    body: z.object({
      id: field.id,
      patientId: field.id,
      kind,
      mergedKinds: z.array(kind).max(INSIGHT_KINDS.length).default([]),
      seen: z.array(field.name).max(field.MAX_BATCH),
      note: field.note,
    }),
    build: (input, { staffId, at }) => ({ ...input, at, byStaff: staffId }),
  }),
};
