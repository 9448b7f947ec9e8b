import { useMemo } from 'react';
import type { CareRecord } from '../../core/insights/observations';
import type { Patient } from '../../core/patients/schema';
import { useChart, useRecordsOf, type Loaded } from '../cache';
import { useNow } from '../clock';
import { useFacility } from '../session';

export type Load<Data> = Omit<Loaded<Data>, 'fetchedAt'>;

/** Ready only once every source is, since advice or a report from half a record could mislead. */
export function together<Data>(sources: readonly Load<unknown>[], data: Data): Load<Data> {
  const statuses = sources.map(({ status }) => status);
  return {
    data,
    status: statuses.includes('failed') ? 'failed' : statuses.includes('loading') ? 'loading' : 'ready',
    retry: () => sources.forEach(({ retry }) => retry()),
  };
}

export function useCareRecord(patient: Patient): Load<CareRecord> {
  const chart = useChart(patient.id);
  const orders = useRecordsOf('medication', patient.id);
  const facility = useFacility();
  const now = useNow();
  return useMemo(
    () => together([chart, orders], { patient, chart: chart.data, medications: orders.data, facility, now }),
    [patient, chart, orders, facility, now],
  );
}
