import { create } from 'zustand';
import { alertsForReadings } from '../../core/alerts/fromReadings';
import type { Alert, AlertDraft } from '../../core/alerts/schema';
import { groupBy } from '../../core/groupBy';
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
  const created = entries.filter(({ change }) => !change);
  const found = created.flatMap(({ type, record }): UnsentAlert[] =>
    type === 'alert' && record.patientId ? [{ ...record, cause: causeOf(record), patientId: record.patientId }] : [],
  );
  const readingsByPatient = groupBy(
    created.flatMap(({ type, record }) => (type === 'reading' ? [record] : [])),
    ({ patientId }) => patientId,
  );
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
