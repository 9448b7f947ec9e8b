import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Alert } from '../../core/alerts/schema';
import { stepsOf, type TimelineStep } from '../../core/alerts/timeline';
import { SECOND } from '../../core/time/instants';
import { useServerRead } from '../../lib/api';
import { useRecords } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Button, Card, Icon, Section, Text, type IconName } from '../kit';

/** Receipts are not events, or one fall would send each phone one from every other. */
const RECEIPTS_INTERVAL = 5 * SECOND;
const LINES_AT_FIRST = 5;

const ICONS: Record<TimelineStep['kind'], IconName> = {
  raised: 'flag-outline',
  sent: 'paper-plane-outline',
  escalated: 'megaphone-outline',
  acknowledged: 'hand-right-outline',
  resolved: 'checkmark-circle-outline',
  noted: 'create-outline',
};

function Step({ step: { kind, at, title, lines }, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const { t, moment } = useWording();
  const now = useNow();
  const [whole, setWhole] = useState(false);
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1">
        <Icon name={ICONS[kind]} />
        {!isLast && <View className="mb-1 w-px flex-1 bg-line" />}
      </View>
      <View className={`flex-1 items-start gap-0.5 ${isLast ? '' : 'pb-4'}`}>
        <Text bold>{title}</Text>
        <Text size="caption" color="muted">
          {moment(at, now)}
        </Text>
        {(whole ? lines : lines.slice(0, LINES_AT_FIRST)).map((line, index) => (
          <Text key={index} size={kind === 'resolved' || kind === 'noted' ? 'body' : 'caption'} className="max-w-full">
            {line}
          </Text>
        ))}
        {!whole && lines.length > LINES_AT_FIRST && (
          <Button
            compact
            variant="quiet"
            label={t('alerts.timeline.showAll', { total: lines.length })}
            onPress={() => setWhole(true)}
          />
        )}
      </View>
    </View>
  );
}

export function AlertTimeline({ alert }: { alert: Alert }): ReactNode {
  const wording = useWording();
  const { t, time } = wording;
  const { id, status, sentAt, escalatesAt } = alert;
  const staff = useRecords('staff').data;
  const isFocused = useIsFocused();
  const { data, isError, refetch } = useServerRead('getAlertTimeline', { id });
  useEffect(() => {
    if (!isFocused) return;
    const update = (): void => void refetch({ cancelRefetch: false });
    update();
    if (status !== 'open') return;
    const timer = setInterval(update, RECEIPTS_INTERVAL);
    return () => clearInterval(timer);
  }, [isFocused, refetch, status, sentAt]);

  const names = { ...Object.fromEntries(staff.map(({ id: staffId, name }) => [staffId, name])), ...data?.names };
  const steps = stepsOf(alert, { sendings: [], notes: [], ...data, names }, wording);
  const remark =
    isError && !data
      ? t('alerts.timeline.unavailable')
      : escalatesAt && t('alerts.timeline.escalates', { time: time(escalatesAt) });
  return (
    <Section title={t('alerts.timeline.title')}>
      <Card>
        <View>
          {steps.map((step, index) => (
            <Step key={`${step.kind} ${step.at}`} step={step} isLast={index === steps.length - 1} />
          ))}
        </View>
        {remark ? (
          <Text size="caption" color="muted">
            {remark}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}
