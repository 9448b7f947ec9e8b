import { Refusal } from '../api/refusal';
import { wordingFor, type FacilityConventions } from '../languages/wording';
import type { Patient } from '../patients/schema';
import { compareInstants, type Instant } from '../time/instants';
import type { Alert, AlertDraft, AlertStatus } from './schema';
import { describeAlert } from './wording';

interface Circumstances {
  id: string;
  patient: Pick<Patient, 'id' | 'facilityId' | 'room'>;
  facility: FacilityConventions;
  authorId: string | null;
  now: Instant;
}

/** An open alert that nobody has been told of yet. */
export function newAlert(draft: AlertDraft, { id, patient, facility, authorId, now }: Circumstances): Alert {
  const { kind, facts, sourceId, urgent = false } = draft;
  return {
    id,
    facilityId: patient.facilityId,
    patientId: patient.id,
    room: patient.room,
    kind,
    urgent: urgent || kind === 'fall',
    detail: describeAlert({ kind, facts }, wordingFor('en', facility)),
    facts,
    sourceId,
    authorId,
    status: 'open',
    createdAt: now,
    recipientIds: [],
    sentAt: now,
    escalatesAt: null,
    acknowledgedAt: null,
    acknowledgedBy: null,
    resolvedAt: null,
    handledBy: null,
    note: null,
    resolution: null,
  };
}

/** The reader has been given only the room, kind and time. */
export const isRoomOnly = (alert: Alert): boolean => alert.patientId === null;

export interface Step {
  status: AlertStatus;
  note?: string;
}

/** The fields that a step changes, given the alert as its taker sees it. A step that was already taken changes none. */
export function handle(alert: Alert, { status, note }: Step, by: string, takenAt: Instant): Partial<Alert> {
  if (isRoomOnly(alert) && (status === 'resolved' || note)) throw new Refusal('alert_room_only', { status: 403 });
  if (alert.status === 'resolved' || alert.status === status) return {};
  const previousStep = alert.acknowledgedAt ?? alert.createdAt;
  const at = takenAt > previousStep ? takenAt : previousStep;
  return {
    status,
    handledBy: by,
    escalatesAt: null,
    ...(alert.status === 'open' && { acknowledgedAt: at, acknowledgedBy: by }),
    ...(status === 'resolved' && { resolvedAt: at, note }),
  };
}

export const byNewest = (a: Alert, b: Alert): number => compareInstants(b.createdAt + b.id, a.createdAt + a.id);

export const withStatus = (alerts: readonly Alert[], status: AlertStatus): Alert[] =>
  alerts.filter((alert) => alert.status === status).sort(byNewest);
