import { useState, type ReactNode } from 'react';
import { Refusal } from '../../core/api/refusal';
import type { Patient } from '../../core/patients/schema';
import { newId } from '../../lib/api';
import { now } from '../../lib/clock';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { Button, FormSheet, MomentField, showMessage, TextField, useForm } from '../kit';
import { PatientChoice } from '../patients/PatientChoice';
import { useLookAlikes, whereabouts } from '../patients/usePatientLine';

function ReportFallSheet({ patient, onClose }: { patient?: Patient; onClose: () => void }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const lookAlikes = useLookAlikes();
  const form = useForm({
    initial: { patientId: patient?.id ?? '', at: now(), note: '' },
    async onSubmit(values) {
      if (!values.patientId) throw new Refusal('required', { field: 'patientId' });
      await save('reportFall', { body: { id: newId(), ...values } });
      showMessage(t('alerts.fall.reported'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('alerts.fall.report')}
      subtitle={patient && `${patient.name} · ${whereabouts(patient, lookAlikes.has(patient.id), wording)}`}
      submitLabel={t('alerts.fall.send')}
      submitVariant="danger"
      onClose={onClose}
    >
      {!patient && <PatientChoice label={t('alerts.fall.who')} {...form.field('patientId')} />}
      <MomentField label={t('alerts.fall.when')} {...form.field('at')} />
      <TextField label={t('alerts.fall.note')} multiline {...form.field('note')} />
    </FormSheet>
  );
}

/** Without a patient it is small enough for a header, and the sheet asks who fell. */
export function ReportFallButton({ patient }: { patient?: Patient }): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const label = t('alerts.fall.report');
  return (
    <>
      {patient ? (
        <Button variant="quietDanger" icon="warning-outline" label={label} onPress={() => setOpen(true)} />
      ) : (
        <Button
          compact
          variant="soft"
          icon="add"
          label={t('alerts.kinds.fall')}
          spokenLabel={label}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <ReportFallSheet patient={patient} onClose={() => setOpen(false)} />}
    </>
  );
}
