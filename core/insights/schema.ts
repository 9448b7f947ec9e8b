import type { Instant } from '../time/instants';
import type { InsightKind } from './kinds';

/** A step that someone marked as done. */
export interface InsightMark {
  id: string;
  patientId: string;
  kind: InsightKind;
  /** The findings that had merged into it. */
  mergedKinds: InsightKind[];
  /** The keys of the evidence that its author saw. A meter can deliver an older reading later, so a time would not do. */
  seen: string[];
  note: string;
  at: Instant;
  byStaff: string;
}
