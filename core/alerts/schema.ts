import type { Instant } from '../time/instants';
import type { Measurement } from '../vitals/limits';

export const ALERT_KINDS = [
  'vital_high',
  'vital_low',
  'battery_low',
  'fall',
  'call_count',
  'missed_dose',
  'allergy_conflict',
  'double_dose',
  'device_silent',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const ALERT_STATUSES = ['open', 'acknowledged', 'resolved'] as const;
export type AlertStatus = (typeof ALERT_STATUSES)[number];

/** What happened, kept apart from words so that each reader gets their own language and units. */
export type AlertFacts =
  | { about: 'reading'; reading: Measurement; change?: number; timeUncertain?: boolean }
  | { about: 'backlog'; count: number; from: Instant; to: Instant }
  | { about: 'fall'; at: Instant; reportedByHand: boolean; note?: string }
  | { about: 'battery'; deviceKind: 'glucometer' | 'wearable'; batteryPct: number | null }
  | { about: 'calls'; count: number }
  | { about: 'silence'; since: Instant }
  | { about: 'dose'; medicine: string; dueAt: Instant }
  | { about: 'allergy'; medicine: string; allergen: string };

/** Why the product itself resolved an alert. */
export type Resolution = 'entered_in_error' | 'marked_late' | 'patient_archived' | 'overridden' | 'cause_removed';

export interface Alert {
  id: string;
  facilityId: string;
  /** Null for a reader who may see only the room, kind and time; so are `facts`, `sourceId` and `note`. */
  patientId: string | null;
  room: string;
  kind: AlertKind;
  urgent: boolean;
  /** `facts` in English. */
  detail: string;
  facts: AlertFacts | null;
  /** The reading, medication or device behind it. */
  sourceId: string | null;
  /** Whose entry raised it. */
  authorId: string | null;
  status: AlertStatus;
  createdAt: Instant;
  /** Everyone who has been told, escalations included. */
  recipientIds: string[];
  /** When it was last sent; a later value is a new call for attention. */
  sentAt: Instant;
  escalatesAt: Instant | null;
  acknowledgedAt: Instant | null;
  acknowledgedBy: string | null;
  resolvedAt: Instant | null;
  /** Who took the latest step. */
  handledBy: string | null;
  note: string | null;
  resolution: Resolution | null;
}

/** What a rule knows about an alert that it calls for. */
export interface AlertDraft {
  kind: AlertKind;
  facts: AlertFacts;
  sourceId: string | null;
  urgent?: boolean;
  /** Too old on arrival to escalate. */
  stale?: boolean;
}

/** A member of staff or a station. */
export interface Receiver {
  id: string;
  name: string;
  receivedAt: Instant | null;
}

export interface Timeline {
  /** Oldest first; each after the first is an escalation. A station is listed once it has received it. */
  sendings: { at: Instant; receivers: Receiver[] }[];
  /** Those that the alert's own `note` had no place for, such as one written after a colleague had resolved it. */
  notes: { at: Instant; authorId: string; note: string }[];
  /** The names of the staff and stations that took a step. */
  names: Record<string, string>;
}

export interface Contact {
  /** To the minute. */
  lastSeenAt: Instant | null;
  reachable: boolean;
}

/** Someone on shift. */
export interface Presence extends Contact {
  staffId: string;
}

export interface Station extends Contact {
  id: string;
  name: string;
}
