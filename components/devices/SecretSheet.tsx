import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calls } from '../../core/api/calls';
import { useServerAddress } from '../../lib/api';
import { useWording } from '../../lib/wording';
import { attempt, Banner, Button, IconButton, Sheet, Text } from '../kit';

function Copyable({ label, value }: { label: string; value: string }): ReactNode {
  const { t } = useWording();
  return (
    <View className="flex-row items-center rounded-field bg-well py-3 pl-4 pr-1">
      <View className="min-w-0 flex-1 gap-0.5">
        <Text size="caption" color="muted" bold>
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
      <IconButton
        icon="copy-outline"
        label={t('devices.wearable.copy', { what: label })}
        onPress={() => attempt(() => setStringAsync(value), t('devices.wearable.copied'))}
      />
    </View>
  );
}

export function SecretSheet({ secret, onClose }: { secret: string; onClose: () => void }): ReactNode {
  const { t } = useWording();
  const address = `${useServerAddress()}/api${calls.postDeviceEvent.path}`;
  return (
    <Sheet
      title={t('devices.wearable.secret')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Banner tone="warning" icon="key" message={t('devices.wearable.secretOnce')} />
      <Copyable label={t('devices.wearable.secretLabel')} value={secret} />
      <Copyable label={t('devices.wearable.address')} value={address} />
    </Sheet>
  );
}
