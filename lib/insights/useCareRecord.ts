import { useMemo } from 'react';
import { Refusal } from '../../core/api/refusal';
import type { CareRecord } from '../../core/insights/observations';
import type { Patient } from '../../core/patients/schema';
import { useChart, useRecordsOf } from '../cache';
import { useNow } from '../clock';
import { useFacility } from '../session';

export interface CareRecordQuery {
  /** Undefined until both the chart and the medicines are known, since advice from half a record could be wrong. */
  data: CareRecord | undefined;
  error: Refusal | undefined;
  refetch: () => void;
}

export function useCareRecord(patient: Patient): CareRecordQuery {
  const chart = useChart(patient.id);
  const orders = useRecordsOf('medication', patient.id);
  const facility = useFacility();
  const now = useNow();
  return useMemo(() => {
    const sources = [chart, orders];
    const ready = sources.every(({ status }) => status === 'ready');
    return {
      data: ready ? { patient, chart: chart.data, medications: orders.data, facility, now } : undefined,
      error: sources.some(({ status }) => status === 'failed') ? new Refusal('unreachable') : undefined,
      refetch: () => sources.forEach(({ retry }) => retry()),
    };
  }, [patient, chart, orders, facility, now]);
}
