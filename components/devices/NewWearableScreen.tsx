import { useState, type ReactNode } from 'react';
import { Refusal } from '../../core/api/refusal';
import { newId } from '../../lib/api';
import { issueSecret, pairDevice } from '../../lib/devices';
import { useWording } from '../../lib/wording';
import { Card, FormScreen, TextField, useForm } from '../kit';
import { PatientChoice } from '../patients/PatientChoice';
import { backToDevices } from './navigation';
import { SecretSheet } from './SecretSheet';

export function NewWearableScreen(): ReactNode {
  const { t } = useWording();
  const [secret, setSecret] = useState<string | null>(null);
  // Sending the same entries again after a lost answer must be the same pairing, and other entries must not.
  const [idsByEntries] = useState(() => new Map<string, string>());

  const form = useForm({
    initial: { patientId: '', hwId: '', name: '' },
    async onSubmit(values) {
      if (!values.patientId) throw new Refusal('required', { field: 'patientId' });
      const entries = JSON.stringify(values);
      const id = idsByEntries.get(entries) ?? newId();
      idsByEntries.set(entries, id);
      setSecret(await issueSecret(await pairDevice({ ...values, id, kind: 'wearable' })));
    },
  });

  return (
    <FormScreen form={form} title={t('devices.addWearable')}>
      <Card className="gap-4">
        <TextField
          label={t('devices.wearable.serial')}
          hint={t('devices.wearable.serialHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('hwId')}
        />
        <TextField label={t('devices.wearable.name')} hint={t('devices.wearable.nameHint')} {...form.field('name')} />
      </Card>
      <Card>
        <PatientChoice label={t('devices.patient')} {...form.field('patientId')} />
      </Card>
      {secret && <SecretSheet secret={secret} onClose={backToDevices} />}
    </FormScreen>
  );
}
