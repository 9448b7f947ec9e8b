import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MeterReading } from '../../core/bluetooth/readings';
import type { Patient } from '../../core/patients/schema';
import { isStale, statusOf } from '../../core/vitals/status';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Text } from '../kit';
import { LowGlucoseStep } from '../vitals/LowGlucoseStep';
import { ReadingValue } from '../vitals/ReadingValue';
import { StatusTag } from '../vitals/StatusTag';

export function LatestReading({ reading, patient }: { reading: MeterReading; patient: Patient }): ReactNode {
  const { moment } = useWording();
  const now = useNow();
  return (
    <>
      <View className="gap-1 rounded-field border border-line p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text size="caption" color="muted">
            {moment(reading.takenAt, now)}
          </Text>
          <StatusTag status={statusOf(reading, patient.limits)} metric="glucose" stale={isStale(reading, now)} />
        </View>
        <ReadingValue reading={reading} size="hero" />
      </View>
      <LowGlucoseStep patientId={patient.id} />
    </>
  );
}
