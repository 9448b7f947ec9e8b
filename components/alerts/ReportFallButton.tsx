import { useState, type ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import { newId } from '../../lib/api';
import { now } from '../../lib/clock';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { Button, FormSheet, MomentField, showMessage, TextField, useForm } from '../kit';

function ReportFallSheet({ patient, onClose }: { patient: Patient; onClose: () => void }): ReactNode {
  const { t } = useWording();
  const form = useForm({
    initial: { at: now(), note: '' },
    async onSubmit(values) {
      await save('reportFall', { body: { id: newId(), patientId: patient.id, ...values } });
      showMessage(t('alerts.fall.reported'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('alerts.fall.report')}
      subtitle={`${patient.name} · ${t('common.room', { room: patient.room })}`}
      submitLabel={t('alerts.fall.send')}
      submitVariant="danger"
      onClose={onClose}
    >
      <MomentField label={t('alerts.fall.when')} {...form.field('at')} />
      <TextField label={t('alerts.fall.note')} multiline {...form.field('note')} />
    </FormSheet>
  );
}

export function ReportFallButton({ patient }: { patient: Patient }): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="quietDanger"
        icon="warning-outline"
        label={t('alerts.fall.report')}
        onPress={() => setOpen(true)}
      />
      {open && <ReportFallSheet patient={patient} onClose={() => setOpen(false)} />}
    </>
  );
}
