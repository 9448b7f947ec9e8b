import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Device } from '../../core/devices/schema';
import type { Patient } from '../../core/patients/schema';
import type { Instant } from '../../core/time/instants';
import { useWording } from '../../lib/wording';
import { Button, Card, Icon, Row, Text, type IconName } from '../kit';
import { DeviceConcerns } from './DeviceConcerns';
import { DEVICE_ICONS, deviceName } from './wording';

export interface PairedDevice {
  device: Device;
  patient: Patient;
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} color="muted" size="small" />
      <Text size="caption" className="shrink">
        {text}
      </Text>
    </View>
  );
}

type DeviceCardProps = PairedDevice & { now: Instant; onSync: (paired: PairedDevice) => void };

export const DeviceCard = memo(function DeviceCard({ device, patient, now, onSync }: DeviceCardProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { batteryPct, lastSync, callCount } = device;
  return (
    <Card flush className="py-1">
      <Row
        icon={DEVICE_ICONS[device.kind]}
        title={patient.name}
        detail={`${t('common.room', { room: patient.room })} · ${deviceName(device, wording)}`}
        onPress={() => router.push(`/devices/${device.id}`)}
      >
        <View className="flex-row flex-wrap gap-x-3 gap-y-1 pt-1">
          {batteryPct !== null && (
            <Fact
              icon={device.batteryLow ? 'battery-dead' : 'battery-half'}
              text={t('devices.batteryAt', { pct: batteryPct })}
            />
          )}
          {callCount !== null && (
            <Fact icon="notifications-outline" text={t('devices.callCount', { count: callCount })} />
          )}
          <Fact
            icon="time-outline"
            text={lastSync ? t('devices.synced', { age: wording.age(lastSync, now) }) : t('devices.neverSynced')}
          />
        </View>
        <DeviceConcerns device={device} />
      </Row>
      {device.kind === 'glucometer' && (
        <View className="px-4 pb-3">
          <Button
            compact
            variant="soft"
            icon="sync"
            label={t('devices.syncNow')}
            spokenLabel={t('devices.syncNowFor', { name: patient.name })}
            onPress={() => onSync({ device, patient })}
          />
        </View>
      )}
    </Card>
  );
});
