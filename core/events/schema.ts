import type { Instant } from '../time/instants';

export const EVENT_TYPES = ['birthday', 'counselling', 'consultation', 'other'] as const;
export const REPEATS = ['none', 'daily', 'weekly', 'yearly'] as const;

export interface CareEvent {
  id: string;
  facilityId: string;
  type: (typeof EVENT_TYPES)[number];
  title: string;
  start: Instant;
  end: Instant;
  repeat: (typeof REPEATS)[number];
  /** Only those whom the reader may see. An event for nobody in particular is shown to all staff. */
  patientIds: string[];
  removedAt: Instant | null;
}
