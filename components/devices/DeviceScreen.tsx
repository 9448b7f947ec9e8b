import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isPaired } from '../../core/devices/rules';
import type { Device } from '../../core/devices/schema';
import { useRecord, useRecords } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Button, Card, Divider, EmptyState, Loaded, ProgressBar, Screen, Text } from '../kit';
import { DemoActions } from './DemoActions';
import { DeviceActions } from './DeviceActions';
import { DeviceActivityList } from './DeviceActivityList';
import { DeviceConcerns } from './DeviceConcerns';
import { backToDevices } from './navigation';
import { SyncSheet } from './SyncSheet';
import { deviceName, nameAndRoom } from './wording';

function Detail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text color="muted">{label}</Text>
      <Text className="shrink">{value}</Text>
    </View>
  );
}

function DeviceStatus({ device }: { device: Device }): ReactNode {
  const { t, moment } = useWording();
  const now = useNow();
  const { batteryPct, batteryLow, lastSync, callCount } = device;
  return (
    <Card>
      {batteryPct === null ? (
        <Detail
          label={t('devices.battery')}
          value={t(batteryLow ? 'devices.batteryLowShort' : 'devices.batteryUnknown')}
        />
      ) : (
        <>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text size="hero">{t('devices.batteryPct', { pct: batteryPct })}</Text>
            <Text color="muted">{t('devices.battery')}</Text>
          </View>
          <ProgressBar
            label={t('devices.battery')}
            fraction={batteryPct / 100}
            color={batteryLow ? 'low' : 'primary'}
          />
        </>
      )}
      <DeviceConcerns device={device} />
      <Divider />
      <Detail label={t('devices.lastSync')} value={lastSync ? moment(lastSync, now) : t('devices.never')} />
      {callCount !== null && <Detail label={t('devices.calls')} value={`${callCount}`} />}
      <Detail label={t('devices.pairedAt')} value={moment(device.pairedAt, now)} />
      <Detail label={t('devices.identity')} value={device.hwId} />
    </Card>
  );
}

export function DeviceScreen({ id }: { id: string }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const devices = useRecords('device');
  const device = useRecord('device', id);
  const patient = useRecord('patient', device?.patientId);
  const [syncing, setSyncing] = useState(false);

  if (!device || !isPaired(device) || !patient) {
    const action = { label: t('kit.tabs.devices'), onPress: backToDevices };
    return (
      <Screen title={t('kit.tabs.devices')}>
        <Loaded query={devices}>
          {() => <EmptyState icon="unlink-outline" title={t('devices.page.gone')} action={action} />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <Screen
      title={deviceName(device, wording)}
      subtitle={nameAndRoom(patient, wording)}
      footer={
        device.kind === 'glucometer' && (
          <Button icon="sync" label={t('devices.syncNow')} onPress={() => setSyncing(true)} />
        )
      }
    >
      <DeviceStatus device={device} />
      <DemoActions device={device} />
      <DeviceActivityList device={device} />
      <DeviceActions device={device} patient={patient} />
      {syncing && <SyncSheet device={device} patient={patient} onClose={() => setSyncing(false)} />}
    </Screen>
  );
}
