import type { ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { useTheme } from '../../lib/theme';
import { FieldError, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

type ToggleProps = FieldProps<boolean> & { disabled?: boolean };

function Caption({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>): ReactNode {
  return (
    <View className="flex-1 gap-0.5">
      <Text bold>{label}</Text>
      {hint ? (
        <Text size="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Padded like a `Row`, for a `RowGroup`. Pass `className=""` inside a form. */
export function OnOffSetting({ label, hint, value, onChange, disabled, className = 'px-4' }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-touch flex-1 flex-row items-center py-3 active:opacity-70"
      >
        <Caption label={label} hint={hint} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.line, true: colors.primary }}
        thumbColor={value ? colors.onUrgent : colors.outline}
        {...Platform.select({ web: { activeThumbColor: colors.onUrgent, className: 'h-7 w-12' } })}
      />
    </View>
  );
}

export function Checkbox({ label, hint, error, value, onChange, disabled, className }: ToggleProps): ReactNode {
  return (
    <View className={className}>
      <Pressable
        role="checkbox"
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className={`min-h-touch flex-row items-center gap-3 py-2 active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
      >
        <Icon name={value ? 'checkbox' : 'square-outline'} color={value ? 'primary' : 'outline'} size="large" />
        <Caption label={label} hint={hint} />
      </Pressable>
      <FieldError error={error} />
    </View>
  );
}
