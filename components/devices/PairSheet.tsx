import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Advert } from '../../core/bluetooth/identity';
import type { Patient } from '../../core/patients/schema';
import { pairMeter, readNewMeter, type SyncResult } from '../../lib/bluetooth/meters';
import { useRadioTask } from '../../lib/bluetooth/useRadioTask';
import { recordsNow, useRecord } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { Banner, Button, Sheet } from '../kit';
import { ManualEntryButton } from './ManualEntryButton';
import { usePatientQuestion } from './PatientSheet';
import { RadioFailure, RadioProgress } from './RadioNotices';
import { SyncOutcome } from './SyncOutcome';
import { nameAndRoom } from './wording';

interface PairSheetProps {
  advert: Advert;
  onClose: () => void;
  onPaired: () => void;
}

/** Reads the meter, asks whose it is, pairs it and ends with its first sync. One sheet stays up throughout. */
export function PairSheet({ advert, onClose, onPaired }: PairSheetProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const reading = useRadioTask(async (radio, watcher) => {
    const download = await readNewMeter(radio, advert, watcher);
    return { download, existing: recordsNow('device').find(({ hwId }) => hwId === download.identity.hwId) };
  });
  const { download, existing } = reading.status === 'done' ? reading.value : {};
  const owner = useRecord('patient', existing?.patientId);
  const [paired, setPaired] = useState<{ patient: Patient; result: SyncResult } | null>(null);
  const question = usePatientQuestion({
    submitLabel: t('devices.scan.pair'),
    onChoose: async (patient) => download && setPaired({ patient, result: await pairMeter(download, patient.id) }),
  });
  const name = advert.name ?? t('devices.scan.unnamed');

  if (paired) {
    return (
      <Sheet title={t('devices.scan.paired')} subtitle={nameAndRoom(paired.patient, wording)} onClose={onPaired}>
        <SyncOutcome {...paired} onDone={onPaired} />
      </Sheet>
    );
  }
  if (download && !existing)
    return <Sheet title={t('devices.scan.whose')} subtitle={name} onClose={onClose} {...question} />;
  return (
    <Sheet title={name} onClose={onClose}>
      {reading.status === 'working' && <RadioProgress progress={reading.progress} />}
      {reading.status === 'failed' && <RadioFailure error={reading.error} onRetry={reading.retry} />}
      {existing && (
        <>
          <Banner message={t('devices.scan.alreadyPaired', { name: owner?.name ?? '' })} />
          <Button label={t('devices.scan.openDevice')} onPress={() => router.replace(`/devices/${existing.id}`)} />
        </>
      )}
      <ManualEntryButton hidden={reading.status !== 'failed'} />
    </Sheet>
  );
}
