import { useState, type ReactNode } from 'react';
import { byNewest } from '../../core/alerts/lifecycle';
import type { Alert } from '../../core/alerts/schema';
import { describeAlert } from '../../core/alerts/wording';
import { recordsNow } from '../../lib/cache';
import { now } from '../../lib/clock';
import { saveAll } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { Checkbox, FormSheet, goBack, showMessage, TextField, useForm } from '../kit';

const OTHERS_NAMED = 8;

const othersLike = (alert: Alert): Alert[] =>
  recordsNow('alert')
    .filter(({ id, patientId, urgent }) => patientId === alert.patientId && id !== alert.id && !urgent)
    .sort(byNewest);

interface ResolveSheetProps {
  alert: Alert;
  patientName?: string;
  onClose: () => void;
}

export function ResolveSheet({ alert, patientName, onClose }: ResolveSheetProps): ReactNode {
  const wording = useWording();
  const { t, moment } = wording;
  // Fixed when the sheet opens, so that an alert that arrives meanwhile is not resolved unseen.
  const [others] = useState(() => (alert.urgent ? [] : othersLike(alert)));
  const form = useForm({
    initial: { note: '', withOthers: false },
    async onSubmit({ note, withOthers }) {
      const alerts = withOthers ? [alert, ...others] : [alert];
      const body = { status: 'resolved', note } as const;
      await saveAll(
        'handleAlert',
        alerts.map((current) => ({ id: current.id, body, current })),
      );
      showMessage(t('alerts.resolved', { count: alerts.length }));
      onClose();
      goBack();
    },
  });
  const named = others
    .slice(0, OTHERS_NAMED)
    .map((other) => `${describeAlert(other, wording)} (${moment(other.createdAt, now())})`);
  if (others.length > OTHERS_NAMED) named.push(t('alerts.andMore', { total: others.length - OTHERS_NAMED }));

  return (
    <FormSheet
      form={form}
      title={t('alerts.resolveTitle')}
      subtitle={[patientName, describeAlert(alert, wording)].filter(Boolean).join(' · ')}
      submitLabel={t('alerts.resolve')}
      onClose={onClose}
      startAt="note"
    >
      <TextField label={t('alerts.resolveNote')} multiline {...form.field('note')} />
      {others.length > 0 && (
        <Checkbox
          label={t('alerts.resolveOthers', { count: others.length })}
          hint={named.join('\n')}
          {...form.field('withOthers')}
        />
      )}
    </FormSheet>
  );
}
