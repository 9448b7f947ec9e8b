import { useState, type ReactNode } from 'react';
import { patientsOnRound } from '../../../core/vitals/round';
import type { ReadingContext } from '../../../core/vitals/schema';
import type { Metric } from '../../../core/vitals/units';
import { useRecords } from '../../../lib/cache';
import { now } from '../../../lib/clock';
import { useStaff } from '../../../lib/session';
import { useWording } from '../../../lib/wording';
import { Button, Card, Chips, EmptyState, Loaded, Screen, Text } from '../../kit';
import { contextOptions, metricOptions } from '../choices';
import { setRound } from './roundStore';

export function RoundSetup(): ReactNode {
  const { t } = useWording();
  const staffId = useStaff().id;
  const patients = useRecords('patient');
  const [metric, setMetric] = useState<Metric>('glucose');
  const [context, setContext] = useState<ReadingContext>('random');
  const [who, setWho] = useState<'mine' | 'everyone'>('mine');
  const groups = {
    mine: patientsOnRound(patients.data, { staffId, everyone: false }),
    everyone: patientsOnRound(patients.data, { staffId, everyone: true }),
  };
  const everyone = who === 'everyone' || groups.mine.length === 0;
  const [first] = everyone ? groups.everyone : groups.mine;

  if (!first)
    return (
      <Screen title={t('vitals.round.title')}>
        <Loaded query={patients}>
          {() => <EmptyState icon="walk" title={t('vitals.round.nobody')} message={t('vitals.round.nobodyMessage')} />}
        </Loaded>
      </Screen>
    );

  const start = (): void =>
    setRound({ staffId, metric, context, everyone, startedAt: now(), taken: {}, skipped: [], currentId: first.id });

  return (
    <Screen title={t('vitals.round.title')} footer={<Button label={t('vitals.round.start')} onPress={start} />}>
      <Text color="muted" className="px-1">
        {t('vitals.round.intro')}
      </Text>
      <Card className="gap-4">
        <Chips label={t('vitals.entry.type')} options={metricOptions(t)} value={metric} onChange={setMetric} />
        {metric === 'glucose' && (
          <Chips label={t('vitals.entry.context')} options={contextOptions(t)} value={context} onChange={setContext} />
        )}
        {groups.mine.length > 0 && groups.mine.length < groups.everyone.length && (
          <Chips
            label={t('vitals.round.who')}
            options={(['mine', 'everyone'] as const).map((value) => ({
              value,
              label: t(`vitals.round.${value}`, { count: groups[value].length }),
            }))}
            value={who}
            onChange={setWho}
          />
        )}
      </Card>
    </Screen>
  );
}
