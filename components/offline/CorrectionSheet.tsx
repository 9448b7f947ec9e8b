import { useState, type ReactNode } from 'react';
import { describeProblem } from '../../core/api/refusal';
import { correctEntries, type Entry } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { Banner, DateField, FormSheet, MomentField, showMessage, TextField, useForm } from '../kit';
import { kindOf, patientsOf } from './describeEntry';
import { correctableFields, correctedBody, refusedField } from './entryFields';

export function CorrectionSheet({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [fields] = useState(() => correctableFields(entry, wording));
  const form = useForm<Record<string, string>>({
    initial: Object.fromEntries(fields.map(({ name, text }) => [name, text])),
    async onSubmit(typed) {
      await correctEntries([entry], () => correctedBody(entry, fields, typed));
      showMessage(t('offline.notSaved.queued'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('offline.notSaved.correctTitle')}
      subtitle={[kindOf(entry, wording), patientsOf(entry, wording)].filter(Boolean).join(' · ')}
      onClose={onClose}
      startAt={refusedField(entry)}
    >
      {entry.refusal && <Banner tone="warning" message={describeProblem(entry.refusal, t)} />}
      {fields.map(({ name, kind, label, unit }) => {
        const field = { label, ...form.field(name) };
        if (kind === 'date') return <DateField key={name} {...field} optional={name === 'endDate'} />;
        if (kind === 'moment') return <MomentField key={name} {...field} />;
        return <TextField key={name} {...field} unit={unit} decimal={kind === 'number'} multiline={kind === 'note'} />;
      })}
    </FormSheet>
  );
}
