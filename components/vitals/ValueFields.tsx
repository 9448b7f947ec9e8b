import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Limits } from '../../core/vitals/limits';
import { splitPressure } from '../../core/vitals/typed';
import { decimalsOf, shownUnit } from '../../core/vitals/units';
import { formatLimits } from '../../core/vitals/wording';
import { useWording } from '../../lib/wording';
import { Button, Text, TextField } from '../kit';
import { StatusTag } from './StatusTag';
import type { MeasurementDraft } from './useMeasurementDraft';

interface ValueFieldsProps {
  form: MeasurementDraft;
  limits: Limits;
  autoFocus?: boolean;
}

const INPUT = { large: true, autoComplete: 'off', submitBehavior: 'submit', blurOnSubmit: false } as const;

/** The digits of a reading, with its status as they are typed. */
export function ValueFields({ form, limits, autoFocus }: ValueFieldsProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { metric } = form.values;
  const unit = shownUnit(metric, wording.facility);
  const first = form.field('value1');
  const input = { ...INPUT, inputMode: decimalsOf(unit) ? 'decimal' : 'numeric' } as const;

  function typeSystolic(text: string): void {
    const both = splitPressure(text);
    form.set('value1', both?.value1 ?? text);
    if (!both) return;
    form.set('value2', both.value2);
    form.focus('value2');
  }

  return (
    <View className="gap-2">
      {metric === 'bp' ? (
        <View className="flex-row gap-3">
          <TextField
            {...input}
            {...first}
            autoFocus={autoFocus}
            className="flex-1"
            label={t('vitals.measure.systolic')}
            onChange={typeSystolic}
            onSubmitEditing={() => form.focus('value2')}
          />
          <TextField
            {...input}
            {...form.field('value2')}
            className="flex-1"
            label={t('vitals.measure.diastolic')}
            onSubmitEditing={form.submit}
          />
        </View>
      ) : (
        <TextField
          {...input}
          {...first}
          autoFocus={autoFocus}
          label={t(`vitals.measure.${metric}`)}
          unit={unit}
          onSubmitEditing={form.submit}
        />
      )}
      <View className="min-h-12 flex-row items-center gap-2">
        <View aria-live="polite" className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {form.status && <StatusTag status={form.status} metric={metric} />}
          {(!form.status || metric !== 'glucose') && (
            <Text size="caption" color="muted" className="shrink">
              {t('vitals.entry.limits', { limits: formatLimits(limits, metric, wording) })}
            </Text>
          )}
        </View>
        {metric === 'glucose' &&
          (['low', 'high'] as const).map((direction) => {
            const word = t(`vitals.beyondRange.${direction}`);
            return (
              <Button
                key={direction}
                compact
                variant={first.value === word ? 'primary' : 'soft'}
                label={word}
                spokenLabel={t('vitals.entry.meterShows', { word })}
                onPress={() => first.onChange(first.value === word ? '' : word)}
              />
            );
          })}
      </View>
    </View>
  );
}
