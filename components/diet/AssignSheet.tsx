import type { ReactNode } from 'react';
import { Refusal } from '../../core/api/refusal';
import type { DietPlan } from '../../core/diet/schema';
import type { Patient } from '../../core/patients/schema';
import { newId } from '../../lib/api';
import { useRecords } from '../../lib/cache';
import { saveAll } from '../../lib/outbox';
import { useToday } from '../../lib/today';
import { useWording } from '../../lib/wording';
import { Chips, DateField, FormSheet, showMessage, useForm } from '../kit';
import { PatientChoices } from '../patients/PatientChoice';

interface AssignSheetProps {
  /** Whichever of the two is not given is asked for. */
  plan?: DietPlan;
  patient?: Patient;
  onClose: () => void;
}

export function AssignSheet({ plan, patient, onClose }: AssignSheetProps): ReactNode {
  const { t } = useWording();
  const plans = useRecords('dietPlan').data;
  const form = useForm({
    initial: { planId: plan?.id ?? '', patientIds: patient ? [patient.id] : [], startDate: useToday() },
    async onSubmit({ patientIds, ...fields }) {
      if (!fields.planId) throw new Refusal('required', { field: 'planId' });
      if (!patientIds.length) throw new Refusal('choose_a_patient');
      await saveAll(
        'assignDietPlan',
        patientIds.map((patientId) => ({ body: { id: newId(), patientId, ...fields } })),
      );
      showMessage(t('diet.assigned', { count: patientIds.length }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('diet.assignPlan')}
      subtitle={(plan ?? patient)?.name}
      submitLabel={t('diet.assign')}
      onClose={onClose}
    >
      <DateField label={t('diet.startDate')} {...form.field('startDate')} />
      {!plan && (
        <Chips
          label={t('diet.plan')}
          options={plans.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.field('planId')}
        />
      )}
      {!patient && <PatientChoices label={t('diet.patients')} {...form.field('patientIds')} />}
    </FormSheet>
  );
}
