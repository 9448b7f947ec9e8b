import { useMemo } from 'react';
import { isOngoing } from '../../core/diet/meals';
import { useRecords } from '../../lib/cache';
import { useToday } from '../../lib/today';

/** How many of the visible patients have a running or coming assignment of a plan. */
export function usePlanPatients(planId: string): number {
  const assignments = useRecords('dietAssignment').data;
  const today = useToday();
  return useMemo(() => {
    const ongoing = assignments.filter((assignment) => assignment.planId === planId && isOngoing(assignment, today));
    return new Set(ongoing.map(({ patientId }) => patientId)).size;
  }, [assignments, planId, today]);
}
