import type { Instant } from '../time/instants';

/** A step that someone marked as done. */
export interface InsightMark {
  id: string;
  patientId: string;
  kind: string;
  note: string;
  at: Instant;
  byStaff: string;
}
