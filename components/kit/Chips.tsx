import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Field, type FieldProps, type Option } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface Choices<Value extends string> {
  options: readonly Option<Value>[];
  hideLabel?: boolean;
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  chosen: boolean;
  onPress: () => void;
}

function Chip({ role, label, chosen, onPress }: ChipProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      aria-label={label}
      hitSlop={4}
      onPress={onPress}
      className={`min-h-12 max-w-full flex-row items-center gap-1.5 rounded-card border-[1.5px] px-4 py-1 active:opacity-70 ${chosen ? 'border-primary bg-primary' : 'border-outline bg-card'}`}
    >
      {chosen && <Icon name="checkmark" color="onPrimary" size="small" />}
      <Text bold color={chosen ? 'onPrimary' : 'ink'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export function Chips<Value extends string>(
  field: Omit<FieldProps<Value>, 'value'> & Choices<Value> & { value: Value | null },
): ReactNode {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {field.options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            chosen={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}

export const toggled = <Value,>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

export function MultiChips<Value extends string>(field: FieldProps<Value[]> & Choices<Value>): ReactNode {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {field.options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            chosen={field.value.includes(value)}
            onPress={() => field.onChange(toggled(field.value, value))}
          />
        ))}
      </View>
    </Field>
  );
}
