import { useCallback, useMemo } from 'react';
import type { DoseRecords } from '../../core/medicines/doses';
import { withAllergiesApplied, withChangesApplied } from '../../core/medicines/orders';
import type { Patient } from '../../core/patients/schema';
import { useChart, useRecords, useRecordsOf, type LoadStatus } from '../../lib/cache';
import { useWording } from '../../lib/wording';

export interface Care {
  records: DoseRecords;
  /** Until this is ready, a dose that looks unmarked may have been given. */
  marksStatus: LoadStatus;
  ordersStatus: LoadStatus;
  retry: () => void;
}

/** One patient's orders and marks, with the entries that wait to be sent. */
export function useCare(patient: Patient): Care {
  const orders = useRecordsOf('medication', patient.id);
  const chart = useChart(patient.id);
  const allergies = useRecordsOf('allergy', patient.id).data;
  const records = useMemo(
    () => ({
      patients: [patient],
      orders: withAllergiesApplied(withChangesApplied(orders.data), allergies),
      marks: chart.data.doseMark,
    }),
    [patient, orders.data, allergies, chart.data.doseMark],
  );
  return {
    records,
    marksStatus: chart.status,
    ordersStatus: orders.status,
    retry: () => [orders, chart].forEach(({ retry }) => retry()),
  };
}

export function useStaffName(): (staffId: string | null) => string {
  const { t } = useWording();
  const staff = useRecords('staff').data;
  return useCallback(
    (staffId) => staff.find(({ id }) => id === staffId)?.name ?? t('medicines.aColleague'),
    [staff, t],
  );
}
