import { useState, type ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import { useWording } from '../../lib/wording';
import { Button } from '../kit';
import { AddReadingSheet } from '../vitals/AddReadingSheet';
import { PatientSheet } from './PatientSheet';

interface ManualEntryProps {
  /** Asked for when it is not known. */
  patient?: Patient;
  /** Hides the button, and leaves an entry that is being typed open. */
  hidden?: boolean;
}

export function ManualEntryButton({ patient, hidden }: ManualEntryProps): ReactNode {
  const { t } = useWording();
  const [entry, setEntry] = useState<{ patient?: Patient } | null>(null);
  const close = (): void => setEntry(null);
  const readingSheet = entry?.patient && <AddReadingSheet patient={entry.patient} metric="glucose" onClose={close} />;
  return (
    <>
      {!hidden && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('devices.enterByHand')}
          onPress={() => setEntry({ patient })}
        />
      )}
      {entry && !patient ? (
        <PatientSheet
          title={t('devices.enterByHand')}
          submitLabel={t('devices.continue')}
          onChoose={(chosen) => setEntry({ patient: chosen })}
          onClose={close}
        >
          {readingSheet}
        </PatientSheet>
      ) : (
        readingSheet
      )}
    </>
  );
}
