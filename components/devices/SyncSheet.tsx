import type { ReactNode } from 'react';
import type { Device } from '../../core/devices/schema';
import type { Patient } from '../../core/patients/schema';
import { syncMeter } from '../../lib/bluetooth/meters';
import { useRadioTask } from '../../lib/bluetooth/useRadioTask';
import { useWording } from '../../lib/wording';
import { Sheet } from '../kit';
import { usePatientLine } from '../patients/usePatientLine';
import { ManualEntryButton } from './ManualEntryButton';
import { RadioFailure, RadioProgress } from './RadioNotices';
import { SyncOutcome } from './SyncOutcome';
import { deviceName } from './wording';

interface SyncSheetProps {
  device: Device;
  patient: Patient;
  onClose: () => void;
}

export function SyncSheet({ device, patient, onClose }: SyncSheetProps): ReactNode {
  const wording = useWording();
  const sync = useRadioTask((radio, watcher) => syncMeter(radio, device, watcher));
  return (
    <Sheet title={deviceName(device, wording)} subtitle={usePatientLine(patient)} onClose={onClose}>
      {sync.status === 'working' && <RadioProgress progress={sync.progress} />}
      {sync.status === 'failed' && <RadioFailure error={sync.error} onRetry={sync.retry} />}
      {sync.status === 'done' && (
        <SyncOutcome result={sync.value} patient={patient} onDone={onClose} onSyncAgain={sync.retry} />
      )}
      <ManualEntryButton patient={patient} hidden={sync.status !== 'failed'} />
    </Sheet>
  );
}
