import type { ReactNode } from 'react';
import type { DietPlan } from '../../core/diet/schema';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { attempt, Button, confirm, goBack } from '../kit';
import { usePlanPatients } from './usePlanPatients';

export function DeletePlanButton({ plan }: { plan: DietPlan }): ReactNode {
  const { t } = useWording();
  const count = usePlanPatients(plan.id);

  async function remove(): Promise<void> {
    const question = { title: t('diet.deleteTitle', { plan: plan.name }), message: t('diet.deleteMessage', { count }) };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    if (await attempt(() => save('removeDietPlan', { id: plan.id, body: {} }), t('diet.deleted'))) goBack();
  }

  return <Button variant="quietDanger" icon="trash-outline" label={t('diet.deletePlan')} onPress={remove} />;
}
