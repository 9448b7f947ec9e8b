import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { withStatus } from '../../core/alerts/lifecycle';
import { MINUTE, SECOND } from '../../core/time/instants';
import { confirmReceipts } from '../../lib/alerts/receipts';
import { useAlarm } from '../../lib/alerts/useAlarm';
import { useRecords } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useConnection } from '../../lib/realtime';
import { signOut, useFacility } from '../../lib/session';
import { useAppIsActive } from '../../lib/useAppIsActive';
import { useWording } from '../../lib/wording';
import { attempt, Button, confirm, EmptyState, IconButton, List, Loaded, Tag, Text, type ButtonProps } from '../kit';
import { useLasting } from '../offline/useLasting';
import { StationAlert } from './StationAlert';

/** A server's restart passes without waking the corridor. */
const SOUNDS_AFTER = 30 * SECOND;
const SILENCED_FOR = 5 * MINUTE;
const TEST_LENGTH = 2.5 * SECOND;

/** True for a while after each call of the function. */
function useSpell(length: number): [boolean, () => void] {
  const [on, setOn] = useState(false);
  if (useLasting(on, length)) setOn(false);
  return [on, () => setOn(true)];
}

function StayAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Trouble({ title, message, action }: { title: string; message: string; action?: ButtonProps }): ReactNode {
  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center gap-4 rounded-card border-4 border-urgent bg-high-soft p-5"
    >
      <View className="shrink grow-[99] basis-72">
        <Text size="figure" color="high">
          {title}
        </Text>
        <Text size="lead" color="high">
          {message}
        </Text>
      </View>
      {action && <Button variant="danger" className="shrink grow" {...action} />}
    </View>
  );
}

export function StationScreen(): ReactNode {
  const { t, time } = useWording();
  const facility = useFacility();
  const now = useNow(10 * SECOND);
  const alerts = useRecords('alert');
  const open = useMemo(
    () => withStatus(alerts.data, 'open').sort((a, b) => Number(b.urgent) - Number(a.urgent)),
    [alerts.data],
  );
  const inProgress = alerts.data.length - open.length;
  useEffect(() => confirmReceipts(() => true), []);

  const { state, since } = useConnection();
  const disconnected = useLasting(state !== 'online');
  const longDisconnected = useLasting(state !== 'online', SOUNDS_AFTER);
  const [silenced, silence] = useSpell(SILENCED_FOR);
  const [testing, test] = useSpell(TEST_LENGTH);
  const soundsForLoss = longDisconnected && !silenced;
  const allowSound = useAlarm(testing || soundsForLoss || open.some(({ urgent }) => urgent));
  // A browser drops its wake lock whenever the page is hidden.
  const inView = useAppIsActive();

  async function leave(): Promise<void> {
    const title = t('alerts.station.leave');
    if (await confirm({ title, message: t('alerts.station.leaveMessage'), confirmLabel: title, danger: true }))
      await attempt(signOut);
  }

  const troubles = (
    <View className="gap-3">
      {disconnected && (
        <Trouble
          title={t('alerts.station.disconnected')}
          message={t('alerts.station.disconnectedMessage', { time: time(since) })}
          action={soundsForLoss ? { label: t('alerts.station.silence'), onPress: silence } : undefined}
        />
      )}
      {allowSound && (
        <Trouble
          title={t('alerts.station.soundOff')}
          message={t('alerts.station.soundOffMessage')}
          action={{ label: t('alerts.station.soundOn'), icon: 'volume-high', onPress: allowSound }}
        />
      )}
    </View>
  );
  const allClear = <EmptyState icon="checkmark-circle-outline" title={t('alerts.station.allClear')} />;

  return (
    <SafeAreaView role="main" className={`flex-1 ${disconnected ? 'bg-high-soft' : 'bg-page'}`}>
      {inView && <StayAwake />}
      <View className="flex-row items-center gap-4 px-5 pt-4">
        <View className="flex-1">
          <Text role="heading" aria-level={1} size="title">
            {t('alerts.station.heading')}
          </Text>
          <Text color="muted" numberOfLines={1}>
            {facility.name}
          </Text>
        </View>
        <Text size="figure">{time(now)}</Text>
      </View>
      <List
        data={open}
        extraData={now}
        renderItem={({ item, index }) => <StationAlert alert={item} index={index} now={now} />}
        ListHeaderComponent={troubles}
        ListEmptyComponent={disconnected ? null : <Loaded query={alerts}>{() => allClear}</Loaded>}
      />
      <View className="flex-row items-center py-2 pl-5 pr-2">
        <View className="flex-1 flex-row flex-wrap gap-2">
          {state === 'online' && <Tag tone="inRange" label={t('alerts.station.connected')} />}
          {inProgress > 0 && <Tag tone="neutral" label={t('alerts.station.inProgress', { total: inProgress })} />}
        </View>
        <IconButton icon="volume-high-outline" label={t('alerts.station.testSound')} onPress={test} />
        <IconButton icon="log-out-outline" label={t('alerts.station.leave')} onPress={leave} />
      </View>
    </SafeAreaView>
  );
}
