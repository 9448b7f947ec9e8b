import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWaiting } from '../../lib/outbox';
import { useConnection } from '../../lib/realtime';
import { useWording } from '../../lib/wording';
import { Icon, Text } from '../kit';
import { useLasting } from './useLasting';

/** Shows while an entry about this record has yet to reach the server, and takes no room otherwise. */
export function WaitingMark({ id }: { id: string }): ReactNode {
  const { t } = useWording();
  const isWaiting = useIsWaiting(id);
  const isSlow = useLasting(isWaiting);
  const { state } = useConnection();
  if (!isWaiting || (state === 'online' && !isSlow)) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="cloud-upload-outline" color="muted" size="small" />
      <Text size="caption" color="muted" className="shrink">
        {t('offline.waiting')}
      </Text>
    </View>
  );
}
