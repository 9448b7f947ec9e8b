import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Alert } from '../../core/alerts/schema';
import { factsOf } from '../../core/alerts/wording';
import type { Wording } from '../../core/languages/wording';
import type { Patient } from '../../core/patients/schema';
import type { Instant } from '../../core/time/instants';
import type { Limits } from '../../core/vitals/limits';
import { formatChange, formatLimits } from '../../core/vitals/wording';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Card, Text } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { ReadingValue } from '../vitals/ReadingValue';
import { AlertTag } from './AlertParts';

function linesOf(alert: Alert, limits: Limits | undefined, now: Instant, wording: Wording): (string | undefined)[] {
  const { t, moment } = wording;
  const { facts, createdAt } = alert;
  if (facts?.about === 'fall')
    return [t('alerts.facts.happened', { moment: moment(facts.at, now) }), factsOf(alert, wording), facts.note];
  if (facts?.about !== 'reading') return [moment(createdAt, now)];
  const { reading, change, timeUncertain } = facts;
  return [
    change === undefined ? undefined : t('alerts.facts.inAWeek', { change: formatChange(change, 'weight', wording) }),
    timeUncertain
      ? t('alerts.facts.takenUncertain')
      : t('alerts.facts.taken', { moment: moment(reading.takenAt, now) }),
    limits && t('alerts.facts.limits', { limits: formatLimits(limits, reading.metric, wording) }),
  ];
}

export function AlertSummary({ alert, patient }: { alert: Alert; patient?: Patient }): ReactNode {
  const wording = useWording();
  const now = useNow();
  const { facts, status } = alert;
  const isBare = !facts || facts.about === 'fall';
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AlertTag alert={alert} />
        <Text size="caption" color="muted" bold>
          {wording.t(`alerts.state.${status}`)}
        </Text>
      </View>
      {facts?.about === 'reading' ? (
        <ReadingValue reading={facts.reading} size="hero" />
      ) : (
        <Text size={isBare ? 'figure' : 'lead'} bold>
          {isBare ? wording.t('common.room', { room: alert.room }) : factsOf(alert, wording, now)}
        </Text>
      )}
      <View className="gap-0.5">
        {linesOf(alert, patient?.limits, now, wording).map((line, index) =>
          line ? (
            <Text key={index} color="muted">
              {line}
            </Text>
          ) : null,
        )}
      </View>
      <WaitingMark id={alert.id} />
    </Card>
  );
}
