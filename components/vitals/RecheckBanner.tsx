import { useState, type ReactNode } from 'react';
import type { PatientRow } from '../../core/patients/schema';
import { recheckDueAt } from '../../core/vitals/status';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Banner } from '../kit';
import { LowGlucoseSheet, RECHECK_TICK, recheckText } from './LowGlucoseStep';

export function RecheckBanner({ patient }: { patient: PatientRow }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const now = useNow(RECHECK_TICK);
  const [isOpen, setIsOpen] = useState(false);
  const dueAt = recheckDueAt(patient);
  if (!dueAt && isOpen) setIsOpen(false);
  if (!dueAt) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="alarm-outline"
        title={recheckText(dueAt, now, wording)}
        action={{ label: t('vitals.low.showSteps'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <LowGlucoseSheet
          patient={patient}
          title={t('vitals.low.showSteps')}
          doneLabel={t('common.done')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
