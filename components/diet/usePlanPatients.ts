import { useMemo } from 'react';
import { countOnPlan } from '../../core/diet/meals';
import { useRecords } from '../../lib/cache';
import { useToday } from '../../lib/today';

/** How many of the visible patients are on a plan, or due to start it. */
export function usePlanPatients(planId: string): number {
  const assignments = useRecords('dietAssignment').data;
  const plans = useRecords('dietPlan').data;
  const today = useToday();
  return useMemo(() => countOnPlan(planId, assignments, plans, today), [planId, assignments, plans, today]);
}
