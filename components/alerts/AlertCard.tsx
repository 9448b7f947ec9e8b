import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Alert } from '../../core/alerts/schema';
import { factsOf, noteOf } from '../../core/alerts/wording';
import type { Instant } from '../../core/time/instants';
import { formatChange } from '../../core/vitals/wording';
import { useRecord } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { Card, Text } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { ReadingValue } from '../vitals/ReadingValue';
import { AlertTag } from './AlertParts';

export const AlertCard = memo(function AlertCard({ alert, now }: { alert: Alert; now: Instant }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { id, facts, status, createdAt } = alert;
  const patient = useRecord('patient', alert.patientId);
  const handler = useRecord('staff', status === 'acknowledged' ? alert.acknowledgedBy : null);
  const room = t('common.room', { room: alert.room });
  const change = facts?.about === 'reading' && facts.change && formatChange(facts.change, 'weight', wording);
  const details = [patient && room, facts?.about === 'reading' ? change : factsOf(alert, wording, now)].filter(Boolean);
  const outcome = handler ? t('alerts.timeline.acknowledged', { name: handler.name }) : noteOf(alert, wording);
  return (
    <Card onPress={() => router.push(`/alerts/${id}`)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AlertTag alert={alert} />
        <Text size="caption" color="muted">
          {status === 'resolved' ? wording.moment(createdAt, now) : wording.age(createdAt, now)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-40 gap-0.5">
          <Text size="lead" bold numberOfLines={2}>
            {patient?.name ?? room}
          </Text>
          {details.length > 0 && (
            <Text size="caption" color="muted" numberOfLines={3}>
              {details.join(' · ')}
            </Text>
          )}
        </View>
        {facts?.about === 'reading' && <ReadingValue reading={facts.reading} size="title" />}
      </View>
      {outcome ? (
        <Text size="caption" color="muted" numberOfLines={2}>
          {outcome}
        </Text>
      ) : null}
      <WaitingMark id={id} />
    </Card>
  );
});
