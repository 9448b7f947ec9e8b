import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MeterReading } from '../../core/bluetooth/readings';
import type { Patient } from '../../core/patients/schema';
import { dateIn } from '../../core/time/zones';
import { formatReading } from '../../core/vitals/wording';
import { storeSync, type SyncResult } from '../../lib/bluetooth/meters';
import { withOwnership, type Ownership, type SyncPlan } from '../../lib/bluetooth/syncPlan';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { attempt, Banner, Button, Icon, Text } from '../kit';
import { LatestReading } from './LatestReading';
import { syncHeadline, syncRemarks } from './wording';

const READINGS_LISTED = 3;

function StoredReadings({ readings }: { readings: MeterReading[] }): ReactNode {
  const wording = useWording();
  const now = useNow();
  const [oldest] = readings;
  const count = readings.length - READINGS_LISTED;
  return (
    <View className="gap-2 rounded-field bg-well p-4">
      {readings
        .slice(-READINGS_LISTED)
        .reverse()
        .map((reading) => (
          <View key={reading.seqKey} className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text bold>{formatReading(reading, wording)}</Text>
            <Text color="muted">{wording.moment(reading.takenAt, now)}</Text>
          </View>
        ))}
      {oldest && count > 0 && (
        <Text size="caption" color="muted">
          {wording.t('devices.owner.earlier', {
            count,
            day: wording.date(dateIn(oldest.takenAt, wording.facility.timeZone)),
          })}
        </Text>
      )}
    </View>
  );
}

interface QuestionProps {
  plan: SyncPlan;
  patient: Patient;
  onAnswer: (ownership: Ownership) => Promise<unknown>;
}

function OwnerQuestion({ plan: { readings }, patient, onAnswer }: QuestionProps): ReactNode {
  const { t } = useWording();
  const [saving, setSaving] = useState<Ownership | null>(null);
  const count = readings.length;
  const answering = (ownership: Ownership) => ({
    busy: saving === ownership,
    disabled: saving !== null,
    async onPress() {
      setSaving(ownership);
      await onAnswer(ownership);
      setSaving(null);
    },
  });
  return (
    <>
      <Text size="lead" bold>
        {t('devices.owner.question', { count, name: patient.name })}
      </Text>
      <StoredReadings readings={readings} />
      <Text size="caption" color="muted">
        {t('devices.owner.warning')}
      </Text>
      <View className="gap-2">
        <Button label={t('devices.owner.all', { count })} {...answering('all')} />
        {count > 1 && <Button variant="secondary" label={t('devices.owner.latest')} {...answering('latest')} />}
        <Button variant="secondary" label={t('devices.owner.none')} {...answering('none')} />
      </View>
    </>
  );
}

interface OutcomeProps {
  result: SyncResult;
  patient: Patient;
  onDone: () => void;
  onSyncAgain?: () => void;
}

/** The first sync's question where there is one, and then the summary. */
export function SyncOutcome({ result, patient, onDone, onSyncAgain }: OutcomeProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [stored, setStored] = useState(result.needsOwner ? null : result.plan);

  async function store(ownership: Ownership): Promise<void> {
    const plan = withOwnership(result.plan, ownership);
    if (await attempt(() => storeSync(result.device, plan))) setStored(plan);
  }

  if (!stored) return <OwnerQuestion plan={result.plan} patient={patient} onAnswer={store} />;
  const { summary } = stored.report;
  const latest = stored.readings.at(-1);
  return (
    <>
      <View role="status" className="flex-row items-center gap-2">
        {summary.complete && <Icon name="checkmark-circle" color="inRange" size="large" />}
        <Text size="lead" bold className="shrink">
          {syncHeadline(summary, wording)}
        </Text>
      </View>
      {latest && <LatestReading reading={latest} patient={patient} />}
      {syncRemarks(summary, wording).map((remark) => (
        <View key={remark} className="flex-row gap-2">
          <Icon name="information-circle-outline" color="muted" />
          <Text className="flex-1">{remark}</Text>
        </View>
      ))}
      {!summary.complete && (
        <Banner
          tone="warning"
          message={t('devices.summary.incomplete')}
          action={onSyncAgain && { label: t('devices.summary.syncAgain'), onPress: onSyncAgain }}
        />
      )}
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
