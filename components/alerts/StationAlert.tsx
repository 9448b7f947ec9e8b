import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Alert } from '../../core/alerts/schema';
import { kindAndRoom, kindOf } from '../../core/alerts/wording';
import { SECOND, type Instant } from '../../core/time/instants';
import { SHADOW } from '../../lib/theme/tokens';
import { useWording } from '../../lib/wording';
import { attempt, Button, Text } from '../kit';
import { acknowledge } from './AlertParts';

const SETTLES_AFTER = SECOND;

/** False just after a card has appeared or moved, when a tap was aimed at whatever stood there before. */
function useHasSettled(spot: string): boolean {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(spot), SETTLES_AFTER);
    return () => clearTimeout(timer);
  }, [spot]);
  return settled === spot;
}

/** Readable from across a corridor. */
export function StationAlert({ alert, index, now }: { alert: Alert; index: number; now: Instant }): ReactNode {
  const hasSettled = useHasSettled(`${alert.id} ${index}`);
  const wording = useWording();
  const { t, moment, age } = wording;
  const { urgent, room, createdAt } = alert;
  const kind = kindOf(alert, wording);
  const color = urgent ? 'onUrgent' : 'ink';
  return (
    <View
      role={urgent ? 'alert' : undefined}
      className={`flex-row flex-wrap items-center gap-4 rounded-card p-6 ${urgent ? 'bg-urgent' : 'bg-card'}`}
      style={SHADOW.card}
    >
      <View className="shrink grow-[99] basis-72">
        <Text size={urgent ? 'hero' : 'figure'} color={color}>
          {t('common.room', { room })}
        </Text>
        <Text size={urgent ? 'heading' : 'title'} color={color}>
          {urgent ? t('alerts.notifications.urgent', { alert: kind }) : kind}
        </Text>
        <Text size="lead" color={urgent ? color : 'muted'}>
          {moment(createdAt, now)} · {age(createdAt, now)}
        </Text>
      </View>
      <Button
        className="min-h-20 grow"
        variant={urgent ? 'soft' : 'primary'}
        label={t('alerts.acknowledge')}
        spokenLabel={t('alerts.acknowledgeThis', { alert: kindAndRoom(alert, wording) })}
        disabled={!hasSettled}
        onPress={() => attempt(() => acknowledge(alert))}
      />
    </View>
  );
}
