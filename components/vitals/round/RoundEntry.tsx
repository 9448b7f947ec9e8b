import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PatientRow } from '../../../core/patients/schema';
import { latestOf } from '../../../core/vitals/status';
import { formatAge, formatReading } from '../../../core/vitals/wording';
import { useChart } from '../../../lib/cache';
import { useNow } from '../../../lib/clock';
import { useWording } from '../../../lib/wording';
import { Card, Tag, Text } from '../../kit';
import { useLookAlikes } from '../../patients/usePatientLine';
import type { MeasurementDraft } from '../useMeasurementDraft';
import { ValueFields } from '../ValueFields';

interface RoundEntryProps {
  patient: PatientRow;
  form: MeasurementDraft;
  onFieldsHeight: (height: number) => void;
}

/** Stays mounted from one patient to the next, which keeps the keypad open. */
export function RoundEntry({ patient, form, onFieldsHeight }: RoundEntryProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const now = useNow();
  const last = latestOf(useChart(patient.id).data.reading, form.values.metric);
  return (
    <Card>
      <View aria-live="polite" className="gap-0.5">
        <Text role="heading" aria-level={2} size="title">
          {t('common.room', { room: patient.room })}
        </Text>
        <Text color="muted">{`${patient.name} · ${t('patients.born', { date: wording.date(patient.dob) })}`}</Text>
        {useLookAlikes().has(patient.id) && <Tag tone="low" label={t('patients.similarName')} />}
        {last && (
          <Text size="caption" color="muted">
            {t('vitals.round.last', { reading: formatReading(last, wording), age: formatAge(last, now, wording) })}
          </Text>
        )}
      </View>
      <View onLayout={({ nativeEvent }) => onFieldsHeight(nativeEvent.layout.height)}>
        <ValueFields autoFocus form={form} limits={patient.limits} />
      </View>
    </Card>
  );
}
