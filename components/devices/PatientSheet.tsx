import type { ComponentProps, ReactNode } from 'react';
import { Refusal } from '../../core/api/refusal';
import type { Patient } from '../../core/patients/schema';
import { useRecords } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { Sheet, SubmitButton, useForm } from '../kit';
import { PatientChoice } from '../patients/PatientChoice';

type SheetProps = ComponentProps<typeof Sheet>;

interface PatientQuestion {
  submitLabel: string;
  /** What it throws is shown in the sheet. */
  onChoose: (patient: Patient) => unknown;
  exceptId?: string;
}

/** The body and foot of a sheet that asks for one patient. */
export function usePatientQuestion({
  submitLabel,
  onChoose,
  exceptId,
}: PatientQuestion): Pick<SheetProps, 'children' | 'footer'> {
  const { t } = useWording();
  const among = useRecords('patient').data.filter(({ id }) => id !== exceptId);
  const form = useForm({
    initial: { patientId: '' },
    onSubmit({ patientId }) {
      const patient = among.find(({ id }) => id === patientId);
      if (!patient) throw new Refusal('required', { field: 'patientId' });
      return onChoose(patient);
    },
  });
  return {
    children: <PatientChoice label={t('devices.patient')} among={among} {...form.field('patientId')} />,
    footer: <SubmitButton form={form} submitLabel={submitLabel} />,
  };
}

export function PatientSheet({ children, ...sheet }: PatientQuestion & SheetProps): ReactNode {
  const question = usePatientQuestion(sheet);
  return (
    <Sheet {...sheet} footer={question.footer}>
      {children}
      {question.children}
    </Sheet>
  );
}
