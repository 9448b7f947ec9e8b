import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Wording } from '../../core/languages/wording';
import type { Patient } from '../../core/patients/schema';
import { SECOND, type Instant } from '../../core/time/instants';
import { recheckDueAt, statusOf } from '../../core/vitals/status';
import { formatReading } from '../../core/vitals/wording';
import { useRecord } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useFacility } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { Banner, Button, GroupTitle, Sheet, Text } from '../kit';
import { usePatientLine } from '../patients/usePatientLine';

export const RECHECK_TICK = 15 * SECOND;

export const recheckText = (dueAt: Instant, now: Instant, { t, time }: Wording): string =>
  dueAt <= now ? t('vitals.low.recheckNow') : t('vitals.low.recheckAt', { time: time(dueAt) });

/** The facility's protocol and the time to recheck. Draws nothing unless the patient's latest glucose is low. */
export function LowGlucoseStep({ patientId }: { patientId: string }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { lowProtocol } = useFacility();
  const patient = useRecord('patient', patientId);
  const now = useNow(RECHECK_TICK);
  const dueAt = patient && recheckDueAt(patient);
  if (!patient?.latestGlucose || !dueAt) return null;
  const low = patient.latestGlucose;
  return (
    <View className="gap-4">
      <Banner
        tone={statusOf(low, patient.limits).urgent ? 'urgent' : 'warning'}
        title={t('vitals.low.title', { reading: formatReading(low, wording) })}
        message={wording.moment(low.takenAt, now)}
      />
      <View className="gap-1">
        {lowProtocol ? <GroupTitle>{t('vitals.low.protocol')}</GroupTitle> : null}
        <Text>{lowProtocol || t('vitals.low.noProtocol')}</Text>
      </View>
      <Banner icon="alarm-outline" title={recheckText(dueAt, now, wording)} message={t('vitals.low.stays')} />
    </View>
  );
}

interface LowGlucoseSheetProps {
  patient: Patient;
  title: string;
  doneLabel: string;
  onClose: () => void;
}

export function LowGlucoseSheet({ patient, doneLabel, ...sheet }: LowGlucoseSheetProps): ReactNode {
  return (
    <Sheet {...sheet} subtitle={usePatientLine(patient)} footer={<Button label={doneLabel} onPress={sheet.onClose} />}>
      <LowGlucoseStep patientId={patient.id} />
    </Sheet>
  );
}
