import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import { issueSecret, moveDevice } from '../../lib/devices';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { attempt, Banner, confirm, Row, RowGroup, Section, showMessage } from '../kit';
import type { PairedDevice } from './DeviceCard';
import { backToDevices } from './navigation';
import { PatientSheet } from './PatientSheet';
import { SecretSheet } from './SecretSheet';

export function DeviceActions({ device, patient }: PairedDevice): ReactNode {
  const { t } = useWording();
  const [moving, setMoving] = useState(false);
  const [secret, setSecret] = useState<string | null>(null);

  async function moveTo({ id, name }: Patient): Promise<void> {
    await moveDevice(device, id);
    showMessage(t('devices.page.moved', { name }));
    backToDevices();
  }

  async function renewSecret(): Promise<void> {
    const confirmed = await confirm({
      title: t('devices.wearable.newSecretQuestion'),
      message: t('devices.wearable.newSecretMessage'),
      confirmLabel: t('devices.wearable.newSecretConfirm'),
      danger: true,
    });
    if (confirmed) await attempt(async () => setSecret(await issueSecret(device)));
  }

  async function unpair(): Promise<void> {
    const confirmed = await confirm({
      title: t('devices.page.unpairQuestion', { name: patient.name }),
      message: t(`devices.page.unpairMessage.${device.kind}`),
      confirmLabel: t('devices.page.unpair'),
      danger: true,
    });
    const saveIt = () => save('unpairDevice', { id: device.id, body: {} });
    if (confirmed && (await attempt(saveIt, t('devices.page.unpaired')))) backToDevices();
  }

  return (
    <Section title={t('devices.page.manage')}>
      <RowGroup>
        <Row
          icon="person-outline"
          title={t('devices.page.openPatient')}
          onPress={() => router.push(`/patients/${patient.id}`)}
        />
        <Row icon="swap-horizontal" title={t('devices.page.move')} onPress={() => setMoving(true)} />
        {device.kind === 'wearable' && (
          <Row icon="key-outline" title={t('devices.wearable.newSecret')} onPress={renewSecret} />
        )}
        <Row icon="unlink-outline" color="danger" title={t('devices.page.unpair')} onPress={unpair} />
      </RowGroup>
      {moving && (
        <PatientSheet
          title={t('devices.page.move')}
          submitLabel={t('devices.page.moveConfirm')}
          exceptId={patient.id}
          onChoose={moveTo}
          onClose={() => setMoving(false)}
        >
          <Banner message={t(`devices.page.moveMessage.${device.kind}`, { former: patient.name })} />
        </PatientSheet>
      )}
      {secret && <SecretSheet secret={secret} onClose={() => setSecret(null)} />}
    </Section>
  );
}
