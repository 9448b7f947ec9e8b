import { useState, type ComponentProps } from 'react';
import type { Patient } from '../../core/patients/schema';
import type { Reading } from '../../core/vitals/schema';
import { recheckDueAt } from '../../core/vitals/status';
import { formatReading } from '../../core/vitals/wording';
import { recordNow } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { Button, showMessage, SubmitButton, type Sheet } from '../kit';
import { usePatientLine } from '../patients/usePatientLine';
import { LowGlucoseStep } from './LowGlucoseStep';
import { ReadingFields } from './ReadingFields';
import { useMeasurementDraft, type ReadingDraft } from './useMeasurementDraft';

export type SheetContent = ComponentProps<typeof Sheet>;

/** A low entered late, after a newer reading, calls for no treatment. */
export function callsForLowStep(reading: Reading): boolean {
  const patient = recordNow('patient', reading.patientId);
  return patient?.latestGlucose?.id === reading.id && recheckDueAt(patient) !== null;
}

interface EntryOptions {
  patient: Patient;
  start: Partial<ReadingDraft>;
  onSaved?: (reading: Reading) => void;
  onClose: () => void;
}

/**
 * What a sheet shows to take a reading, and then the next step after a low. Both go into one sheet,
 * because iOS cannot present a second while the first is leaving.
 */
export function useReadingEntry({ patient, start, onSaved, onClose }: EntryOptions): SheetContent {
  const wording = useWording();
  const { t } = wording;
  const frame = { subtitle: usePatientLine(patient), onClose };
  const [isLow, setIsLow] = useState(false);
  const form = useMeasurementDraft(patient.id, start, (reading) => {
    onSaved?.(reading);
    if (callsForLowStep(reading)) return setIsLow(true);
    showMessage(t('vitals.entry.saved', { reading: formatReading(reading, wording), name: patient.name }));
    onClose();
  });

  return isLow
    ? {
        ...frame,
        title: t('vitals.low.sheetTitle'),
        children: <LowGlucoseStep patientId={patient.id} />,
        footer: <Button label={t('common.done')} onPress={onClose} />,
      }
    : {
        ...frame,
        title: t('vitals.entry.title'),
        dirty: form.dirty,
        onOpened: () => form.startAt('value1'),
        children: <ReadingFields form={form} patient={patient} />,
        footer: <SubmitButton form={form} />,
      };
}
