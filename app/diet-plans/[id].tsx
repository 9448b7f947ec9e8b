import type { ReactNode } from 'react';
import { PlanEditor } from '../../components/diet/PlanEditor';
import { RoutedRecord } from '../../components/shell/RoutedRecord';

export default function EditPlanRoute(): ReactNode {
  return <RoutedRecord type="dietPlan">{(plan) => <PlanEditor key={plan.id} plan={plan} />}</RoutedRecord>;
}
