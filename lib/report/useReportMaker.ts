import { Refusal } from '../../core/api/refusal';
import { CHART_READING_DAYS } from '../../core/patients/chart';
import type { Patient } from '../../core/patients/schema';
import { compileReport, gapsOnPhone, periodOf } from '../../core/report/compile';
import type { PeriodRecords, Report, ReportDates } from '../../core/report/schema';
import { SECOND, type Period } from '../../core/time/instants';
import { request } from '../api';
import { useReadingHistory, useRecordsOf } from '../cache';
import { HISTORY_DAYS } from '../cache/slices';
import { now } from '../clock';
import { together, useCareRecord, type Load } from '../insights/useCareRecord';
import { useConnection, useCurrentAt } from '../realtime';
import { useFacility } from '../session';

/** An ambulance may be waiting, so after this long the report is made from what the phone holds. */
const PATIENCE = 5 * SECOND;

async function fetchRecords(id: string, query: Period): Promise<PeriodRecords | null> {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), PATIENCE);
  try {
    return await request('getReportRecords', { id, query, signal: waiting.signal });
  } catch (error) {
    // Also when the server is failing, or does not yet know a patient who was added offline.
    if (error instanceof Refusal) return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export interface ReportMaker {
  make: (dates: ReportDates) => Promise<Report>;
  /** What a report would lack, where it is already known that the server cannot be asked. */
  expectedGaps: (dates: ReportDates) => Report['fromPhone'];
}

export function useReportMaker(patient: Patient): Load<ReportMaker> {
  const record = useCareRecord(patient);
  const allergies = useRecordsOf('allergy', patient.id);
  const history = useReadingHistory(patient.id);
  const facility = useFacility();
  const offline = useConnection().state === 'offline';
  const currentAt = useCurrentAt();
  const held = {
    readings: history.data,
    days: history.status === 'ready' ? HISTORY_DAYS : CHART_READING_DAYS,
    currentAt,
  };

  return together([record, allergies], {
    async make(dates) {
      const fetched = offline ? null : await fetchRecords(patient.id, periodOf(dates, facility.timeZone));
      return compileReport({
        ...record.data,
        ...dates,
        facility,
        allergies: allergies.data,
        now: now(),
        fetched,
        held,
      });
    },
    expectedGaps: ({ first }) => (offline ? gapsOnPhone(held, first, now(), facility.timeZone) : null),
  });
}
