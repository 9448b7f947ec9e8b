import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Patient } from '../../core/patients/schema';
import type { Reading } from '../../core/vitals/schema';
import type { TypedValues } from '../../core/vitals/typed';
import type { Metric } from '../../core/vitals/units';
import { formatValue } from '../../core/vitals/wording';
import { useTheme } from '../../lib/theme';
import { useWording } from '../../lib/wording';
import { InstrumentCapture } from '../devices/InstrumentCapture';
import { Button, MomentField, PickerField, TextField } from '../kit';
import { contextOptions, metricOptions } from './choices';
import type { MeasurementDraft } from './useMeasurementDraft';
import { ValueFields } from './ValueFields';

/** On a narrower screen the two pickers would cut their words, so the context moves below the digits. */
const WIDTH_FOR_TWO_PICKERS = 384;

export function ReadingFields({ form, patient }: { form: MeasurementDraft; patient: Patient }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const sideBySide = useWindowDimensions().width >= WIDTH_FOR_TWO_PICKERS * useTheme().scale;
  const { metric, note } = form.values;
  const [noting, setNoting] = useState(false);

  function fill(measured: TypedValues | null): void {
    form.set('value1', measured?.value1 ?? '');
    form.set('value2', measured?.value2 ?? '');
    form.set('measured', measured);
  }

  function chooseMetric(next: Metric): void {
    if (next === metric) return;
    // Digits typed for one vital would be a wrong reading of another.
    fill(null);
    form.set('metric', next);
  }

  function takeMeasured({ value1, value2 }: Pick<Reading, 'value1' | 'value2'>): void {
    const shown = (value: number | null): string => (value === null ? '' : formatValue(value, metric, wording));
    fill({ value1: shown(value1), value2: shown(value2) });
  }

  const context = metric === 'glucose' && (
    <PickerField
      className={sideBySide ? 'flex-[3]' : ''}
      label={t('vitals.entry.context')}
      options={contextOptions(t)}
      {...form.field('context')}
    />
  );

  return (
    <>
      <View className="flex-row gap-3">
        <PickerField
          className="flex-[2]"
          label={t('vitals.entry.type')}
          options={metricOptions(t)}
          value={metric}
          onChange={chooseMetric}
        />
        {sideBySide && context}
      </View>
      <ValueFields key={metric} autoFocus form={form} limits={patient.limits} />
      {!sideBySide && context}
      {metric !== 'glucose' && (
        <InstrumentCapture key={`${metric} capture`} patient={patient} metric={metric} onMeasured={takeMeasured} />
      )}
      <MomentField label={t('vitals.entry.time')} {...form.field('takenAt')} value={form.takenAt} />
      {noting || note ? (
        <TextField label={t('common.optionalNote')} multiline autoFocus={noting} {...form.field('note')} />
      ) : (
        <Button
          compact
          variant="quiet"
          icon="create-outline"
          className="-my-2 -ml-3 self-start"
          label={t('vitals.entry.addNote')}
          onPress={() => setNoting(true)}
        />
      )}
    </>
  );
}
