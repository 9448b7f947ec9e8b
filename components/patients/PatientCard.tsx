import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PatientRow } from '../../core/patients/schema';
import type { Instant } from '../../core/time/instants';
import { isStale, recheckDueAt, statusOf } from '../../core/vitals/status';
import { formatAge } from '../../core/vitals/wording';
import type { ColorName } from '../../lib/theme/tokens';
import { useWording } from '../../lib/wording';
import { Card, CountBadge, Icon, IconButton, Tag, Text, type IconName } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { recheckText } from '../vitals/LowGlucoseStep';
import { ReadingValue } from '../vitals/ReadingValue';
import { StatusTag } from '../vitals/StatusTag';
import { whereabouts } from './usePatientLine';

interface PatientCardProps {
  patient: PatientRow;
  now: Instant;
  hasLookAlike: boolean;
  /** Why the patient needs attention. */
  reason?: string;
  onAddReading: (patientId: string) => void;
}

function Remark({ icon, color, text }: { icon: IconName; color: ColorName; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} color={color} size="small" />
      <Text size="caption" color={color} bold className="shrink">
        {text}
      </Text>
    </View>
  );
}

function LatestGlucose({ patient, now }: Pick<PatientCardProps, 'patient' | 'now'>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const reading = patient.latestGlucose;
  if (!reading) return <Text color="muted">{t('patients.noGlucose')}</Text>;
  const stale = isStale(reading, now);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <ReadingValue reading={reading} size="title" muted={stale} />
      <StatusTag status={statusOf(reading, patient.limits)} metric="glucose" stale={stale} />
      <Text size="caption" color="muted">
        {formatAge(reading, now, wording)}
      </Text>
    </View>
  );
}

export const PatientCard = memo(function PatientCard(card: PatientCardProps): ReactNode {
  const { patient, now, hasLookAlike, reason, onAddReading } = card;
  const wording = useWording();
  const { t } = wording;
  const recheckAt = recheckDueAt(patient);
  return (
    <Card flush>
      <Pressable
        role="button"
        onPress={() => router.push(`/patients/${patient.id}`)}
        className="gap-1.5 px-4 py-3.5 active:bg-well"
      >
        <View className="pr-[72px]">
          <View className="flex-row items-center gap-2">
            <Text size="lead" bold numberOfLines={2} className="shrink">
              {patient.name}
            </Text>
            <CountBadge count={patient.openAlerts} label={t('patients.openAlerts', { count: patient.openAlerts })} />
          </View>
          <Text size="caption" color="muted">
            {whereabouts(patient, hasLookAlike, wording)}
          </Text>
        </View>
        {patient.away && <Tag tone="info" label={t('patients.away.tag')} />}
        {(!patient.away || recheckAt) && <LatestGlucose {...{ patient, now }} />}
        {recheckAt && <Remark icon="alarm-outline" color="low" text={recheckText(recheckAt, now, wording)} />}
        {reason ? <Remark icon="flag-outline" color="primary" text={reason} /> : null}
        {hasLookAlike && <Remark icon="people-outline" color="muted" text={t('patients.similarName')} />}
        <WaitingMark id={patient.latestGlucose?.id ?? patient.id} />
      </Pressable>
      <IconButton
        icon="water"
        adds
        variant="soft"
        className="absolute right-2.5 top-2.5"
        label={t('vitals.entry.addFor', { name: patient.name })}
        onPress={() => onAddReading(patient.id)}
      />
    </Card>
  );
});
