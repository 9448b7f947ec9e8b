import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { canCauseLows } from '../../core/drugs/medicine';
import type { DoseMark, Medication } from '../../core/medicines/schema';
import { describeAmount } from '../../core/medicines/wording';
import type { PatientRow } from '../../core/patients/schema';
import { elapsed, MINUTE, type Instant } from '../../core/time/instants';
import { formatAge, formatReading } from '../../core/vitals/wording';
import { useConnection, useCurrentAt } from '../../lib/realtime';
import { useWording } from '../../lib/wording';
import { Banner, IconButton, Text } from '../kit';
import { AddReadingSheet } from '../vitals/AddReadingSheet';
import { useStaffName, type Care } from './useCare';

/** A reconnection takes a moment, which is not worth a warning. */
const FRESH_FOR = MINUTE;

function Fact({ label, value, detail }: { label: string; value: string; detail?: string }): ReactNode {
  return (
    <View className="flex-1">
      <Text size="caption" color="muted">
        {label}
      </Text>
      <Text>
        <Text bold>{value}</Text>
        {detail ? ` · ${detail}` : ''}
      </Text>
    </View>
  );
}

export function OldDataWarning({ care, now }: { care: Care; now: Instant }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { state } = useConnection();
  const currentAt = useCurrentAt();
  if (care.marksStatus !== 'ready') return <Banner tone="warning" message={t('medicines.marksUnknown')} />;
  if (state === 'online' || !currentAt || (state === 'connecting' && elapsed(currentAt, now) < FRESH_FOR)) return null;
  const message = t('medicines.sheet.oldData', { moment: wording.moment(currentAt, now) });
  return <Banner tone="warning" icon="cloud-offline" message={message} />;
}

interface DoseFactsProps {
  patient: PatientRow;
  order: Medication;
  lastGiven: DoseMark | undefined;
  now: Instant;
}

/** What to know before giving: the last dose and, for a medicine that lowers it, the latest glucose. */
export function DoseFacts({ patient, order, lastGiven, now }: DoseFactsProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const staffName = useStaffName();
  const [measuring, setMeasuring] = useState(false);
  const glucose = patient.latestGlucose;
  const lastDetail = lastGiven && [describeAmount(lastGiven, order, wording), staffName(lastGiven.byStaff)];

  return (
    <View className="gap-3 rounded-field bg-well p-3">
      <View className="flex-row">
        <Fact
          label={t('medicines.sheet.lastGiven')}
          value={lastGiven ? wording.moment(lastGiven.at, now) : t('medicines.sheet.notGivenRecently')}
          detail={lastDetail?.filter(Boolean).join(' · ')}
        />
      </View>
      {canCauseLows(order) && (
        <View className="flex-row items-center gap-2">
          <Fact
            label={t('medicines.sheet.latestGlucose')}
            value={glucose ? formatReading(glucose, wording) : t('medicines.sheet.noGlucose')}
            detail={glucose ? formatAge(glucose, now, wording) : undefined}
          />
          <IconButton
            compact
            variant="secondary"
            icon="add"
            label={t('medicines.sheet.addGlucose')}
            onPress={() => setMeasuring(true)}
          />
        </View>
      )}
      {measuring && <AddReadingSheet patient={patient} metric="glucose" onClose={() => setMeasuring(false)} />}
    </View>
  );
}
