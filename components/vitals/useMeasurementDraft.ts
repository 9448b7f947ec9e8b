import { useRef } from 'react';
import type { Wording } from '../../core/languages/wording';
import type { Instant } from '../../core/time/instants';
import { readingInput, type Reading, type ReadingContext, type ReadingInput } from '../../core/vitals/schema';
import { likelySlip, statusOf, type Status } from '../../core/vitals/status';
import { readTypedValues, type TypedValues } from '../../core/vitals/typed';
import type { Metric } from '../../core/vitals/units';
import { formatChange, formatReading } from '../../core/vitals/wording';
import { newId } from '../../lib/api';
import { chartNow, useRecord } from '../../lib/cache';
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
  /** What a cuff or a scale filled in. The reading is the instrument's for as long as nobody retypes it. */
  measured: TypedValues | null;
}

export interface MeasurementDraft extends Form<ReadingDraft> {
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
  measured: null,
};

const bodyOf = (draft: ReadingDraft, patientId: string, { facility }: Wording, time: Instant): ReadingInput => ({
  ...readTypedValues(draft.metric, draft, facility),
  id: newId(),
  patientId,
  context: draft.metric === 'glucose' ? draft.context : null,
  takenAt: draft.takenAt ?? time,
  note: draft.note,
  source: draft.measured?.value1 === draft.value1 && draft.measured.value2 === draft.value2 ? 'device' : 'manual',
});

export function useMeasurementDraft(
  patientId: string,
  start: Partial<ReadingDraft>,
  onSaved: (reading: Reading) => void,
): MeasurementDraft {
  const wording = useWording();
  const { t } = wording;
  const patient = useRecord('patient', patientId);
  const time = useNow();
  const queried = useRef<string>(undefined);

  async function isMeant(body: ReadingInput): Promise<boolean> {
    const reading = readingInput.parse(body);
    const last = likelySlip(reading, chartNow(patientId).reading);
    const entry = `${patientId} ${reading.value1}`;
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
      const body = bodyOf(draft, patientId, wording, now());
      if (!(await isMeant(body))) return false;
      return onSaved(await save('addReading', { body }));
    },
  });

  function statusSoFar(): Status | null {
    if (!patient) return null;
    try {
      return statusOf(
        readingInput.parse(bodyOf(form.values, patientId, wording, now())),
        patient.limits,
        chartNow(patientId).reading,
      );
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
