import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MEASURES, metricOfMeasure, type Direction, type Measure } from '../../core/vitals/schema';
import { shownUnit } from '../../core/vitals/units';
import { useWording } from '../../lib/wording';
import { Text, TextField, type TextFieldProps } from '../kit';

interface LimitFieldsProps {
  /** The `field` of a form that holds `TypedLimits` under `limits`. */
  field: (name: `limits.${Measure}.${Direction}`) => Omit<TextFieldProps, 'label'>;
}

const WEIGHT_ENDS = { low: 'loss', high: 'gain' } as const;

export function LimitFields({ field }: LimitFieldsProps): ReactNode {
  const { t, facility } = useWording();
  return MEASURES.map((measure) => {
    const name = measure === 'weight' ? t('vitals.limits.weightChange') : t(`vitals.measure.${measure}`);
    return (
      <View key={measure} className="gap-1">
        <Text bold>{name}</Text>
        <View className="flex-row gap-3">
          {(['low', 'high'] as const).map((direction) => {
            const end = t(`vitals.limits.${measure === 'weight' ? WEIGHT_ENDS[direction] : direction}`);
            return (
              <View key={direction} className="flex-1 gap-1">
                <Text aria-hidden size="caption" color="muted">
                  {end}
                </Text>
                <TextField
                  decimal
                  hideLabel
                  label={t('vitals.limits.field', { measure: name, end })}
                  unit={shownUnit(metricOfMeasure(measure), facility)}
                  {...field(`limits.${measure}.${direction}`)}
                />
              </View>
            );
          })}
        </View>
      </View>
    );
  });
}
