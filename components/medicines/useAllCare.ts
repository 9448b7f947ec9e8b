import { useMemo } from 'react';
import type { DoseMark, Medication } from '../../core/medicines/schema';
import type { Patient } from '../../core/patients/schema';
import { useCharts, useRecords, type LoadStatus } from '../../lib/cache';

export interface AllCare {
  records: { patients: Patient[]; orders: Medication[]; marks: DoseMark[] };
  /** Patients whose marks have not loaded, so that their past doses only look missed. */
  unknownIds: ReadonlySet<string>;
  status: LoadStatus;
  retry: () => void;
}

/** The orders and marks of every patient whom one may see. */
export function useAllCare(): AllCare {
  const patients = useRecords('patient');
  const orders = useRecords('medication');
  const charts = useCharts();
  return useMemo(() => {
    const lists = [patients, orders];
    return {
      records: {
        patients: patients.data,
        orders: orders.data,
        marks: [...charts.values()].flatMap((chart) => chart.doseMark),
      },
      unknownIds: new Set(orders.data.map((order) => order.patientId).filter((id) => !charts.has(id))),
      status: lists.find((list) => list.status !== 'ready')?.status ?? 'ready',
      retry: () => lists.forEach((list) => list.retry()),
    };
  }, [patients, orders, charts]);
}
