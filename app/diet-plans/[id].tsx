import type { ReactNode } from 'react';
import { PlanEditor } from '../../components/diet/PlanEditor';
import { RoutedRecord } from '../../components/shell/RoutedRecord';
import { useWording } from '../../lib/wording';

export default function EditPlanRoute(): ReactNode {
  const { t } = useWording();
  return (
    <RoutedRecord type="dietPlan" title={t('diet.editPlan')} goneMessage={t('diet.planGone')}>
      {(plan) => <PlanEditor key={plan.id} plan={plan} />}
    </RoutedRecord>
  );
}
