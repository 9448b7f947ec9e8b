import type { Alert } from '../../core/alerts/schema';
import type { Records, RecordType } from '../../core/api/records';
import type { CareEvent } from '../../core/events/schema';
import type { Patient } from '../../core/patients/schema';
import type { Viewer } from './actors';

export type PatientScope = Pick<Patient, 'id' | 'facilityId' | 'caretakerIds'>;

type AnyRecord = Records[RecordType];

/** The records that belong to a facility rather than to one patient. */
export const isFacilityWide = (type: RecordType): boolean => ['facility', 'staff', 'dietPlan', 'event'].includes(type);

export function patientIdsOf(type: RecordType, record: AnyRecord): string[] {
  if (type === 'patient') return [record.id];
  if ('patientIds' in record) return record.patientIds;
  return 'patientId' in record && record.patientId ? [record.patientId] : [];
}

export const facilityIdOf = (record: AnyRecord, patients: readonly PatientScope[]): string =>
  'facilityId' in record ? record.facilityId : (patients[0]?.facilityId ?? record.id);

export const seesPatient = (viewer: Viewer, patient: PatientScope): boolean =>
  viewer.kind === 'staff' &&
  patient.facilityId === viewer.facility.id &&
  (viewer.staff.role === 'admin' || patient.caretakerIds.includes(viewer.staff.id));

/** Beyond a patient's own staff, an alert concerns its author and those to whom it was sent as urgent. */
const concerns = ({ recipientIds, urgent, authorId }: Alert, staffId: string): boolean =>
  recipientIds.includes(staffId) && (urgent || authorId === staffId);

function roomKindAndTime(viewer: Viewer, alert: Alert): Alert | undefined {
  if (viewer.kind === 'staff' && !concerns(alert, viewer.staff.id)) return undefined;
  const recipientIds = viewer.kind === 'staff' ? [viewer.staff.id] : [];
  const hidden = { patientId: null, facts: null, sourceId: null, authorId: null, note: null, resolution: null };
  return { ...alert, ...hidden, detail: '', recipientIds };
}

/**
 * What the viewer may see of a record: all of it (the same object), a part, or nothing.
 * Answers, lists and realtime events all pass through here. `patients` are those that the record is about.
 */
export function viewOf<Type extends RecordType>(
  viewer: Viewer,
  type: Type,
  record: Records[Type],
  patients: readonly PatientScope[],
): Records[Type] | undefined {
  if (facilityIdOf(record, patients) !== viewer.facility.id) return undefined;
  const seen = patients.filter((patient) => seesPatient(viewer, patient));
  if (type === 'alert') return seen.length ? record : (roomKindAndTime(viewer, record as Alert) as Records[Type]);
  if (viewer.kind === 'station') return type === 'facility' ? record : undefined;
  if (type === 'event' && (record as CareEvent).patientIds.length) {
    return seen.length ? { ...record, patientIds: seen.map(({ id }) => id) } : undefined;
  }
  return seen.length || isFacilityWide(type) ? record : undefined;
}
