import { useRef } from 'react';
import type { Wording } from '../../core/languages/wording';
import type { Patient } from '../../core/patients/schema';
import type { Instant } from '../../core/time/instants';
import { readingInput, type Reading, type ReadingContext, type ReadingInput } from '../../core/vitals/schema';
import { likelySlip, statusOf, type Status } from '../../core/vitals/status';
import { readTypedValues, type TypedValues } from '../../core/vitals/typed';
import type { Metric } from '../../core/vitals/units';
import { formatChange, formatReading } from '../../core/vitals/wording';
import { newId } from '../../lib/api';
import { useChart } from '../../lib/cache';
import { now, useNow } from '../../lib/clock';
import { save } from '../../lib/outbox';
import { isRefusal } from '../../lib/problems';
import { useWording } from '../../lib/wording';
import { confirm, useForm, type Form } from '../kit';

export interface ReadingDraft extends TypedValues {
  metric: Metric;
  context: ReadingContext;
  /** Null stands for the moment of saving, so that a form left open does not backdate the reading. */
  takenAt: Instant | null;
  note: string;
}

export interface ReadingForm extends Form<ReadingDraft> {
  /** What the typed values would be, once they are a valid reading. */
  status: Status | null;
  takenAt: Instant;
}

export const BLANK_DRAFT: ReadingDraft = {
  metric: 'glucose',
  value1: '',
  value2: '',
  context: 'random',
  takenAt: null,
  note: '',
};

const bodyOf = (draft: ReadingDraft, patient: Patient, { facility }: Wording, time: Instant): ReadingInput => ({
  ...readTypedValues(draft.metric, draft, facility),
  id: newId(),
  patientId: patient.id,
  context: draft.metric === 'glucose' ? draft.context : null,
  takenAt: draft.takenAt ?? time,
  note: draft.note,
});

export function useReadingForm(
  patient: Patient,
  start: Partial<ReadingDraft>,
  onSaved: (reading: Reading) => void,
): ReadingForm {
  const wording = useWording();
  const { t } = wording;
  const history = useChart(patient.id).data.reading;
  const time = useNow();
  const queried = useRef<string>(undefined);

  async function isMeant(body: ReadingInput): Promise<boolean> {
    const reading = readingInput.parse(body);
    const last = likelySlip(reading, history);
    const entry = `${patient.id} ${reading.value1}`;
    if (!last || queried.current === entry) return true;
    queried.current = entry;
    return confirm({
      title: t('vitals.slip.title', { weight: formatReading(reading, wording) }),
      message: t('vitals.slip.message', {
        last: formatReading(last, wording),
        when: wording.age(last.takenAt, now()),
        change: formatChange(reading.value1 - last.value1, 'weight', wording),
      }),
      confirmLabel: t('vitals.slip.confirm'),
      cancelLabel: t('vitals.slip.cancel'),
    });
  }

  const form = useForm<ReadingDraft>({
    initial: { ...BLANK_DRAFT, ...start },
    async onSubmit(draft) {
      const body = bodyOf(draft, patient, wording, now());
      if (!(await isMeant(body))) return false;
      return onSaved(await save('addReading', { body }));
    },
  });

  function statusSoFar(): Status | null {
    try {
      return statusOf(readingInput.parse(bodyOf(form.values, patient, wording, now())), patient.limits, history);
    } catch (error) {
      if (isRefusal(error)) return null;
      throw error;
    }
  }

  const { value1, value2, note, takenAt } = form.values;
  // Choosing a type or a context is nothing worth a question on closing.
  const dirty = form.dirty && `${value1}${value2}${note}`.trim() !== '';
  return { ...form, dirty, status: statusSoFar(), takenAt: takenAt ?? time };
}
