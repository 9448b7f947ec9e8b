import type { ReactNode } from 'react';
import { View } from 'react-native';
import { awaitsFirstSync } from '../../core/devices/rules';
import type { Device } from '../../core/devices/schema';
import { useAutoSyncs } from '../../lib/bluetooth/autoSync';
import { useWording } from '../../lib/wording';
import { Tag } from '../kit';

/** A tag for each thing about a device that is out of the ordinary. */
export function DeviceConcerns({ device }: { device: Device }): ReactNode {
  const { t } = useWording();
  const autoSync = useAutoSyncs((all) => all[device.id]);
  const concerns = (
    [
      ['silent', 'high', device.silent],
      ['batteryLow', 'low', device.batteryLow],
      ['firstSync', 'low', awaitsFirstSync(device)],
      ['autoSyncFailed', 'low', typeof autoSync === 'object' && autoSync.failedAt > (device.lastSync ?? '')],
      ['syncing', 'info', autoSync === 'syncing'],
    ] as const
  ).filter(([, , applies]) => applies);
  if (concerns.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {concerns.map(([concern, tone]) => (
        <Tag key={concern} tone={tone} label={t(`devices.concerns.${concern}`)} />
      ))}
    </View>
  );
}
