import { byRoom } from '../patients/roster';
import type { PatientRow } from '../patients/schema';
import type { Instant } from '../time/instants';
import type { Reading, ReadingContext } from './schema';
import type { Metric } from './units';

export interface Round {
  staffId: string;
  metric: Metric;
  context: ReadingContext;
  /** Beyond those assigned to this member of staff. */
  everyone: boolean;
  startedAt: Instant;
  /** By patient. */
  taken: Record<string, Reading>;
  skipped: string[];
  /** Whose digits are being typed. It moves only by the caretaker's hand. */
  currentId: string | null;
}

export interface Stop {
  patient: PatientRow;
  /** Null while the patient is still to be visited. */
  reading: Reading | null;
  skipped: boolean;
}

export const patientsOnRound = (
  patients: readonly PatientRow[],
  { staffId, everyone }: Pick<Round, 'staffId' | 'everyone'>,
): PatientRow[] =>
  patients.filter(({ away, caretakerIds }) => !away && (everyone || caretakerIds.includes(staffId))).sort(byRoom);

/** A glucose from a meter or a colleague counts too, so that nobody is pricked twice. */
export const stopsOf = (round: Round, patients: readonly PatientRow[]): Stop[] =>
  patientsOnRound(patients, round).map((patient) => {
    const latest = round.metric === 'glucose' ? patient.latestGlucose : (round.taken[patient.id] ?? null);
    const reading = latest && latest.takenAt >= round.startedAt ? latest : null;
    return { patient, reading, skipped: round.skipped.includes(patient.id) };
  });

/** The next room onward that is neither done nor skipped, going round to the first. */
export function nextAfter(stops: readonly Stop[], patientId: string | null): string | null {
  const here = stops.findIndex(({ patient }) => patient.id === patientId);
  const onward = [...stops.slice(here + 1), ...stops.slice(0, Math.max(here, 0))];
  return onward.find(({ reading, skipped }) => !reading && !skipped)?.patient.id ?? null;
}
