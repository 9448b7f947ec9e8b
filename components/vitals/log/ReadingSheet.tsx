import { useState, type ReactNode } from 'react';
import type { Patient } from '../../../core/patients/schema';
import { counts, type Reading } from '../../../core/vitals/schema';
import { save } from '../../../lib/outbox';
import { useWording } from '../../../lib/wording';
import { Button, Checkbox, Sheet, showMessage, SubmitButton, Text, TextField, useForm } from '../../kit';
import { useReadingEntry } from '../useReadingEntry';
import { ReadingFacts } from './ReadingRow';

interface ReadingSheetProps {
  patient: Patient;
  reading: Reading;
  history: Reading[];
  onClose: () => void;
}

/** One reading in full, from where it is marked as entered in error and taken again for the same time. */
export function ReadingSheet({ patient, reading, history, onClose }: ReadingSheetProps): ReactNode {
  const { t, moment } = useWording();
  const [stage, setStage] = useState<'view' | 'mark' | 'reenter'>('view');
  const { metric, takenAt, context } = reading;
  const entry = useReadingEntry({ patient, start: { metric, takenAt, context: context ?? 'random' }, onClose });
  const form = useForm({
    initial: { reason: '', reenter: true },
    async onSubmit({ reason, reenter }) {
      await save('retractReading', { id: reading.id, current: reading, body: { reason } });
      if (reenter) return setStage('reenter');
      showMessage(t('vitals.correction.marked'));
      onClose();
    },
  });
  if (stage === 'reenter') return <Sheet {...entry} />;

  const action = counts(reading) ? (
    <Button variant="quietDanger" label={t('vitals.correction.mark')} onPress={() => setStage('mark')} />
  ) : (
    <Button variant="secondary" label={t('vitals.correction.reenter')} onPress={() => setStage('reenter')} />
  );
  return (
    <Sheet
      title={t(`vitals.metric.${metric}`)}
      subtitle={entry.subtitle}
      dirty={form.values.reason !== ''}
      onClose={onClose}
      footer={
        stage === 'view' ? (
          action
        ) : (
          <SubmitButton form={form} submitVariant="danger" submitLabel={t('vitals.correction.mark')} />
        )
      }
    >
      <ReadingFacts inFull reading={reading} limits={patient.limits} history={history} when={moment(takenAt)} />
      {stage === 'mark' && (
        <>
          <TextField autoFocus label={t('common.reason')} {...form.field('reason')} />
          <Checkbox label={t('vitals.correction.thenReenter')} {...form.field('reenter')} />
          <Text size="caption" color="muted">
            {t('vitals.correction.message')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
