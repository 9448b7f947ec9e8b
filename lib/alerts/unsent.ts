import { create } from 'zustand';
import { alertsForReadings } from '../../core/alerts/fromReadings';
import type { Alert, AlertDraft } from '../../core/alerts/schema';
import type { Reading } from '../../core/vitals/schema';
import { chartNow, recordNow, recordsNow } from '../cache';
import { now } from '../clock';
import type { Entry } from '../outbox';

/** An alert that the server will raise once it has an entry that is still on this device. */
export interface UnsentAlert extends Pick<Alert, 'kind' | 'room' | 'urgent'> {
  cause: string;
  patientId: string;
}

/** The same for an alert and for the draft of it that this device worked out. */
export const causeOf = ({ kind, sourceId }: Pick<AlertDraft, 'kind' | 'sourceId'>): string => `${kind}/${sourceId}`;

/** Those that the author has been warned of, the most pressing first. */
export const useUnsentAlerts = create<UnsentAlert[]>(() => []);

export function unsentAlerts(entries: readonly Entry[]): UnsentAlert[] {
  const found: UnsentAlert[] = [];
  const readingsByPatient = new Map<string, Reading[]>();
  for (const { type, record, change } of entries) {
    if (change) continue;
    if (type === 'alert' && record.patientId)
      found.push({ ...record, cause: causeOf(record), patientId: record.patientId });
    if (type === 'reading' && !readingsByPatient.get(record.patientId)?.push(record))
      readingsByPatient.set(record.patientId, [record]);
  }
  for (const [patientId, readings] of readingsByPatient) {
    const patient = recordNow('patient', patientId);
    if (!patient) continue;
    for (const draft of alertsForReadings(readings, patient.limits, chartNow(patientId).reading, now())) {
      found.push({ kind: draft.kind, urgent: !!draft.urgent, room: patient.room, cause: causeOf(draft), patientId });
    }
  }
  if (found.length === 0) return found;
  // The socket can bring the alert before the entry's answer comes. A meter's backlogs all share one cause.
  const raised = recordsNow('alert').filter(
    ({ recipientIds, facts }) => recipientIds.length && facts?.about !== 'backlog',
  );
  const causes = new Set(raised.map(causeOf));
  return found
    .filter(({ cause }) => !causes.has(cause))
    .reverse()
    .sort((a, b) => Number(b.urgent) - Number(a.urgent));
}
