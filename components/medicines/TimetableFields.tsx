import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_TIMES } from '../../core/medicines/schema';
import { WEEK_FROM_MONDAY } from '../../core/time/zones';
import { useWording } from '../../lib/wording';
import { Button, Chips, IconButton, MultiChips, TextField, TimeField, type Form } from '../kit';
import { USUAL_TIMES, type OrderValues } from './orderForm';

const PATTERNS = ['daily', 'someDays', 'asNeeded'] as const;

function Times({ form }: { form: Form<OrderValues> }): ReactNode {
  const { t } = useWording();
  const { otherTimes } = form.values;
  return (
    <View className="gap-2">
      <MultiChips
        label={t('medicines.form.times')}
        options={USUAL_TIMES.map((time) => ({ value: time, label: time }))}
        {...form.field('times')}
      />
      {otherTimes.map((_, index) => (
        <View key={index} className="flex-row">
          <TimeField
            hideLabel
            label={t('medicines.form.otherTime', { number: index + 1 })}
            className="flex-1"
            {...form.field(`otherTimes.${index}`)}
          />
          <IconButton
            icon="trash-outline"
            label={t('medicines.form.removeTime', { number: index + 1 })}
            onPress={() =>
              form.set(
                'otherTimes',
                otherTimes.filter((_time, other) => other !== index),
              )
            }
          />
        </View>
      ))}
      {otherTimes.length < MAX_TIMES - USUAL_TIMES.length && (
        <Button
          compact
          variant="quiet"
          icon="add"
          label={t('medicines.form.addTime')}
          onPress={() => form.set('otherTimes', [...otherTimes, ''])}
          className="-ml-3 self-start"
        />
      )}
    </View>
  );
}

export function TimetableFields({ form }: { form: Form<OrderValues> }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { pattern } = form.values;
  return (
    <>
      <Chips
        label={t('medicines.form.pattern')}
        options={PATTERNS.map((value) => ({ value, label: t(`medicines.form.patterns.${value}`) }))}
        {...form.field('pattern')}
      />
      {pattern === 'someDays' && (
        <MultiChips
          label={t('medicines.form.weekdays')}
          options={WEEK_FROM_MONDAY.map((weekday) => ({ value: `${weekday}`, label: wording.weekday(weekday) }))}
          {...form.field('weekdays')}
        />
      )}
      {pattern === 'asNeeded' ? (
        <>
          <TextField decimal label={t('medicines.form.minGap')} {...form.field('minGapHours')} />
          <TextField inputMode="numeric" label={t('medicines.form.maxPerDay')} {...form.field('maxPerDay')} />
        </>
      ) : (
        <Times form={form} />
      )}
    </>
  );
}
