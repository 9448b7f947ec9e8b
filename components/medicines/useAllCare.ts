import { useMemo } from 'react';
import { withAllergiesApplied } from '../../core/medicines/orders';
import type { DoseMark, Medication } from '../../core/medicines/schema';
import type { Patient } from '../../core/patients/schema';
import { useCharts, useRecords, type LoadStatus } from '../../lib/cache';
import { isWaiting } from '../../lib/outbox';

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
  const allergies = useRecords('allergy').data;
  // The server has already checked a whole home's orders against the other allergies.
  const flagged = useMemo(
    () =>
      withAllergiesApplied(
        orders.data,
        allergies.filter(({ id }) => isWaiting(id)),
      ),
    [orders.data, allergies],
  );
  return useMemo(() => {
    const lists = [patients, orders];
    return {
      records: {
        patients: patients.data,
        orders: flagged,
        marks: [...charts.values()].flatMap((chart) => chart.doseMark),
      },
      unknownIds: new Set(orders.data.map((order) => order.patientId).filter((id) => !charts.has(id))),
      status: lists.find((list) => list.status !== 'ready')?.status ?? 'ready',
      retry: () => lists.forEach((list) => list.retry()),
    };
  }, [patients, orders, flagged, charts]);
}
