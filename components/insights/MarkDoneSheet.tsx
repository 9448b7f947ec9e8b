import type { ReactNode } from 'react';
import type { Insight } from '../../core/insights/assess';
import { describeInsight } from '../../core/insights/wording';
import type { Patient } from '../../core/patients/schema';
import { newId } from '../../lib/api';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { NoteSheet, showMessage } from '../kit';
import { usePatientLine } from '../patients/usePatientLine';

export interface InsightSheetProps {
  patient: Patient;
  insight: Insight;
  onClose: () => void;
}

export function MarkDoneSheet({ patient, insight, onClose }: InsightSheetProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { kind, mergedKinds, evidenceKeys: seen, title, step } = describeInsight(insight, wording);

  async function mark(note: string): Promise<void> {
    await save('markInsight', { body: { id: newId(), patientId: patient.id, kind, mergedKinds, seen, note } });
    showMessage(t('insights.markedDone'));
  }

  return (
    <NoteSheet
      title={title}
      subtitle={usePatientLine(patient)}
      message={`${step}. ${t('insights.colleaguesSeeIt')}`}
      label={t('insights.whatWasDone')}
      submitLabel={t('insights.markDone')}
      onSubmit={mark}
      onClose={onClose}
    />
  );
}
