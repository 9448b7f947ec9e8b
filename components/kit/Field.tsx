import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
  className?: string;
}

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

type FieldFrameProps = Pick<FieldProps<unknown>, 'label' | 'hint' | 'error' | 'className'> & {
  hideLabel?: boolean;
  children: ReactNode;
};

export function FieldError({ error }: { error?: string }): ReactNode {
  return error ? (
    <Text role="alert" aria-live="polite" size="caption" color="danger" bold>
      {error}
    </Text>
  ) : null;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hideLabel, hint, error, className = '', children }: FieldFrameProps): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text aria-hidden bold>
          {label}
        </Text>
      )}
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text size="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function fieldBox(error?: string, focused?: boolean): string {
  const border = error ? 'border-danger' : focused ? 'border-primary' : 'border-outline';
  return `min-h-touch flex-row items-center overflow-hidden rounded-field border-[1.5px] bg-card ${border}`;
}

interface PickerTriggerProps {
  label: string;
  shown: string;
  error?: string;
  icon?: IconName;
  open: boolean;
  onPress: () => void;
}

/** A field's box that shows its value and opens one of the phone's pickers. */
export function PickerTrigger({ label, shown, error, icon, open, onPress }: PickerTriggerProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      aria-expanded={open}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`gap-2 px-4 py-2 active:bg-well ${fieldBox(error, open)}`}
    >
      {icon && <Icon name={icon} />}
      <Text className="flex-1">{shown}</Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" size="small" />
    </Pressable>
  );
}
