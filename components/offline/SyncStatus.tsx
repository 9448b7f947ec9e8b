import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../lib/clock';
import { discardUnreadable, useOutbox } from '../../lib/outbox';
import { useConnection, useCurrentAt } from '../../lib/realtime';
import { useWording } from '../../lib/wording';
import { attempt, Banner, confirm, ProgressBar, Text } from '../kit';
import { useLasting } from './useLasting';

const NOT_SAVED_PATH = '/not-saved';

function OutOfContact({ state, waiting }: { state: 'offline' | 'connecting'; waiting: number }): ReactNode {
  const { t, age } = useWording();
  const now = useNow();
  const currentAt = useCurrentAt();
  const name = t(`offline.status.${state}`);
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message={currentAt ? t('offline.status.dataAge', { state: name, age: age(currentAt, now) }) : name}
    >
      {waiting > 0 && (
        <Text size="caption" color="muted">
          {t('offline.status.waiting', { count: waiting })}
        </Text>
      )}
    </Banner>
  );
}

function Sending(): ReactNode {
  const { t } = useWording();
  const { waiting, sent, stalled } = useOutbox();
  const count = waiting.length;
  const total = sent + count;
  const progress = t('offline.status.progress', { sent, total });
  return (
    <Banner icon="cloud-upload-outline" message={t(`offline.status.${stalled ? 'waiting' : 'sending'}`, { count })}>
      {(stalled || total > 1) && (
        <Text size="caption" color="primary">
          {stalled ? t('offline.status.stalled') : progress}
        </Text>
      )}
      {!stalled && total > 1 && <ProgressBar label={progress} fraction={sent / total} />}
    </Banner>
  );
}

function Unreadable({ count }: { count: number }): ReactNode {
  const { t } = useWording();
  const label = t('offline.notSaved.discard');
  async function discard(): Promise<void> {
    const title = t('offline.notSaved.discardTitle', { count });
    const message = t('offline.notSaved.discardMessage');
    if (await confirm({ title, message, confirmLabel: label, danger: true })) await attempt(discardUnreadable);
  }
  return (
    <Banner tone="danger" message={t('offline.status.unreadable', { count })} action={{ label, onPress: discard }} />
  );
}

/** Absent while the app is connected and everything is sent. */
export function SyncStatus(): ReactNode {
  const { t } = useWording();
  const { state } = useConnection();
  const { waiting, sent, refused, held, unreadable, stalled } = useOutbox();
  const slowToConnect = useLasting(state === 'connecting');
  const slowToSend = useLasting(waiting.length > 0);
  const notSaved = usePathname() === NOT_SAVED_PATH ? 0 : refused.length + held.length;
  const outOfContact = state === 'offline' || slowToConnect;
  const sending = waiting.length > 0 && (slowToSend || stalled) && (!outOfContact || (sent > 0 && !stalled));
  if (!outOfContact && !sending && notSaved + unreadable.length === 0) return null;
  return (
    <View className="gap-2 px-4 pb-2">
      {sending && <Sending />}
      {!sending && state !== 'online' && outOfContact && <OutOfContact state={state} waiting={waiting.length} />}
      {notSaved > 0 && (
        <Banner
          tone="danger"
          message={t('offline.status.notSaved', { count: notSaved })}
          action={{ label: t('offline.status.review'), onPress: () => router.push(NOT_SAVED_PATH) }}
        />
      )}
      {unreadable.length > 0 && <Unreadable count={unreadable.length} />}
    </View>
  );
}
