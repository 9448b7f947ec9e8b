import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Slot } from '../../core/diet/schema';
import { useWording } from '../../lib/wording';
import { Divider, FieldError, Text, TextField } from '../kit';
import type { FieldBinding } from '../kit/useForm';

interface MealFieldsProps {
  slot: Slot;
  items: FieldBinding<string>;
  carbs: FieldBinding<string>;
}

export function MealFields({ slot, items, carbs }: MealFieldsProps): ReactNode {
  const { t } = useWording();
  const name = t(`diet.slot.${slot}`);
  return (
    <View className="gap-2">
      <Divider />
      <View className="flex-row items-center justify-between gap-3 pt-1">
        <Text bold className="shrink">
          {name}
        </Text>
        <TextField
          hideLabel
          decimal
          label={t('diet.carbsOf', { slot: name })}
          unit={t('diet.carbUnit')}
          className="w-48 shrink"
          {...carbs}
          error={undefined}
        />
      </View>
      <FieldError error={carbs.error} />
      <TextField
        hideLabel
        label={t('diet.items', { slot: name })}
        placeholder={t('diet.itemsPlaceholder')}
        {...items}
      />
    </View>
  );
}
